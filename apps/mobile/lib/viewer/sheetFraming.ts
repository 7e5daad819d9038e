import { clampValue, type Point } from '@atrio/engine';
import type { CameraMode, FrameSize } from '@atrio/scene';

import type { SheetInsets } from '../layout/sheetPlacement';

/** The status bar and the top bar, in points. */
const TOP_CONTROLS_HEIGHT = 96;
/** The position of the image's center in the uncovered area. Below the middle, it leaves some sky in view. */
const CENTER_RATIO = 0.55;
/** Width over height of a framed building in landscape. */
const BUILDING_ASPECT = 1.7;
const MIN_ZOOM = 0.56;
/** The fraction of the uncovered area, on each side, that the center of the selection stays out of. */
const REVEAL_MARGIN_RATIO = 0.25;
/** In points. Every open sheet covers more. */
const FULL_REVEAL_INSET = 150;

/** Returns the shift and zoom that fit the building in the area that the top bar and a sheet leave. */
export function getSheetFraming(
  { width, height }: FrameSize,
  sheetInsets: SheetInsets,
  mode: CameraMode,
): { horizontalShift: number; verticalShift: number; zoom: number } {
  const fullHeight = height - TOP_CONTROLS_HEIGHT;
  const uncoveredHeight = fullHeight - sheetInsets.bottom;
  const centerY = TOP_CONTROLS_HEIGHT + CENTER_RATIO * uncoveredHeight;
  // A framed building and its surroundings take about a square.
  const requiredHeight = Math.min(width, fullHeight);
  const requiredWidth = Math.min(width, BUILDING_ASPECT * height);
  const fittingZoom = Math.min(uncoveredHeight / requiredHeight, (width - sheetInsets.right) / requiredWidth);
  return {
    horizontalShift: sheetInsets.right / 2 / width,
    verticalShift: Math.max(0.5 - centerY / height, 0),
    // A wider angle would distort a first-person view.
    zoom: mode === 'orbit' ? clampValue(fittingZoom, MIN_ZOOM, 1) : 1,
  };
}

/** Returns the further shift, in fractions of the view, that brings `viewPoint` well inside the area that a sheet leaves. */
export function getRevealShift(
  { width, height }: FrameSize,
  { right, bottom }: SheetInsets,
  viewPoint: Point,
): Point {
  function getAxisShift(position: number, start: number, end: number): number {
    const margin = REVEAL_MARGIN_RATIO * (end - start);
    return position - clampValue(position, start + margin, end - margin);
  }
  // The image follows the sheet as it opens, and stays put without one.
  const ratio = Math.min(Math.max(right, bottom) / FULL_REVEAL_INSET, 1);
  const [x, y] = viewPoint.map((position) => clampValue(position, 0, 1));
  return [
    ratio * getAxisShift(x, 0, 1 - right / width),
    ratio * getAxisShift(y, TOP_CONTROLS_HEIGHT / height, 1 - bottom / height),
  ];
}
