import { findMinimum } from '../../foundation/math/collections';
import type { Interval } from '../../foundation/math/interval';
import type { Bounds, Point } from '../../foundation/math/point';
import { clampValue, TOLERANCE } from '../../foundation/math/scalar';
import { getSegmentDistance } from '../../foundation/math/segment';
import { areTransverse, getCrossProduct, getDotProduct } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallEnd, getWallStart, toWallCoordinates, type WallAxis } from './wallAxis';
import { getFloorWallGraph, searchWallBodies, type WallBody, type WallGraph } from './wallGraph';

export function getCenterLineDistance(wall: WallAxis, point: Point): number {
  return getSegmentDistance(point, getWallStart(wall), getWallEnd(wall));
}

/** Returns the distance from `point` to the body of `wall`, which is negative inside it. */
export function getWallFaceDistance(wall: Wall, point: Point): number {
  return getCenterLineDistance(wall, point) - wall.thickness / 2;
}

/** Returns the nearest wall of a floor whose body is within `tolerance` of `point`. */
export function findWallAt(
  project: Project,
  floorId: string,
  point: Point,
  tolerance: number,
): Wall | undefined {
  const walls = searchWallBodies(getFloorWallGraph(project, floorId), point, tolerance).map(
    (body) => body.wall,
  );
  return findMinimum(walls, (wall) => getWallFaceDistance(wall, point), tolerance);
}

/** Returns the width that each corner, T-junction and crossing occupies along `body`, centered on the other wall. */
export function getJoinIntervals(graph: WallGraph, body: WallBody): Interval[] {
  return graph.index.search(body).flatMap((other) => {
    if (!areTransverse(body.direction, other.direction)) return [];
    const sine = getCrossProduct(body.direction, other.direction);
    const [startDistance, startOffset] = toWallCoordinates(body.wall, getWallStart(other.wall));
    const endOffset = startOffset + sine * other.length;
    const contactOffset = body.halfThickness + TOLERANCE;
    if (Math.min(startOffset, endOffset) > contactOffset || Math.max(startOffset, endOffset) < -contactOffset)
      return [];
    const center = startDistance - (startOffset / sine) * getDotProduct(body.direction, other.direction);
    const halfWidth = other.halfThickness / Math.abs(sine);
    return { start: center - halfWidth, end: center + halfWidth };
  });
}

/** Moves each limit of `interval` that is at a join inside `body` to the center line of the joined wall. */
export function alignToJoins(graph: WallGraph, body: WallBody, interval: Interval): Interval {
  const joins = getJoinIntervals(graph, body);
  const [start, end] = [interval.start, interval.end].map((distance) => {
    if (distance === 0 || distance === body.length) return distance;
    const join = findMinimum(
      joins,
      (candidate) => Math.max(candidate.start - distance, distance - candidate.end),
      body.halfThickness,
    );
    return join ? clampValue((join.start + join.end) / 2, 0, body.length) : distance;
  });
  return { start, end };
}

/** Returns the walls of a floor whose bounds intersect `bounds`. */
export function searchWalls(project: Project, floorId: string, bounds: Bounds): Wall[] {
  return getFloorWallGraph(project, floorId)
    .index.search(bounds)
    .map((body) => body.wall);
}
