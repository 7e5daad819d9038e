import { flatMapInSteps, getDistance, getDotProduct } from '@atrio/engine';

import type { Stage } from '../math/stage';
import {
  areAligned,
  createStrip,
  getStripPoint,
  reverseStrip,
  sliceStrip,
  type Strip,
  transposeStrip,
} from '../math/strip';
import type { Mask } from '../raster/raster';
import { getCoverage, getStripPixel } from '../raster/stripPixels';
import type { WallMask } from '../walls/wallMask';

/** Relative to the main thickness. */
const MAX_THICKNESS_RATIO = 2.6;
const MAX_OBLIQUE_LENGTH_RATIO = 8;
/** A stubbier strip may be a pier in a wall that runs across it. */
const MAX_PIER_ASPECT_RATIO = 3;
/** Relative to the thickness of a strip, by how much its wall may continue past its end. */
const MAX_JAMB_DEPTH_RATIO = 1.5;
const MAX_WALL_COVERAGE = 0.15;
const MIN_FACING_COSINE = 0.2;
/** In pixels. */
const MIN_GAP_LENGTH = 6;
const CORNER_PROBE_DISTANCE = 3;
const DUPLICATE_TOLERANCE = 2.5;

/** Counts the convex wall corners at the start of `gap`: 2 at a free end, 1 where two walls meet, 0 at a wall's side. */
function countStartCorners(mask: Mask, gap: Strip): number {
  const across = gap.thickness / 2 + CORNER_PROBE_DISTANCE;
  return 2 - getStripPixel(mask, gap, -1.5, across) - getStripPixel(mask, gap, -1.5, -across);
}

/** Counts the convex wall corners at both ends of `gap`. Two jambs that face each other have 4. */
export function countCorners(mask: Mask, gap: Strip): number {
  return countStartCorners(mask, gap) + countStartCorners(mask, reverseStrip(gap));
}

/** Returns the gap beyond the end of `strip`, or null if no wall lies ahead. */
function findGapAhead(mask: Mask, strip: Strip): Strip | null {
  let start = strip.length - 1;
  while (getStripPixel(mask, strip, start + 0.5, 0)) start++;
  if (start > strip.length + MAX_JAMB_DEPTH_RATIO * strip.thickness) return null;
  const maxEnd = start + Math.max(mask.width, mask.height) / 2;
  let end = start;
  while (end < maxEnd && !getStripPixel(mask, strip, end + 0.5, 0)) end++;
  if (end >= maxEnd || end - start < MIN_GAP_LENGTH) return null;
  const gap = sliceStrip(strip, { along: { start, end } });
  return getCoverage(mask, gap) <= MAX_WALL_COVERAGE ? gap : null;
}

function isSameGap(a: Strip, b: Strip): boolean {
  return (
    Math.abs(a.length - b.length) < DUPLICATE_TOLERANCE &&
    Math.abs(a.thickness - b.thickness) < DUPLICATE_TOLERANCE &&
    getDistance(getStripPoint(a, a.length / 2), getStripPoint(b, b.length / 2)) < DUPLICATE_TOLERANCE
  );
}

function getBothDirections(strip: Strip): Strip[] {
  return [strip, reverseStrip(strip)];
}

/** Returns the squares at the ends of `strip` that touch no other wall, pointing outwards. */
function findFreeTips(mask: Mask, strip: Strip): Strip[] {
  return getBothDirections(strip)
    .map((view) => sliceStrip(view, { along: { start: strip.length - strip.thickness, end: strip.length } }))
    .filter((tip) => {
      const ahead = { ...tip, origin: getStripPoint(tip, tip.length) };
      return countStartCorners(mask, ahead) === 2 && !getStripPixel(mask, ahead, tip.thickness, 0);
    });
}

/** Returns a stub in `tip` that points at `other`, if the two wall ends face each other across a corner. */
function createObliqueStub(tip: Strip, other: Strip, maxDistance: number): Strip | null {
  const link = createStrip(
    getStripPoint(tip, tip.length / 2),
    getStripPoint(other, other.length / 2),
    Math.min(tip.thickness, other.thickness),
  );
  const areFacing =
    getDotProduct(link.direction, tip.direction) > MIN_FACING_COSINE &&
    getDotProduct(link.direction, other.direction) < -MIN_FACING_COSINE;
  const isOblique = !areAligned(link, tip) && !areAligned(link, other);
  return areFacing && isOblique && link.length < maxDistance ? { ...link, length: tip.length / 2 } : null;
}

/** Returns the gaps in which an opening could lie: in line with a wall, across its end, or between two ends. */
export function* findGaps({ mask, mainThickness }: WallMask, strips: Strip[]): Stage<Strip[]> {
  const piers = strips.filter(({ length, thickness }) => length < MAX_PIER_ASPECT_RATIO * thickness);
  const tips = yield* flatMapInSteps(strips, (strip) => findFreeTips(mask, strip));
  const obliqueStubs = yield* flatMapInSteps(tips, (tip) =>
    tips
      .slice(tips.indexOf(tip) + 1)
      .flatMap((other) => createObliqueStub(tip, other, MAX_OBLIQUE_LENGTH_RATIO * mainThickness) ?? []),
  );
  const transverseStubs = [...piers, ...tips].map(transposeStrip);
  const sources = [...strips, ...transverseStubs].flatMap(getBothDirections).concat(obliqueStubs);
  const gaps: Strip[] = [];
  return yield* flatMapInSteps(sources, (source) => {
    const gap = source.thickness <= MAX_THICKNESS_RATIO * mainThickness && findGapAhead(mask, source);
    if (!gap || gaps.some((other) => isSameGap(gap, other))) return [];
    gaps.push(gap);
    return [gap];
  });
}
