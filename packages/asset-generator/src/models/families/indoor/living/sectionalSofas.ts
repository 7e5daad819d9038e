import {
  addRoundedBox,
  asPrimary,
  FINISHES,
  getCellCenters,
  mirrorX,
  TRAITS,
  type Finish,
  type Model,
  type ModelFamily,
} from '../../../kit';
import { INDOOR_FINISHES } from '../parts/indoorFinishes';
import { addSofa, SOFA_DEPTH, SOFA_SEAT_HEIGHT } from '../parts/sofa';
import { addThrowPillow } from '../parts/upholstery';

const SEAT_WIDTH = 0.7;
const ARM_ALLOWANCE = 0.17;

/** Adds a corner seat at `x` and a wing that runs from it towards the front, with their backs on the left. */
function addLeftWing(
  model: Model,
  { x, seatCount, material }: { x: number; seatCount: number; material: Finish },
): void {
  const wingLength = seatCount * SEAT_WIDTH + ARM_ALLOWANCE;
  addSofa(model, {
    width: SOFA_DEPTH,
    seatCount: 1,
    armSides: [-1],
    armHeight: 0.76,
    position: [x, 0, 0],
    material,
  });
  addRoundedBox(model, {
    size: [0.58, 0.18, 0.42],
    position: [x - 0.19, -0.16, SOFA_SEAT_HEIGHT - 0.02],
    rotation: [-12, 0, 90],
    radius: 0.075,
    material,
  });
  addThrowPillow(model, {
    position: [x + 0.1, -0.1, SOFA_SEAT_HEIGHT - 0.01],
    rotation: [-20, 0, 45],
    material: FINISHES.rust,
  });
  addSofa(model, {
    width: wingLength,
    seatCount,
    armSides: [-1],
    position: [x, 0.02 - (SOFA_DEPTH + wingLength) / 2, 0],
    rotation: [0, 0, 90],
    material,
  });
}

function buildCornerSofa(model: Model): void {
  const width = 2 * SEAT_WIDTH + ARM_ALLOWANCE;
  const material = asPrimary(INDOOR_FINISHES.stone);
  addSofa(model, { width, seatCount: 2, armSides: [1], material });
  addLeftWing(model, { x: 0.02 - (width + SOFA_DEPTH) / 2, seatCount: 2, material });
}

function buildUShapedSofa(model: Model): void {
  const width = 2 * SEAT_WIDTH;
  const material = asPrimary(INDOOR_FINISHES.forest);
  addSofa(model, { width, seatCount: 2, armSides: [], material });
  mirrorX(model, () => addLeftWing(model, { x: 0.02 - (width + SOFA_DEPTH) / 2, seatCount: 1, material }));
}

function buildModularSofa(model: Model): void {
  const moduleSize = 0.88;
  const seatHeight = 0.4;
  const material = asPrimary(INDOOR_FINISHES.clay);
  for (const x of getCellCenters(3, 3 * moduleSize)) {
    addRoundedBox(model, {
      size: [moduleSize, moduleSize + 0.1, seatHeight],
      position: [x, 0, 0],
      radius: 0.1,
      material,
    });
    addRoundedBox(model, {
      size: [moduleSize, 0.3, 0.44],
      position: [x, 0.34, seatHeight - 0.1],
      radius: 0.12,
      material,
    });
  }
  addRoundedBox(model, {
    size: [moduleSize, 0.7, seatHeight],
    position: [-moduleSize, -0.84, 0],
    radius: 0.1,
    material,
  });
  addThrowPillow(model, { position: [moduleSize, 0.05, seatHeight - 0.01], material: FINISHES.cream });
}

export const sectionalSofas: ModelFamily = {
  kind: 'sectional-sofa',
  category: 'living',
  traits: TRAITS.upholstery,
  name: { en: 'Sectional sofa', es: 'Sofá modular' },
  keywords: ['couch', 'rinconera', 'esquinero'],
  snapsToWall: true,
  variants: [
    {
      id: 'sofa-chaise',
      name: { en: 'Chaise sofa', es: 'Sofá con chaise longue' },
      price: 1500,
      build: (model) =>
        addSofa(model, {
          width: 2.4,
          seatCount: 3,
          chaiseIndex: 0,
          material: asPrimary(INDOOR_FINISHES.sand),
          pillowMaterial: FINISHES.teal,
        }),
    },
    {
      id: 'sofa-corner',
      name: { en: 'Corner sofa', es: 'Sofá rinconera' },
      price: 1950,
      keywords: ['L-shaped'],
      build: buildCornerSofa,
    },
    {
      id: 'sofa-u-shaped',
      name: { en: 'U-shaped sofa', es: 'Sofá en U' },
      price: 2800,
      build: buildUShapedSofa,
    },
    {
      id: 'sofa-modular',
      name: { en: 'Low modular sofa', es: 'Sofá modular bajo' },
      price: 2300,
      build: buildModularSofa,
    },
  ],
};
