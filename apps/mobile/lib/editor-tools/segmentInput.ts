import { getDistance, type Point, type Segment } from '@atrio/engine';

import type { EditorContext, PointerSnap, ToolEvent } from './editorTool';
import { snapPointer } from './snapPointer';

export interface SegmentState {
  /** The point of an earlier tap, from which the next tap draws a segment. */
  anchor: Point | null;
  /** The gesture in progress. Its `start` is `anchor`, or else the touch-down point of a drag. */
  gesture: { start: Point | null; cursor: PointerSnap; isDrag: boolean } | null;
}

interface SegmentTransition {
  state: SegmentState;
  completedSegment?: Segment;
}

export const NO_SEGMENT: SegmentState = { anchor: null, gesture: null };

/** A tap within this many points of the anchor removes the anchor. */
const ANCHOR_RADIUS_POINTS = 10;

/** Collects a snapped segment from one drag or from two taps. */
export function handleSegmentEvent(
  { anchor, gesture }: SegmentState,
  event: ToolEvent,
  context: EditorContext,
  snapPoint = (point: Point, origin?: Point): PointerSnap => snapPointer(point, context, { origin }),
): SegmentTransition {
  if (event.type === 'finish') return { state: NO_SEGMENT };
  if (event.type === 'cancel') return { state: { anchor, gesture: null } };

  const startsDrag = event.type === 'pointerMove' && !anchor && !gesture?.isDrag;
  const start = startsDrag ? snapPoint(event.downPoint).point : (gesture?.start ?? anchor);
  const cursor = snapPoint(event.point, start ?? undefined);
  if (event.type !== 'pointerUp') {
    return { state: { anchor, gesture: { start, cursor, isDrag: event.type === 'pointerMove' } } };
  }
  if (!start) return { state: { anchor: cursor.point, gesture: null } };
  if (event.isTap && getDistance(start, event.point) <= ANCHOR_RADIUS_POINTS * context.metersPerPoint)
    return { state: NO_SEGMENT };
  return { state: NO_SEGMENT, completedSegment: [start, cursor.point] };
}
