import { getBoundsArea } from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { getWeightedQuantile } from '../math/statistics';
import { type Component, findComponents, getExtent } from '../raster/components';
import { measureThicknesses, openMask } from '../raster/morphology';
import { copyRaster, fillRuns, getPixel, type Mask } from '../raster/raster';
import type { WallStyle } from './wallStyles';

export interface WallMask {
  mask: Mask;
  /** The thickness that accounts for most of the mask's area, usually that of the exterior walls. */
  mainThickness: number;
}

interface Thicknesses {
  mainThickness: number;
  partitionThickness: number;
}

/** Relative to the extent of the drawing. */
const MAX_MAIN_THICKNESS_RATIO = 0.05;
/** Relative to the extent of the drawing. Smaller shapes, such as bold letters, are not measured. */
const MIN_MEASURED_EXTENT_RATIO = 0.1;
/** The partitions have the thickness that this fraction of the total wall length does not exceed. */
const PARTITION_QUANTILE = 0.18;
/** Relative to the partitions. Thinner strokes are door leaves, furniture and text. */
const MIN_THICKNESS_RATIO = 0.45;
/** Relative to the main thickness. A stroke this thick is kept even if all partitions are much thicker. */
const SUFFICIENT_THICKNESS_RATIO = 0.24;
/** A small shape that fills less of its bounds is a letter or an arrowhead. */
const MIN_PIER_FILL_RATIO = 0.85;
/** Relative to the extent of the drawing. */
const MAX_PIER_EXTENT_RATIO = 0.06;
/** Relative to the partitions. */
const MIN_PIER_THICKNESS_RATIO = 0.8;
/** Relative to the main thickness, or to its square. */
const MIN_DETACHED_THICKNESS_RATIO = 0.6;
const MIN_IRREGULAR_AREA_RATIO = 0.5;
const MIN_IRREGULAR_LENGTH_RATIO = 2;

function* removeComponents(mask: Mask, shouldRemove: (component: Component) => boolean): Stage<void> {
  for (const component of yield* findComponents(mask)) {
    if (shouldRemove(component)) fillRuns(mask, component.runs, 0);
  }
}

/** Tells short pieces of wall, such as the pier between two windows, from letters and arrowheads. */
function isWallShape(
  shape: Component,
  { linework, extent }: Drawing,
  { mainThickness, partitionThickness }: Thicknesses,
): boolean {
  const { area, runs } = shape;
  const length = getExtent(shape);
  const thickness = area / length;
  const isRectangular = area >= MIN_PIER_FILL_RATIO * getBoundsArea(shape);
  const isDetached = !getPixel(linework, runs[0].start, runs[0].row);
  if (isDetached) return isRectangular && thickness >= MIN_DETACHED_THICKNESS_RATIO * mainThickness;
  if (length > MAX_PIER_EXTENT_RATIO * extent) return true;
  if (thickness < MIN_PIER_THICKNESS_RATIO * partitionThickness) return false;
  return (
    isRectangular ||
    area >= MIN_IRREGULAR_AREA_RATIO * mainThickness ** 2 ||
    length >= MIN_IRREGULAR_LENGTH_RATIO * mainThickness
  );
}

/** Returns the strokes of `style` that are thick enough for walls. */
export function* createWallMask(drawing: Drawing, style: WallStyle): Stage<WallMask> {
  const strokes = yield* style.markStrokes(drawing);
  const { extent } = drawing;
  const thickStrokes = yield* openMask(strokes, style.minThickness);
  const longStrokes = copyRaster(thickStrokes);
  yield* removeComponents(
    longStrokes,
    (component) => getExtent(component) < MIN_MEASURED_EXTENT_RATIO * extent,
  );
  const lengths = yield* measureThicknesses(longStrokes, MAX_MAIN_THICKNESS_RATIO * extent);
  const mainThickness = getWeightedQuantile(
    lengths.map(({ value, weight }) => ({ value, weight: value * weight })),
    0.5,
  );
  const partitionThickness = getWeightedQuantile(lengths, PARTITION_QUANTILE);

  const minThickness = Math.max(
    style.minThickness,
    Math.round(
      Math.min(SUFFICIENT_THICKNESS_RATIO * mainThickness, MIN_THICKNESS_RATIO * partitionThickness),
    ),
  );
  const mask = minThickness > style.minThickness ? yield* openMask(thickStrokes, minThickness) : thickStrokes;
  yield* removeComponents(
    mask,
    (shape) => !isWallShape(shape, drawing, { mainThickness, partitionThickness }),
  );
  return { mask, mainThickness };
}
