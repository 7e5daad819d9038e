import { findMinimum } from '../../../foundation/math/collections';
import {
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  type Interval,
} from '../../../foundation/math/interval';
import { roundCoordinate } from '../../../foundation/math/scalar';
import { areParallel } from '../../../foundation/math/vector';
import { getWallPoint, getWallSegment, toWallCoordinates } from '../../../geometry/walls/wallAxis';
import { getFloorWallGraph, type WallBody, type WallGraph } from '../../../geometry/walls/wallGraph';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Wall } from '../../../model/schemas/wallSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

interface WallOverlap {
  other: WallBody;
  /** Along the wall that `other` overlaps. */
  distances: Interval;
}

const MAX_WALL_OVERLAP = 0.05;

/** Returns the distances along `wall` between which `other` runs. */
export function projectWall(other: Wall, wall: Wall): Interval {
  return getValueRange(getWallSegment(other).map((point) => toWallCoordinates(wall, point)[0]));
}

function isContinuation({ endpoints }: WallBody, other: WallBody): boolean {
  return endpoints[0].continuation?.body === other || endpoints[1].continuation?.body === other;
}

/** Returns the parallel walls that run inside `body`. Walls that touch face to face do not overlap. */
export function findWallOverlaps(graph: WallGraph, body: WallBody): WallOverlap[] {
  return graph.index
    .search(body)
    .filter(
      (other) =>
        other !== body && areParallel(body.direction, other.direction) && !isContinuation(body, other),
    )
    .flatMap((other) => {
      const distances = intersectIntervals(projectWall(other.wall, body.wall), {
        start: 0,
        end: body.length,
      });
      if (roundCoordinate(getIntervalLength(distances)) <= MAX_WALL_OVERLAP) return [];
      const middle = getWallPoint(body.wall, (distances.start + distances.end) / 2);
      const [, leftOffset] = toWallCoordinates(other.wall, middle);
      const depth = roundCoordinate(body.halfThickness + other.halfThickness - Math.abs(leftOffset));
      return depth > Math.min(MAX_WALL_OVERLAP, body.halfThickness, other.halfThickness)
        ? { other, distances }
        : [];
    });
}

/** Orders walls by length, and walls of equal length by id. */
export function isShorter(body: WallBody, other: WallBody): boolean {
  return body.length === other.length ? body.wall.id > other.wall.id : body.length < other.length;
}

/** Reports the shorter wall of each overlapping pair. */
export function checkWallOverlaps(project: Project, floorId: string): ReviewIssue[] {
  const graph = getFloorWallGraph(project, floorId);
  return graph.bodies.flatMap((body) => {
    const overlaps = findWallOverlaps(graph, body).filter(({ other }) => isShorter(body, other));
    const longestOverlap = findMinimum(overlaps, ({ distances }) => -getIntervalLength(distances));
    if (!longestOverlap) return [];
    const { other, distances } = longestOverlap;
    return createIssue('overlappingWalls', {
      elementId: body.wall.id,
      floorId,
      position: getWallPoint(body.wall, (distances.start + distances.end) / 2),
      relatedElementId: other.wall.id,
      measurement: getIntervalLength(distances),
    });
  });
}
