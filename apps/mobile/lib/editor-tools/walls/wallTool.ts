import type { Primitive } from '@atrio/drawing';
import {
  addWall,
  createWall,
  findWallAt,
  getDirection,
  getDistance,
  getDotProduct,
  getWallDirection,
  getWallLength,
  MIN_WALL_LENGTH,
  offsetPoint,
  type Point,
  TOLERANCE,
  toWallCoordinates,
} from '@atrio/engine';

import type { EditorContext, EditorTool, PointerSnap, ToolPreview } from '../editorTool';
import { findDimensionEdit } from '../lengthEdits';
import { createPolarLabel } from '../previewShapes';
import { handleSegmentEvent, NO_SEGMENT, type SegmentState } from '../segmentInput';
import { createWallLabel, createWallPreview } from './wallPreview';

const RIGHT_ANGLE_MARK_POINTS = 18;

function isTooShort(start: Point, end: Point): boolean {
  return getDistance(start, end) < MIN_WALL_LENGTH - TOLERANCE;
}

/** Returns the square that marks a right angle between a new wall and the wall that it starts on. */
function drawRightAngleMark(
  start: Point,
  end: Point,
  { project, floorId, metersPerPoint }: EditorContext,
): Primitive[] {
  const wall = findWallAt(project, floorId, start, TOLERANCE);
  const direction = getDirection(start, end);
  if (!wall || Math.abs(getDotProduct(getWallDirection(wall), direction)) > TOLERANCE) return [];
  const size = RIGHT_ANGLE_MARK_POINTS * metersPerPoint;
  const isNearWallEnd = toWallCoordinates(wall, start)[0] > getWallLength(wall) / 2;
  const wallPoint = offsetPoint(start, getWallDirection(wall), isNearWallEnd ? -size : size);
  const points = [wallPoint, offsetPoint(wallPoint, direction, size), offsetPoint(start, direction, size)];
  return [{ type: 'polyline', layer: 'annotations', points, lineWeight: 'thin' }];
}

function getSegmentPreview(start: Point | null, cursor: PointerSnap, context: EditorContext): ToolPreview {
  if (!start || getDistance(start, cursor.point) < TOLERANCE) return { snap: cursor };
  const wall = createWall(context.project, { floorId: context.floorId, start, end: cursor.point });
  const isOblique = getWallDirection(wall).every((component) => Math.abs(component) > TOLERANCE);
  const { displayFormat } = context;
  return {
    primitives: [createWallPreview(wall), ...drawRightAngleMark(start, cursor.point, context)],
    labels: [
      isOblique ? createPolarLabel(start, cursor.point, displayFormat) : createWallLabel(wall, displayFormat),
    ],
    snap: cursor,
  };
}

/** Draws one wall for each drag, or a chain of walls tap by tap that ends where it meets a wall. */
export const wallTool: EditorTool<SegmentState> = {
  initialState: NO_SEGMENT,
  defaultOptions: null,

  handleEvent(previousState, event, context) {
    const isFirstTap = event.type === 'pointerUp' && event.isTap && !previousState.anchor;
    const lengthEdit = isFirstTap ? findDimensionEdit(event.point, context) : undefined;
    if (lengthEdit) return { state: NO_SEGMENT, lengthEdit };

    const { state, completedSegment } = handleSegmentEvent(previousState, event, context);
    if (!completedSegment || isTooShort(...completedSegment)) return { state };
    const [start, end] = completedSegment;
    const { floorId } = context;
    const continuesChain =
      previousState.anchor !== null && !findWallAt(context.project, floorId, end, TOLERANCE);
    return {
      state: continuesChain ? { anchor: end, gesture: null } : state,
      command: (project) => addWall(project, { floorId, start, end }),
    };
  },

  getFeedback({ anchor, gesture }, context) {
    const canFinish = anchor !== null;
    const tapHint = anchor ? 'editor:hints.wallNext' : 'editor:hints.wallStart';
    if (!gesture) return { hint: tapHint, canFinish, preview: { vertices: anchor ? [anchor] : [] } };
    const { start, cursor, isDrag } = gesture;
    const dragHint =
      start && isTooShort(start, cursor.point) ? 'editor:hints.wallTooShort' : 'editor:hints.wallRelease';
    return {
      hint: isDrag ? dragHint : tapHint,
      canFinish,
      preview: getSegmentPreview(start, cursor, context),
    };
  },
};
