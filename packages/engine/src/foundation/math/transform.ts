import type { Point, Region } from './point';
import { normalizeDegrees, roundCoordinate } from './scalar';
import { addVectors, rotatePoint, roundPoint, subtractVectors } from './vector';

/** A counter-clockwise rotation around the origin, followed by a translation. */
export interface PlanTransform {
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

export function transformPoint(point: Point, { degrees, translation }: PlanTransform): Point {
  return roundPoint(addVectors(rotatePoint(point, degrees), translation));
}

export function transformAngle(angle: number, { degrees }: PlanTransform): number {
  return degrees === 0 ? angle : roundCoordinate(normalizeDegrees(angle + degrees));
}

export function transformPose(pose: Pose, transform: PlanTransform): Pose {
  const [x, y] = transformPoint([pose.x, pose.y], transform);
  return { x, y, rotation: transformAngle(pose.rotation, transform) };
}

export function transformPoints(points: Point[], transform: PlanTransform): Point[] {
  return points.map((point) => transformPoint(point, transform));
}

export function transformRegion({ polygon, holes }: Region, transform: PlanTransform): Region {
  return {
    polygon: transformPoints(polygon, transform),
    holes: holes.map((hole) => transformPoints(hole, transform)),
  };
}
