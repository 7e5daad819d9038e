import type { Stage } from '../math/stage';
import { createRaster, forEachRow, type Raster } from '../raster/raster';

export interface PlanImage {
  width: number;
  height: number;
  /** Red, green, blue and unpremultiplied alpha of each pixel, row by row from the top. */
  data: Uint8Array;
}

/** Time and memory grow with this count. The pixel tolerances of all later stages assume it. */
const WORKING_PIXEL_COUNT = 640_000;
const MAX_WORKING_SIDE = 2400;
const MAX_MAGNIFICATION = 2;
/** A block of source pixels is averaged from at most this many pixels on its diagonal. */
const MAX_BLOCK_SAMPLE_COUNT = 3;

/** Returns the number of working pixels for each pixel of `image`. */
export function getWorkingScale({ width, height }: PlanImage): number {
  return Math.min(
    MAX_MAGNIFICATION,
    Math.sqrt(WORKING_PIXEL_COUNT / (width * height)),
    MAX_WORKING_SIDE / Math.max(width, height),
  );
}

/** Returns the mean luminance over white of each block of `blockSize` × `blockSize` pixels. */
function* averageBlocks(image: PlanImage, blockSize: number): Stage<Raster> {
  const gray = createRaster({
    width: Math.floor(image.width / blockSize),
    height: Math.floor(image.height / blockSize),
  });
  const sampleCount = Math.min(blockSize, MAX_BLOCK_SAMPLE_COUNT);
  const sampleOffsets = Array.from(
    { length: sampleCount },
    (_, index) => 4 * (image.width + 1) * Math.floor(((index + 0.5) * blockSize) / sampleCount),
  );
  gray.data.fill(255);
  yield* forEachRow(gray.height, (row) => {
    const { data } = image;
    const target = gray.data;
    const endIndex = (row + 1) * gray.width;
    const stride = 4 * blockSize;
    // Multiplying by this and shifting by 16 bits divides by 255 × `sampleCount`.
    const weight = Math.floor(258 / sampleCount);
    for (const sampleOffset of sampleOffsets) {
      let offset = row * stride * image.width + sampleOffset;
      for (let index = row * gray.width; index < endIndex; index++, offset += stride) {
        const darkness = 255 - ((77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8);
        if (darkness > 0) target[index] -= (darkness * data[offset + 3] * weight) >> 16;
      }
    }
  });
  return gray;
}

/** Scales the rows of `source` by linear interpolation, and returns them as columns. */
function* scaleAndTranspose(source: Raster, scale: number): Stage<Raster> {
  const result = createRaster({ width: source.height, height: Math.floor(source.width * scale) });
  yield* forEachRow(result.height, (row) => {
    const { width, data } = source;
    const target = result.data;
    const x = Math.min(Math.max((row + 0.5) / scale - 0.5, 0), width - 1);
    const weight = Math.round(256 * (x % 1));
    const nextOffset = weight > 0 ? 1 : 0;
    const endIndex = (row + 1) * result.width;
    let sourceIndex = Math.floor(x);
    for (let index = row * result.width; index < endIndex; index++, sourceIndex += width) {
      const value = data[sourceIndex];
      target[index] = value + (((data[sourceIndex + nextOffset] - value) * weight) >> 8);
    }
  });
  return result;
}

/** Returns the luminance of `image` at its working scale. */
export function* createGrayImage(image: PlanImage): Stage<Raster> {
  const scale = getWorkingScale(image);
  const blockSize = Math.max(1, Math.round(1 / scale - 0.2));
  const blocks = yield* averageBlocks(image, blockSize);
  const columns = yield* scaleAndTranspose(blocks, scale * blockSize);
  return yield* scaleAndTranspose(columns, scale * blockSize);
}
