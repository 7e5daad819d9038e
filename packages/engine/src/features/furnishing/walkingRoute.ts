import { offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { isPointInRegion } from '../../foundation/math/polygon';
import { getVolumeOutline, type Space, type Volume } from '../../geometry/objects/volume';
import { HEADROOM } from './pieces';

/** The narrowest passage between furniture, in meters. The walk camera is 0.5 m wide. */
export const ROUTE_WIDTH = 0.54;

/** Returns the largest subset of `points` that one walking route connects around `obstacles`. */
export function getConnectedPoints(
  floorSpace: Space,
  obstacles: readonly Volume[],
  points: Point[],
): Point[] {
  const outlines = obstacles.filter(({ z }) => z < HEADROOM).map(getVolumeOutline);
  const routes = offsetShapes(subtractShapes(floorSpace.regions, outlines), -ROUTE_WIDTH / 2);
  const subsets = routes.map((route) => points.filter((point) => isPointInRegion(point, route)));
  return findMinimum(subsets, (subset) => -subset.length) ?? [];
}
