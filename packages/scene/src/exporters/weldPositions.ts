import { memoizeByReference } from '@atrio/engine';
import type { BufferGeometry } from 'three';

interface WeldedPositions {
  /** The x, y and z of each distinct position. */
  coordinates: number[];
  /** For each vertex, the index of its position. */
  positionIndices: number[];
}

/** Returns the distinct positions of `geometry`, which repeats a vertex for each of its normals. */
export const weldPositions = memoizeByReference((geometry: BufferGeometry): WeldedPositions => {
  const values = geometry.attributes.position.array;
  const coordinates: number[] = [];
  const positionIndices: number[] = [];
  const offsetsByHash = new Map<number, number>();
  for (let index = 0, end = values.length; index < end; index += 3) {
    const x = values[index];
    const y = values[index + 1];
    const z = values[index + 2];
    const hash = x + Math.PI * y + Math.E * z;
    let offset = offsetsByHash.get(hash);
    if (offset === undefined || coordinates[offset + 1] !== y || coordinates[offset + 2] !== z) {
      offset = coordinates.length;
      offsetsByHash.set(hash, offset);
      coordinates.push(x, y, z);
    }
    positionIndices.push(offset / 3);
  }
  return { coordinates, positionIndices };
});
