import { findMinimum, flatMapInSteps, getCrossProduct, subtractVectors } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { areAligned, doStripsTouch, projectStrip, reverseStrip, sliceStrip, type Strip } from '../math/strip';
import { CONTACT_DISTANCE } from './mergeStrips';

/** An end moves by at most this multiple of the summed thicknesses of the two walls. */
const MAX_REACH_RATIO = 1.2;
/** In meters. */
const MAX_CRACK_WIDTH = 0.27;

/** Returns the distance along `strip` at which its center line crosses that of `other`. */
function getCrossingDistance(strip: Strip, other: Strip): number {
  return (
    getCrossProduct(subtractVectors(other.origin, strip.origin), other.direction) /
    getCrossProduct(strip.direction, other.direction)
  );
}

/** Returns the distance along `strip` at which it should end to meet the strips that touch its end. */
function findJoinedEnd(strip: Strip, neighbors: Strip[]): number {
  const tip = sliceStrip(strip, {
    along: { start: strip.length - Math.min(strip.length, strip.thickness) / 2, end: strip.length },
  });
  const distances = neighbors
    .filter((other) => doStripsTouch(tip, other, CONTACT_DISTANCE))
    .flatMap((other) => {
      const reach = MAX_REACH_RATIO * (strip.thickness + other.thickness) + CONTACT_DISTANCE;
      const distance = getCrossingDistance(strip, other);
      const otherDistance = getCrossingDistance(other, strip);
      if (
        Math.abs(distance - strip.length) <= reach &&
        otherDistance >= -reach &&
        otherDistance <= other.length + reach
      ) {
        return distance > strip.length / 2 ? distance : [];
      }
      const { along } = projectStrip(other, strip);
      return along.end > strip.length + CONTACT_DISTANCE && along.start > strip.length / 2
        ? Math.max(strip.length, along.start) + (areAligned(strip, other) ? 0.5 : CONTACT_DISTANCE)
        : [];
    });
  return findMinimum(distances, (distance) => -distance) ?? strip.length;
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

function closeCrack(strip: Strip, neighbors: Strip[], maxWidth: number): Strip {
  const isBlockedAt = (distance: number): boolean => {
    const tip = sliceStrip(strip, {
      along: { start: strip.length + distance, end: strip.length + distance },
    });
    return neighbors.some((other) => doStripsTouch(tip, other, 0));
  };
  for (let distance = 0; distance <= maxWidth; distance += 2) {
    if (isBlockedAt(distance)) return { ...strip, length: strip.length + distance };
  }
  return strip;
}

/** Extends the ends of `strips` that stop just short of another strip. */
export function closeCracks(strips: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  const maxWidth = MAX_CRACK_WIDTH * pixelsPerMeter;
  return flatMapInSteps(strips, (strip) => {
    const neighbors = strips.filter(
      (other) => doStripsTouch(strip, other, maxWidth) && !doStripsTouch(strip, other, 0),
    );
    return [
      reverseStrip(closeCrack(reverseStrip(closeCrack(strip, neighbors, maxWidth)), neighbors, maxWidth)),
    ];
  });
}
