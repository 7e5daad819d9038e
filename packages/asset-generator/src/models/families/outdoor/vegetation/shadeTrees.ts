import { TRAITS, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import { createDeciduous } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const OAK: TreeSpecies = {
  trunk: { habit: 'forked', height: 2.8, radius: 0.42, crookedness: 0.28, bark: createBark('#5E4B39') },
  crown: { profile: 'spreading', radius: 4.6, bottom: 3.8, top: 9, clusterCount: 52 },
  foliage: { material: createDeciduous('#5A8535'), leafCount: 1500, leafLength: 0.62, clusterRadius: 1.05 },
};

const MAPLE: TreeSpecies = {
  trunk: { habit: 'forked', height: 2.2, radius: 0.22, crookedness: 0.14, bark: createBark('#6B5B4B') },
  crown: { profile: 'round', radius: 2.8, bottom: 2.9, top: 7.4, clusterCount: 50 },
  foliage: {
    material: createDeciduous('#74A03A'),
    leafCount: 1500,
    leafLength: 0.4,
    aspectRatio: 0.9,
    clusterRadius: 0.76,
  },
};

const LINDEN: TreeSpecies = {
  trunk: { habit: 'leader', height: 2.2, radius: 0.3, crookedness: 0.12, bark: createBark('#5C5145') },
  crown: { profile: 'oval', radius: 3.1, bottom: 2.9, top: 10.4, clusterCount: 56 },
  foliage: {
    material: createDeciduous('#659742'),
    leafCount: 1500,
    leafLength: 0.5,
    aspectRatio: 0.8,
    clusterRadius: 0.9,
  },
};

const PLANE: TreeSpecies = {
  trunk: { habit: 'forked', height: 4, radius: 0.38, crookedness: 0.18, bark: createBark('#B3A88C', 0.5) },
  crown: { profile: 'round', radius: 4.3, bottom: 5.4, top: 12, clusterCount: 44 },
  foliage: {
    material: createDeciduous('#7A9E45'),
    leafCount: 1500,
    leafLength: 0.56,
    aspectRatio: 0.9,
    clusterRadius: 1.15,
  },
};

const COPPER_BEECH: TreeSpecies = {
  trunk: { habit: 'leader', height: 1.7, radius: 0.38, crookedness: 0.1, bark: createBark('#84817A') },
  crown: { profile: 'spreading', radius: 3.8, bottom: 2.5, top: 9.4, clusterCount: 56 },
  foliage: {
    material: createDeciduous('#7A3F3E'),
    leafCount: 1500,
    leafLength: 0.6,
    clusterRadius: 1.1,
    flattening: 0.55,
  },
};

const ELM: TreeSpecies = {
  trunk: { habit: 'forked', height: 3, radius: 0.36, crookedness: 0.1, bark: createBark('#594C40') },
  crown: { profile: 'vase', radius: 4.8, bottom: 6.4, top: 12, clusterCount: 50 },
  foliage: { material: createDeciduous('#4F8039'), leafCount: 1500, leafLength: 0.64, clusterRadius: 1.05 },
};

export const shadeTrees: ModelFamily = {
  kind: 'shade-tree',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Shade trees', es: 'Árboles de sombra' },
  keywords: ['tree', 'deciduous', 'árbol', 'caducifolio'],
  variants: [
    { id: 'tree-oak', name: { en: 'Oak', es: 'Roble' }, price: 480, build: (model) => addTree(model, OAK) },
    {
      id: 'tree-maple',
      name: { en: 'Maple', es: 'Arce' },
      price: 320,
      build: (model) => addTree(model, MAPLE),
    },
    {
      id: 'tree-linden',
      name: { en: 'Linden', es: 'Tilo' },
      price: 360,
      build: (model) => addTree(model, LINDEN),
    },
    {
      id: 'tree-plane',
      name: { en: 'Plane tree', es: 'Plátano de sombra' },
      price: 390,
      build: (model) => addTree(model, PLANE),
    },
    {
      id: 'tree-copper-beech',
      name: { en: 'Copper beech', es: 'Haya purpúrea' },
      price: 520,
      build: (model) => addTree(model, COPPER_BEECH),
    },
    { id: 'tree-elm', name: { en: 'Elm', es: 'Olmo' }, price: 350, build: (model) => addTree(model, ELM) },
  ],
};
