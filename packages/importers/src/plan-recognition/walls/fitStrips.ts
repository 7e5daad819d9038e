import { flatMapInSteps } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { getQuantile } from '../math/statistics';
import { expandStrip, sliceStrip, type Strip, transposeStrip } from '../math/strip';
import { createRaster, type Mask } from '../raster/raster';
import { fillStrip, getCoverage, getSideCoverages, getStripPixel } from '../raster/stripPixels';
import type { WallMask } from './wallMask';

/** A part of a face behind which the mask has a constant depth. */
interface DepthRun {
  start: number;
  depths: number[];
}

/** In pixels. It exceeds the depth of a chimney stack. */
const MAX_DEPTH = 150;
/** Relative to the main thickness. */
const MAX_STUB_LENGTH_RATIO = 2.5;
/** Relative to the length of a strip. */
const MIN_EXPOSED_RATIO = 0.35;
const MIN_PARTITION_EXPOSED_RATIO = 1.7;
const DEPTH_SAMPLE_SPACING = 2;
const DEPTH_TOLERANCE = 1.5;
const DEPTH_TOLERANCE_RATIO = 0.15;
/** Pixels this near to a face may be missing from the mask. */
const FACE_TOLERANCE = 1.5;
/** A strip is redundant unless this fraction of it, or an area of this many squares of its thickness, is new. */
const MIN_NEW_FRACTION = 0.16;
const MIN_NEW_SQUARE_COUNT = 1;

function measureDepth(mask: Mask, face: Strip, along: number): number {
  let depth = 1;
  while (depth < MAX_DEPTH && getStripPixel(mask, face, along, -depth - 0.5)) depth++;
  return depth;
}

function findDepthRuns(mask: Mask, face: Strip): DepthRun[] {
  const runs: DepthRun[] = [];
  for (let start = 0; start + DEPTH_SAMPLE_SPACING / 2 < face.length; start += DEPTH_SAMPLE_SPACING) {
    const depth = measureDepth(mask, face, start + DEPTH_SAMPLE_SPACING / 2);
    const run = runs.at(-1);
    const tolerance = Math.max(DEPTH_TOLERANCE, DEPTH_TOLERANCE_RATIO * depth);
    if (run && Math.abs(depth - run.depths[0]) <= tolerance) run.depths.push(depth);
    else runs.push({ start, depths: [depth] });
  }
  return runs.filter(({ depths }) => depths.length > 1 && depths[0] > 2 && depths[0] < MAX_DEPTH);
}

/** Extends both ends of `strip` for as long as its cross section is inside `mask`. */
function extendStrip(mask: Mask, strip: Strip): Strip {
  const edgeOffset = Math.max(0.5, 0.45 * strip.thickness - FACE_TOLERANCE);
  const isInside = (along: number): boolean =>
    getStripPixel(mask, strip, along, 0) === 1 &&
    getStripPixel(mask, strip, along, edgeOffset) === 1 &&
    getStripPixel(mask, strip, along, -edgeOffset) === 1;
  const along = { start: 0, end: strip.length };
  while (isInside(along.start - 0.5)) along.start--;
  while (isInside(along.end + 0.5)) along.end++;
  return sliceStrip(strip, { along });
}

/** Returns the length of the two long sides of `strip` that lies on the boundary of `mask`. */
function measureExposedLength(mask: Mask, strip: Strip): number {
  const [leftCoverage, rightCoverage] = getSideCoverages(mask, strip, FACE_TOLERANCE);
  return (2 - leftCoverage - rightCoverage) * strip.length;
}

/** Returns the strip that `seed` is a part of, or null if `seed` is only a bump on a wall. */
function growSeed({ mask, mainThickness }: WallMask, seed: Strip): Strip | null {
  const extended = extendStrip(mask, seed);
  const strip = extended.length < extended.thickness ? transposeStrip(extended) : extended;
  const runsInsideWall =
    measureExposedLength(mask, strip) < MIN_EXPOSED_RATIO * strip.length &&
    strip.length > MAX_STUB_LENGTH_RATIO * mainThickness;
  if (!runsInsideWall) return strip;
  // Unlike a bump, a short partition in line with a thicker wall has two free faces.
  const isPartition =
    seed.length > seed.thickness &&
    measureExposedLength(mask, seed) > MIN_PARTITION_EXPOSED_RATIO * seed.length;
  return isPartition ? seed : null;
}

/** Covers the wall mask with few rectangles, each as long as the mask allows, so that they overlap at junctions. */
export function* fitStrips(wallMask: WallMask, faces: Strip[]): Stage<Strip[]> {
  const { mask } = wallMask;
  const candidates = yield* flatMapInSteps(faces, (face) =>
    findDepthRuns(mask, face).flatMap(({ start, depths }) => {
      const seed = sliceStrip(face, {
        along: { start, end: start + depths.length * DEPTH_SAMPLE_SPACING },
        across: { start: -getQuantile(depths, 0.5), end: 0 },
      });
      const strip = growSeed(wallMask, seed);
      return strip ? { strip, priority: measureExposedLength(mask, strip) * Math.sqrt(strip.thickness) } : [];
    }),
  );
  candidates.sort((a, b) => b.priority - a.priority);

  const covered = createRaster(mask);
  return yield* flatMapInSteps(candidates, ({ strip }) => {
    const newFraction = 1 - getCoverage(covered, strip);
    if (newFraction < MIN_NEW_FRACTION && newFraction * strip.length < MIN_NEW_SQUARE_COUNT * strip.thickness)
      return [];
    fillStrip(covered, expandStrip(strip, 1));
    return [strip];
  });
}
