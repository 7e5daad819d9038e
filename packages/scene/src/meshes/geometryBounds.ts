import { Box3, Sphere, Vector3, type BufferGeometry } from 'three';

import type { MeshPart } from './meshPart';

/** Sets the bounding box and sphere in one pass, several times faster than three's methods without a JIT. */
export function setGeometryBounds(geometry: BufferGeometry): BufferGeometry {
  const positions = geometry.attributes.position.array;
  const box = new Box3();
  for (let axis = 0; axis < 3; axis++) {
    let min = Infinity;
    let max = -Infinity;
    for (let index = axis, end = positions.length; index < end; index += 3) {
      const value = positions[index];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    box.min.setComponent(axis, min);
    box.max.setComponent(axis, max);
  }
  geometry.boundingBox = box;
  geometry.boundingSphere = box.getBoundingSphere(new Sphere());
  return geometry;
}

export function getPartBounds(parts: readonly MeshPart[]): Box3 {
  const bounds = new Box3();
  for (const { geometry } of parts) {
    if (geometry.boundingBox) bounds.union(geometry.boundingBox);
  }
  return bounds;
}

export function getBoxCorners({ min, max }: Box3): Vector3[] {
  return [min.x, max.x].flatMap((x) =>
    [min.y, max.y].flatMap((y) => [min.z, max.z].map((z) => new Vector3(x, y, z))),
  );
}
