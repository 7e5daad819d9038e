import {
  createCenteredInterval,
  divideInterval,
  getDirection,
  getDistance,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  isInInterval,
  normalizeDegrees,
  offsetPoint,
  rotatePoint,
  subtractIntervals,
  subtractVectors,
  toDegrees,
  toRadians,
  type Point,
} from '@atrio/engine';

import type { HomePiece, HomeWall } from './homeSchema';

const MAX_SEGMENT_DEGREES = 10;
const MIN_SEGMENT_LENGTH = 0.15;

/**
 * Returns the vertices of the chords that replace the curved `wall`. Each of the `openings` that is on the wall
 * gets a chord of its own, because an opening cannot span two walls.
 */
export function divideArc(wall: HomeWall, openings: HomePiece[]): Point[] {
  const start: Point = [wall.xStart, wall.yStart];
  const end: Point = [wall.xEnd, wall.yEnd];
  const center = offsetPoint(
    interpolatePoint(start, end, 0.5),
    getLeftNormal(getDirection(start, end)),
    -getDistance(start, end) / (2 * Math.tan(toRadians(wall.arcExtent) / 2)),
  );
  const radius = getDistance(center, start);
  const turnSign = -Math.sign(wall.arcExtent);
  const sweep = { start: 0, end: Math.abs(wall.arcExtent) };
  const getBearing = (point: Point): number => getVectorAngle(subtractVectors(point, center));
  const getChordAngle = (length: number): number =>
    2 * toDegrees(Math.asin(Math.min(1, length / (2 * radius))));

  const openingSpans = openings.flatMap(({ x, y, width, depth }) => {
    if (Math.abs(getDistance(center, [x, y]) - radius) > (wall.thickness + depth) / 2) return [];
    const angle = normalizeDegrees(turnSign * (getBearing([x, y]) - getBearing(start)));
    return isInInterval(angle, sweep) ? createCenteredInterval(angle, getChordAngle(width)) : [];
  });
  const minAngle = getChordAngle(MIN_SEGMENT_LENGTH);
  const candidateAngles = subtractIntervals(sweep, openingSpans).flatMap((span) => [
    span.start,
    ...divideInterval(span, Math.max(MAX_SEGMENT_DEGREES, 2 * minAngle)),
    span.end,
  ]);

  const angles = [0];
  for (const angle of candidateAngles) {
    if (angle - angles[angles.length - 1] >= minAngle && sweep.end - angle >= minAngle) angles.push(angle);
  }
  return [...angles.map((angle) => rotatePoint(start, turnSign * angle, center)), end];
}
