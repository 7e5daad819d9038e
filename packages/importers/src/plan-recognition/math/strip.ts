import {
  getCrossProduct,
  getDirection,
  getDistance,
  getDotProduct,
  type Interval,
  offsetPoint,
  type Point,
  scaleVector,
} from '@atrio/engine';

/** A rectangle in working pixels: a piece of wall, or a gap in one. */
export interface Strip {
  /** The start of the center line. */
  origin: Point;
  direction: Point;
  length: number;
  thickness: number;
}

/** A rectangle in the coordinates of a strip: `along` its center line, and `across` it towards `getLeftNormal`. */
export interface StripRange {
  along: Interval;
  across: Interval;
}

/** The sine of 10°. */
const MAX_ALIGNED_SINE = 0.174;

export function createStrip(start: Point, end: Point, thickness: number): Strip {
  return { origin: start, direction: getDirection(start, end), length: getDistance(start, end), thickness };
}

export function getStripPoint({ origin, direction }: Strip, along: number, across: number = 0): Point {
  return [
    origin[0] + direction[0] * along - direction[1] * across,
    origin[1] + direction[1] * along + direction[0] * across,
  ];
}

export function getStripRange({ length, thickness }: Strip): StripRange {
  return { along: { start: 0, end: length }, across: { start: -thickness / 2, end: thickness / 2 } };
}

/** Returns the rectangle `range` of `strip`, which may exceed it. */
export function sliceStrip(strip: Strip, range: Partial<StripRange>): Strip {
  const { along, across } = { ...getStripRange(strip), ...range };
  return {
    origin: getStripPoint(strip, along.start, (across.start + across.end) / 2),
    direction: strip.direction,
    length: along.end - along.start,
    thickness: across.end - across.start,
  };
}

export function expandStrip(strip: Strip, margin: number): Strip {
  return {
    origin: getStripPoint(strip, -margin),
    direction: strip.direction,
    length: strip.length + 2 * margin,
    thickness: strip.thickness + 2 * margin,
  };
}

export function reverseStrip(strip: Strip): Strip {
  const { direction, length, thickness } = strip;
  return {
    origin: getStripPoint(strip, length),
    direction: [-direction[0], -direction[1]],
    length,
    thickness,
  };
}

/** Returns the same rectangle with its length and thickness exchanged. */
export function transposeStrip(strip: Strip): Strip {
  const { length, thickness } = strip;
  return createStrip(
    getStripPoint(strip, length / 2, -thickness / 2),
    getStripPoint(strip, length / 2, thickness / 2),
    length,
  );
}

/** Returns the bounds of `other` in the coordinates of `strip`. */
export function projectStrip(other: Strip, { origin, direction }: Strip): StripRange {
  const x = other.origin[0] + (other.direction[0] * other.length) / 2 - origin[0];
  const y = other.origin[1] + (other.direction[1] * other.length) / 2 - origin[1];
  const along = x * direction[0] + y * direction[1];
  const across = y * direction[0] - x * direction[1];
  const cosine = Math.abs(getDotProduct(direction, other.direction));
  const sine = Math.abs(getCrossProduct(direction, other.direction));
  const alongRadius = (other.length * cosine + other.thickness * sine) / 2;
  const acrossRadius = (other.length * sine + other.thickness * cosine) / 2;
  return {
    along: { start: along - alongRadius, end: along + alongRadius },
    across: { start: across - acrossRadius, end: across + acrossRadius },
  };
}

function getProjectedSeparation(other: Strip, strip: Strip): number {
  const { along, across } = projectStrip(other, strip);
  const halfThickness = strip.thickness / 2;
  return Math.max(
    along.start - strip.length,
    -along.end,
    across.start - halfThickness,
    -halfThickness - across.end,
  );
}

/** Returns true if `a` and `b` are at most `maxDistance` apart. A negative `maxDistance` requires an overlap. */
export function doStripsTouch(a: Strip, b: Strip, maxDistance: number): boolean {
  const reach = a.length + a.thickness + b.length + b.thickness + 2 * Math.abs(maxDistance);
  if (Math.abs(a.origin[0] - b.origin[0]) > reach || Math.abs(a.origin[1] - b.origin[1]) > reach)
    return false;
  return getProjectedSeparation(a, b) <= maxDistance && getProjectedSeparation(b, a) <= maxDistance;
}

/** Returns true if `a` and `b` are roughly parallel. */
export function areAligned(a: Strip, b: Strip): boolean {
  return Math.abs(getCrossProduct(a.direction, b.direction)) < MAX_ALIGNED_SINE;
}

export function getStripCorners(strip: Strip): Point[] {
  const { length, thickness } = strip;
  return [
    getStripPoint(strip, 0, -thickness / 2),
    getStripPoint(strip, length, -thickness / 2),
    getStripPoint(strip, length, thickness / 2),
    getStripPoint(strip, 0, thickness / 2),
  ];
}

/** Turns `strip` about its center to the first of `directions` within `maxSine`. Returns null if there is none. */
export function snapDirection(strip: Strip, directions: readonly Point[], maxSine: number): Strip | null {
  const match = directions.find((other) => Math.abs(getCrossProduct(other, strip.direction)) <= maxSine);
  if (!match) return null;
  const direction = scaleVector(match, Math.sign(getDotProduct(match, strip.direction)));
  const center = getStripPoint(strip, strip.length / 2);
  return { ...strip, direction, origin: offsetPoint(center, direction, -strip.length / 2) };
}
