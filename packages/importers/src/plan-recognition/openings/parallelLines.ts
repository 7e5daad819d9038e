import { flatMapInSteps, getIntervalLength, type Interval, sumBy } from '@atrio/engine';

import { MIN_LINE_CONTRAST } from '../ink/thinLines';
import type { Stage } from '../math/stage';
import { sliceStrip, type Strip } from '../math/strip';
import type { Raster } from '../raster/raster';
import { getStripPixel } from '../raster/stripPixels';
import type { DetectedOpening } from './detectedOpening';

const GAP_SAMPLE_COUNT = 14;
/** A line may be missing along this fraction of a strip. */
const MAX_MISSING_FRACTION = 0.22;
/** Distance beyond the faces of the wall up to which the ink is sampled. */
const PROFILE_MARGIN = 4;

/** The two faces of the wall, and the glass. */
const WINDOW_LINE_COUNT = 3;
/** The line of the glass lies in this central fraction of the wall's thickness. */
const CORE_FRACTION = 0.6;
/** Higher than the noise of a fill. */
const MIN_EMBEDDED_LINE_CONTRAST = 40;
/** If more of the walls have a third line, it shows their layers. */
const MAX_GLAZED_FRACTION = 0.4;
const MIN_SECTION_LENGTH = 6;
const MAX_MULLION_SECTION_COUNT = 3.5;
const SECTION_SAMPLE_COUNT = 3;
/** In meters. */
const MIN_WINDOW_WIDTH = 0.4;

/** Returns, for each pixel across `strip`, the density that the ink keeps along it. */
function getCrossProfile(ink: Raster, strip: Strip, sampleCount: number): number[] {
  const profile: number[] = [];
  const samples = new Uint8Array(sampleCount);
  const radius = strip.thickness / 2;
  for (let across = -radius; across <= radius; across++) {
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = getStripPixel(ink, strip, ((index + 0.5) / sampleCount) * strip.length, across);
    }
    profile.push(samples.sort()[Math.floor(MAX_MISSING_FRACTION * sampleCount)]);
  }
  return profile;
}

function countPeaks(profile: number[], minContrast: number): number {
  let peakCount = 0;
  let valley = Infinity;
  let peak = 0;
  for (const density of profile) {
    const isPeakComplete = peak - Math.max(valley, density) >= minContrast;
    if (isPeakComplete) peakCount++;
    if (isPeakComplete || density < valley) valley = peak = density;
    peak = Math.max(peak, density);
  }
  return peakCount;
}

/** Counts the lines that run through `gap` from end to end, as those of a window or a threshold do. */
export function countParallelLines(ink: Raster, gap: Strip): number {
  return countPeaks(
    getCrossProfile(ink, { ...gap, thickness: gap.thickness + 2 * PROFILE_MARGIN }, GAP_SAMPLE_COUNT),
    MIN_LINE_CONTRAST,
  );
}

function isGlazed(ink: Raster, section: Strip): boolean {
  const countLines = (thickness: number): number =>
    countPeaks(
      getCrossProfile(ink, { ...section, thickness }, SECTION_SAMPLE_COUNT),
      MIN_EMBEDDED_LINE_CONTRAST,
    );
  return (
    countLines(CORE_FRACTION * section.thickness) > 0 &&
    countLines(section.thickness + 2 * PROFILE_MARGIN) >= WINDOW_LINE_COUNT
  );
}

function findGlazedIntervals(ink: Raster, strip: Strip): Interval[] {
  const intervals: Interval[] = [];
  const sectionLength = Math.max(MIN_SECTION_LENGTH, strip.thickness / 3);
  for (let start = 0; start + sectionLength <= strip.length; start += sectionLength) {
    const along = { start, end: start + sectionLength };
    if (!isGlazed(ink, sliceStrip(strip, { along }))) continue;
    const previous = intervals.at(-1);
    // A mullion interrupts the lines for a few sections.
    if (previous && start - previous.end < MAX_MULLION_SECTION_COUNT * sectionLength)
      previous.end = along.end;
    else intervals.push(along);
  }
  return intervals;
}

/** Returns the windows that leave no gap in `strips`, because their lines were filled like those of a wall. */
export function* findEmbeddedWindows(
  ink: Raster,
  strips: Strip[],
  pixelsPerMeter: number,
): Stage<DetectedOpening[]> {
  const windows = yield* flatMapInSteps(strips, (strip) =>
    findGlazedIntervals(ink, strip)
      .filter((along) => getIntervalLength(along) >= MIN_WINDOW_WIDTH * pixelsPerMeter)
      .map((along) => ({ ...sliceStrip(strip, { along }), lineCount: WINDOW_LINE_COUNT })),
  );
  const glazedFraction = sumBy(windows, ({ length }) => length) / sumBy(strips, ({ length }) => length);
  return glazedFraction <= MAX_GLAZED_FRACTION ? windows : [];
}
