import type { Point, Point3 } from './point';

export function toPoint3(point: Point, elevation: number): Point3 {
  return [point[0], point[1], elevation];
}

export function toPlanPoint(point: Point3): Point {
  return [point[0], point[1]];
}

export function subtractVectors3(a: Point3, b: Point3): Point3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector3(vector: Point3, factor: number): Point3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `origin + direction × distance`. */
export function offsetPoint3(origin: Point3, direction: Point3, distance: number): Point3 {
  return [
    origin[0] + direction[0] * distance,
    origin[1] + direction[1] * distance,
    origin[2] + direction[2] * distance,
  ];
}

export function getDotProduct3(a: Point3, b: Point3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct3(a: Point3, b: Point3): Point3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getDistance3(a: Point3, b: Point3): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1], b[2] - a[2]);
}

/** Returns the unit vector along `vector`, or +z for the zero vector. */
export function normalizeVector3(vector: Point3): Point3 {
  const length = Math.sqrt(getDotProduct3(vector, vector));
  return length === 0 ? [0, 0, 1] : [vector[0] / length, vector[1] / length, vector[2] / length];
}
