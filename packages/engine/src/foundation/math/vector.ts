import type { Point } from './point';
import { roundCoordinate, toDegrees, toRadians } from './scalar';

export function addVectors(a: Point, b: Point): Point {
  return [a[0] + b[0], a[1] + b[1]];
}

export function subtractVectors(a: Point, b: Point): Point {
  return [a[0] - b[0], a[1] - b[1]];
}

export function scaleVector(vector: Point, factor: number): Point {
  return [vector[0] * factor, vector[1] * factor];
}

/** Returns `origin + direction × distance`. */
export function offsetPoint(origin: Point, direction: Point, distance: number): Point {
  return [origin[0] + direction[0] * distance, origin[1] + direction[1] * distance];
}

export function getDotProduct(a: Point, b: Point): number {
  return a[0] * b[0] + a[1] * b[1];
}

/** Returns a positive value when `b` points to the left of `a`. */
export function getCrossProduct(a: Point, b: Point): number {
  return a[0] * b[1] - a[1] * b[0];
}

export function getVectorLength(vector: Point): number {
  return Math.hypot(vector[0], vector[1]);
}

export function getDistance(a: Point, b: Point): number {
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  return Math.sqrt(dx * dx + dy * dy);
}

/** Returns the unit vector from `start` to `end`, or +x if they are equal. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance === 0 ? [1, 0] : [(end[0] - start[0]) / distance, (end[1] - start[1]) / distance];
}

/** Returns `direction` rotated 90° counter-clockwise. */
export function getLeftNormal(direction: Point): Point {
  return [-direction[1], direction[0]];
}

/** Returns the counter-clockwise angle from +x to `vector`, in degrees within (-180, 180]. */
export function getVectorAngle(vector: Point): number {
  return toDegrees(Math.atan2(vector[1], vector[0]));
}

/** Returns the unit vector at `degrees` counter-clockwise from +x. */
export function getUnitVector(degrees: number): Point {
  const radians = toRadians(degrees);
  return [Math.cos(radians), Math.sin(radians)];
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio];
}

/** Rotates `point` counter-clockwise around `center`. */
export function rotatePoint(point: Point, degrees: number, center: Point = [0, 0]): Point {
  const radians = toRadians(degrees);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const x = point[0] - center[0];
  const y = point[1] - center[1];
  return [center[0] + x * cosine - y * sine, center[1] + x * sine + y * cosine];
}

export function roundPoint(point: Point): Point {
  return [roundCoordinate(point[0]), roundCoordinate(point[1])];
}

/** Directions that differ by about 1° or less count as parallel, because traced plans are not exact. */
const MAX_PARALLEL_SINE = 0.02;

/** Returns true if the unit vectors `a` and `b` have the same or opposite directions. */
export function areParallel(a: Point, b: Point): boolean {
  return Math.abs(getCrossProduct(a, b)) < MAX_PARALLEL_SINE;
}

const MIN_TRANSVERSE_SINE = 0.45;

/** Returns true if the lines of the unit vectors `a` and `b` cross at about 27° or more. */
export function areTransverse(a: Point, b: Point): boolean {
  return Math.abs(getCrossProduct(a, b)) >= MIN_TRANSVERSE_SINE;
}
