import type { Interval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { getPolygonArea } from '../../foundation/math/polygon';
import { clipToConvexPolygon } from '../../foundation/math/regionEdges';
import { getSideSign, getWallPoint, type WallSide } from '../../geometry/walls/wallAxis';
import type { Wall } from '../../model/schemas/wallSchema';

/** A convex, counter-clockwise plan polygon that must stay free of obstacles. */
export type Zone = Point[];

const MIN_INTRUSION_AREA = 1e-5;

function isOutsideEdge(polygon: Point[], start: Point, end: Point): boolean {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  return polygon.every((point) => dx * (point[1] - start[1]) <= dy * (point[0] - start[0]));
}

/** Returns the part of `polygon` inside `zone`, or an empty array if they only touch. */
export function clipToZone(polygon: Point[], zone: Zone): Point[] {
  if (zone.some((start, index) => isOutsideEdge(polygon, start, zone[(index + 1) % zone.length]))) return [];
  const clippedPolygon = clipToConvexPolygon(polygon, zone);
  return getPolygonArea(clippedPolygon) > MIN_INTRUSION_AREA ? clippedPolygon : [];
}

export function intersectsZone(polygon: Point[], zone: Zone): boolean {
  return clipToZone(polygon, zone).length > 0;
}

/** Returns the rectangle that covers `distances` along `wall` and `leftOffsets` across it. */
export function createWallZone(wall: Wall, distances: Interval, leftOffsets: Interval): Zone {
  return [
    getWallPoint(wall, distances.start, leftOffsets.start),
    getWallPoint(wall, distances.end, leftOffsets.start),
    getWallPoint(wall, distances.end, leftOffsets.end),
    getWallPoint(wall, distances.start, leftOffsets.end),
  ];
}

/** Returns the point at `distance` along `wall` that is `faceDistance` in front of its `side`. */
export function getFacePoint(wall: Wall, side: WallSide, distance: number, faceDistance: number): Point {
  return getWallPoint(wall, distance, (wall.thickness / 2 + faceDistance) * getSideSign(side));
}
