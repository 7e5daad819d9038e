import type { Point } from '@atrio/engine';

import type { Stage } from '../math/stage';

/** One byte for each pixel, row by row. Pixel (column, row) covers the unit square from that point. */
export interface Raster {
  width: number;
  height: number;
  data: Uint8Array;
}

/** A raster whose pixels are 0 or 1. */
export type Mask = Raster;

/** Adjacent set pixels of one row. `end` is exclusive. */
export interface Run {
  row: number;
  start: number;
  end: number;
}

const ROWS_PER_STEP = 8;

export function createRaster({ width, height }: Pick<Raster, 'width' | 'height'>): Raster {
  return { width, height, data: new Uint8Array(width * height) };
}

export function copyRaster(raster: Raster): Raster {
  return { ...raster, data: raster.data.slice() };
}

/** Returns the pixel that contains (x, y), or 0 outside the raster. */
export function getPixel({ width, height, data }: Raster, x: number, y: number): number {
  return x >= 0 && y >= 0 && x < width && y < height ? data[(y | 0) * width + (x | 0)] : 0;
}

export function* forEachRow(height: number, processRow: (row: number) => void): Stage<void> {
  for (let row = 0; row < height; row++) {
    processRow(row);
    if (row % ROWS_PER_STEP === 0) yield;
  }
}

/** Returns the runs of the pixels of `row` that equal `value`. The native `indexOf` is fast without a JIT. */
export function getRuns({ width, data }: Mask, row: number, value: number = 1): Run[] {
  const pixels = data.subarray(row * width, (row + 1) * width);
  const runs: Run[] = [];
  let start = pixels.indexOf(value);
  while (start >= 0) {
    const nextIndex = pixels.indexOf(1 - value, start);
    const end = nextIndex < 0 ? width : nextIndex;
    runs.push({ row, start, end });
    start = pixels.indexOf(value, end);
  }
  return runs;
}

export function fillRuns({ width, data }: Raster, runs: readonly Run[], value: number = 1): void {
  for (const { row, start, end } of runs) data.fill(value, row * width + start, row * width + end);
}

/** Returns the runs of the pixels of `raster` whose centers are inside the convex `polygon`. */
export function getPolygonRuns({ width, height }: Raster, polygon: readonly Point[]): Run[] {
  const rows = polygon.map((point) => Math.round(point[1]));
  const firstRow = Math.max(0, Math.min(...rows));
  const endRow = Math.min(height, Math.max(...rows));
  const runs: Run[] = [];
  for (let row = firstRow; row < endRow; row++) runs.push({ row, start: width, end: 0 });
  polygon.forEach(([x, y], index) => {
    const nextIndex = (index + 1) % polygon.length;
    const slope = (polygon[nextIndex][0] - x) / (polygon[nextIndex][1] - y);
    const edgeEndRow = Math.min(endRow, Math.max(rows[index], rows[nextIndex]));
    for (let row = Math.max(0, Math.min(rows[index], rows[nextIndex])); row < edgeEndRow; row++) {
      const run = runs[row - firstRow];
      const column = Math.round(x + (row + 0.5 - y) * slope);
      if (column < run.start) run.start = column < 0 ? 0 : column;
      if (column > run.end) run.end = column > width ? width : column;
    }
  });
  return runs.filter((run) => run.start < run.end);
}

/** Returns the mask of the pixels that are at least `minValue`, which is positive. */
export function* thresholdRaster(raster: Raster, minValue: number): Stage<Mask> {
  const mask = createRaster(raster);
  yield* forEachRow(raster.height, (row) => {
    const { width, data: source } = raster;
    const target = mask.data;
    const words = new Int32Array(source.buffer, source.byteOffset, source.length >> 2);
    const endIndex = (row + 1) * width;
    for (let index = row * width; index < endIndex; index++) {
      // Most pixels are 0, and a word of 0 skips four of them.
      if (words[index >> 2] === 0) index |= 3;
      else if (source[index] >= minValue) target[index] = 1;
    }
  });
  return mask;
}
