import { createFinish } from '../../../kit';
import { TRAITS, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import { createDeciduous, createEvergreen } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const CHERRY: TreeSpecies = {
  trunk: { habit: 'forked', height: 1.6, radius: 0.2, crookedness: 0.22, bark: createBark('#4A3530') },
  crown: { profile: 'vase', radius: 3, bottom: 2.5, top: 5.2, clusterCount: 46 },
  foliage: {
    material: createDeciduous('#F0B4C6'),
    leafCount: 1450,
    leafLength: 0.32,
    aspectRatio: 0.9,
    clusterRadius: 0.62,
  },
};

const JACARANDA: TreeSpecies = {
  trunk: { habit: 'forked', height: 2.3, radius: 0.25, crookedness: 0.26, bark: createBark('#55483E') },
  crown: { profile: 'spreading', radius: 4, bottom: 4.6, top: 7.4, clusterCount: 42 },
  foliage: {
    material: createDeciduous('#9884D2'),
    leafCount: 1450,
    leafLength: 0.46,
    clusterRadius: 0.86,
    flattening: 0.6,
  },
};

const MAGNOLIA: TreeSpecies = {
  trunk: { habit: 'leader', height: 1, radius: 0.16, crookedness: 0.12, bark: createBark('#6D655B') },
  crown: { profile: 'conical', radius: 1.9, bottom: 1.5, top: 5.6, clusterCount: 38 },
  foliage: {
    material: createEvergreen('#3B6A38'),
    leafCount: 1050,
    leafLength: 0.44,
    aspectRatio: 0.5,
    clusterRadius: 0.58,
  },
  ornaments: { count: 40, radius: 0.13, elongation: 0.7, material: createFinish('#FAF3E6') },
};

const JAPANESE_MAPLE: TreeSpecies = {
  trunk: { habit: 'forked', height: 0.7, radius: 0.1, crookedness: 0.32, bark: createBark('#4E4038') },
  crown: { profile: 'spreading', radius: 1.7, bottom: 1.4, top: 3, clusterCount: 30 },
  foliage: {
    material: createDeciduous('#B23B2E'),
    leafCount: 1300,
    leafLength: 0.22,
    clusterRadius: 0.5,
    flattening: 0.35,
  },
};

const UMBRELLA_ACACIA: TreeSpecies = {
  trunk: { habit: 'forked', height: 1.8, radius: 0.2, crookedness: 0.2, bark: createBark('#6A5540') },
  crown: { profile: 'spreading', radius: 3.9, bottom: 5, top: 5.8, clusterCount: 36 },
  foliage: {
    material: createEvergreen('#7C9440'),
    leafCount: 1300,
    leafLength: 0.4,
    clusterRadius: 0.85,
    flattening: 0.3,
  },
};

export const ornamentalTrees: ModelFamily = {
  kind: 'ornamental-tree',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Ornamental trees', es: 'Árboles ornamentales' },
  keywords: ['tree', 'blossom', 'flowering', 'árbol', 'flor'],
  variants: [
    {
      id: 'tree-cherry',
      name: { en: 'Cherry blossom', es: 'Cerezo japonés' },
      price: 290,
      keywords: ['sakura'],
      build: (model) => addTree(model, CHERRY),
    },
    {
      id: 'tree-jacaranda',
      name: { en: 'Jacaranda', es: 'Jacarandá' },
      price: 330,
      build: (model) => addTree(model, JACARANDA),
    },
    {
      id: 'tree-magnolia',
      name: { en: 'Magnolia', es: 'Magnolio' },
      price: 360,
      build: (model) => addTree(model, MAGNOLIA),
    },
    {
      id: 'tree-japanese-maple',
      name: { en: 'Japanese maple', es: 'Arce japonés' },
      price: 260,
      build: (model) => addTree(model, JAPANESE_MAPLE),
    },
    {
      id: 'tree-acacia',
      name: { en: 'Umbrella acacia', es: 'Acacia de copa plana' },
      price: 280,
      build: (model) => addTree(model, UMBRELLA_ACACIA),
    },
  ],
};
