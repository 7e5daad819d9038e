import type { Point, Region } from '../../foundation/math/point';
import { createRectangle, isPointInAnyRegion } from '../../foundation/math/polygon';
import { getRegionEdges } from '../../foundation/math/regionEdges';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { transformPose } from '../../foundation/math/transform';
import {
  getDirection,
  getDistance,
  getDotProduct,
  getUnitVector,
  getVectorAngle,
  interpolatePoint,
  rotatePoint,
  subtractVectors,
} from '../../foundation/math/vector';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import { getObjectSize, type ObjectPose, type ObjectSize } from './objectGeometry';

/** An upright box. `x` and `y` are the center of its base, and `z` is the height of its base above the floor. */
export interface Volume extends ObjectPose, ObjectSize {
  z: number;
}

/** A plan area with its edges as volumes of zero depth. */
export interface Space {
  regions: Region[];
  edges: Volume[];
}

export const IDENTITY_POSE: ObjectPose = { x: 0, y: 0, rotation: 0 };

export function getPosition({ x, y }: ObjectPose): Point {
  return [x, y];
}

export function getObjectVolume(object: Omit<PlacedObject, 'id'>): Volume {
  const { x, y, z, rotation } = object;
  return { x, y, z, rotation, ...getObjectSize(object) };
}

export function getVolumeOutline(volume: Volume): Point[] {
  return createRectangle(getPosition(volume), volume.width, volume.depth, volume.rotation);
}

/** Converts `item` from the frame whose origin is at `pose` to the frame that contains `pose`. */
export function applyPose<Item extends ObjectPose>(item: Item, pose: ObjectPose): Item {
  return { ...item, ...transformPose(item, { degrees: pose.rotation, translation: getPosition(pose) }) };
}

/** Returns the center and half the extents of the bounds of `volume` in the frame whose origin is at `pose`. */
export function projectVolume(
  volume: Volume,
  pose: ObjectPose,
): { center: Point; halfWidth: number; halfDepth: number } {
  const direction = getUnitVector(volume.rotation - pose.rotation);
  const cosine = Math.abs(direction[0]);
  const sine = Math.abs(direction[1]);
  return {
    center: rotatePoint([volume.x - pose.x, volume.y - pose.y], -pose.rotation),
    halfWidth: (volume.width * cosine + volume.depth * sine) / 2,
    halfDepth: (volume.width * sine + volume.depth * cosine) / 2,
  };
}

function hasSeparatingAxis(volume: Volume, other: Volume): boolean {
  const { center, halfWidth, halfDepth } = projectVolume(other, volume);
  return (
    Math.abs(center[0]) > halfWidth + volume.width / 2 - TOLERANCE ||
    Math.abs(center[1]) > halfDepth + volume.depth / 2 - TOLERANCE
  );
}

/** Volumes that only touch do not overlap. */
export function doVolumesOverlap(a: Volume, b: Volume): boolean {
  const reach = (a.width + a.depth + b.width + b.depth) / 2;
  if (Math.abs(a.x - b.x) > reach || Math.abs(a.y - b.y) > reach) return false;
  if (a.z + a.height < b.z + TOLERANCE || b.z + b.height < a.z + TOLERANCE) return false;
  return !hasSeparatingAxis(a, b) && !hasSeparatingAxis(b, a);
}

export function overlapsAny(volume: Volume, others: readonly Volume[]): boolean {
  return others.some((other) => doVolumesOverlap(other, volume));
}

/** Returns the distance along the unit vector `direction` after which `volume` no longer overlaps `obstacle`. */
export function getExitDistance(volume: Volume, obstacle: Volume, direction: Point): number {
  const offset = subtractVectors(getPosition(volume), getPosition(obstacle));
  const angles = [volume.rotation, volume.rotation + 90, obstacle.rotation, obstacle.rotation + 90];
  const distances = angles.map((rotation) => {
    const axis = getUnitVector(rotation);
    const speed = getDotProduct(direction, axis);
    const reach = sumBy([volume, obstacle], (box) => projectVolume(box, { x: 0, y: 0, rotation }).halfWidth);
    return (reach - Math.sign(speed) * getDotProduct(offset, axis)) / Math.abs(speed);
  });
  return Math.min(...distances);
}

export function createSpace(regions: Region[]): Space {
  const edges = regions.flatMap(getRegionEdges).map(([start, end]): Volume => {
    const [x, y] = interpolatePoint(start, end, 0.5);
    const rotation = getVectorAngle(getDirection(start, end));
    return { x, y, z: 0, rotation, width: getDistance(start, end), depth: 0, height: Infinity };
  });
  return { regions, edges };
}

export function isInSpace(volume: Volume, { regions, edges }: Space): boolean {
  return isPointInAnyRegion(getPosition(volume), regions) && !overlapsAny(volume, edges);
}
