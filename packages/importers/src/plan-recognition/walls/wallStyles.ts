import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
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

/** The ways to draw walls, with the commonest first. */
export const WALL_STYLES: WallStyle[] = [
  { markStrokes: ({ ink }) => thresholdRaster(ink, DARK_DENSITY), minThickness: 3 },
  { markStrokes: ({ ink }) => thresholdRaster(ink, COLORED_DENSITY), minThickness: 5 },
  { markStrokes: ({ ink }) => thresholdRaster(ink, PALE_DENSITY), minThickness: 7 },
  { markStrokes: fillDoubleLines, minThickness: 7 },
  { markStrokes: fillHatching, minThickness: 7 },
];
