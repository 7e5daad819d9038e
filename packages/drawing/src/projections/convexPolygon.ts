import type { Interval, Point, Point3 } from '@atrio/engine';

import { interpolateViewPoint } from './viewPlane';

/** The points of the drawing for which `normalX * x + normalY * y >= offset`. */
export interface HalfPlane {
  normalX: number;
  normalY: number;
  offset: number;
}

/** A polygon covers the points within this distance of its outline, in meters. */
export const OUTLINE_TOLERANCE = 0.0003;

/** Returns twice the signed area of a triangle in the drawing: positive if `point` is left of `start` → `end`. */
export function getSideProduct(start: Point3, end: Point3, point: Point3): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

export function isConvex(points: Point3[]): boolean {
  const count = points.length;
  for (let index = 0; index < count; index++) {
    if (getSideProduct(points[index], points[(index + 1) % count], points[(index + 2) % count]) < 0)
      return false;
  }
  return true;
}

/** Returns the part of a convex polygon where the linear function `getValue` is not negative. */
export function clipPolygon(points: Point3[], getValue: (point: Point3) => number): Point3[] {
  const values = points.map(getValue);
  const clippedPoints: Point3[] = [];
  for (let index = 0; index < points.length; index++) {
    const nextIndex = (index + 1) % points.length;
    if (values[index] >= 0) clippedPoints.push(points[index]);
    if (values[index] * values[nextIndex] >= 0) continue;
    const ratio = values[index] / (values[index] - values[nextIndex]);
    clippedPoints.push(interpolateViewPoint(points[index], points[nextIndex], ratio));
  }
  return clippedPoints;
}

/** Returns the half-planes whose intersection is the area that the counter-clockwise polygon `points` covers. */
export function createHalfPlanes(points: (Point | Point3)[]): HalfPlane[] {
  return points.map((start, index) => {
    const end = points[(index + 1) % points.length];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]) || 1;
    const normalX = (start[1] - end[1]) / length;
    const normalY = (end[0] - start[0]) / length;
    return { normalX, normalY, offset: normalX * start[0] + normalY * start[1] - OUTLINE_TOLERANCE };
  });
}

/** Returns the part of the segment from `start` (0) to `end` (1) that lies in all `halfPlanes`. */
export function getCoveredInterval(start: Point3, end: Point3, halfPlanes: HalfPlane[]): Interval | null {
  const { 0: startX, 1: startY } = start;
  const { 0: endX, 1: endY } = end;
  let minRatio = 0;
  let maxRatio = 1;
  for (let index = 0; index < halfPlanes.length; index++) {
    const { normalX, normalY, offset } = halfPlanes[index];
    const startValue = normalX * startX + normalY * startY;
    const endValue = normalX * endX + normalY * endY;
    if (startValue < offset) {
      if (endValue < offset) return null;
      minRatio = Math.max(minRatio, (startValue - offset) / (startValue - endValue));
    } else if (endValue < offset) {
      maxRatio = Math.min(maxRatio, (startValue - offset) / (startValue - endValue));
    }
  }
  return minRatio < maxRatio ? { start: minRatio, end: maxRatio } : null;
}

/** Returns true if all `points` lie in all `halfPlanes`. */
export function arePointsInside(points: Point3[], halfPlanes: HalfPlane[]): boolean {
  return halfPlanes.every(({ normalX, normalY, offset }) =>
    points.every((point) => normalX * point[0] + normalY * point[1] >= offset),
  );
}

/** Returns true if all `points` lie on or beyond one side of the polygon of `halfPlanes`. */
export function arePointsBeyondSide(points: Point3[], halfPlanes: HalfPlane[]): boolean {
  return halfPlanes.some(({ normalX, normalY, offset }) =>
    points.every((point) => normalX * point[0] + normalY * point[1] < offset + 2 * OUTLINE_TOLERANCE),
  );
}
