import { expandBounds, getBounds } from '../../foundation/math/bounds';
import { findMinimum } from '../../foundation/math/collections';
import { getIntervalLength, getValueRange, intersectIntervals } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import {
  addVectors,
  areParallel,
  getLeftNormal,
  getVectorLength,
  scaleVector,
} from '../../foundation/math/vector';
import {
  getWallDirection,
  getWallLength,
  getWallSegment,
  getWallStart,
  mapWallAxis,
  toWallCoordinates,
  type WallAxis,
} from '../walls/wallAxis';
import type { WallGraph } from '../walls/wallGraph';

interface Alignment {
  direction: Point;
  translation: Point;
  /** True if the wall is inside the outline before `translation`. */
  crossesInterior: boolean;
  cost: number;
}

function getCost({ cost }: Alignment): number {
  return cost;
}

function findAlignments(
  graph: WallGraph,
  axis: WallAxis,
  radius: number,
  interiorPoint?: Point,
): Alignment[] {
  const direction = getWallDirection(axis);
  const interiorOffset = interiorPoint ? toWallCoordinates(axis, interiorPoint)[1] : 0;
  return graph.index
    .search(expandBounds(getBounds(getWallSegment(axis)), Math.max(radius, interiorOffset)))
    .filter((body) => areParallel(body.direction, direction))
    .flatMap(({ endpoints }) => {
      const [start, end] = endpoints.map(({ point }) => toWallCoordinates(axis, point));
      const overlap = getIntervalLength(
        intersectIntervals(getValueRange([start[0], end[0]]), { start: 0, end: getWallLength(axis) }),
      );
      const leftOffset = (start[1] + end[1]) / 2;
      const crossesInterior = overlap > radius && leftOffset > 0 && leftOffset < interiorOffset;
      if (!crossesInterior && (Math.abs(leftOffset) > radius || overlap < -radius)) return [];
      // Sharing a wall takes precedence over lining up with one, which would leave a narrow gap.
      const unsharedCost = overlap > radius ? 0 : radius;
      const cost = crossesInterior ? -leftOffset : Math.abs(leftOffset) + unsharedCost;
      return {
        direction,
        translation: scaleVector(getLeftNormal(direction), leftOffset),
        crossesInterior,
        cost,
      };
    });
}

/**
 * Returns the translation that puts `axes` on the parallel walls within `radius`, in up to two directions.
 * For a counter-clockwise outline around `interiorPoint`, it also moves the outline off the walls that cross it.
 */
export function getWallAlignment(
  graph: WallGraph,
  axes: WallAxis[],
  radius: number,
  interiorPoint?: Point,
): Point {
  // Moving the edge of a recess off a wall would push the rest of the outline further over that wall.
  const isHullEdge = (axis: WallAxis): boolean =>
    axes.every((other) => toWallCoordinates(axis, getWallStart(other))[1] > -TOLERANCE);
  const findBest = (candidates: WallAxis[]): Alignment | undefined => {
    const alignments = candidates.flatMap(
      (axis) =>
        findMinimum(
          findAlignments(graph, axis, radius, isHullEdge(axis) ? interiorPoint : undefined),
          getCost,
        ) ?? [],
    );
    const shortestSeparation = findMinimum(
      alignments.filter(({ crossesInterior }) => crossesInterior),
      ({ translation }) => getVectorLength(translation),
    );
    return shortestSeparation ?? findMinimum(alignments, getCost);
  };
  const first = findBest(axes);
  if (!first) return [0, 0];
  const perpendicularAxes = axes
    .filter((axis) => areParallel(getWallDirection(axis), getLeftNormal(first.direction)))
    .map((axis) => mapWallAxis(axis, (point) => addVectors(point, first.translation)));
  return addVectors(first.translation, findBest(perpendicularAxes)?.translation ?? [0, 0]);
}
