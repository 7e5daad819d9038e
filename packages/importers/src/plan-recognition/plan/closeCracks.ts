import { flatMapInSteps, getIntervalLength, intersectIntervals } from '@atrio/engine';

import type { Stage } from '../math/stage';
import {
  areAligned,
  createStrip,
  doStripsTouch,
  getStripPoint,
  getStripRange,
  projectStrip,
  reverseStrip,
  sliceStrip,
  type Strip,
} from '../math/strip';

/** In meters. */
const MAX_CRACK_WIDTH = 0.27;
/** In pixels. Walls that share more of their thickness are connected without a step. */
const MAX_STEP_OVERLAP = 1;

function closeCrack(strip: Strip, neighbors: Strip[], maxWidth: number): Strip {
  const isBlockedAt = (distance: number): boolean => {
    const tip = sliceStrip(strip, {
      along: { start: strip.length + distance, end: strip.length + distance },
    });
    return neighbors.some((other) => doStripsTouch(tip, other, 0));
  };
  for (let distance = 0; distance <= maxWidth; distance++) {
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

/** Returns the short wall across the ends of two parallel strips that continue each other with an offset. */
function createStep(strip: Strip, other: Strip): Strip | null {
  const range = getStripRange(strip);
  const { along, across } = projectStrip(other, strip);
  const overlap = intersectIntervals(range.along, along);
  const thickness = Math.min(strip.thickness, other.thickness);
  const isContinuation =
    (along.start < 0 || along.end > strip.length) &&
    Math.abs(getIntervalLength(overlap) - thickness) <= thickness + MAX_STEP_OVERLAP;
  if (!isContinuation || getIntervalLength(intersectIntervals(range.across, across)) > MAX_STEP_OVERLAP)
    return null;
  const center = (overlap.start + overlap.end) / 2;
  return createStrip(
    getStripPoint(strip, center, Math.min(range.across.start, across.start)),
    getStripPoint(strip, center, Math.max(range.across.end, across.end)),
    thickness,
  );
}

/** Returns the steps that are missing between `strips`. */
export function findSteps(strips: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  const maxDistance = (MAX_CRACK_WIDTH / 2) * pixelsPerMeter;
  const areLinked = (a: Strip, b: Strip): boolean =>
    strips.some((link) => link !== a && link !== b && doStripsTouch(link, a, 0) && doStripsTouch(link, b, 0));
  return flatMapInSteps(strips, (strip) =>
    strips
      .slice(strips.indexOf(strip) + 1)
      .filter(
        (other) =>
          areAligned(strip, other) && doStripsTouch(strip, other, maxDistance) && !areLinked(strip, other),
      )
      .flatMap((other) => createStep(strip, other) ?? []),
  );
}
