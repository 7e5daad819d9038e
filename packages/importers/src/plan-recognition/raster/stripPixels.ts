import type { Stage } from '../math/stage';
import { expandStrip, getStripCorners, sliceStrip, type Strip } from '../math/strip';
import { createRaster, fillRuns, getPixel, getPolygonRuns, type Mask, type Raster } from './raster';

/** Like `getPixel` at `getStripPoint`, without allocating the point. */
export function getStripPixel(
  raster: Raster,
  { origin, direction }: Strip,
  along: number,
  across: number,
): number {
  return getPixel(
    raster,
    origin[0] + direction[0] * along - direction[1] * across,
    origin[1] + direction[1] * along + direction[0] * across,
  );
}

export function fillStrip(mask: Mask, strip: Strip, value: number = 1): void {
  fillRuns(mask, getPolygonRuns(mask, getStripCorners(strip)), value);
}

/** Sets the pixels of `strips`, expanded by `margin`. */
export function* fillStrips(mask: Mask, strips: readonly Strip[], margin: number): Stage<void> {
  for (const strip of strips) {
    fillStrip(mask, expandStrip(strip, margin));
    yield;
  }
}

/** Like `fillStrips`, in a new mask of the size of `raster`. */
export function* rasterizeStrips(raster: Raster, strips: readonly Strip[], margin: number): Stage<Mask> {
  const mask = createRaster(raster);
  yield* fillStrips(mask, strips, margin);
  return mask;
}

const MAX_ALONG_SAMPLE_COUNT = 48;
const MAX_ACROSS_SAMPLE_COUNT = 6;

/** Estimates the fraction of `strip` that is set in `mask`. */
export function getCoverage(mask: Mask, strip: Strip): number {
  const columnCount = Math.min(MAX_ALONG_SAMPLE_COUNT, Math.ceil(strip.length));
  const rowCount = Math.min(MAX_ACROSS_SAMPLE_COUNT, Math.ceil(strip.thickness));
  let setCount = 0;
  for (let row = 0; row < rowCount; row++) {
    const across = ((row + 0.5) / rowCount - 0.5) * strip.thickness;
    for (let column = 0; column < columnCount; column++) {
      setCount += getStripPixel(mask, strip, ((column + 0.5) / columnCount) * strip.length, across);
    }
  }
  return setCount / (columnCount * rowCount);
}

/** Returns the fraction of each long side of `strip` that has set pixels of `mask` at `distance` from it. */
export function getSideCoverages(mask: Mask, strip: Strip, distance: number): number[] {
  const offset = strip.thickness / 2 + distance;
  return [offset, -offset].map((across) =>
    getCoverage(mask, sliceStrip(strip, { across: { start: across - 0.25, end: across + 0.25 } })),
  );
}

const MIN_SIDE_COVERAGE = 0.3;

/** Counts the long sides of `strip` that face `mask` at `distance`. */
export function countCoveredSides(mask: Mask, strip: Strip, distance: number): number {
  return getSideCoverages(mask, strip, distance).filter((coverage) => coverage > MIN_SIDE_COVERAGE).length;
}
