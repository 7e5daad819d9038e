import {
  addBeam,
  addBox,
  addPolygon,
  addSideProfile,
  addSphere,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  mirrorXY,
  mirrorY,
  TRAITS,
  withTransform,
  type Finish,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addBedding, HEADBOARD_Y } from '../parts/beds';
import { addCabinet } from '../parts/cabinet';
import { addBookStack } from '../parts/contents';
import { getCyclicFinish, INDOOR_FINISHES, TOY_FINISHES } from '../parts/indoorFinishes';
import { addLegs } from '../parts/legs';
import { createSidePath } from '../parts/outlines';
import { addRail, addRungs, addUprights } from '../parts/panels';

const WIDTH = 0.9;
const SIDE_X = WIDTH / 2 + 0.04;

/** Adds a bed deck with its top at `height`. */
function addBunk(
  model: Model,
  { height, material, duvetMaterial }: { height: number; material: Finish; duvetMaterial: Finish },
): void {
  addBox(model, {
    size: [2 * SIDE_X, 2 * HEADBOARD_Y, 0.12],
    position: [0, 0, height - 0.12],
    bevel: 0.008,
    material,
  });
  addBedding(model, { width: WIDTH - 0.04, thickness: 0.14, position: [0, 0, height - 0.01], duvetMaterial });
}

/** Adds four posts, an upper bunk with guard rails, and a ladder on the right. */
function addRaisedBunk(model: Model, material: Finish, duvetMaterial: Finish): void {
  const deckHeight = 1.38;
  const guardHeight = 0.34;
  const ladderWidth = 0.42;
  addLegs(model, {
    shape: 'square',
    span: [2 * SIDE_X, 2 * HEADBOARD_Y],
    height: deckHeight + guardHeight + 0.02,
    thickness: 0.06,
    material,
  });
  addBunk(model, { height: deckHeight, material, duvetMaterial });
  for (const z of [deckHeight + 0.12, deckHeight + guardHeight - 0.06]) {
    // Guard rails
    mirrorY(model, () =>
      addBox(model, { size: [2 * SIDE_X, 0.022, 0.06], position: [0, HEADBOARD_Y, z], material }),
    );
    addBox(model, { size: [0.022, 2 * HEADBOARD_Y, 0.06], position: [-SIDE_X, 0, z], material });
    addBox(model, {
      size: [0.022, 2 * HEADBOARD_Y - ladderWidth - 0.06, 0.06],
      position: [SIDE_X, ladderWidth / 2 + 0.03, z],
      material,
    });
  }
  withTransform(
    model,
    { position: [SIDE_X + 0.025, ladderWidth / 2 + 0.06 - HEADBOARD_Y, 0], rotation: [0, 0, 90] },
    () => {
      // Ladder
      addUprights(model, {
        count: 2,
        width: ladderWidth,
        height: deckHeight + guardHeight,
        radius: 0.022,
        material,
      });
      addRungs(model, {
        count: 4,
        width: ladderWidth,
        height: 0.84,
        radius: 0.018,
        position: [0, 0, 0.3],
        material,
      });
    },
  );
}

function buildBunkBed(model: Model): void {
  addRaisedBunk(model, asPrimary(FINISHES.pine), INDOOR_FINISHES.denim);
  addBunk(model, { height: 0.32, material: asPrimary(FINISHES.pine), duvetMaterial: FINISHES.mustard });
}

function buildLoftBed(model: Model): void {
  const deskHeight = 0.68;
  addRaisedBunk(model, asPrimary(FINISHES.sage), FINISHES.blush);
  addBox(model, {
    size: [0.6, 2 * HEADBOARD_Y, 0.03],
    position: [0.3 - SIDE_X, 0, deskHeight],
    bevel: 0.006,
    material: FINISHES.oak,
  });
  addCabinet(model, {
    size: [0.45, 0.56, deskHeight],
    columns: [['drawer', 'drawer', 'drawer']],
    position: [0.29 - SIDE_X, 0.76, 0],
    rotation: [0, 0, 90],
    material: FINISHES.white,
  });
  addBookStack(model, { count: 3, position: [-0.2, -0.6, deskHeight + 0.03] });
}

function buildHouseBed(model: Model): void {
  const eaveHeight = 1.1;
  const ridgeHeight = 1.6;
  const beamWidth = 0.045;
  const material = asPrimary(FINISHES.pine);
  addLegs(model, { shape: 'square', span: [2 * SIDE_X, 2 * HEADBOARD_Y], height: eaveHeight, material });
  addBunk(model, { height: 0.16, material, duvetMaterial: INDOOR_FINISHES.mint });
  mirrorXY(model, () =>
    addBeam(model, {
      start: [SIDE_X, HEADBOARD_Y, eaveHeight],
      end: [0, HEADBOARD_Y, ridgeHeight],
      width: beamWidth,
      material,
    }),
  );
  for (const [x, z] of [
    [-SIDE_X, eaveHeight],
    [0, ridgeHeight],
    [SIDE_X, eaveHeight],
  ])
    addBeam(model, { start: [x, -HEADBOARD_Y, z], end: [x, HEADBOARD_Y, z], width: beamWidth, material });
  getCellCenters(8, 1.9).forEach((y, index) =>
    addPolygon(model, {
      points: createSidePath(
        [
          [y - 0.09, 0],
          [y + 0.09, 0],
          [y, -0.2],
        ],
        SIDE_X,
      ),
      position: [0, 0, eaveHeight],
      material: getCyclicFinish(TOY_FINISHES, index),
    }),
  );
}

function buildRaceCarBed(model: Model): void {
  const wheelRadius = 0.17;
  const material = asPrimary(FINISHES.red);
  const sideOutline: Vec2[] = [
    [-1.2, 0.05],
    [1.05, 0.05],
    [1.05, 0.58],
    [0.55, 0.54],
    [0.3, 0.34],
    [-0.3, 0.34],
    [-0.55, 0.45],
    [-0.9, 0.42],
    [-1.2, 0.24],
  ];
  // Deck
  addBox(model, { size: [WIDTH, 2, 0.16], position: [0, 0, 0.05], material });
  addBedding(model, {
    width: WIDTH - 0.08,
    length: 1.75,
    thickness: 0.15,
    position: [0, 0.08, 0.21],
    duvetMaterial: FINISHES.navy,
  });
  // Hood
  addSideProfile(model, {
    outline: [
      [-1.2, 0.05],
      [-0.8, 0.05],
      [-0.8, 0.42],
      [-0.9, 0.41],
      [-1.2, 0.23],
    ],
    width: WIDTH,
    material,
  });
  // Tail
  addBox(model, { size: [WIDTH, 0.08, 0.52], position: [0, 1, 0.05], material });
  // Spoiler
  addBox(model, {
    size: [WIDTH + 0.2, 0.24, 0.03],
    position: [0, 0.98, 0.7],
    rotation: [8, 0, 0],
    bevel: 0.01,
    material: FINISHES.charcoal,
  });
  mirrorX(model, () => {
    // Side panel
    addSideProfile(model, {
      outline: sideOutline,
      width: 0.07,
      bevel: 0.02,
      position: [WIDTH / 2 + 0.02, 0, 0],
      material,
    });
    // Spoiler strut
    addBox(model, { size: [0.03, 0.08, 0.15], position: [0.3, 1, 0.56], material: FINISHES.charcoal });
    // Headlight
    addSphere(model, {
      radius: 0.06,
      segments: 8,
      scale: [1.6, 0.5, 0.8],
      position: [0.29, -1.2, 0.16],
      material: FINISHES.cream,
    });
    for (const y of [-0.72, 0.68]) {
      // Tire and hub
      addRail(model, {
        length: 0.07,
        radius: wheelRadius,
        segments: 16,
        position: [SIDE_X + 0.03, y, wheelRadius],
        material: FINISHES.black,
      });
      addRail(model, {
        length: 0.08,
        radius: 0.09,
        segments: 10,
        position: [SIDE_X + 0.03, y, wheelRadius],
        material: FINISHES.chrome,
      });
    }
  });
}

export const childrensBeds: ModelFamily = {
  kind: 'childrens-bed',
  category: 'children',
  traits: TRAITS.solidObject,
  name: { en: 'Children’s bed', es: 'Cama infantil' },
  keywords: ['kids', 'niños'],
  snapsToWall: true,
  variants: [
    {
      id: 'bunk-bed',
      name: { en: 'Bunk bed', es: 'Litera' },
      price: 620,
      keywords: ['cucheta'],
      build: buildBunkBed,
    },
    {
      id: 'loft-bed',
      name: { en: 'Loft bed with desk', es: 'Cama alta con escritorio' },
      price: 780,
      build: buildLoftBed,
    },
    {
      id: 'house-bed',
      name: { en: 'House bed', es: 'Cama casita' },
      price: 390,
      build: buildHouseBed,
    },
    {
      id: 'race-car-bed',
      name: { en: 'Race car bed', es: 'Cama coche' },
      price: 460,
      build: buildRaceCarBed,
    },
  ],
};
