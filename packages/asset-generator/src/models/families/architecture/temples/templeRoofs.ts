import {
  addBeam,
  addBox,
  addFrontProfile,
  addLathe,
  addTorus,
  addTube,
  createFinish,
  createSymmetricOutline,
  getCellCenters,
  mirrorX,
  mirrorXY,
  mirrorY,
  withTransform,
  type Finish,
  type Model,
  type Transform,
  type Vec2,
} from '../../../kit';
import { createGableOutline } from '../../construction/shapes';
import { GILDING, MARBLE, STONE_TRIM, TEMPLE_BLUE } from '../parts/stonework';

interface TempleRoof {
  width: number;
  length: number;
  rise: number;
  tiles: Finish;
  tympanum: Finish;
  addRelief: (model: Model, roof: TempleRoof) => void;
}

const CORNICE_HEIGHT = 0.7;
const TYMPANUM_RECESS = 1;

/** Adds a row of figures that get smaller towards the corners of the tympanum. */
function addStatues(model: Model, { width, rise }: TempleRoof): void {
  const unitFigure: Vec2[] = [
    [0.2, 0],
    [0.11, 0.5],
    [0.17, 0.76],
    [0.04, 0.83],
    [0.075, 0.92],
    [0, 1],
  ];
  for (const x of getCellCenters(13, width * 0.62)) {
    const height = (rise - CORNICE_HEIGHT) * (0.95 - (2 * Math.abs(x)) / width);
    addLathe(model, {
      profile: unitFigure,
      position: [x, -0.4, 0],
      scale: [3, 2, height],
      segments: 5,
      creaseAngle: 100,
      material: MARBLE,
    });
  }
}

function addWreath(model: Model, { rise }: TempleRoof): void {
  addTorus(model, {
    radius: rise * 0.24,
    tubeRadius: 0.3,
    position: [0, -0.1, rise * 0.4],
    rotation: [90, 0, 0],
    material: GILDING,
  });
  mirrorX(model, () =>
    addTube(model, {
      path: [
        [1, -0.1, 1.4],
        [4, -0.1, 1.9],
        [6.5, -0.1, 0.9],
        [10, -0.1, 1],
      ],
      radius: 0.22,
      subdivisions: 3,
      segments: 4,
      material: GILDING,
    }),
  );
}

/** Adds a tiled roof with a pediment at both ends. */
function addTempleRoof(model: Model, roof: TempleRoof): void {
  const { width, length, rise, tiles } = roof;
  const rake = createSymmetricOutline([
    [0, rise - CORNICE_HEIGHT],
    [width / 2, 0],
    [width / 2, CORNICE_HEIGHT],
    [0, rise],
  ]);
  const tiledLength = length - 2 * TYMPANUM_RECESS;
  addFrontProfile(model, {
    outline: createGableOutline({ width, eaveHeight: 0, rise: rise - CORNICE_HEIGHT }),
    depth: tiledLength,
    material: roof.tympanum,
  });
  addFrontProfile(model, { outline: rake, depth: tiledLength, material: tiles });
  for (const y of getCellCenters(Math.round(tiledLength / 1.5), tiledLength)) {
    mirrorX(model, () =>
      addBeam(model, {
        start: [width / 2 - 0.1, y, CORNICE_HEIGHT],
        end: [0, y, rise],
        width: 0.35,
        material: tiles,
      }),
    );
  }
  mirrorY(model, () => {
    // Horizontal cornice
    addBox(model, {
      size: [width - 0.1, TYMPANUM_RECESS, 0.3],
      position: [0, (TYMPANUM_RECESS - length) / 2 + 0.05, 0],
      material: MARBLE,
    });
    addFrontProfile(model, {
      outline: rake,
      depth: TYMPANUM_RECESS,
      position: [0, (TYMPANUM_RECESS - length) / 2, 0],
      material: MARBLE,
    });
    withTransform(model, { position: [0, -tiledLength / 2, 0] }, () => roof.addRelief(model, roof));
  });
}

function addPalmette(model: Model, options: Transform & { height: number }): void {
  const outline = createSymmetricOutline([
    [0.2, 0],
    [0.42, 0.55],
    [0, 1],
  ]);
  addFrontProfile(model, {
    ...options,
    outline,
    depth: 0.25,
    scale: [options.height, 1, options.height],
    material: MARBLE,
  });
}

export function buildGreekRoof(model: Model): void {
  const size = { width: 32, length: 70.6, rise: 4.3 };
  const eaveX = size.width / 2;
  const tiles = { ...createFinish('#C98A5E'), partVariation: 0.18 };
  addTempleRoof(model, { ...size, tiles, tympanum: TEMPLE_BLUE, addRelief: addStatues });
  // Acroteria at the corners, and antefixes along the eaves
  mirrorXY(model, () =>
    addPalmette(model, { height: 2, position: [eaveX - 0.9, size.length / 2 - 0.5, CORNICE_HEIGHT] }),
  );
  mirrorX(model, () => {
    for (const y of getCellCenters(23, size.length - 2 * TYMPANUM_RECESS))
      addPalmette(model, { height: 0.9, position: [eaveX - 0.15, y, CORNICE_HEIGHT], rotation: [0, 0, 90] });
  });
}

export function buildRomanRoof(model: Model): void {
  addTempleRoof(model, {
    width: 34.5,
    length: 16.9,
    rise: 7.6,
    tiles: createFinish('#9A8F84'),
    tympanum: STONE_TRIM,
    addRelief: addWreath,
  });
}
