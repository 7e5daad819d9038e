import { createFinish } from '../../../kit';
import { TRAITS, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import { createDeciduous, createEvergreen } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const APPLE: TreeSpecies = {
  trunk: { habit: 'forked', height: 1.2, radius: 0.15, crookedness: 0.3, bark: createBark('#63503E') },
  crown: { profile: 'spreading', radius: 1.9, bottom: 1.9, top: 3.9, clusterCount: 34 },
  foliage: { material: createDeciduous('#689A3E'), leafCount: 1100, leafLength: 0.32, clusterRadius: 0.53 },
  ornaments: { count: 44, radius: 0.07, material: createDeciduous('#CC3328') },
};

const ORANGE: TreeSpecies = {
  trunk: { habit: 'forked', height: 1.2, radius: 0.1, crookedness: 0.12, bark: createBark('#5D5040') },
  crown: { profile: 'round', radius: 1.2, bottom: 1.6, top: 3.4, clusterCount: 30 },
  foliage: {
    material: createEvergreen('#3C7232'),
    leafCount: 1000,
    leafLength: 0.28,
    aspectRatio: 0.55,
    clusterRadius: 0.44,
  },
  ornaments: { count: 44, radius: 0.06, material: createFinish('#F28C1B') },
};

const LEMON: TreeSpecies = {
  trunk: { habit: 'forked', height: 0.7, radius: 0.07, crookedness: 0.2, bark: createBark('#6E614B') },
  crown: { profile: 'oval', radius: 1, bottom: 1.1, top: 2.7, clusterCount: 22 },
  foliage: {
    material: createEvergreen('#558A38'),
    leafCount: 800,
    leafLength: 0.24,
    aspectRatio: 0.5,
    clusterRadius: 0.36,
  },
  ornaments: { count: 32, radius: 0.048, elongation: 1.4, material: createFinish('#F4DA36') },
};

const OLIVE: TreeSpecies = {
  trunk: { habit: 'forked', height: 1.2, radius: 0.3, crookedness: 0.4, bark: createBark('#756A58', 0.35) },
  crown: { profile: 'spreading', radius: 2.2, bottom: 2.3, top: 4.3, clusterCount: 30 },
  foliage: {
    material: createEvergreen('#8A9C70'),
    leafCount: 1500,
    leafLength: 0.38,
    aspectRatio: 0.32,
    clusterRadius: 0.6,
  },
};

export const fruitTrees: ModelFamily = {
  kind: 'fruit-tree',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Fruit trees', es: 'Árboles frutales' },
  keywords: ['tree', 'orchard', 'árbol', 'huerto'],
  variants: [
    {
      id: 'tree-apple',
      name: { en: 'Apple tree', es: 'Manzano' },
      price: 140,
      build: (model) => addTree(model, APPLE),
    },
    {
      id: 'tree-orange',
      name: { en: 'Orange tree', es: 'Naranjo' },
      price: 170,
      build: (model) => addTree(model, ORANGE),
    },
    {
      id: 'tree-lemon',
      name: { en: 'Lemon tree', es: 'Limonero' },
      price: 130,
      build: (model) => addTree(model, LEMON),
    },
    {
      id: 'tree-olive',
      name: { en: 'Olive tree', es: 'Olivo' },
      price: 650,
      build: (model) => addTree(model, OLIVE),
    },
  ],
};
