import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  PolyTree64,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';

import type { Point, Region } from './point';
import { orientClockwise, orientCounterClockwise } from './polygon';

/** A ring in either orientation, or a region with holes. */
export type Shape = Point[] | Region;

/**
 * Clipper computes on integer multiples of 0.01 mm. A shallow corner magnifies a coarser rounding beyond the tolerances
 * of the roofs, and a finer one would need slow 64-bit arithmetic for a plan of 50 m.
 */
const UNITS_PER_METER = 100_000;
const DEFAULT_MITER_LIMIT = 4;

export function toRegion(shape: Shape): Region {
  return Array.isArray(shape)
    ? { polygon: orientCounterClockwise(shape), holes: [] }
    : { polygon: orientCounterClockwise(shape.polygon), holes: shape.holes.map(orientClockwise) };
}

function toPath(ring: readonly Point[]): Path64 {
  return ring.map((point) => ({
    x: Math.round(point[0] * UNITS_PER_METER),
    y: Math.round(point[1] * UNITS_PER_METER),
  }));
}

function toPaths(shapes: readonly Shape[]): Path64[] {
  return shapes.map(toRegion).flatMap(({ polygon, holes }) => [toPath(polygon), ...holes.map(toPath)]);
}

function toRing(node: PolyPath64): Point[] {
  return (node.polygon ?? []).map(({ x, y }) => [x / UNITS_PER_METER, y / UNITS_PER_METER]);
}

function getChildren(node: PolyPath64): PolyPath64[] {
  const children: PolyPath64[] = [];
  for (let index = 0; index < node.count; index++) children.push(node.child(index));
  return children;
}

function collectRegions(parent: PolyPath64): Region[] {
  return getChildren(parent).flatMap((outer) => {
    const holes = getChildren(outer);
    return [{ polygon: toRing(outer), holes: holes.map(toRing) }, ...holes.flatMap(collectRegions)];
  });
}

function clipPaths(clipType: ClipType, subjects: Path64[], clips: Path64[] | null): Region[] {
  if (subjects.length === 0) return [];
  const tree = new PolyTree64();
  booleanOpWithPolyTree(clipType, subjects, clips, tree, FillRule.NonZero);
  return collectRegions(tree);
}

export function unionShapes(shapes: readonly Shape[]): Region[] {
  return clipPaths(ClipType.Union, toPaths(shapes), null);
}

export function subtractShapes(subjects: readonly Shape[], clips: readonly Shape[]): Region[] {
  return clipPaths(ClipType.Difference, toPaths(subjects), toPaths(clips));
}

export function intersectShapes(subjects: readonly Shape[], clips: readonly Shape[]): Region[] {
  return clipPaths(ClipType.Intersection, toPaths(subjects), toPaths(clips));
}

/** Like consecutive calls of `offsetShapes`, one for each of `distances`, but faster. */
export function applyOffsets(
  shapes: readonly Shape[],
  distances: number[],
  miterLimit: number = DEFAULT_MITER_LIMIT,
): Region[] {
  const offsetPaths = distances.reduce(
    (paths, distance) =>
      inflatePaths(paths, distance * UNITS_PER_METER, JoinType.Miter, EndType.Polygon, miterLimit),
    toPaths(shapes),
  );
  return clipPaths(ClipType.Union, offsetPaths, null);
}

/** Moves the edges of `shapes` outwards by `distance`, or inwards if it is negative, with mitered corners. */
export function offsetShapes(shapes: readonly Shape[], distance: number, miterLimit?: number): Region[] {
  return applyOffsets(shapes, [distance], miterLimit);
}
