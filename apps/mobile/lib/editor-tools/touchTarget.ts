import type { EditorContext } from './editorTool';

/** Half of the 44 pt minimum touch target. */
const TOUCH_RADIUS_POINTS = 22;

/** Returns the radius of a touch target in meters, at the current zoom. */
export function getTouchRadius({ metersPerPoint }: EditorContext): number {
  return TOUCH_RADIUS_POINTS * metersPerPoint;
}
