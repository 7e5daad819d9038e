import type { Point } from './point';
import { toDegrees } from './scalar';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  interpolatePoint,
  offsetPoint,
  rotatePoint,
  subtractVectors,
} from './vector';

/** A part of a circle. */
export interface Arc {
  start: Point;
  end: Point;
  /** The angle from `start` to `end` in radians, positive counter-clockwise. It is never 0. */
  sweep: number;
  center: Point;
  radius: number;
}

function getSignedAngle(from: Point, to: Point): number {
  return Math.atan2(getCrossProduct(from, to), getDotProduct(from, to));
}

export function createArc(start: Point, end: Point, sweep: number): Arc {
  const halfSpan = getDistance(start, end) / 2;
  const normal = getLeftNormal(getDirection(start, end));
  const center = offsetPoint(interpolatePoint(start, end, 0.5), normal, halfSpan / Math.tan(sweep / 2));
  return { start, end, sweep, center, radius: getDistance(center, start) };
}

/** Returns the sweep of the arc from `start` through `point` to `end`, which is 0 if they are collinear. */
export function getSweepThrough(start: Point, point: Point, end: Point): number {
  return 2 * getSignedAngle(subtractVectors(point, start), subtractVectors(end, point));
}

export function getArcLength({ radius, sweep }: Arc): number {
  return radius * Math.abs(sweep);
}

/** Returns the point at `distance` along `arc` and `leftOffset` to its left. */
export function getArcPoint(
  { start, center, radius, sweep }: Arc,
  distance: number,
  leftOffset: number = 0,
): Point {
  const sign = Math.sign(sweep);
  const offsetStart = offsetPoint(start, getDirection(start, center), sign * leftOffset);
  return rotatePoint(offsetStart, toDegrees((sign * distance) / radius), center);
}

export function getArcMidpoint(arc: Arc, leftOffset: number = 0): Point {
  return getArcPoint(arc, getArcLength(arc) / 2, leftOffset);
}

/** Returns the distance along `arc` of the radius through `point`. It can lie beyond either end. */
export function getArcDistance(arc: Arc, point: Point): number {
  const { center, radius, sweep } = arc;
  const angle = getSignedAngle(subtractVectors(getArcMidpoint(arc), center), subtractVectors(point, center));
  return getArcLength(arc) / 2 + Math.sign(sweep) * angle * radius;
}

/** Returns the arc that runs parallel to `arc` at `leftOffset` to its left. */
export function offsetArc(arc: Arc, leftOffset: number): Arc {
  return createArc(
    getArcPoint(arc, 0, leftOffset),
    getArcPoint(arc, getArcLength(arc), leftOffset),
    arc.sweep,
  );
}
