import { expandBounds, getBounds } from '../math/bounds';
import { findMinimum } from '../math/collections';
import { getIntervalLength, getValueRange, intersectIntervals } from '../math/interval';
import type { Point } from '../math/point';
import { addVectors, areParallel, getLeftNormal, scaleVector } from '../math/vector';
import {
  getWallDirection,
  getWallLength,
  getWallSegment,
  mapWallAxis,
  toWallCoordinates,
  type WallAxis,
} from '../walls/wallAxis';
import type { WallGraph } from '../walls/wallGraph';

interface Alignment {
  direction: Point;
  translation: Point;
  cost: number;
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
      const cost = crossesInterior ? -leftOffset : Math.abs(leftOffset);
      return { direction, translation: scaleVector(getLeftNormal(direction), leftOffset), cost };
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
  const findBest = (candidates: WallAxis[]): Alignment | undefined =>
    findMinimum(
      candidates.flatMap((axis) => findAlignments(graph, axis, radius, interiorPoint)),
      ({ cost }) => cost,
    );
  const first = findBest(axes);
  if (!first) return [0, 0];
  const perpendicularAxes = axes
    .filter((axis) => areParallel(getWallDirection(axis), getLeftNormal(first.direction)))
    .map((axis) => mapWallAxis(axis, (point) => addVectors(point, first.translation)));
  return addVectors(first.translation, findBest(perpendicularAxes)?.translation ?? [0, 0]);
}
