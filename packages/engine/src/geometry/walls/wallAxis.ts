import type { Interval } from '../../foundation/math/interval';
import type { Bounds, Point } from '../../foundation/math/point';
import type { Segment } from '../../foundation/math/segment';
import { getDirection, roundPoint } from '../../foundation/math/vector';
import type { Wall } from '../../model/schemas/wallSchema';

/** A side of a wall, as seen from its start towards its end. */
export type WallSide = 'left' | 'right';
export type WallEnd = 'start' | 'end';
export type WallAxis = Pick<Wall, 'x1' | 'y1' | 'x2' | 'y2'>;

export const WALL_SIDES: WallSide[] = ['left', 'right'];

export function getOppositeSide(side: WallSide): WallSide {
  return side === 'left' ? 'right' : 'left';
}

/** Returns the sign of a `leftOffset` on `side`. */
export function getSideSign(side: WallSide): number {
  return side === 'left' ? 1 : -1;
}

export function getWallStart(wall: WallAxis): Point {
  return [wall.x1, wall.y1];
}

export function getWallEnd(wall: WallAxis): Point {
  return [wall.x2, wall.y2];
}

export function getWallSegment(wall: WallAxis): Segment {
  return [getWallStart(wall), getWallEnd(wall)];
}

/** Returns the bounds of the center line of `wall`. */
export function getWallBounds({ x1, y1, x2, y2 }: WallAxis): Bounds {
  return { minX: Math.min(x1, x2), minY: Math.min(y1, y2), maxX: Math.max(x1, x2), maxY: Math.max(y1, y2) };
}

export function getWallLength(wall: WallAxis): number {
  return Math.hypot(wall.x2 - wall.x1, wall.y2 - wall.y1);
}

export function getWallDirection(wall: WallAxis): Point {
  return getDirection(getWallStart(wall), getWallEnd(wall));
}

/** Returns the plan point at `distance` along the center line of `wall` and `leftOffset` to its left. */
export function getWallPoint(wall: WallAxis, distance: number, leftOffset: number = 0): Point {
  const direction = getWallDirection(wall);
  return [
    wall.x1 + direction[0] * distance - direction[1] * leftOffset,
    wall.y1 + direction[1] * distance + direction[0] * leftOffset,
  ];
}

/** The inverse of `getWallPoint`: returns `[distance, leftOffset]`. */
export function toWallCoordinates(wall: WallAxis, point: Point): Point {
  const direction = getWallDirection(wall);
  const x = point[0] - wall.x1;
  const y = point[1] - wall.y1;
  return [x * direction[0] + y * direction[1], y * direction[0] - x * direction[1]];
}

export function createWallAxis(start: Point, end: Point): WallAxis {
  const [x1, y1] = roundPoint(start);
  const [x2, y2] = roundPoint(end);
  return { x1, y1, x2, y2 };
}

/** Returns `wall` between two distances from its start, which may lie beyond its ends. */
export function sliceWall(wall: Wall, { start, end }: Interval): Wall {
  return { ...wall, ...createWallAxis(getWallPoint(wall, start), getWallPoint(wall, end)) };
}

/** Returns `wall` with both endpoints replaced by their images under `mapPoint`. */
export function mapWallAxis<Item extends WallAxis>(wall: Item, mapPoint: (point: Point) => Point): Item {
  return { ...wall, ...createWallAxis(mapPoint(getWallStart(wall)), mapPoint(getWallEnd(wall))) };
}
