import { memoizeByReference } from '@atrio/engine';
import type { BufferAttribute, TypedArray } from 'three';

import type { MeshPart } from '../meshes/meshPart';
import type { SolidRange } from '../meshes/solidMeshBuilder';
import { ObjectGeometry } from '../objects/objectGeometry';

const hiddenRangesByPart = new WeakMap<MeshPart, SolidRange[]>();
const getOriginalIndices = memoizeByReference((index: BufferAttribute): TypedArray => index.array.slice());

/** Hides the elements with `elementIds` inside the merged geometry of `part`, and shows all others. */
export function setHiddenElements(part: MeshPart, elementIds: ReadonlySet<string>): void {
  const { geometry, solidRanges } = part;
  if (geometry instanceof ObjectGeometry) return geometry.setHiddenObjects(elementIds);

  const previousRanges = hiddenRangesByPart.get(part) ?? [];
  const ranges = solidRanges.filter(({ solid }) => elementIds.has(solid.hostWallId ?? solid.elementId));
  const isUnchanged =
    ranges.length === previousRanges.length &&
    ranges.every((range, index) => range === previousRanges[index]);
  if (isUnchanged || !geometry.index) return;
  hiddenRangesByPart.set(part, ranges);
  const { array } = geometry.index;
  array.set(getOriginalIndices(geometry.index));
  // Triangles without an area are neither drawn nor picked.
  for (const { indexStart, indexEnd } of ranges) array.fill(0, indexStart, indexEnd);
  geometry.index.needsUpdate = true;
}
