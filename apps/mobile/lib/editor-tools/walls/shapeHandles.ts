import {
  addBay,
  type Arc,
  bendWall,
  createArc,
  findStretchIndex,
  findWallCurve,
  getArcMidpoint,
  getBayInterval,
  getBayWalls,
  getBendBase,
  getSweepThrough,
  getWallLength,
  getWallPoint,
  getWallSegment,
  isStraightSweep,
  MIN_WALL_LENGTH,
  type Point,
  rejectInvalidArc,
  roundToStep,
  TOLERANCE,
  toWallCoordinates,
  type Wall,
  type WallGeometry,
} from '@atrio/engine';

import type { EditorContext } from '../editorTool';
import type { DragResult, ElementHandle } from '../elementHandle';
import { getSnapStep } from '../grid';
import { createCurvePreview, createRadiusLabel } from './curvePreview';
import { createWallLabel, createWallPreview } from './wallPreview';

// Distances are in screen points. The handles stand clear of the wall, so that a drag on the wall still moves it.
const HANDLE_GAP = 32;
const HANDLE_SPACING = 44;
const MIN_STRETCH_POINTS = 40;
/** A bulge this near to that of a straight wall or a semicircle snaps to it. */
const BULGE_SNAP_POINTS = 6;

/** Returns how far to the left of `wall` a handle at `position` was dragged. */
function getDragDistance(wall: Wall, position: Point, target: Point): number {
  return toWallCoordinates(wall, target)[1] - toWallCoordinates(wall, position)[1];
}

function snapDistance(distance: number, { project, metersPerPoint }: EditorContext): number {
  return roundToStep(distance, getSnapStep(project.unit, metersPerPoint));
}

function dragBay(wall: Wall, dragDistance: number, context: EditorContext): DragResult {
  const leftOffset = snapDistance(dragDistance, context);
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

/** `bulge` is the distance from the middle of the straight `base` to the middle of the curve, positive to the left. */
function dragBend(base: Wall, bulge: number, context: EditorContext): DragResult {
  const { selection, metersPerPoint, displayFormat } = context;
  const [start, end] = getWallSegment(base);
  const halfSpan = getWallLength(base) / 2;
  const snappedBulge =
    [0, halfSpan, -halfSpan].find(
      (target) => Math.abs(bulge - target) <= BULGE_SNAP_POINTS * metersPerPoint,
    ) ?? snapDistance(bulge, context);
  const sweep = getSweepThrough(start, getWallPoint(base, halfSpan, snappedBulge), end);
  const element = { kind: 'wall', id: base.id, stretchIndex: selection?.stretchIndex } as const;
  const arc = isStraightSweep(base, sweep) ? null : createArc(start, end, sweep);
  return {
    command: (project) => bendWall(project, element, sweep),
    preview: arc
      ? {
          primitives: [createCurvePreview(base, arc)],
          labels: [createRadiusLabel(base, arc, displayFormat)],
          isInvalid: rejectInvalidArc(base, arc) !== null,
        }
      : { primitives: [createWallPreview(base)], labels: [createWallLabel(base, displayFormat)] },
  };
}

function createBendHandle(
  base: Wall,
  arc: Arc | undefined,
  position: Point,
  context: EditorContext,
): ElementHandle {
  const bulge = arc ? toWallCoordinates(base, getArcMidpoint(arc))[1] : 0;
  return {
    type: 'bend',
    position,
    getDragResult: (target) => dragBend(base, bulge + getDragDistance(base, position, target), context),
  };
}

/** Returns the handles beside the middle of the selected stretch or curve, on the side opposite its label. */
export function getShapeHandles(
  { wall, exteriorSide }: WallGeometry,
  context: EditorContext,
): ElementHandle[] {
  const { project, selection, metersPerPoint } = context;
  const base = getBendBase(project, wall, selection?.stretchIndex);
  const gap = wall.thickness / 2 + HANDLE_GAP * metersPerPoint;
  const arc = findWallCurve(project, wall.id)?.arc;
  if (arc) return [createBendHandle(base, arc, getArcMidpoint(arc, Math.sign(arc.sweep) * gap), context)];

  const length = getWallLength(base);
  if (length < MIN_STRETCH_POINTS * metersPerPoint) return [];
  const [bendPosition, bayPosition] = [-HANDLE_SPACING, HANDLE_SPACING].map((spacing) =>
    getWallPoint(base, (length + spacing * metersPerPoint) / 2, exteriorSide === 'right' ? gap : -gap),
  );
  const bendHandle = createBendHandle(base, arc, bendPosition, context);
  // A bay across a junction would leave the wall or divider that ends there behind.
  const containsJunction =
    selection?.stretchIndex === undefined && findStretchIndex(project, wall, bayPosition) !== undefined;
  if (containsJunction) return [bendHandle];
  return [
    bendHandle,
    {
      type: 'bay',
      position: bayPosition,
      getDragResult: (target) => dragBay(wall, getDragDistance(wall, bayPosition, target), context),
    },
  ];
}
