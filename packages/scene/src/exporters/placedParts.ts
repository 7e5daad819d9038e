import { sumBy } from '@atrio/engine';
import type { Matrix4 } from 'three';

import { type ExportGroup, type ExportNode, type ExportPart, MODEL_PROGRESS } from './exportModel';

/** One use of a part, for the formats that have no hierarchy. */
export interface PlacedPart extends ExportPart {
  groupName: string;
  node: ExportNode;
  indices: ArrayLike<number>;
  /** The progress of the export once this part is written. */
  progress: number;
}

export function getPlacedParts(groups: ExportGroup[]): PlacedPart[] {
  const parts = groups.flatMap(({ name: groupName, nodes }) =>
    nodes.flatMap((node) =>
      node.parts.map((part) => ({ ...part, groupName, node, indices: part.geometry.index?.array ?? [] })),
    ),
  );
  const progressPerIndex = (1 - MODEL_PROGRESS) / sumBy(parts, (part) => part.indices.length);
  let progress = MODEL_PROGRESS;
  return parts.map((part) => {
    progress += part.indices.length * progressPerIndex;
    return { ...part, progress };
  });
}

/** Applies `matrix` to the consecutive x, y, z triples of `coordinates`. */
export function transformCoordinates(coordinates: ArrayLike<number>, matrix: Matrix4): Float64Array {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , offsetX, offsetY, offsetZ] = matrix.elements;
  const result = new Float64Array(coordinates.length);
  for (let index = 0, end = result.length; index < end; index += 3) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    const z = coordinates[index + 2];
    result[index] = x * xx + y * yx + z * zx + offsetX;
    result[index + 1] = x * xy + y * yy + z * zy + offsetY;
    result[index + 2] = x * xz + y * yz + z * zz + offsetZ;
  }
  return result;
}
