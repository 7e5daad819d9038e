import type { Point } from './point';
import { clampValue } from './scalar';
import { getCrossProduct, interpolatePoint, offsetPoint, subtractVectors } from './vector';

export type Segment = readonly [start: Point, end: Point];

const PARALLEL_CROSS_PRODUCT = 1e-9;

/** Returns the position of the projection of `point` on a line, as 0 at `start` and 1 at `end`. */
export function getProjectionRatio(point: Point, start: Point, end: Point): number {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const squaredLength = dx * dx + dy * dy;
  return squaredLength === 0 ? 0 : ((point[0] - start[0]) * dx + (point[1] - start[1]) * dy) / squaredLength;
}

export function getClosestSegmentPoint(point: Point, start: Point, end: Point): Point {
  return interpolatePoint(start, end, clampValue(getProjectionRatio(point, start, end), 0, 1));
}

export function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  let x = point[0] - start[0];
  let y = point[1] - start[1];
  const projection = x * dx + y * dy;
  if (projection > 0) {
    const squaredLength = dx * dx + dy * dy;
    const ratio = projection < squaredLength ? projection / squaredLength : 1;
    x -= dx * ratio;
    y -= dy * ratio;
  }
  return Math.sqrt(x * x + y * y);
}

/** Returns the intersection of two infinite lines, or null if they are parallel. */
export function intersectLines(
  originA: Point,
  directionA: Point,
  originB: Point,
  directionB: Point,
): Point | null {
  const crossProduct = getCrossProduct(directionA, directionB);
  if (Math.abs(crossProduct) < PARALLEL_CROSS_PRODUCT) return null;
  const distance = getCrossProduct(subtractVectors(originB, originA), directionB) / crossProduct;
  return offsetPoint(originA, directionA, distance);
}

/** Returns the point at which two segments cross or touch, or null if they are disjoint or parallel. */
export function intersectSegments(startA: Point, endA: Point, startB: Point, endB: Point): Point | null {
  const vectorA = subtractVectors(endA, startA);
  const vectorB = subtractVectors(endB, startB);
  const crossProduct = getCrossProduct(vectorA, vectorB);
  if (Math.abs(crossProduct) < PARALLEL_CROSS_PRODUCT) return null;
  const startOffset = subtractVectors(startB, startA);
  const ratioA = getCrossProduct(startOffset, vectorB) / crossProduct;
  const ratioB = getCrossProduct(startOffset, vectorA) / crossProduct;
  const isWithinBoth = ratioA >= 0 && ratioA <= 1 && ratioB >= 0 && ratioB <= 1;
  return isWithinBoth ? offsetPoint(startA, vectorA, ratioA) : null;
}
