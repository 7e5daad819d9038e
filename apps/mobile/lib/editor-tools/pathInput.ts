import { getBounds, getBoundsCorners, getDistance, type Point, TOLERANCE } from '@atrio/engine';

import type { EditorContext, PointerSnap, ToolEvent, ToolPreview } from './editorTool';
import { createLengthLabel, createLinePreview, createOutlinePreview } from './previewShapes';
import { snapPointer } from './snapPointer';
import { getTouchRadius } from './touchTarget';

export type PathShape = 'polyline' | 'polygon';

export interface PathState {
  points: Point[];
  /** The pointer position, while a finger is down. */
  cursor: PointerSnap | null;
  /** Start of a drag that draws the whole shape: one segment, or a rectangle. */
  dragStart: Point | null;
}

interface PathTransition {
  state: PathState;
  /** The vertices, once the shape is complete. */
  completedPoints?: Point[];
}

export const EMPTY_PATH: PathState = { points: [], cursor: null, dragStart: null };

const MIN_POINT_COUNTS: Record<PathShape, number> = { polyline: 2, polygon: 3 };

function getDraggedPoints(start: Point, end: Point, shape: PathShape): Point[] {
  return shape === 'polygon' ? getBoundsCorners(getBounds([start, end])) : [start, end];
}

export function canFinishPath(state: PathState, shape: PathShape): boolean {
  return state.points.length >= MIN_POINT_COUNTS[shape];
}

function appendPoint(
  state: PathState,
  point: Point,
  shape: PathShape,
  context: EditorContext,
): PathTransition {
  const { points } = state;
  const closingPoint = shape === 'polygon' ? points[0] : points[points.length - 1];
  if (canFinishPath(state, shape) && getDistance(point, closingPoint) <= getTouchRadius(context)) {
    return { state: EMPTY_PATH, completedPoints: points };
  }
  const isDuplicate = points.some((existingPoint) => getDistance(existingPoint, point) < TOLERANCE);
  return { state: { ...EMPTY_PATH, points: isDuplicate ? points : [...points, point] } };
}

/**
 * Collects the vertices of `shape`. A first drag draws it at once. Otherwise each tap adds a vertex,
 * until `finish` or a tap on a polygon's first vertex or a polyline's last one.
 */
export function handlePathEvent(
  state: PathState,
  event: ToolEvent,
  shape: PathShape,
  context: EditorContext,
): PathTransition {
  if (event.type === 'cancel') return { state: { ...EMPTY_PATH, points: state.points } };
  if (event.type === 'finish') {
    return canFinishPath(state, shape) ? { state: EMPTY_PATH, completedPoints: state.points } : { state };
  }
  const startsDrag = event.type === 'pointerMove' && state.points.length === 0;
  const dragStart = state.dragStart ?? (startsDrag ? snapPointer(event.downPoint, context).point : null);
  const origin = dragStart && shape === 'polyline' ? dragStart : state.points.at(-1);
  const cursor = snapPointer(event.point, context, { origin });
  if (event.type !== 'pointerUp') return { state: { ...state, cursor, dragStart } };
  return dragStart
    ? { state: EMPTY_PATH, completedPoints: getDraggedPoints(dragStart, cursor.point, shape) }
    : appendPoint(state, cursor.point, shape, context);
}

/** Returns the vertices so far, including the one under the pointer. */
export function getPathPoints({ points, cursor, dragStart }: PathState, shape: PathShape): Point[] {
  if (!cursor) return points;
  return dragStart ? getDraggedPoints(dragStart, cursor.point, shape) : [...points, cursor.point];
}

export function getPathPreview(state: PathState, shape: PathShape, context: EditorContext): ToolPreview {
  const points = getPathPoints(state, shape);
  if (points.length === 0) return {};
  const labeledPoints = points.slice(state.dragStart ? -3 : -2);
  const isOutline = shape === 'polygon' && points.length >= MIN_POINT_COUNTS.polygon;
  return {
    primitives: [isOutline ? createOutlinePreview(points) : createLinePreview(points)],
    vertices: points,
    labels: labeledPoints
      .slice(1)
      .map((end, index) => createLengthLabel(labeledPoints[index], end, context.displayFormat)),
    snap: state.cursor,
  };
}
