import {
  addLathe,
  addRod,
  addTorus,
  asPrimary,
  createCircle,
  createRectangle,
  FINISHES,
  mirrorY,
  offsetOutline,
  repeatRadially,
  withTransform,
} from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { addLadder, addSlats } from '../../construction/carpentry';
import { addRegion } from '../../construction/regions';
import { closePath, repeatAlongEdges } from '../../construction/shapes';
import { addCoping, addLining, POOL_LINING } from './parts/basin';

function addStepOverLadder(model: Model, wallY: number, wallHeight: number): void {
  withTransform(model, { position: [0, wallY, 0] }, () =>
    mirrorY(model, () =>
      addLadder(model, {
        height: wallHeight + 0.35,
        run: 0.55,
        position: [0, -0.55, 0],
        material: FINISHES.white,
      }),
    ),
  );
}

function buildFramePool(model: Model): void {
  const radius = 1.85;
  const height = 1;
  addLathe(model, {
    profile: [
      [radius + 0.04, 0],
      [radius + 0.1, 0.3],
      [radius + 0.04, height],
    ],
    segments: 24,
    material: asPrimary(FINISHES.blue),
  });
  addLining(model, {
    outline: createCircle({ radius: radius - 0.03 }),
    floor: 0.08,
    waterLevel: height - 0.15,
    top: height,
  });
  addTorus(model, {
    radius: radius + 0.02,
    tubeRadius: 0.06,
    position: [0, 0, height],
    segments: 24,
    material: FINISHES.white,
  });
  repeatRadially(model, 12, () =>
    addRod(model, {
      start: [radius + 0.2, 0, 0],
      end: [radius + 0.07, 0, height],
      radius: 0.03,
      material: FINISHES.white,
    }),
  );
  addStepOverLadder(model, -radius, height);
}

function buildTimberPool(model: Model): void {
  const height = 1.2;
  const boardCount = 8;
  const outline = createRectangle({ size: [5.6, 3.8], radius: 1.1, segments: 1 });
  addLining(model, { outline, floor: 0.08, waterLevel: height - 0.15, top: height });
  repeatAlongEdges(model, closePath(offsetOutline(outline, 0.09)), (length) =>
    addSlats(model, {
      size: [length + 0.1, height, 0.06],
      position: [0, 0.03, height / 2],
      rotation: [90, 0, 0],
      count: boardCount,
      coverage: 1,
      material: asPrimary(FINISHES.teak),
    }),
  );
  addCoping(model, { outline, width: 0.26, level: height, material: asPrimary(FINISHES.oak) });
  addStepOverLadder(model, -2, height + 0.2);
}

function buildPaddlingPool(model: Model): void {
  const radius = 0.75;
  const tubeRadius = 0.07;
  [asPrimary(FINISHES.teal), FINISHES.mustard, FINISHES.red].forEach((material, index) =>
    addTorus(model, {
      radius,
      tubeRadius,
      position: [0, 0, tubeRadius * (1 + index * 1.6)],
      segments: 24,
      material,
    }),
  );
  addRegion(model, { region: createCircle({ radius }), position: [0, 0, 0.05], material: POOL_LINING });
  addRegion(model, { region: createCircle({ radius }), position: [0, 0, 0.24], material: FINISHES.water });
}

export const aboveGroundPools: ModelFamily = {
  kind: 'above-ground-pool',
  category: 'pools',
  traits: TRAITS.pool,
  name: { en: 'Above-ground pools', es: 'Piscinas elevadas' },
  keywords: ['swimming pool', 'piscina', 'alberca', 'desmontable'],
  variants: [
    {
      id: 'pool-frame',
      name: { en: 'Frame pool', es: 'Piscina tubular' },
      price: 420,
      build: buildFramePool,
    },
    {
      id: 'pool-timber',
      name: { en: 'Timber pool', es: 'Piscina de madera' },
      price: 5600,
      build: buildTimberPool,
    },
    {
      id: 'pool-paddling',
      name: { en: 'Paddling pool', es: 'Piscina hinchable' },
      price: 30,
      build: buildPaddlingPool,
    },
  ],
};
