import { addCylinder, addTube, getPolarPoint, spaceEvenly } from '../../../kit';
import { TRAITS, type Model, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import { addFrondRosette, addStrapRosette, getSpinePath, traceSpine } from './parts/fronds';
import type { Spine } from './parts/fronds';
import {
  addLeaves,
  createBlade,
  createEvergreen,
  getRandomDirection,
  GOLDEN_ANGLE,
  UP,
} from './parts/leaves';
import type { Leaf } from './parts/leaves';

const BAMBOO_CULM_COUNT = 16;
const BAMBOO_NODE_COUNT = 8;
const BAMBOO_LEAVES_PER_NODE = 14;

function buildBananaPlant(model: Model): void {
  const stems = [
    { x: 0, height: 1.9, leafCount: 11 },
    { x: 0.55, height: 0.8, leafCount: 6 },
  ];
  for (const { x, height, leafCount } of stems) {
    addCylinder(model, {
      radius: height * 0.08,
      topRadius: height * 0.035,
      height,
      position: [x, 0, 0],
      segments: 8,
      material: createBark('#8C9A52'),
    });
    addStrapRosette(model, {
      origin: [x, 0, height * 0.95],
      count: leafCount,
      minElevation: 25,
      droop: 75,
      length: height,
      width: height * 0.3,
      segments: 8,
      material: createEvergreen('#5FA03E'),
    });
  }
}

function buildBamboo(model: Model): void {
  const { random } = model;
  const leaves = spaceEvenly(BAMBOO_CULM_COUNT, 0.08, 0.45).flatMap((distance, index) => {
    const azimuth = index * GOLDEN_ANGLE;
    const culm: Spine = {
      origin: [...getPolarPoint(distance, azimuth), 0],
      azimuth,
      elevation: 90,
      droop: distance * 45,
      length: random(2.8, 4),
    };
    addTube(model, {
      path: getSpinePath(culm, BAMBOO_NODE_COUNT),
      radius: 0.028,
      endRadius: 0.008,
      segments: 4,
      material: createBark('#A9B04E', 0.3),
    });
    const leafyNodes = traceSpine(culm, BAMBOO_NODE_COUNT).filter((node) => node.ratio > 0.4);
    return leafyNodes.flatMap(({ position }) =>
      Array.from({ length: BAMBOO_LEAVES_PER_NODE }, (): Leaf => {
        const direction = getRandomDirection(random);
        const center = position.clone().addScaledVector(direction, random(0.08, 0.3));
        const normal = direction.addScaledVector(UP, 1.2).normalize();
        return {
          points: createBlade(random, { center, facing: normal, length: 0.3, aspectRatio: 0.22 }),
          normal,
          brightness: random(0.7, 1.25),
        };
      }),
    );
  });
  addLeaves(model, leaves, createEvergreen('#6FA244'));
}

function buildFern(model: Model): void {
  addFrondRosette(model, {
    origin: [0, 0, 0],
    count: 22,
    minElevation: 48,
    droop: 80,
    length: 0.95,
    leaflets: { pairCount: 16, length: 0.15, lift: -0.1 },
    material: createEvergreen('#579A40'),
  });
}

export const tropicalPlants: ModelFamily = {
  kind: 'tropical-plant',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Tropical plants', es: 'Plantas tropicales' },
  keywords: ['plant', 'exotic', 'planta', 'exótica'],
  variants: [
    { id: 'banana-plant', name: { en: 'Banana plant', es: 'Platanera' }, price: 85, build: buildBananaPlant },
    { id: 'bamboo-clump', name: { en: 'Bamboo', es: 'Bambú' }, price: 110, build: buildBamboo },
    {
      id: 'garden-fern',
      name: { en: 'Garden fern', es: 'Helecho de jardín' },
      price: 24,
      traits: { obstacle: 'stem' },
      build: buildFern,
    },
  ],
};
