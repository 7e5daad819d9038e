import { sumBy } from '@atrio/engine';
import { Triangle, Vector3 } from 'three';
import type { Finish, Model, ModelPart } from '../../../../kit';
import { addLeaves, createBlade, createEvergreen, getRandomDirection, UP } from './leaves';
import type { Leaf } from './leaves';

export const CLIPPED_CORE: Finish = { color: '#335C29', material: 'evergreen', vertexVariation: 0.2 };

interface LeafCover {
  leafCount: number;
  leafLength: number;
  color: string;
}

function getTriangles({ indices, positions }: ModelPart): Triangle[] {
  const corners = indices.map((index) => new Vector3().fromArray(positions, index * 3));
  return Array.from(
    { length: corners.length / 3 },
    (_, index) => new Triangle(...corners.slice(index * 3, index * 3 + 3)),
  );
}

/** Scatters leaves evenly over every part of `model` that has the `CLIPPED_CORE` finish. */
export function addLeafCover(model: Model, { leafCount, leafLength, color }: LeafCover): void {
  const { random } = model;
  const triangles = model.parts.filter((part) => part.finish === CLIPPED_CORE).flatMap(getTriangles);
  const density = leafCount / sumBy(triangles, (triangle) => triangle.getArea());
  const leaves = triangles.flatMap((triangle) =>
    Array.from({ length: Math.floor(triangle.getArea() * density + random()) }, (): Leaf => {
      const edgePoint = triangle.b.clone().lerp(triangle.c, random());
      const normal = triangle.getNormal(new Vector3());
      const center = triangle.a
        .clone()
        .lerp(edgePoint, Math.sqrt(random()))
        .addScaledVector(normal, leafLength * 0.15);
      normal.addScaledVector(getRandomDirection(random), 0.55).addScaledVector(UP, 0.25).normalize();
      return {
        points: createBlade(random, { center, facing: normal, length: leafLength }),
        normal,
        brightness: random(0.65, 1.3),
      };
    }),
  );
  addLeaves(
    model,
    leaves.filter((leaf) => leaf.points.every((point) => point.z > 0)),
    createEvergreen(color),
  );
}
