import type { Stage } from '../math/stage';
import { createRaster, forEachRow, getRuns, type Raster, thresholdRaster } from '../raster/raster';

/** A line exceeds the ink on both of its sides by this density. */
export const MIN_LINE_CONTRAST = 14;
const ORIENTATION_COUNT = 4;

/** Returns the bits of `findThinLines` for the two orientations nearest to `degrees`, which is above -360. */
export function getOrientationBits(degrees: number): number {
  const index = Math.floor((degrees / 180 + 2) * ORIENTATION_COUNT);
  return (1 << (index % ORIENTATION_COUNT)) | (1 << ((index + 1) % ORIENTATION_COUNT));
}

/**
 * Marks the pixels on and beside thin lines, even faint ones over a fill, with one bit for each of the
 * orientations 0°, 45°, 90° and 135°. `ink` must have a blank margin.
 */
export function* findThinLines(ink: Raster): Stage<Raster> {
  const candidates = yield* thresholdRaster(ink, MIN_LINE_CONTRAST);
  const lines = createRaster(ink);
  const strides = [1, ink.width + 1, ink.width, ink.width - 1];
  yield* forEachRow(ink.height, (row) => {
    const { width, data } = ink;
    for (const { start, end } of getRuns(candidates, row)) {
      for (let index = row * width + start; index < row * width + end; index++) {
        const maxSideDensity = data[index] - MIN_LINE_CONTRAST;
        const isInsideFill =
          data[index + 4] > maxSideDensity &&
          data[index + 4 * width] > maxSideDensity &&
          data[index - 3] > maxSideDensity &&
          data[index - 3 * width] > maxSideDensity;
        if (isInsideFill) continue;
        let orientation = 0;
        let maxDensity = 0;
        for (let candidate = 0; candidate < ORIENTATION_COUNT; candidate++) {
          const offset = strides[candidate] * (candidate % 2 === 0 ? 3 : 2);
          const density = data[index - offset] + data[index + offset];
          if (density <= maxDensity) continue;
          orientation = candidate;
          maxDensity = density;
        }
        const normal = strides[(orientation + 2) % ORIENTATION_COUNT];
        if (data[index + 2 * normal] > maxSideDensity && data[index + 4 * normal] > maxSideDensity) continue;
        if (data[index - 2 * normal] > maxSideDensity && data[index - 4 * normal] > maxSideDensity) continue;
        for (let offset = -normal; offset <= normal; offset += normal)
          lines.data[index + offset] |= 1 << orientation;
      }
    }
  });
  return lines;
}
