import { findVisibleTraceImage, type Point, type SnapOptions, snapPoint } from '@atrio/engine';

import type { EditorContext, PointerSnap } from './editorTool';
import { getSnapStep } from './grid';

const SNAP_DISTANCE_POINTS = 10;
/** The walls in a picture do not lie on the grid, so tracing uses the snap step of this much more zoom. */
const TRACING_ZOOM_FACTOR = 20;

export function getPointerGridSize({ project, floorId, metersPerPoint }: EditorContext): number {
  const zoomFactor = findVisibleTraceImage(project, floorId) ? TRACING_ZOOM_FACTOR : 1;
  return getSnapStep(project.unit, metersPerPoint / zoomFactor);
}

/** Snaps `point` to endpoints, walls, pictured walls, angles and the grid, with tolerances that suit the zoom. */
export function snapPointer(
  point: Point,
  context: EditorContext,
  options: Pick<SnapOptions, 'origin' | 'excludedWallIds'> = {},
): PointerSnap {
  return snapPoint(context.project, context.floorId, point, {
    ...options,
    tolerance: SNAP_DISTANCE_POINTS * context.metersPerPoint,
    gridSize: getPointerGridSize(context),
    picturedWalls: context.tracingGuides?.wallLines,
  });
}
