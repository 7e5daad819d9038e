import { TRAITS, type ModelFamily } from '../../../kit';
import { createBark } from './parts/branches';
import type { Trunk } from './parts/branches';
import { createDeciduous, createEvergreen } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const STEMS: Trunk = {
  habit: 'forked',
  height: 0.1,
  radius: 0.035,
  crookedness: 0.15,
  bark: createBark('#62513C'),
};

const HYDRANGEA: TreeSpecies = {
  trunk: STEMS,
  crown: { profile: 'spreading', radius: 0.55, bottom: 0.25, top: 0.9, clusterCount: 20 },
  foliage: { material: createDeciduous('#4C8A3C'), leafCount: 480, leafLength: 0.19, clusterRadius: 0.22 },
  ornaments: { count: 30, radius: 0.105, elongation: 0.85, material: createDeciduous('#8FA6E8') },
};

const ROSE: TreeSpecies = {
  trunk: STEMS,
  crown: { profile: 'vase', radius: 0.42, bottom: 0.35, top: 1, clusterCount: 16 },
  foliage: { material: createDeciduous('#3E7238'), leafCount: 520, leafLength: 0.1, clusterRadius: 0.17 },
  ornaments: { count: 30, radius: 0.055, elongation: 0.8, material: createDeciduous('#D02A46') },
};

const LILAC: TreeSpecies = {
  trunk: { ...STEMS, height: 0.2, radius: 0.07 },
  crown: { profile: 'vase', radius: 1, bottom: 1, top: 2.4, clusterCount: 22 },
  foliage: { material: createDeciduous('#568C48'), leafCount: 660, leafLength: 0.24, clusterRadius: 0.36 },
  ornaments: { count: 40, radius: 0.09, elongation: 1.9, material: createDeciduous('#B58BD6') },
};

const AZALEA: TreeSpecies = {
  trunk: STEMS,
  crown: { profile: 'spreading', radius: 0.6, bottom: 0.18, top: 0.6, clusterCount: 20 },
  foliage: { material: createEvergreen('#42763A'), leafCount: 520, leafLength: 0.13, clusterRadius: 0.19 },
  ornaments: { count: 60, radius: 0.055, elongation: 0.7, material: createEvergreen('#EC5C9C') },
};

const JUNIPER: TreeSpecies = {
  trunk: STEMS,
  crown: { profile: 'conical', radius: 0.85, bottom: 0.14, top: 0.6, clusterCount: 22 },
  foliage: {
    material: createEvergreen('#5C8C74'),
    leafCount: 800,
    leafLength: 0.22,
    aspectRatio: 0.25,
    clusterRadius: 0.27,
    flattening: 0.4,
  },
};

const LAUREL: TreeSpecies = {
  trunk: STEMS,
  crown: { profile: 'round', radius: 0.62, bottom: 0.3, top: 1.5, clusterCount: 26 },
  foliage: {
    material: createEvergreen('#4A8236'),
    leafCount: 800,
    leafLength: 0.2,
    aspectRatio: 0.5,
    clusterRadius: 0.27,
  },
};

export const shrubs: ModelFamily = {
  kind: 'shrub',
  category: 'vegetation',
  traits: TRAITS.gardenPlant,
  name: { en: 'Shrubs', es: 'Arbustos' },
  keywords: ['bush', 'plant', 'mata', 'planta'],
  variants: [
    {
      id: 'shrub-laurel',
      name: { en: 'Laurel', es: 'Laurel' },
      price: 45,
      build: (model) => addTree(model, LAUREL),
    },
    {
      id: 'shrub-hydrangea',
      name: { en: 'Hydrangea', es: 'Hortensia' },
      price: 42,
      build: (model) => addTree(model, HYDRANGEA),
    },
    {
      id: 'shrub-rose',
      name: { en: 'Rose bush', es: 'Rosal' },
      price: 35,
      build: (model) => addTree(model, ROSE),
    },
    {
      id: 'shrub-lilac',
      name: { en: 'Lilac', es: 'Lilo' },
      price: 65,
      traits: { obstacle: 'trunk' },
      build: (model) => addTree(model, LILAC),
    },
    {
      id: 'shrub-azalea',
      name: { en: 'Azalea', es: 'Azalea' },
      price: 38,
      build: (model) => addTree(model, AZALEA),
    },
    {
      id: 'shrub-juniper',
      name: { en: 'Creeping juniper', es: 'Enebro rastrero' },
      price: 32,
      build: (model) => addTree(model, JUNIPER),
    },
  ],
};
