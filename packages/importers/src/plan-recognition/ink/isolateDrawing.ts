import type { Stage } from '../math/stage';
import { findComponents, getExtent } from '../raster/components';
import { createRaster, fillRuns, type Mask, type Raster, thresholdRaster } from '../raster/raster';
import { findThinLines } from './thinLines';

export interface Drawing {
  ink: Raster;
  /** The pixels with any ink that belong to large connected shapes. */
  linework: Mask;
  /** See `findThinLines`. */
  thinLines: Raster;
  /** The longer side of the largest shape, in pixels. */
  extent: number;
}

const MIN_INK_DENSITY = 36;
/** Relative to the extent of the largest shape. */
const MIN_SHAPE_EXTENT_RATIO = 0.08;

/** Separates the lines of the plan from letters, specks and other small shapes that do not touch them. */
export function* isolateDrawing(ink: Raster): Stage<Drawing> {
  const shapes = yield* findComponents(yield* thresholdRaster(ink, MIN_INK_DENSITY));
  const extent = shapes.reduce((maxExtent, shape) => Math.max(maxExtent, getExtent(shape)), 0);
  const linework = createRaster(ink);
  for (const shape of shapes) {
    if (getExtent(shape) < MIN_SHAPE_EXTENT_RATIO * extent) continue;
    fillRuns(linework, shape.runs);
    yield;
  }
  return { ink, linework, thinLines: yield* findThinLines(ink), extent };
}
