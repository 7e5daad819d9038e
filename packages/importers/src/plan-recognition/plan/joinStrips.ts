import { flatMapInSteps, getCrossProduct, getDotProduct, isInInterval, subtractVectors } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { areAligned, doStripsTouch, projectStrip, reverseStrip, sliceStrip, type Strip } from '../math/strip';
import { CONTACT_DISTANCE } from './mergeStrips';

/** An end moves by at most this multiple of the summed thicknesses of the two walls. */
const MAX_REACH_RATIO = 1.2;
const MAX_CORNER_OFFSET_RATIO = 1.15;
/** In pixels. */
const END_TO_END_OVERLAP = 0.5;

/** Returns the distance along `strip` at which its center line crosses that of `other`. */
function getCrossingDistance(strip: Strip, other: Strip): number {
  return (
    getCrossProduct(subtractVectors(other.origin, strip.origin), other.direction) /
    getCrossProduct(strip.direction, other.direction)
  );
}

/** Returns the distance along `strip` at which its end would be joined to `other`, which touches that end. */
function getJointDistance(strip: Strip, other: Strip): number | null {
  const reach = MAX_REACH_RATIO * (strip.thickness + other.thickness) + CONTACT_DISTANCE;
  const distance = getCrossingDistance(strip, other);
  const otherDistance = getCrossingDistance(other, strip);
  const isCrossingNear =
    Math.abs(distance - strip.length) <= reach &&
    isInInterval(otherDistance, { start: -reach, end: other.length + reach });
  if (isCrossingNear) {
    // The corners of a thick oblique strip, such as a corner fireplace, would protrude from a thinner wall.
    const cornerOffset = strip.thickness * Math.abs(getDotProduct(strip.direction, other.direction));
    const isOnSide = isInInterval(otherDistance, {
      start: strip.thickness,
      end: other.length - strip.thickness,
    });
    const wouldProtrude = isOnSide && cornerOffset > MAX_CORNER_OFFSET_RATIO * other.thickness;
    if (wouldProtrude && doStripsTouch(strip, other, -1)) return Math.min(distance, strip.length);
    return distance > strip.length / 2 ? distance : null;
  }
  const { along } = projectStrip(other, strip);
  const isAhead = along.end > strip.length + CONTACT_DISTANCE && along.start > strip.length / 2;
  return isAhead
    ? Math.max(strip.length, along.start) + (areAligned(strip, other) ? END_TO_END_OVERLAP : CONTACT_DISTANCE)
    : null;
}

/** Returns the length at which `strip` reaches all the `neighbors` that touch its end. */
function findJoinedEnd(strip: Strip, neighbors: Strip[]): number {
  const tipLength = Math.min(strip.length, strip.thickness) / 2;
  const tip = sliceStrip(strip, { along: { start: strip.length - tipLength, end: strip.length } });
  const distances = neighbors
    .filter((other) => doStripsTouch(tip, other, CONTACT_DISTANCE))
    .flatMap((other) => getJointDistance(strip, other) ?? []);
  return distances.length > 0 ? Math.max(...distances) : strip.length;
}

/** Moves the ends of `strips` along their center lines to the center lines of the strips that they touch. */
export function joinStrips(strips: Strip[]): Stage<Strip[]> {
  return flatMapInSteps(strips, (strip) => {
    const neighbors = strips.filter(
      (other) => other !== strip && doStripsTouch(strip, other, CONTACT_DISTANCE),
    );
    const start = strip.length - findJoinedEnd(reverseStrip(strip), neighbors);
    return [sliceStrip(strip, { along: { start, end: findJoinedEnd(strip, neighbors) } })];
  });
}
