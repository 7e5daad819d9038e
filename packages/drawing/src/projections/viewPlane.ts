import { type Bounds, getLeftNormal, offsetPoint, type Point, type Point3, scaleVector } from '@atrio/engine';

/** A vertical plane. What lies in front of it is removed. */
export interface CutPlane {
  /** The plan direction that points to the right in the drawing. */
  right: Point;
  /** Position of the plane along the viewing direction. */
  depth: number;
}

/** The plane of an elevation or a section. */
export interface ViewPlane extends CutPlane {
  /** The drawn area. Its y axis is the elevation. */
  bounds: Bounds;
}

/** Returns the drawing's x and y of `point`, and its depth along the viewing direction. */
export function toViewPoint(point: Point3, right: Point): Point3 {
  return [point[0] * right[0] + point[1] * right[1], point[2], point[1] * right[0] - point[0] * right[1]];
}

/** Returns the plan position that appears at `x` and lies at `depth`. */
export function toPlanPosition(x: number, depth: number, right: Point): Point {
  return offsetPoint(scaleVector(right, x), getLeftNormal(right), depth);
}

export function interpolateViewPoint(start: Point3, end: Point3, ratio: number): Point3 {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
    start[2] + (end[2] - start[2]) * ratio,
  ];
}

/** Returns the distance between two view points in the drawing. */
export function getProjectedDistance(start: Point3, end: Point3): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}
