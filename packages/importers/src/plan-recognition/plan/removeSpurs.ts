import { getIntervalLength, subtractIntervals, sumBy } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { doStripsTouch, getStripRange, projectStrip, type Strip } from '../math/strip';
import { CONTACT_DISTANCE } from './mergeStrips';

/** In meters. */
const MAX_SPUR_SIZE = 0.3;
const MAX_LEAF_LENGTH = 1.3;
const MAX_LEAF_THICKNESS = 0.065;

function areConnected(strips: Strip[]): boolean {
  const reached = new Set(strips.slice(0, 1));
  for (const strip of reached) {
    strips.filter((other) => doStripsTouch(strip, other, 1)).forEach((other) => reached.add(other));
  }
  return reached.size === strips.length;
}

/** Returns the length of `strip` outside the `neighbors` that cross it. */
function getExposedLength(strip: Strip, neighbors: Strip[]): number {
  const crossings = neighbors
    .map((other) => projectStrip(other, strip))
    .filter(({ across }) => across.start < 0 && across.end > 0 && getIntervalLength(across) > strip.thickness)
    .map(({ along }) => along);
  return sumBy(subtractIntervals(getStripRange(strip).along, crossings), getIntervalLength);
}

/** Removes the small `strips` that connect nothing: arrowheads, letters and door leaves that touch a wall. */
export function* removeSpurs(strips: Strip[], openings: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  const kept = new Set([...strips, ...openings]);
  const queue = strips
    .filter(({ length }) => length < MAX_LEAF_LENGTH * pixelsPerMeter)
    .sort((a, b) => a.length * a.thickness - b.length * b.thickness);
  // The second pass removes the spurs that only carried other spurs.
  for (const strip of [...queue, ...queue]) {
    if (!kept.has(strip)) continue;
    const neighbors = [...kept].filter(
      (other) => other !== strip && doStripsTouch(strip, other, CONTACT_DISTANCE),
    );
    const size = Math.max(getExposedLength(strip, neighbors), strip.thickness);
    const isSmall =
      size < MAX_SPUR_SIZE * pixelsPerMeter || strip.thickness < MAX_LEAF_THICKNESS * pixelsPerMeter;
    if (isSmall && areConnected(neighbors)) kept.delete(strip);
    yield;
  }
  return strips.filter((strip) => kept.has(strip));
}
