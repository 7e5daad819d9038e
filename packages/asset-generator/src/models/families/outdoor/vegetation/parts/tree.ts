import type { Vector3 } from 'three';
import { addSphere } from '../../../../kit';
import type { Finish, Model } from '../../../../kit';
import { addBranching } from './branches';
import type { Trunk } from './branches';
import { createCrownLeaves, getCrownNormal, sampleClusterCenters } from './crown';
import type { Crown, Foliage } from './crown';
import { addLeaves, getRandomDirection } from './leaves';

/** Fruit or flower heads on the outside of the crown. */
interface Ornaments {
  count: number;
  radius: number;
  /** Height divided by width. */
  elongation?: number;
  material: Finish;
}

export interface TreeSpecies {
  trunk: Trunk;
  crown: Crown;
  foliage: Foliage;
  ornaments?: Ornaments;
}

function addOrnaments(model: Model, species: TreeSpecies, ornaments: Ornaments, centers: Vector3[]): void {
  const { count, radius, elongation = 1 } = ornaments;
  const material = { ...ornaments.material, partVariation: 0.15, vertexVariation: 0.15 };
  for (let index = 0; index < count; index++) {
    const center = centers[index % centers.length];
    const direction = getCrownNormal(species.crown, center).addScaledVector(
      getRandomDirection(model.random),
      0.7,
    );
    const position = direction
      .setLength(species.foliage.clusterRadius * 0.8)
      .add(center)
      .toArray();
    addSphere(model, { radius, position, scale: [1, 1, elongation], segments: 5, material });
  }
}

/** Adds a tree or shrub and returns the centers of its leaf clusters. */
export function addTree(model: Model, species: TreeSpecies): Vector3[] {
  const { trunk, crown, foliage, ornaments } = species;
  const centers = sampleClusterCenters(model.random, crown);
  addBranching(model, trunk, centers);
  const leaves = createCrownLeaves(model.random, crown, centers, foliage);
  addLeaves(
    model,
    leaves.filter((leaf) => leaf.points.every((point) => point.z > 0)),
    foliage.material,
  );
  if (ornaments) addOrnaments(model, species, ornaments, centers);
  return centers;
}
