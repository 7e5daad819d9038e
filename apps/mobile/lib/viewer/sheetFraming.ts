import { clampValue } from '@atrio/engine';
import type { CameraMode, FrameSize } from '@atrio/scene';

/** The status bar and the top bar, in points. */
const TOP_CONTROLS_HEIGHT = 96;
/** The position of the image's center in the uncovered area. Below the middle, it leaves some sky in view. */
const CENTER_RATIO = 0.55;
const MIN_ZOOM = 0.56;

/** Returns the shift and zoom that fit the building between the top bar and a sheet of `sheetHeight` points. */
export function getSheetFraming(
  { width, height }: FrameSize,
  sheetHeight: number,
  mode: CameraMode,
): { verticalShift: number; zoom: number } {
  const fullHeight = height - TOP_CONTROLS_HEIGHT;
  const uncoveredHeight = fullHeight - sheetHeight;
  const centerY = TOP_CONTROLS_HEIGHT + CENTER_RATIO * uncoveredHeight;
  // A framed building and its surroundings take about a square.
  const requiredHeight = Math.min(width, fullHeight);
  return {
    verticalShift: Math.max(0.5 - centerY / height, 0),
    // A wider angle would distort a first-person view.
    zoom: mode === 'orbit' ? clampValue(uncoveredHeight / requiredHeight, MIN_ZOOM, 1) : 1,
  };
}
