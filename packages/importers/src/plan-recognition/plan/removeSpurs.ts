import {
  flatMapInSteps,
  getIntervalLength,
  intersectIntervals,
  subtractIntervals,
  sumBy,
} from '@atrio/engine';

import type { Stage } from '../math/stage';
import { areAligned, doStripsTouch, getStripRange, projectStrip, type Strip } from '../math/strip';
import type { DetectedOpening } from '../openings/detectedOpening';
import { CONTACT_DISTANCE } from './mergeStrips';

/** In meters. */
const MAX_SPUR_SIZE = 0.3;
const MAX_LEAF_LENGTH = 1.3;
const MAX_LEAF_THICKNESS = 0.065;
const MAX_LINE_THICKNESS = 0.1;
/** Relative to the thickness of the opening. */
const MAX_LINE_THICKNESS_RATIO = 0.85;
const MIN_SHARED_FRACTION = 0.7;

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

/** Returns true if `strip` is only a heavy line of `opening`: the leaf of a door, or the frame of a window. */
function isLineOf(opening: DetectedOpening, strip: Strip, pixelsPerMeter: number): boolean {
  if (
    strip.thickness >
    Math.min(MAX_LINE_THICKNESS * pixelsPerMeter, MAX_LINE_THICKNESS_RATIO * opening.thickness)
  )
    return false;
  return [opening, ...(opening.symbol?.strokes ?? [])].some((line) => {
    const sharedLength = getIntervalLength(
      intersectIntervals(projectStrip(strip, line).along, getStripRange(line).along),
    );
    return (
      sharedLength > MIN_SHARED_FRACTION * strip.length &&
      areAligned(strip, line) &&
      doStripsTouch(strip, line, 1)
    );
  });
}

/** Removes the small `strips` that connect nothing: arrowheads, letters and door leaves that touch a wall. */
export function* removeSpurs(
  strips: Strip[],
  openings: DetectedOpening[],
  pixelsPerMeter: number,
): Stage<Strip[]> {
  const walls = yield* flatMapInSteps(strips, (strip) =>
    openings.some((opening) => isLineOf(opening, strip, pixelsPerMeter)) ? [] : [strip],
  );
  const kept = new Set([...walls, ...openings]);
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

/** Removes the `openings` that end at a small shape which touches nothing else, such as an arrowhead. */
export function removeDanglingOpenings(
  openings: DetectedOpening[],
  strips: Strip[],
  pixelsPerMeter: number,
): Stage<DetectedOpening[]> {
  const isSmall = ({ length }: Strip): boolean => length < MAX_SPUR_SIZE * pixelsPerMeter;
  const smallStrips = strips.filter(isSmall);
  const supports = [...strips.filter((strip) => !isSmall(strip)), ...openings];
  return flatMapInSteps(openings, (opening) => {
    const isDangling = smallStrips.some(
      (jamb) =>
        doStripsTouch(jamb, { ...opening, thickness: 0 }, CONTACT_DISTANCE) &&
        !supports.some(
          (support) =>
            support !== opening && doStripsTouch(jamb, support, (MAX_SPUR_SIZE * pixelsPerMeter) / 2),
        ),
    );
    return isDangling ? [] : [opening];
  });
}
