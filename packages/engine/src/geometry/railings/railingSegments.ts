import type { Point, Point3 } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import {
  addVectors,
  getDirection,
  getDistance,
  getDotProduct,
  getLeftNormal,
  offsetPoint,
  scaleVector,
} from '../../foundation/math/vector';
import {
  getDistance3,
  offsetPoint3,
  subtractVectors3,
  toPlanPoint,
  toPoint3,
} from '../../foundation/math/vector3';
import type { RailingSegment } from './railing';

/** Distance between a railing's axis and the edge that it protects. */
const EDGE_DISTANCE = 0.035;
/** Cosine of the sharpest bend that is mitered, about 150°. */
const MIN_MITER_COSINE = -0.87;
const COLLINEAR_LENGTH_TOLERANCE = 1e-7;
const SAMPLE_SPACING = 0.1;
const MAX_SAMPLE_COUNT = 200;
/** Slightly off the middle of a step, so that no sample lies exactly on an edge with round coordinates. */
const SAMPLE_PHASE = 0.513;
/** As a share of the spacing. */
const MIN_BISECTION_STEP = 0.003;

/**
 * Returns the vector from a path vertex to the path's parallel at a distance of 1 on its left, for the
 * segment with `direction`. A bend too sharp for a miter gets that segment's own normal.
 */
export function getMiterVector(direction: Point, adjacentDirection: Point = direction): Point {
  const cosine = getDotProduct(direction, adjacentDirection);
  if (cosine < MIN_MITER_COSINE) return getLeftNormal(direction);
  return scaleVector(getLeftNormal(addVectors(direction, adjacentDirection)), 1 / (1 + cosine));
}

export function getPlanLength({ start, end }: RailingSegment): number {
  return getDistance(toPlanPoint(start), toPlanPoint(end));
}

export function getPlanDirection({ start, end }: RailingSegment): Point {
  return getDirection(toPlanPoint(start), toPlanPoint(end));
}

function isExtension({ start, end }: RailingSegment, next: RailingSegment): boolean {
  const detour = getDistance3(start, end) + getDistance3(end, next.end) - getDistance3(start, next.end);
  return getDistance3(end, next.start) < TOLERANCE && detour < COLLINEAR_LENGTH_TOLERANCE;
}

/** Splits `path` into its straight parts, without the vertical ones. */
function splitPath(path: Point3[]): RailingSegment[] {
  const segments: RailingSegment[] = [];
  path.slice(1).forEach((end, index) => {
    const segment = { start: path[index], end };
    const previous = segments.at(-1);
    if (getPlanLength(segment) < TOLERANCE) return;
    if (previous && isExtension(previous, segment)) previous.end = end;
    else segments.push(segment);
  });
  return segments;
}

/** Returns the base line of a railing that stands on `side` of the edge `path`. */
export function createRailingSegments(path: Point3[], side: 'left' | 'right'): RailingSegment[] {
  const segments = splitPath(path);
  const directions = segments.map(getPlanDirection);
  const distance = side === 'left' ? EDGE_DISTANCE : -EDGE_DISTANCE;
  const offsetVertex = (vertex: Point3, miter: Point): Point3 =>
    toPoint3(offsetPoint(toPlanPoint(vertex), miter, distance), vertex[2]);
  return segments.map(({ start, end }, index) => ({
    start: offsetVertex(start, getMiterVector(directions[index], directions[index - 1])),
    end: offsetVertex(end, getMiterVector(directions[index], directions[index + 1])),
  }));
}

/** Returns the parts of `segment` whose points satisfy `isKept`. */
export function trimSegment(segment: RailingSegment, isKept: (point: Point3) => boolean): RailingSegment[] {
  const sampleCount = Math.min(
    Math.ceil(getPlanLength(segment) / SAMPLE_SPACING - TOLERANCE),
    MAX_SAMPLE_COUNT,
  );
  const span = subtractVectors3(segment.end, segment.start);
  const getPoint = (position: number): Point3 => offsetPoint3(segment.start, span, position / sampleCount);
  const samples = Array.from({ length: sampleCount }, (_, index) => isKept(getPoint(index + SAMPLE_PHASE)));

  /** Bisects between the sample at `index` and the one before it, of which exactly one is kept. */
  function findLimit(index: number): Point3 {
    if (index === 0 || index === sampleCount) return getPoint(index);
    let position = index + SAMPLE_PHASE - 0.5;
    for (let step = 0.25; step > MIN_BISECTION_STEP; step /= 2)
      position += isKept(getPoint(position)) === samples[index] ? -step : step;
    return getPoint(position);
  }

  return samples.flatMap((isSampleKept, index) => {
    if (!isSampleKept || samples[index - 1]) return [];
    const endIndex = samples.indexOf(false, index);
    return { start: findLimit(index), end: findLimit(endIndex < 0 ? sampleCount : endIndex) };
  });
}
