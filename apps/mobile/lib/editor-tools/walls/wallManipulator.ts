import {
  addVectors,
  type Arc,
  findEntity,
  findWallCurve,
  findWallGeometry,
  formatLength,
  getArcMidpoint,
  getBendBase,
  getCrossProduct,
  getElementOutline,
  getLeftNormal,
  getWallDirection,
  getWallEnd,
  getWallLength,
  getWallPoint,
  getWallStart,
  memoizeByReference,
  moveCorner,
  moveWall,
  type Point,
  previewCornerMove,
  previewWallMove,
  type Project,
  scaleVector,
  setWallRadius,
  subtractVectors,
  TOLERANCE,
  toWallCoordinates,
  type Wall,
  type WallEnd,
} from '@atrio/engine';

import { type EditorContext, type LengthEdit, type PreviewLabel } from '../editorTool';
import type { DragResult, ElementManipulator } from '../elementHandle';
import { createWallLengthEdit } from '../lengthEdits';
import { createLengthLabel, createLinePreview, createOutlinePreview } from '../previewShapes';
import { snapPointer } from '../snapPointer';
import { createRadiusLabel } from './curvePreview';
import { getShapeHandles } from './shapeHandles';
import { createWallLabel, createWallPreview } from './wallPreview';

const MAX_DRAG_LABEL_COUNT = 3;

function createDragLabels(walls: Wall[], context: EditorContext): PreviewLabel[] {
  return walls
    .filter(({ id }) => !findWallCurve(context.project, id))
    .slice(0, MAX_DRAG_LABEL_COUNT)
    .map((wall) => createWallLabel(wall, context.displayFormat));
}

function dragCorner(wall: Wall, end: WallEnd, target: Point, context: EditorContext): DragResult {
  const excludedWallIds = [wall, ...previewCornerMove(context.project, wall.id, end, target)].map(
    ({ id }) => id,
  );
  const origin = end === 'start' ? getWallEnd(wall) : getWallStart(wall);
  const snap = snapPointer(target, context, { origin, excludedWallIds });
  const movedWalls = previewCornerMove(context.project, wall.id, end, snap.point);
  return {
    command: (project) => moveCorner(project, wall.id, end, snap.point),
    preview: {
      primitives: movedWalls.map(createWallPreview),
      labels: createDragLabels(movedWalls, context),
      snap,
    },
  };
}

/** Returns the walls that follow `draggedWall`, and whether its joins restrict it to moving sideways. */
const getMoveConstraints = memoizeByReference((project: Project, draggedWall: Wall) => {
  const wall = getBendBase(project, draggedWall);
  const direction = getWallDirection(wall);
  const movedWalls = previewWallMove(project, wall.id, addVectors(direction, getLeftNormal(direction)));
  const movedWall = movedWalls.find(({ id }) => id === wall.id) ?? wall;
  const [slideDistance] = toWallCoordinates(wall, getWallStart(movedWall));
  return {
    excludedWallIds: [wall, ...movedWalls].map(({ id }) => id),
    isSidewaysOnly: Math.abs(slideDistance - 1) > TOLERANCE,
  };
});

function dragWall(draggedWall: Wall, pointerOffset: Point, context: EditorContext): DragResult {
  const wall = getBendBase(context.project, draggedWall);
  const start = getWallStart(wall);
  const direction = getWallDirection(wall);
  const { excludedWallIds, isSidewaysOnly } = getMoveConstraints(context.project, draggedWall);
  const allowedOffset = isSidewaysOnly
    ? scaleVector(getLeftNormal(direction), getCrossProduct(direction, pointerOffset))
    : pointerOffset;
  const snap = snapPointer(addVectors(start, allowedOffset), context, { origin: start, excludedWallIds });
  const offset = subtractVectors(snap.point, start);
  const movedWalls = previewWallMove(context.project, wall.id, offset);
  const stretchedWalls = movedWalls.filter(
    (moved) => Math.abs(getCrossProduct(getWallDirection(moved), direction)) > TOLERANCE,
  );
  const center = getWallPoint(wall, getWallLength(wall) / 2);
  const labels =
    stretchedWalls.length > 0
      ? createDragLabels(stretchedWalls, context)
      : [createLengthLabel(center, addVectors(center, offset), context.displayFormat)];
  return {
    command: (project) => moveWall(project, wall.id, offset),
    preview: { primitives: movedWalls.map(createWallPreview), labels, snap },
  };
}

function createRadiusEdit({ id }: Wall, arc: Arc): LengthEdit {
  return {
    title: 'wallShapes:curve.radius',
    segment: [arc.center, getArcMidpoint(arc)],
    createCommand: (radius) => (project) => setWallRadius(project, { kind: 'wall', id }, radius),
  };
}

export const wallManipulator: ElementManipulator = {
  getHandles(wallId, context) {
    const geometry = findWallGeometry(context.project, wallId);
    if (!geometry) return [];
    const wall = getBendBase(context.project, geometry.wall);
    return [
      {
        type: 'vertex',
        position: getWallStart(wall),
        getDragResult: (target) => dragCorner(wall, 'start', target, context),
      },
      {
        type: 'vertex',
        position: getWallEnd(wall),
        getDragResult: (target) => dragCorner(wall, 'end', target, context),
      },
      ...getShapeHandles(geometry, context),
    ];
  },

  getLabels(wallId, { project, displayFormat }) {
    const geometry = findWallGeometry(project, wallId);
    if (!geometry) return [];
    const { wall, length, direction, exteriorSide } = geometry;
    const arc = findWallCurve(project, wallId)?.arc;
    if (arc)
      return [{ ...createRadiusLabel(wall, arc, displayFormat), lengthEdit: createRadiusEdit(wall, arc) }];
    const side = exteriorSide === 'right' ? -1 : 1;
    return [
      {
        text: formatLength(length, displayFormat),
        position: getWallPoint(wall, length / 2, (side * wall.thickness) / 2),
        direction: scaleVector(getLeftNormal(direction), side),
        lengthEdit: createWallLengthEdit(wall),
      },
    ];
  },

  getMoveResult(wallId, offset, context) {
    const wall = findEntity(context.project, 'walls', wallId);
    return wall ? dragWall(wall, offset, context) : null;
  },

  getHighlight(wallId, { project, selection }) {
    const element = { kind: 'wall', id: wallId } as const;
    const wallOutline = getElementOutline(project, element);
    const points = getElementOutline(project, { ...element, stretchIndex: selection?.stretchIndex });
    if (points === wallOutline) return [createOutlinePreview(wallOutline)];
    return [
      createLinePreview([...wallOutline, ...wallOutline.slice(0, 1)], 'thin'),
      { type: 'polygon', layer: 'walls', points, fill: 'layer', lineWeight: 'thin' },
    ];
  },
};
