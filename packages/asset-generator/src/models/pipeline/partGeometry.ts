import { Box3, Triangle, Vector3 } from 'three';
import type { ModelPart } from '../kit';

export function getPartBounds(part: ModelPart): Box3 {
  return new Box3().setFromArray(part.positions);
}

export function getModelBounds(parts: ModelPart[]): Box3 {
  return parts.reduce((bounds, part) => bounds.union(getPartBounds(part)), new Box3());
}

export function getPartTriangles({ positions, indices }: ModelPart): Triangle[] {
  const corners = indices.map((index) => new Vector3().fromArray(positions, 3 * index));
  return Array.from(
    { length: indices.length / 3 },
    (_, index) => new Triangle(...corners.slice(3 * index, 3 * index + 3)),
  );
}

export function countTriangles(parts: ModelPart[]): number {
  return parts.reduce((count, part) => count + part.indices.length / 3, 0);
}
