import { findMinimum } from '../../foundation/math/collections';
import {
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { TOLERANCE } from '../../foundation/math/scalar';
import { roundPoint } from '../../foundation/math/vector';
import type { FaceFinish } from '../../model/schemas/finishSchemas';
import type { Wall } from '../../model/schemas/wallSchema';
import { getSideSign, getWallPoint, toWallCoordinates, type WallSide } from './wallAxis';

/** The part of a wall face between two distances from the wall's start. */
export interface FacePart extends Interval {
  wall: Wall;
  side: WallSide;
}

const FACE_TOLERANCE = 5 * TOLERANCE;
/** Minimum overlap of a face and a finish, as a share of the shorter one. */
const MIN_OVERLAP_RATIO = 0.5;
/** At a shallow corner, a face seems to run along the next wall for up to this distance. */
const MIN_OVERLAP = 0.02;

function getFaceOffset({ wall, side }: FacePart): number {
  return (getSideSign(side) * wall.thickness) / 2;
}

export function getFacePosition(part: FacePart): Pick<FaceFinish, 'start' | 'end'> {
  const [start, end] = [part.start, part.end].map((distance) =>
    roundPoint(getWallPoint(part.wall, distance, getFaceOffset(part))),
  );
  return part.side === 'left' ? { start, end } : { start: end, end: start };
}

/** Returns the distance between `finish` and `part`, or Infinity unless they face the same way and overlap. */
function getFinishDistance(finish: FaceFinish, part: FacePart): number {
  const [[start, startOffset], [end, endOffset]] = [finish.start, finish.end].map((point) =>
    toWallCoordinates(part.wall, point),
  );
  const length = (end - start) * getSideSign(part.side);
  const overlap = getIntervalLength(intersectIntervals(getValueRange([start, end]), part));
  const minOverlap = Math.max(MIN_OVERLAP_RATIO * Math.min(length, getIntervalLength(part)), MIN_OVERLAP);
  if (length <= 0 || overlap < minOverlap + TOLERANCE) return Infinity;
  return Math.max(Math.abs(startOffset - getFaceOffset(part)), Math.abs(endOffset - getFaceOffset(part)));
}

/** Returns the nearest of a room's `finishes` that runs along `part`, at most `maxDistance` from it. */
export function findFaceFinish(
  finishes: readonly FaceFinish[],
  part: FacePart,
  maxDistance: number = FACE_TOLERANCE,
): FaceFinish | undefined {
  return findMinimum(
    finishes.filter((finish) => getFinishDistance(finish, part) <= maxDistance),
    (finish) => getFinishDistance(finish, part),
  );
}
