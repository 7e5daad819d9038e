import {
  addBay,
  getBayInterval,
  getBayWalls,
  getIntervalLength,
  getWallPoint,
  getWallStretch,
  MIN_WALL_LENGTH,
  type Point,
  roundToStep,
  TOLERANCE,
  toWallCoordinates,
  type Wall,
  type WallGeometry,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { DragResult, ElementHandle } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createWallLabel, createWallPreview } from './wallPreview';

// Distances are in screen points. The handles stand clear of the wall, so that a drag on the wall still moves it.
const HANDLE_GAP = 32;
const MIN_STRETCH_POINTS = 40;

/** Returns how far to the left of `wall` a handle at `position` was dragged, in grid steps. */
function getDragDistance(wall: Wall, position: Point, target: Point, context: EditorContext): number {
  const distance = toWallCoordinates(wall, target)[1] - toWallCoordinates(wall, position)[1];
  return roundToStep(distance, getSnapStep(context.project.unit, context.metersPerPoint));
}

function dragBay(wall: Wall, leftOffset: number, context: EditorContext): DragResult {
  const interval = getBayInterval(context.project, wall, context.selection?.stretchIndex);
  const bayWalls = getBayWalls(wall, interval, leftOffset);
  return {
    command: (project) => addBay(project, wall.id, interval, leftOffset),
    preview: {
      primitives: bayWalls.map(createWallPreview),
      labels: bayWalls.slice(0, 2).map((bayWall) => createWallLabel(bayWall, context.displayFormat)),
      isInvalid: leftOffset !== 0 && Math.abs(leftOffset) < MIN_WALL_LENGTH - TOLERANCE,
    },
  };
}

/** Returns the handles that reshape the selected stretch, on the side opposite the wall's length label. */
export function getShapeHandles(
  { wall, exteriorSide }: WallGeometry,
  context: EditorContext,
): ElementHandle[] {
  const { project, selection, metersPerPoint } = context;
  const stretch = getWallStretch(project, wall, selection?.stretchIndex);
  if (getIntervalLength(stretch) < MIN_STRETCH_POINTS * metersPerPoint) return [];
  const leftOffset = (exteriorSide === 'right' ? 1 : -1) * (wall.thickness / 2 + HANDLE_GAP * metersPerPoint);
  const position = getWallPoint(wall, (stretch.start + stretch.end) / 2, leftOffset);
  return [
    {
      type: 'bay',
      position,
      getDragResult: (target) => dragBay(wall, getDragDistance(wall, position, target, context), context),
    },
  ];
}
