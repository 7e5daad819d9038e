import type { Stage } from '../math/stage';
import type { WeightedValue } from '../math/statistics';
import { createRaster, forEachRow, getRuns, type Mask, type Raster, thresholdRaster } from './raster';

const MAX_SQUARE_SIZE = 255;

/** Returns, for each pixel, the side of the largest square of set pixels whose bottom right pixel it is. */
export function* computeSquareSizes(mask: Mask): Stage<Raster> {
  const sizes = createRaster(mask);
  yield* forEachRow(mask.height, (row) => {
    const { width, data } = sizes;
    for (const run of getRuns(mask, row)) {
      const endIndex = row * width + run.end;
      let size = 0;
      let upperLeftSize = 0;
      for (let index = row * width + run.start; index < endIndex; index++) {
        const upperSize = row > 0 ? data[index - width] : 0;
        if (upperSize < size) size = upperSize;
        if (upperLeftSize < size) size = upperLeftSize;
        if (size < MAX_SQUARE_SIZE) size++;
        data[index] = size;
        upperLeftSize = upperSize;
      }
    }
  });
  return sizes;
}

/** Morphological opening: keeps the pixels of `mask` that lie in a square of `size` × `size` set pixels. */
export function* openMask(mask: Mask, size: number): Stage<Mask> {
  const sizes = yield* computeSquareSizes(mask);
  const opened = createRaster(mask);
  yield* forEachRow(mask.height, (row) => {
    const { width, data } = sizes;
    for (const run of getRuns(mask, row)) {
      const endIndex = row * width + run.end;
      for (let index = row * width + run.start + size - 1; index < endIndex; index++) {
        if (data[index] < size) continue;
        const startIndex = index - size + 1;
        while (index < endIndex && data[index] >= size) index++;
        for (let offset = 0; offset < size * width; offset += width) {
          opened.data.fill(1, startIndex - offset, index - offset);
        }
      }
    }
  });
  return opened;
}

/** Clears the pixels that touch an unset pixel. */
export function* erodeMask(mask: Mask): Stage<Mask> {
  const eroded = yield* thresholdRaster(yield* computeSquareSizes(mask), 3);
  // Moves the mark of each square from its bottom right pixel to its center.
  const offset = mask.width + 1;
  eroded.data.copyWithin(0, offset).fill(0, -offset);
  return eroded;
}

/** Sets the pixels within `radius` columns and rows of a set pixel. */
export function* dilateMask(mask: Mask, radius: number): Stage<Mask> {
  const { width, height } = mask;
  const dilated = createRaster(mask);
  yield* forEachRow(height, (row) => {
    const endRow = Math.min(height, row + radius + 1);
    for (const run of getRuns(mask, row)) {
      const start = Math.max(0, run.start - radius);
      const end = Math.min(width, run.end + radius);
      for (let targetRow = Math.max(0, row - radius); targetRow < endRow; targetRow++) {
        dilated.data.fill(1, targetRow * width + start, targetRow * width + end);
      }
    }
  });
  return dilated;
}

/** Returns each thickness up to `maxThickness`, weighted by the length of the strokes of `mask` that have it. */
export function* measureThicknesses(mask: Mask, maxThickness: number): Stage<WeightedValue[]> {
  const sizes = yield* computeSquareSizes(mask);
  // A stroke adds its length to the count of each size up to its thickness.
  const counts = new Array<number>(MAX_SQUARE_SIZE + 2).fill(0);
  yield* forEachRow(mask.height, (row) => {
    const rowSizes = sizes.data.subarray(row * sizes.width);
    for (const { start, end } of getRuns(mask, row)) {
      for (let column = start; column < end; column++) counts[rowSizes[column]]++;
    }
  });
  return counts
    .map((count, size) => ({ value: size, weight: Math.max(0, count - counts[size + 1]) }))
    .slice(1, Math.ceil(maxThickness));
}
