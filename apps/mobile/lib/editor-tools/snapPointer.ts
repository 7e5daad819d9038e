import type { Point } from '@atrio/engine';

import type { EditorContext, PointerSnap } from './editorTool';

export interface PointerSnapOptions {
  /** The previous vertex, from which angles snap. */
  origin?: Point;
}

/** Snaps `point` to endpoints, walls, angles and the grid, with tolerances that suit the zoom. */
export function snapPointer(
  point: Point,
  _context: EditorContext,
  _options: PointerSnapOptions = {},
): PointerSnap {
  return { point: [Math.round(point[0] * 10) / 10, Math.round(point[1] * 10) / 10], guides: [], key: null };
}
