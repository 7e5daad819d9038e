import { type Point, type SnapOptions, snapPoint } from '@atrio/engine';

import type { EditorContext, PointerSnap } from './editorTool';
import { getSnapStep } from './grid';

const SNAP_DISTANCE_POINTS = 10;

/** Snaps `point` to endpoints, walls, angles and the grid, with tolerances that suit the zoom. */
export function snapPointer(
  point: Point,
  { project, floorId, metersPerPoint }: EditorContext,
  options: Pick<SnapOptions, 'origin' | 'excludedWallIds'> = {},
): PointerSnap {
  return snapPoint(project, floorId, point, {
    ...options,
    tolerance: SNAP_DISTANCE_POINTS * metersPerPoint,
    gridSize: getSnapStep(project.unit, metersPerPoint),
  });
}
