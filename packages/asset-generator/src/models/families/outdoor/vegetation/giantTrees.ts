import { addTube, repeatRadially } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Vec3 } from '../../../kit';
import { createBark } from './parts/branches';
import { createDeciduous } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

/** The trunk is clear up to 8 m, which leaves room for a treehouse on a platform at 3 to 4 m. */
const GIANT_OAK: TreeSpecies = {
  trunk: { habit: 'forked', height: 9.4, radius: 0.95, crookedness: 0.26, bark: createBark('#5A4634') },
  crown: { profile: 'spreading', radius: 10, bottom: 11, top: 19.5, clusterCount: 60 },
  foliage: {
    material: createDeciduous('#557F33'),
    leafCount: 2400,
    leafLength: 0.98,
    clusterRadius: 2,
    flattening: 0.65,
  },
};
const ROOT_COUNT = 7;

function buildGiantOak(model: Model): void {
  const { radius, bark } = GIANT_OAK.trunk;
  addTree(model, GIANT_OAK);
  repeatRadially(model, ROOT_COUNT, () => {
    const reach = radius * model.random(2.4, 3.2);
    const path: Vec3[] = [
      [radius * 0.5, 0, 2.6],
      [radius * 1.15, 0, 0.7],
      [reach, model.random(-0.5, 0.5), 0.1],
    ];
    addTube(model, { path, radius: 0.5, endRadius: 0.1, subdivisions: 2, segments: 5, material: bark });
  });
}

export const giantTrees: ModelFamily = {
  kind: 'giant-tree',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Giant trees', es: 'Árboles monumentales' },
  keywords: ['tree', 'treehouse', 'ancient', 'árbol', 'casa del árbol'],
  variants: [
    {
      id: 'tree-giant-oak',
      name: { en: 'Giant oak', es: 'Roble centenario' },
      price: 9500,
      build: buildGiantOak,
    },
  ],
};
