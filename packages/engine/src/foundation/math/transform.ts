import type { Point, Region } from './point';
import { normalizeDegrees, roundCoordinate } from './scalar';
import { addVectors, rotatePoint, roundPoint, subtractVectors } from './vector';

/** A counter-clockwise rotation around the origin, followed by a translation. */
export interface PlanTransform {
  /** Negates y before the rotation. */
  isMirrored?: boolean;
  degrees: number;
  translation: Point;
}

interface Pose {
  x: number;
  y: number;
  rotation: number;
}

export function createTranslation(translation: Point): PlanTransform {
  return { degrees: 0, translation };
}

export function createRotation(degrees: number, center: Point): PlanTransform {
  return { degrees, translation: subtractVectors(center, rotatePoint(center, degrees)) };
}

/** Returns the reflection that exchanges east and west of `centerX`. */
export function createReflection(centerX: number): PlanTransform {
  return { isMirrored: true, degrees: 180, translation: [2 * centerX, 0] };
}

export function transformPoint([x, y]: Point, { isMirrored, degrees, translation }: PlanTransform): Point {
  return roundPoint(addVectors(rotatePoint([x, isMirrored ? -y : y], degrees), translation));
}

/** `angle` is a direction in degrees from +x. */
export function transformAngle(angle: number, { isMirrored, degrees }: PlanTransform): number {
  if (degrees === 0 && !isMirrored) return angle;
  return roundCoordinate(normalizeDegrees((isMirrored ? -angle : angle) + degrees));
}

/** A reflection keeps the front of `pose` in front, so it reverses the local x axis that `rotation` describes. */
export function transformPose(pose: Pose, transform: PlanTransform): Pose {
  const [x, y] = transformPoint([pose.x, pose.y], transform);
  return { x, y, rotation: transformAngle(pose.rotation + (transform.isMirrored ? 180 : 0), transform) };
}

export function transformPoints(points: Point[], transform: PlanTransform): Point[] {
  return points.map((point) => transformPoint(point, transform));
}

/** Keeps the winding and the first vertex of `polygon`, so a reflection reverses the order of its edges. */
export function transformPolygon(polygon: Point[], transform: PlanTransform): Point[] {
  const points = transformPoints(polygon, transform);
  return transform.isMirrored ? [points[0], ...points.slice(1).reverse()] : points;
}

export function transformRegion({ polygon, holes }: Region, transform: PlanTransform): Region {
  return {
    polygon: transformPolygon(polygon, transform),
    holes: holes.map((hole) => transformPolygon(hole, transform)),
  };
}
