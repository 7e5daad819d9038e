import {
  areParallel,
  getIntervalLength,
  type Interval,
  intersectIntervals,
  subtractIntervals,
} from '@atrio/engine';

import type { Stage } from '../math/stage';
import {
  areAligned,
  doStripsTouch,
  expandStrip,
  getStripRange,
  projectStrip,
  sliceStrip,
  type Strip,
  type StripRange,
} from '../math/strip';

export const CONTACT_DISTANCE = 3.5;
/** In meters. Faces that are offset by less are drawn as one. */
const FACE_TOLERANCE = 0.06;
const MIN_FACE_TOLERANCE_PIXELS = 2.5;
/** In meters. A longer thickening is a wall of its own, and a shorter one is a pier on the side of its wall. */
const MAX_PIER_LENGTH = 2.4;
/** In meters. */
const MIN_PART_SIZE = 0.11;
const MAX_STUB_LENGTH = 0.25;
/** In meters. Walls that meet overlap this much, so that they still touch with rounded thicknesses. */
const JOINT_OVERLAP = 0.01;
/** Relative to the length of the wall that carries the pier. */
const MAX_PIER_FRACTION = 0.6;
/** The shared thickness of two strips, relative to that of the thinner one. */
const MIN_CONTAINED_FRACTION = 0.8;
const MAX_GRAZING_FRACTION = 0.3;

function getOverhang(inner: Interval, outer: Interval): number {
  return Math.max(outer.start - inner.start, inner.end - outer.end);
}

/** Returns what replaces the aligned strips `long` and `short`, or null if both stay as they are. */
function mergePair(long: Strip, short: Strip, pixelsPerMeter: number): Strip[] | null {
  const longRange = getStripRange(long);
  const shortRange = projectStrip(short, long);
  const tolerance = Math.max(MIN_FACE_TOLERANCE_PIXELS, FACE_TOLERANCE * pixelsPerMeter);
  const fitsLong = getOverhang(shortRange.across, longRange.across) <= tolerance;
  const fitsShort = getOverhang(longRange.across, shortRange.across) <= tolerance;
  const isStub = getOverhang(shortRange.along, longRange.along) <= MAX_STUB_LENGTH * pixelsPerMeter;
  if (!fitsLong || !(fitsShort || isStub)) return null;
  return [
    sliceStrip(long, {
      along: { start: Math.min(0, shortRange.along.start), end: Math.max(long.length, shortRange.along.end) },
    }),
  ];
}

/** Returns `obstacle` and the parts of `strip` that lie before and after it on `axis`. */
function cutStrip(strip: Strip, obstacle: Strip, axis: keyof StripRange, pixelsPerMeter: number): Strip[] {
  const cut = projectStrip(expandStrip(obstacle, -JOINT_OVERLAP * pixelsPerMeter), strip)[axis];
  const parts = subtractIntervals(getStripRange(strip)[axis], [cut])
    .filter((part) => getIntervalLength(part) >= MIN_PART_SIZE * pixelsPerMeter)
    .map((part) => sliceStrip(strip, { [axis]: part }));
  return [obstacle, ...parts];
}

function doStripsOverlap(a: Strip, b: Strip, pixelsPerMeter: number): boolean {
  return doStripsTouch(a, b, -1.5 * JOINT_OVERLAP * pixelsPerMeter);
}

function separatePair(long: Strip, short: Strip, pixelsPerMeter: number): Strip[] | null {
  if (!doStripsOverlap(long, short, pixelsPerMeter)) return null;
  const shortRange = projectStrip(short, long);
  const longRange = getStripRange(long);
  const [thin, thick] = short.thickness < long.thickness ? [short, long] : [long, short];
  const sharedThickness = getIntervalLength(intersectIntervals(shortRange.across, longRange.across));
  const sharedLength = getIntervalLength(intersectIntervals(shortRange.along, longRange.along));
  const isAlongside = getOverhang(shortRange.along, longRange.along) <= CONTACT_DISTANCE;
  const isThickSection =
    short === thick &&
    sharedThickness >= MIN_CONTAINED_FRACTION * thin.thickness &&
    short.length >= Math.min(MAX_PIER_LENGTH * pixelsPerMeter, MAX_PIER_FRACTION * long.length);
  const isGrazing =
    sharedThickness < Math.min(MAX_GRAZING_FRACTION * thin.thickness, sharedLength) &&
    short.thickness - sharedThickness >= MIN_PART_SIZE * pixelsPerMeter;
  return (isAlongside && !isThickSection) || isGrazing
    ? cutStrip(short, long, 'across', pixelsPerMeter)
    : cutStrip(thin, thick, 'along', pixelsPerMeter);
}

/** Replaces touching, aligned pairs of `strips` with the result of `combinePair`, until it returns null for all. */
function* combineStrips(
  strips: Strip[],
  combinePair: (long: Strip, short: Strip) => Strip[] | null,
): Stage<Strip[]> {
  const queue = [...strips].sort((a, b) => b.length - a.length);
  const results: Strip[] = [];
  for (let strip = queue.shift(); strip; strip = queue.shift()) {
    let replacements: Strip[] | null = null;
    for (let index = 0; index < results.length && !replacements; index++) {
      const other = results[index];
      if (!areAligned(strip, other) || !doStripsTouch(strip, other, CONTACT_DISTANCE)) continue;
      replacements = other.length >= strip.length ? combinePair(other, strip) : combinePair(strip, other);
      if (replacements) results.splice(index, 1);
    }
    if (replacements) queue.unshift(...replacements);
    else results.push(strip);
    yield;
  }
  return results;
}

/** Unites the collinear `strips` of about equal thickness. */
export function mergeStrips(strips: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  return combineStrips(strips, (long, short) => mergePair(long, short, pixelsPerMeter));
}

/** Cuts the aligned `strips` that overlap, so that they meet end to end, or side by side like a pier and its wall. */
export function separateStrips(strips: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  return combineStrips(strips, (long, short) => separatePair(long, short, pixelsPerMeter));
}

/** Like `separateStrips`, but keeps the joints at which walls bend slightly. */
export function trimOverlaps(strips: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  return combineStrips(strips, (long, short) =>
    areParallel(long.direction, short.direction) ? separatePair(long, short, pixelsPerMeter) : null,
  );
}
