import {
  getIntervalLength,
  getValueRange,
  intersectIntervals,
  type Interval,
} from '../../foundation/math/interval';
import { clipToConvexPolygon } from '../../foundation/math/regionEdges';
import { TOLERANCE } from '../../foundation/math/scalar';
import { areTransverse } from '../../foundation/math/vector';
import type { Wall } from '../../model/schemas/wallSchema';
import { doVolumesOverlap, getVolumeOutline, type Volume } from '../objects/volume';
import {
  getWallDirection,
  getWallLength,
  getWallSegment,
  toWallCoordinates,
  type WallAxis,
} from '../walls/wallAxis';
import { WORKTOP_DEPTH } from './baseUnits';
import { getSpanVolume } from './kitchenSpans';

/** The part of a leg that has `wall` behind it. */
export interface WallBacking extends Interval {
  wall: Wall;
}

/** A leg or its end touches a face within this many meters. The value is off the grid, so rounding never decides. */
export const MAX_FACE_GAP = 0.01 + TOLERANCE / 3;

export function getWallBackings(leg: WallAxis, walls: Wall[]): WallBacking[] {
  return walls.flatMap((wall) => {
    const ends = getWallSegment(wall).map((point) => toWallCoordinates(leg, point));
    if (ends.some(([, leftOffset]) => Math.abs(leftOffset + wall.thickness / 2) > MAX_FACE_GAP)) return [];
    const interval = intersectIntervals(getValueRange(ends.map(([distance]) => distance)), {
      start: 0,
      end: getWallLength(leg),
    });
    return getIntervalLength(interval) > TOLERANCE ? [{ ...interval, wall }] : [];
  });
}

/** False for a wall that stays behind the fronts along `leg`, such as a pier: the units continue around it. */
export function canInterruptLeg(wall: Wall, leg: WallAxis): boolean {
  return (
    areTransverse(getWallDirection(wall), getWallDirection(leg)) ||
    getWallSegment(wall).some((point) => toWallCoordinates(leg, point)[1] > WORKTOP_DEPTH)
  );
}

/** Returns the parts of `leg` in which `obstacles` are within `depth` of it at `heights`, with the height of their bases. */
export function getBlockedIntervals(
  leg: WallAxis,
  obstacles: Volume[],
  depth: number,
  heights: Interval,
): (Interval & { z: number })[] {
  const volume = getSpanVolume({ leg, start: 0, end: getWallLength(leg) }, depth, heights);
  return obstacles
    .filter((obstacle) => doVolumesOverlap(volume, obstacle))
    .map((obstacle) => {
      const overlap = clipToConvexPolygon(getVolumeOutline(obstacle), getVolumeOutline(volume));
      return { ...getValueRange(overlap.map((point) => toWallCoordinates(leg, point)[0])), z: obstacle.z };
    });
}
