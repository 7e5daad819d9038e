import {
  addBeam,
  addBox,
  addFrontProfile,
  addLathe,
  addTorus,
  addTube,
  createArc,
  createFinish,
  createSymmetricOutline,
  getCellCenters,
  mirrorX,
  mirrorY,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addFinial } from '../../construction/roofing';
import { createGableOutline, createRingSector } from '../../construction/shapes';
import { GILDING, MARBLE, STONE_TRIM } from '../parts/stonework';

interface TempleRoof {
  width: number;
  length: number;
  rise: number;
  tiles: Finish;
  addRelief: (model: Model, roof: TempleRoof) => void;
}

const CORNICE_HEIGHT = 0.7;
const TYMPANUM_RECESS = 1;
const DOOR_PEDIMENT_WIDTH = 2;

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
    material: STONE_TRIM,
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
    addFrontProfile(model, {
      outline: rake,
      depth: TYMPANUM_RECESS,
      position: [0, (TYMPANUM_RECESS - length) / 2, 0],
      material: MARBLE,
    });
    withTransform(model, { position: [0, -tiledLength / 2, 0] }, () => roof.addRelief(model, roof));
  });
}

function addDoorCornice(model: Model): void {
  addBox(model, {
    size: [DOOR_PEDIMENT_WIDTH, 0.3, 0.1],
    position: [0, -0.15, -0.08],
    bevel: 0.02,
    material: MARBLE,
  });
  addBox(model, {
    size: [DOOR_PEDIMENT_WIDTH - 0.25, 0.12, 0.2],
    position: [0, -0.06, -0.28],
    material: MARBLE,
  });
  for (const x of getCellCenters(14, DOOR_PEDIMENT_WIDTH - 0.25))
    addBox(model, { size: [0.06, 0.2, 0.07], position: [x, -0.1, -0.15], material: STONE_TRIM });
}

function buildSegmentalPediment(model: Model): void {
  const radius = DOOR_PEDIMENT_WIDTH / Math.SQRT2;
  const arc = { center: [0, -DOOR_PEDIMENT_WIDTH / 2] as const, startAngle: 47, endAngle: 133, segments: 10 };
  addDoorCornice(model);
  addFrontProfile(model, {
    outline: createArc({ ...arc, radius: radius - 0.05 }),
    depth: 0.1,
    position: [0, -0.05, 0],
    material: STONE_TRIM,
  });
  addFrontProfile(model, {
    outline: createRingSector({ ...arc, innerRadius: radius - 0.06, outerRadius: radius + 0.05 }),
    depth: 0.28,
    position: [0, -0.14, 0],
    material: MARBLE,
  });
}

function buildBrokenPediment(model: Model): void {
  const halfWidth = DOOR_PEDIMENT_WIDTH / 2;
  const gap = 0.28;
  const rise = 0.42;
  addDoorCornice(model);
  mirrorX(model, () => {
    addFrontProfile(model, {
      outline: [
        [halfWidth, 0],
        [gap, rise],
        [gap, 0.15],
        [0, 0.1],
        [0, 0],
      ],
      depth: 0.1,
      position: [0, -0.05, 0],
      material: STONE_TRIM,
    });
    addBeam(model, {
      start: [halfWidth - 0.03, -0.14, 0.04],
      end: [gap, -0.14, rise],
      width: 0.28,
      height: 0.1,
      material: MARBLE,
    });
  });
  addFinial(model, { height: 0.65, position: [0, -0.14, 0.08], material: MARBLE });
}

export const pediments: ModelFamily = {
  kind: 'pediment',
  category: 'architecture',
  name: { en: 'Pediments', es: 'Frontones' },
  keywords: ['gable', 'temple', 'roof', 'frontón', 'templo'],
  variants: [
    {
      id: 'pediment-greek',
      name: { en: 'Greek temple roof', es: 'Cubierta de templo griego' },
      price: 1900000,
      keywords: ['parthenon', 'partenón'],
      build: (model) =>
        addTempleRoof(model, {
          width: 32,
          length: 70.6,
          rise: 4.3,
          tiles: createFinish('#C98A5E'),
          addRelief: addStatues,
        }),
    },
    {
      id: 'pediment-roman',
      name: { en: 'Roman portico roof', es: 'Cubierta de pórtico romano' },
      price: 740000,
      keywords: ['pantheon', 'panteón'],
      build: (model) =>
        addTempleRoof(model, {
          width: 34.5,
          length: 16.9,
          rise: 7.6,
          tiles: createFinish('#9A8F84'),
          addRelief: addWreath,
        }),
    },
    {
      id: 'pediment-segmental',
      name: { en: 'Segmental pediment', es: 'Frontón curvo' },
      price: 680,
      mounting: { type: 'wall', elevation: 2.15 },
      build: buildSegmentalPediment,
    },
    {
      id: 'pediment-broken',
      name: { en: 'Broken pediment', es: 'Frontón partido' },
      price: 790,
      mounting: { type: 'wall', elevation: 2.15 },
      build: buildBrokenPediment,
    },
  ],
};
