import type { Primitive } from '@atrio/drawing';
import {
  addVectors,
  findMinimum,
  getDirection,
  getDistance,
  getUnitVector,
  offsetPoint,
  type Point,
  type Segment,
  subtractVectors,
  TOLERANCE,
} from '@atrio/engine';

import type { ToolEvent } from '../editorTool';
import { createLinePreview } from '../previewShapes';
import { getTouchRadius, type Zoom } from '../touchTarget';

export interface MarkState {
  /** Up to two unsnapped points. */
  marks: Point[];
  /** The mark under the finger, and the position that it is dragged to. */
  drag: { mark: Point; target: Point } | null;
}

export const NO_MARKS: MarkState = { marks: [], drag: null };

// Sizes are in screen points.
const CROSSHAIR_GAP = 3;
const CROSSHAIR_RADIUS = 18;
const RING_RADIUS = 11;
const RING_SEGMENT_COUNT = 24;

/** A tap adds a mark or replaces the nearer of two. A drag moves a mark, which keeps its offset from the finger. */
export function handleMarkEvent({ marks, drag }: MarkState, event: ToolEvent, zoom: Zoom): MarkState {
  if (event.type === 'cancel' || event.type === 'finish') return { marks, drag: null };
  const getPointerDistance = (mark: Point): number => getDistance(mark, event.point);
  if (event.type === 'pointerDown') {
    const mark = findMinimum(marks, getPointerDistance, getTouchRadius(zoom));
    return { marks, drag: mark ? { mark, target: mark } : null };
  }
  if (event.type === 'pointerMove') {
    const offset = subtractVectors(event.point, event.downPoint);
    return { marks, drag: drag && { mark: drag.mark, target: addVectors(drag.mark, offset) } };
  }
  if (drag || !event.isTap) return { marks: getDisplayedMarks({ marks, drag }), drag: null };
  if (marks.length < 2) return { marks: [...marks, event.point], drag: null };
  const nearestMark = findMinimum(marks, getPointerDistance);
  return { marks: marks.map((mark) => (mark === nearestMark ? event.point : mark)), drag: null };
}

function getDisplayedMarks({ marks, drag }: MarkState): Point[] {
  return marks.map((mark) => (mark === drag?.mark ? drag.target : mark));
}

export function getMarkedSegment({ marks }: MarkState): Segment | null {
  const [start, end] = marks;
  return marks.length === 2 && getDistance(start, end) > TOLERANCE ? [start, end] : null;
}

/** Returns a ring and a crosshair that leave the marked point itself uncovered. */
function drawMark(center: Point, metersPerPoint: number): Primitive[] {
  const getPoint = (radius: number, angle: number): Point =>
    offsetPoint(center, getUnitVector(angle), radius * metersPerPoint);
  const ring = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(RING_RADIUS, (360 * index) / RING_SEGMENT_COUNT),
  );
  const arms = [0, 90, 180, 270].map((angle) => [
    getPoint(CROSSHAIR_GAP, angle),
    getPoint(CROSSHAIR_RADIUS, angle),
  ]);
  return [ring, ...arms].map((points) => createLinePreview(points));
}

export function drawMarks(state: MarkState, { metersPerPoint }: Zoom): Primitive[] {
  const marks = getDisplayedMarks(state);
  const primitives = marks.flatMap((mark) => drawMark(mark, metersPerPoint));
  if (marks.length < 2) return primitives;
  const [start, end] = marks;
  const direction = getDirection(start, end);
  const inset = RING_RADIUS * metersPerPoint;
  return [
    ...primitives,
    createLinePreview([offsetPoint(start, direction, inset), offsetPoint(end, direction, -inset)]),
  ];
}
