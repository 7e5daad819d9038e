import { getIntervalLength, getValueRange, subtractIntervals } from '../../foundation/math/interval';
import { interpolateValue } from '../../foundation/math/scalar';
import { getProjectionRatio, type Segment } from '../../foundation/math/segment';
import {
  getCrossProduct,
  getDirection,
  getDistance,
  interpolatePoint,
  offsetPoint,
  subtractVectors,
} from '../../foundation/math/vector';

/** Roof edges closer than this many meters coincide, and shorter ones are ignored. */
export const EDGE_TOLERANCE = 0.005;
/** Sine of the largest angle between two segments that run along each other. */
const MAX_PARALLEL_SINE = 0.1;

/** Returns true if the ranges of two segments on the x or y axis are more than `tolerance` apart. */
function areSeparated(a: Segment, b: Segment, axis: 0 | 1, tolerance: number): boolean {
  const min = Math.min(a[0][axis], a[1][axis]) - tolerance;
  if (b[0][axis] < min) return b[1][axis] < min;
  const max = Math.max(a[0][axis], a[1][axis]) + tolerance;
  return b[0][axis] > max && b[1][axis] > max;
}

/** Returns the part of `segment` that runs along `other` within `tolerance`, or null if there is none. */
export function getSegmentOverlap(
  segment: Segment,
  other: Segment,
  tolerance: number = EDGE_TOLERANCE,
): Segment | null {
  if (areSeparated(segment, other, 0, tolerance) || areSeparated(segment, other, 1, tolerance)) return null;
  const start = segment[0];
  const end = segment[1];
  const direction = getDirection(start, end);
  if (Math.abs(getCrossProduct(direction, getDirection(other[0], other[1]))) > MAX_PARALLEL_SINE) return null;
  const ratioA = getProjectionRatio(other[0], start, end);
  const ratioB = getProjectionRatio(other[1], start, end);
  const minRatio = Math.max(Math.min(ratioA, ratioB), 0);
  const maxRatio = Math.min(Math.max(ratioA, ratioB), 1);
  if ((maxRatio - minRatio) * getDistance(start, end) < EDGE_TOLERANCE) return null;

  const [offsetA, offsetB] = other.map((point) => getCrossProduct(direction, subtractVectors(point, start)));
  const isWithinTolerance = [minRatio, maxRatio].every(
    (ratio) =>
      Math.abs(interpolateValue(offsetA, offsetB, (ratio - ratioA) / (ratioB - ratioA))) <= tolerance,
  );
  return isWithinTolerance
    ? [interpolatePoint(start, end, minRatio), interpolatePoint(start, end, maxRatio)]
    : null;
}

/** Returns the parts of `segment` outside `overlaps`, which are results of `getSegmentOverlap` for it. */
export function subtractOverlaps([start, end]: Segment, overlaps: Segment[]): Segment[] {
  const direction = getDirection(start, end);
  const cuts = overlaps.map((overlap) => getValueRange(overlap.map((point) => getDistance(start, point))));
  return subtractIntervals({ start: 0, end: getDistance(start, end) }, cuts)
    .filter((part) => getIntervalLength(part) > EDGE_TOLERANCE)
    .map((part) => [offsetPoint(start, direction, part.start), offsetPoint(start, direction, part.end)]);
}
