import { intersectShapes } from '@atrio/engine';
import {
  addBox,
  createArc,
  createCircle,
  createFinish,
  createRectangle,
  createSymmetricOutline,
  FINISHES,
  mirrorX,
  offsetOutline,
  smoothOutline,
  TRAITS,
  type Model,
  type ModelFamily,
  type Vec2,
} from '../../../kit';
import { addPlatform } from '../../construction/steps';
import { addSunkenBasin, addPoolLadder } from './parts/basin';

const DEPTH = 1.4;
/** From the top step down. */
const STEP_COLORS = ['#E4F6F8', '#C8EDF3', '#ABE2ED'];
const STEP_SIZE = 0.32;
const KIDNEY_OUTLINE: Vec2[] = [
  [4, 0],
  [3, 1.9],
  [0, 2.3],
  [-2.9, 1.7],
  [-3.8, -0.1],
  [-2.6, -1.6],
  [-0.5, -0.9],
  [1.2, -1.8],
  [3, -1.9],
];
const L_OUTLINE: Vec2[] = [
  [-4.5, 3],
  [4.5, 3],
  [4.5, -3],
  [1, -3],
  [1, -0.6],
  [-4.5, -0.6],
];

/** Adds a pool with underwater steps that spread from the area `entry`. */
function addSteppedPool(model: Model, outline: Vec2[], entry: Vec2[]): void {
  addSunkenBasin(model, { outline, depth: DEPTH });
  for (let step = 0; step < STEP_COLORS.length; step++) {
    for (const { polygon } of intersectShapes([outline], [offsetOutline(entry, step * STEP_SIZE)])) {
      addPlatform(model, {
        outline: polygon,
        bottom: -DEPTH,
        top: -(step + 0.8) * STEP_SIZE,
        material: createFinish(STEP_COLORS[step]),
      });
    }
  }
}

function buildRectangularPool(model: Model): void {
  addSteppedPool(
    model,
    createRectangle({ size: [8, 4] }),
    createRectangle({ size: [1, 5], center: [-4, 0] }),
  );
  addPoolLadder(model, { position: [3, 2, 0] });
}

function buildKidneyPool(model: Model): void {
  addSteppedPool(
    model,
    smoothOutline(KIDNEY_OUTLINE, 4, true),
    createCircle({ radius: 1, center: [-3.7, 0.3] }),
  );
  addPoolLadder(model, { position: [0.3, 2.3, 0] });
}

function buildLShapedPool(model: Model): void {
  addSteppedPool(model, L_OUTLINE, createCircle({ radius: 1, center: L_OUTLINE[0] }));
  addPoolLadder(model, { position: [3, 3, 0] });
}

function buildRomanPool(model: Model): void {
  const halfLength = 4;
  const halfWidth = 2.25;
  const apse = createArc({ radius: 1.5, center: [halfLength, 0], startAngle: -90, endAngle: 90 });
  addSteppedPool(
    model,
    createSymmetricOutline([[halfLength, -halfWidth], ...apse, [halfLength, halfWidth]]),
    createRectangle({ size: [2, 4], center: [-halfLength - 1.7, 0] }),
  );
}

function buildPlungePool(model: Model): void {
  const radius = 1.7;
  addSunkenBasin(model, { outline: createCircle({ radius }), depth: DEPTH, coping: FINISHES.granite });
  addPoolLadder(model, { position: [0, radius - 0.03, 0] });
}

function buildLapPool(model: Model): void {
  const length = 15;
  const width = 2.6;
  addSunkenBasin(model, {
    outline: createRectangle({ size: [length, width] }),
    depth: DEPTH,
    copingWidth: 0.6,
    coping: FINISHES.teak,
  });
  addBox(model, { size: [length - 2, 0.25, 0.04], position: [0, 0, -DEPTH], material: FINISHES.navy });
  mirrorX(model, () => addPoolLadder(model, { position: [length / 2 - 1, width / 2, 0] }));
}

export const inGroundPools: ModelFamily = {
  kind: 'in-ground-pool',
  category: 'pools',
  traits: { ...TRAITS.pool, obstacle: 'none' },
  name: { en: 'In-ground pools', es: 'Piscinas enterradas' },
  keywords: ['swimming pool', 'piscina', 'alberca', 'pileta'],
  variants: [
    {
      id: 'pool-rectangular',
      name: { en: 'Rectangular pool', es: 'Piscina rectangular' },
      price: 38000,
      build: buildRectangularPool,
    },
    {
      id: 'pool-kidney',
      name: { en: 'Kidney pool', es: 'Piscina en forma de riñón' },
      price: 42000,
      build: buildKidneyPool,
    },
    {
      id: 'pool-l-shaped',
      name: { en: 'L-shaped pool', es: 'Piscina en L' },
      price: 52000,
      build: buildLShapedPool,
    },
    {
      id: 'pool-roman',
      name: { en: 'Roman pool', es: 'Piscina romana' },
      price: 56000,
      build: buildRomanPool,
    },
    {
      id: 'pool-plunge',
      name: { en: 'Round plunge pool', es: 'Piscina redonda' },
      price: 17000,
      traits: { obstacle: 'body' },
      build: buildPlungePool,
    },
    {
      id: 'pool-lap',
      name: { en: 'Lap pool', es: 'Carril de nado' },
      price: 46000,
      traits: { obstacle: 'body' },
      build: buildLapPool,
    },
  ],
};
