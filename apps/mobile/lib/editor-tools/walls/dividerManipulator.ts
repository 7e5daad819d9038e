import {
  addVectors,
  type Divider,
  findEntity,
  getCrossProduct,
  getLeftNormal,
  getWallDirection,
  getWallSegment,
  interpolatePoint,
  moveDividers,
  type Point,
  previewDividerCornerMove,
  previewDividerMove,
  scaleVector,
  subtractVectors,
} from '@atrio/engine';

import type { EditorContext, ToolPreview } from '../editorTool';
import type { DragResult, ElementManipulator } from '../elementHandle';
import { createLengthLabel, createLinePreview } from '../previewShapes';
import { snapPointer } from '../snapPointer';
import { createDividerPreview, createWallLabel } from './wallPreview';

function createDragResult(movedDividers: Divider[], preview: ToolPreview): DragResult {
  return {
    command: (project) => moveDividers(project, movedDividers),
    preview: { ...preview, primitives: movedDividers.map(getWallSegment).map(createDividerPreview) },
  };
}

function dragCorner(corner: Point, origin: Point, target: Point, context: EditorContext): DragResult {
  const { project, floorId, displayFormat } = context;
  const excludedWallIds = previewDividerCornerMove(project, floorId, corner, target).map(({ id }) => id);
  const snap = snapPointer(target, context, { origin, excludedWallIds });
  const movedDividers = previewDividerCornerMove(project, floorId, corner, snap.point);
  const labels = movedDividers.map((divider) => createWallLabel(divider, displayFormat));
  return createDragResult(movedDividers, { labels, snap });
}

/** Moves `divider` sideways, to the grid or in line with a corner. */
function dragDivider(divider: Divider, pointerOffset: Point, context: EditorContext): DragResult {
  const direction = getWallDirection(divider);
  const getSidewaysPart = (vector: Point): Point =>
    scaleVector(getLeftNormal(direction), getCrossProduct(direction, vector));
  const center = interpolatePoint(...getWallSegment(divider), 0.5);
  const excludedWallIds = context.project.dividers.map(({ id }) => id);
  const snap = snapPointer(addVectors(center, getSidewaysPart(pointerOffset)), context, {
    origin: center,
    excludedWallIds,
  });
  const offset = getSidewaysPart(subtractVectors(snap.point, center));
  const labels = [createLengthLabel(center, addVectors(center, offset), context.displayFormat)];
  return createDragResult([previewDividerMove(context.project, divider, offset)], { labels, snap });
}

export const dividerManipulator: ElementManipulator = {
  getHandles(dividerId, context) {
    const divider = findEntity(context.project, 'dividers', dividerId);
    if (!divider) return [];
    return getWallSegment(divider).map((corner, index, corners) => ({
      type: 'vertex',
      position: corner,
      getDragResult: (target) => dragCorner(corner, corners[1 - index], target, context),
    }));
  },

  getHighlight(dividerId, { project }) {
    const divider = findEntity(project, 'dividers', dividerId);
    return divider ? [createLinePreview([...getWallSegment(divider)])] : [];
  },

  getMoveResult(dividerId, offset, context) {
    const divider = findEntity(context.project, 'dividers', dividerId);
    return divider ? dragDivider(divider, offset, context) : null;
  },
  getLabels: null,
};
