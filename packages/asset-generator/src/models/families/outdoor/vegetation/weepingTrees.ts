import { getVectorAngle } from '@atrio/engine';
import type { Vector3 } from 'three';
import { spaceEvenly } from '../../../kit';
import { TRAITS, type Model, type ModelFamily, type Random } from '../../../kit';
import { createBark } from './parts/branches';
import { addLeaves, createDeciduous, getSphericalDirection, UP } from './parts/leaves';
import type { Leaf } from './parts/leaves';
import { addTree } from './parts/tree';
import type { TreeSpecies } from './parts/tree';

const WILLOW: TreeSpecies = {
  trunk: { habit: 'forked', height: 2.3, radius: 0.38, crookedness: 0.22, bark: createBark('#62543F') },
  crown: { profile: 'spreading', radius: 3.4, bottom: 4.8, top: 7.6, clusterCount: 30 },
  foliage: {
    material: createDeciduous('#93B255'),
    leafCount: 540,
    leafLength: 0.66,
    aspectRatio: 0.35,
    clusterRadius: 0.8,
  },
};
const SHOOTS_PER_CLUSTER = 5;
const LEAVES_PER_SHOOT = 8;
const SHOOT_LEAF_WIDTH = 0.2;

/** Returns the leaves of a shoot that arches out of `origin` and hangs towards the ground. */
function createHangingShoot(random: Random, origin: Vector3): Leaf[] {
  const outward = getSphericalDirection(getVectorAngle([origin.x, origin.y]) + random(-80, 80), 0);
  const reach = random(0.7, 1.4);
  const drop = random(2.8, 4.1);
  const brightness = random(0.75, 1.25);
  const getPoint = (ratio: number): Vector3 =>
    origin
      .clone()
      .addScaledVector(outward, reach * ratio ** 0.35)
      .addScaledVector(UP, 0.4 - drop * ratio);
  return spaceEvenly(LEAVES_PER_SHOOT, 0.03, 0.9).map((ratio) => {
    const [top, middle, bottom] = [ratio, ratio + 0.08, ratio + 0.2].map(getPoint);
    const side = outward
      .clone()
      .cross(UP)
      .addScaledVector(outward, random(-0.8, 0.8))
      .setLength(SHOOT_LEAF_WIDTH / 2);
    return {
      points: [top, middle.clone().add(side), bottom.addScaledVector(side, random(-1, 1)), middle.sub(side)],
      normal: outward.clone().addScaledVector(UP, 0.6).normalize(),
      brightness: brightness * random(0.9, 1.1),
    };
  });
}

function buildWeepingWillow(model: Model): void {
  const shoots = addTree(model, WILLOW).flatMap((center) =>
    Array.from({ length: SHOOTS_PER_CLUSTER }, () => createHangingShoot(model.random, center)),
  );
  addLeaves(model, shoots.flat(), WILLOW.foliage.material);
}

export const weepingTrees: ModelFamily = {
  kind: 'weeping-tree',
  category: 'vegetation',
  traits: TRAITS.tree,
  name: { en: 'Weeping trees', es: 'Árboles llorones' },
  keywords: ['tree', 'árbol'],
  variants: [
    {
      id: 'tree-weeping-willow',
      name: { en: 'Weeping willow', es: 'Sauce llorón' },
      price: 340,
      build: buildWeepingWillow,
    },
  ],
};
