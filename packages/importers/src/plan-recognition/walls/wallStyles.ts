import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { erodeMask } from '../raster/morphology';
import { type Mask, thresholdRaster } from '../raster/raster';
import { fillDoubleLines, fillHatching } from './doubleLines';

export interface WallStyle {
  /** Returns the pixels that may belong to walls of this style. */
  markStrokes: (drawing: Drawing) => Stage<Mask>;
  /** In pixels. It exceeds the width of a line, which grows as the threshold falls. */
  minThickness: number;
}

const DARK_DENSITY = 160;
const COLORED_DENSITY = 80;
const PALE_DENSITY = 36;

function* markPaleFills({ ink }: Drawing): Stage<Mask> {
  // A low threshold includes the blurred fringe of an outline.
  return yield* erodeMask(yield* thresholdRaster(ink, PALE_DENSITY));
}

/** The ways to draw walls, with the commonest first. */
export const WALL_STYLES: WallStyle[] = [
  { markStrokes: ({ ink }) => thresholdRaster(ink, DARK_DENSITY), minThickness: 3 },
  { markStrokes: ({ ink }) => thresholdRaster(ink, COLORED_DENSITY), minThickness: 5 },
  { markStrokes: markPaleFills, minThickness: 5 },
  { markStrokes: fillDoubleLines, minThickness: 7 },
  { markStrokes: fillHatching, minThickness: 5 },
];
