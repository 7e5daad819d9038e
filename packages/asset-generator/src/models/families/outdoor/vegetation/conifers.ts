import { interpolateValue } from '@atrio/engine';
import { addCylinder, spaceEvenly } from '../../../kit';
import { TRAITS, type Finish, type Model, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import { createFrond } from './parts/fronds';
import type { Spine } from './parts/fronds';
import { addLeaves, createEvergreen, GOLDEN_ANGLE } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const STONE_PINE: TreeSpecies = {
  trunk: { habit: 'forked', height: 6, radius: 0.32, crookedness: 0.14, bark: createBark('#7D5840') },
  crown: { profile: 'spreading', radius: 4.3, bottom: 8.6, top: 10.6, clusterCount: 44 },
  foliage: {
    material: createEvergreen('#487236'),
    leafCount: 1500,
    leafLength: 0.66,
    aspectRatio: 0.35,
    clusterRadius: 0.95,
    flattening: 0.55,
  },
};

const SCOTS_PINE: TreeSpecies = {
  trunk: { habit: 'leader', height: 5.5, radius: 0.28, crookedness: 0.25, bark: createBark('#9A6240') },
  crown: { profile: 'oval', radius: 2.9, bottom: 7, top: 13, clusterCount: 22 },
  foliage: {
    material: createEvergreen('#41694A'),
    leafCount: 1400,
    leafLength: 0.6,
    aspectRatio: 0.3,
    clusterRadius: 1,
    flattening: 0.42,
  },
};

const CEDAR: TreeSpecies = {
  trunk: { habit: 'leader', height: 2.4, radius: 0.55, crookedness: 0.12, bark: createBark('#54463B') },
  crown: { profile: 'conical', radius: 5.6, bottom: 3.2, top: 12, clusterCount: 36 },
  foliage: {
    material: createEvergreen('#4C7563'),
    leafCount: 1650,
    leafLength: 0.8,
    aspectRatio: 0.4,
    clusterRadius: 1.55,
    flattening: 0.16,
  },
};

const CYPRESS: TreeSpecies = {
  trunk: { habit: 'leader', height: 0.5, radius: 0.14, crookedness: 0.02, bark: createBark('#5E4B3B') },
  crown: { profile: 'oval', radius: 0.46, bottom: 1.1, top: 8.4, clusterCount: 44 },
  foliage: {
    material: createEvergreen('#385F35'),
    leafCount: 1300,
    leafLength: 0.3,
    aspectRatio: 0.5,
    clusterRadius: 0.3,
    flattening: 2.3,
  },
};

interface WhorledConifer {
  height: number;
  radius: number;
  boughCount: number;
  /** Elevation of the lowest boughs in degrees. Boughs point higher towards the top. */
  lowestElevation: number;
  needles: Finish;
}

function addWhorledConifer(model: Model, conifer: WhorledConifer): void {
  const { height, radius, boughCount, lowestElevation, needles } = conifer;
  const crownBottom = height * 0.17;
  addCylinder(model, {
    radius: height * 0.02,
    topRadius: 0,
    height: height * 0.9,
    segments: 7,
    material: createBark('#54402F'),
  });
  const shadedNeedles = { ...needles, color: '#203A28' };
  addCylinder(model, {
    radius: radius * 0.36,
    topRadius: 0,
    height: height - crownBottom,
    position: [0, 0, crownBottom],
    segments: 7,
    material: shadedNeedles,
  });
  const leaves = spaceEvenly(boughCount, 0, 1).flatMap((level, index) => {
    const length = radius * (1.08 - level) * model.random(0.85, 1.1);
    const spine: Spine = {
      origin: [0, 0, interpolateValue(crownBottom, height * 0.97, level)],
      azimuth: index * GOLDEN_ANGLE,
      elevation: interpolateValue(lowestElevation, 20, level ** 3),
      droop: -25,
      length,
    };
    return createFrond(model.random, spine, {
      pairCount: Math.round(13 - 8 * level),
      length: 0.12 + length * 0.24,
      lift: -0.55,
    });
  });
  addLeaves(model, leaves, needles);
}

export const conifers: ModelFamily = {
  kind: 'conifer',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Conifers', es: 'Coníferas' },
  keywords: ['tree', 'evergreen', 'fir', 'árbol', 'perenne'],
  variants: [
    {
      id: 'tree-spruce',
      name: { en: 'Norway spruce', es: 'Abeto rojo' },
      price: 260,
      build: (model) =>
        addWhorledConifer(model, {
          height: 11,
          radius: 2.9,
          boughCount: 210,
          lowestElevation: -34,
          needles: createEvergreen('#3A6A40'),
        }),
    },
    {
      id: 'tree-blue-spruce',
      name: { en: 'Blue spruce', es: 'Pícea azul' },
      price: 310,
      build: (model) =>
        addWhorledConifer(model, {
          height: 5.5,
          radius: 1.8,
          boughCount: 170,
          lowestElevation: -22,
          needles: createEvergreen('#6C9496'),
        }),
    },
    {
      id: 'tree-stone-pine',
      name: { en: 'Stone pine', es: 'Pino piñonero' },
      price: 420,
      build: (model) => addTree(model, STONE_PINE),
    },
    {
      id: 'tree-scots-pine',
      name: { en: 'Scots pine', es: 'Pino silvestre' },
      price: 240,
      build: (model) => addTree(model, SCOTS_PINE),
    },
    {
      id: 'tree-cedar',
      name: { en: 'Cedar of Lebanon', es: 'Cedro del Líbano' },
      price: 680,
      build: (model) => addTree(model, CEDAR),
    },
    {
      id: 'tree-cypress',
      name: { en: 'Italian cypress', es: 'Ciprés' },
      price: 190,
      build: (model) => addTree(model, CYPRESS),
    },
  ],
};
