import type { EditorContext } from './editorTool';

export type Zoom = Pick<EditorContext, 'metersPerPoint'>;

/** Half of the 44 pt minimum touch target. */
const TOUCH_RADIUS_POINTS = 22;

/** Returns the radius of a touch target in meters, at the current zoom. */
export function getTouchRadius({ metersPerPoint }: Zoom): number {
  return TOUCH_RADIUS_POINTS * metersPerPoint;
}
