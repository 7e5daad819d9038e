import { sumBy } from '@atrio/engine';
import { BufferAttribute, BufferGeometry, Matrix4 } from 'three';

import { type PlacedPart, transformCoordinates } from '../exporters/placedParts';

/**
 * Real ground hides nothing in AR, so a slab or a pool basin would appear to lift the model off it. This factor
 * flattens what lies below the plane, and keeps the order of its layers.
 */
const UNDERGROUND_SCALE = 0.02;

function flattenUnderground(positions: Float64Array): Float64Array {
  for (let index = 1, end = positions.length; index < end; index += 3) {
    if (positions[index] < 0) positions[index] *= UNDERGROUND_SCALE;
  }
  return positions;
}

/** Merges `parts` of one material into one geometry, transformed by `matrix`. Awaits `completePart` after each. */
export async function mergeParts(
  parts: PlacedPart[],
  matrix: Matrix4,
  completePart: () => Promise<void>,
): Promise<BufferGeometry> {
  const surfaceName = parts[0].geometry.hasAttribute('color') ? 'color' : 'uv';
  const surfaceSize = parts[0].geometry.attributes[surfaceName].itemSize;
  const vertexCount = sumBy(parts, ({ geometry }) => geometry.attributes.position.count);
  const positions = new Float32Array(vertexCount * 3);
  const normals = new Float32Array(vertexCount * 3);
  const surfaceValues = new Float32Array(vertexCount * surfaceSize);
  const mergedIndices = new Uint32Array(sumBy(parts, ({ indices }) => indices.length));

  let vertexOffset = 0;
  let indexOffset = 0;
  for (const { geometry, indices, node } of parts) {
    const { position, normal, [surfaceName]: surface } = geometry.attributes;
    const pose = matrix.clone().multiply(node.pose);
    positions.set(flattenUnderground(transformCoordinates(position.array, pose)), vertexOffset * 3);
    normals.set(transformCoordinates(normal.array, new Matrix4().extractRotation(pose)), vertexOffset * 3);
    surfaceValues.set(surface.array, vertexOffset * surfaceSize);
    for (let index = 0, end = indices.length; index < end; index++) {
      mergedIndices[indexOffset++] = indices[index] + vertexOffset;
    }
    vertexOffset += position.count;
    await completePart();
  }

  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute(surfaceName, new BufferAttribute(surfaceValues, surfaceSize))
    .setIndex(new BufferAttribute(mergedIndices, 1));
}
