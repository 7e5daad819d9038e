import { TRAITS, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import { createDeciduous, createEvergreen } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const BIRCH: TreeSpecies = {
  trunk: { habit: 'leader', height: 2.4, radius: 0.16, crookedness: 0.14, bark: createBark('#E4E1D6', 0.3) },
  crown: { profile: 'oval', radius: 2, bottom: 3.3, top: 9.4, clusterCount: 42 },
  foliage: {
    material: createDeciduous('#8DB04A'),
    leafCount: 1400,
    leafLength: 0.3,
    clusterRadius: 0.48,
    flattening: 1.35,
  },
};

const LOMBARDY_POPLAR: TreeSpecies = {
  trunk: { habit: 'leader', height: 1.2, radius: 0.28, crookedness: 0.06, bark: createBark('#77705F') },
  crown: { profile: 'oval', radius: 1.25, bottom: 2.4, top: 14, clusterCount: 54 },
  foliage: {
    material: createDeciduous('#6C9A3E'),
    leafCount: 1450,
    leafLength: 0.44,
    clusterRadius: 0.58,
    flattening: 1.7,
  },
};

const GINKGO: TreeSpecies = {
  trunk: { habit: 'leader', height: 1.8, radius: 0.2, crookedness: 0.08, bark: createBark('#756653') },
  crown: { profile: 'conical', radius: 2.6, bottom: 2.5, top: 8.6, clusterCount: 48 },
  foliage: {
    material: createDeciduous('#B4BE3E'),
    leafCount: 1400,
    leafLength: 0.34,
    aspectRatio: 1,
    clusterRadius: 0.66,
    flattening: 0.6,
  },
};

const EUCALYPTUS: TreeSpecies = {
  trunk: { habit: 'forked', height: 4.6, radius: 0.3, crookedness: 0.16, bark: createBark('#CDBFA8', 0.4) },
  crown: { profile: 'vase', radius: 3.8, bottom: 7, top: 14, clusterCount: 24 },
  foliage: {
    material: createEvergreen('#73957A'),
    leafCount: 1400,
    leafLength: 0.7,
    aspectRatio: 0.35,
    clusterRadius: 1.1,
  },
};

export const uprightTrees: ModelFamily = {
  kind: 'upright-tree',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Upright trees', es: 'Árboles esbeltos' },
  keywords: ['tree', 'tall', 'árbol', 'alto'],
  variants: [
    {
      id: 'tree-birch',
      name: { en: 'Silver birch', es: 'Abedul' },
      price: 240,
      build: (model) => addTree(model, BIRCH),
    },
    {
      id: 'tree-poplar',
      name: { en: 'Lombardy poplar', es: 'Chopo lombardo' },
      price: 210,
      keywords: ['álamo'],
      build: (model) => addTree(model, LOMBARDY_POPLAR),
    },
    {
      id: 'tree-ginkgo',
      name: { en: 'Ginkgo', es: 'Ginkgo' },
      price: 380,
      build: (model) => addTree(model, GINKGO),
    },
    {
      id: 'tree-eucalyptus',
      name: { en: 'Eucalyptus', es: 'Eucalipto' },
      price: 220,
      build: (model) => addTree(model, EUCALYPTUS),
    },
  ],
};
