import type { Point } from '@atrio/engine';

import type { ToolEvent } from './editorTool';
import { anchorViewport, type CanvasRect, toPlanPoint, type Viewport } from './viewport';

/** A finger's position in canvas points. */
interface Touch {
  id: number;
  x: number;
  y: number;
}

interface TouchState {
  touches: Touch[];
  /** `press` and `drag` belong to the tool. `viewport` lasts until every finger has lifted. */
  mode: 'press' | 'drag' | 'viewport';
  downPosition: Point;
  /** The plan point at `downPosition`, before any scrolling at an edge. */
  downPoint: Point;
}

export interface TouchTransition {
  state: TouchState;
  toolEvent?: ToolEvent;
  viewport?: Viewport;
}

export const IDLE_TOUCH_STATE: TouchState = {
  touches: [],
  mode: 'viewport',
  downPosition: [0, 0],
  downPoint: [0, 0],
};

const MAX_TAP_DISTANCE_POINTS = 8;
const EDGE_WIDTH_POINTS = 24;
const MAX_SCROLL_POINTS_PER_MS = 0.3;

/** Returns the center of the first two `touches` and the distance between them, which is 1 for a single touch. */
function measureTouches(touches: Touch[]): { center: Point; pinchDistance: number } {
  'worklet';
  const [first, second = first] = touches;
  return {
    center: [(first.x + second.x) / 2, (first.y + second.y) / 2],
    pinchDistance: Math.max(Math.hypot(second.x - first.x, second.y - first.y), 1),
  };
}

function getCancelEvent(state: TouchState): ToolEvent | undefined {
  'worklet';
  return state.mode === 'viewport' ? undefined : { type: 'cancel' };
}

function omitTouches(touches: Touch[], omittedTouches: Touch[]): Touch[] {
  'worklet';
  return touches.filter((touch) => !omittedTouches.some(({ id }) => id === touch.id));
}

export function pressTouches(
  state: TouchState,
  changedTouches: Touch[],
  viewport: Viewport,
): TouchTransition {
  'worklet';
  const touches = [...omitTouches(state.touches, changedTouches), ...changedTouches];
  if (touches.length > 1)
    return { state: { ...state, touches, mode: 'viewport' }, toolEvent: getCancelEvent(state) };
  const downPosition: Point = [touches[0].x, touches[0].y];
  const downPoint = toPlanPoint(downPosition, viewport);
  return {
    state: { touches, mode: 'press', downPosition, downPoint },
    toolEvent: { type: 'pointerDown', point: downPoint },
  };
}

export function moveTouches(
  state: TouchState,
  changedTouches: Touch[],
  viewport: Viewport,
  allowsPan: boolean,
): TouchTransition {
  'worklet';
  if (state.touches.length === 0) return { state };
  const { mode, downPosition, downPoint } = state;
  const touches = state.touches.map((touch) => changedTouches.find(({ id }) => id === touch.id) ?? touch);
  const { center, pinchDistance } = measureTouches(touches);
  const dragDistance = Math.hypot(center[0] - downPosition[0], center[1] - downPosition[1]);
  if (mode === 'press' && dragDistance <= MAX_TAP_DISTANCE_POINTS) return { state: { ...state, touches } };

  if (mode !== 'viewport' && !allowsPan) {
    return {
      state: { ...state, touches, mode: 'drag' },
      toolEvent: { type: 'pointerMove', point: toPlanPoint(center, viewport), downPoint },
    };
  }
  const previous = measureTouches(state.touches);
  return {
    state: { ...state, touches, mode: 'viewport' },
    toolEvent: getCancelEvent(state),
    viewport: anchorViewport(
      toPlanPoint(previous.center, viewport),
      center,
      (viewport.scale * pinchDistance) / previous.pinchDistance,
    ),
  };
}

/** Returns the scroll speed along one axis, from -1 to 1. A finger that only runs along an edge does not scroll. */
function getScrollRatio(position: number, downPosition: number, min: number, max: number): number {
  'worklet';
  const startDepth = Math.min(min + EDGE_WIDTH_POINTS, downPosition - EDGE_WIDTH_POINTS) - position;
  const endDepth = position - Math.max(max - EDGE_WIDTH_POINTS, downPosition + EDGE_WIDTH_POINTS);
  if (startDepth > 0) return -Math.min(startDepth / EDGE_WIDTH_POINTS, 1);
  return endDepth > 0 ? Math.min(endDepth / EDGE_WIDTH_POINTS, 1) : 0;
}

/** Scrolls the plan for `durationMs` under a finger that has dragged to an edge of `rect`. */
export function scrollAtEdge(
  state: TouchState,
  viewport: Viewport,
  rect: CanvasRect,
  durationMs: number,
): TouchTransition {
  'worklet';
  if (state.mode !== 'drag') return { state };
  const { touches, downPosition, downPoint } = state;
  const [{ x, y }] = touches;
  const ratioX = getScrollRatio(x, downPosition[0], rect.x, rect.x + rect.width);
  const ratioY = getScrollRatio(y, downPosition[1], rect.y, rect.y + rect.height);
  if (ratioX === 0 && ratioY === 0) return { state };
  const distance = MAX_SCROLL_POINTS_PER_MS * durationMs;
  const scrolledViewport = {
    originX: viewport.originX - ratioX * distance,
    originY: viewport.originY - ratioY * distance,
    scale: viewport.scale,
  };
  return {
    state,
    viewport: scrolledViewport,
    toolEvent: { type: 'pointerMove', point: toPlanPoint([x, y], scrolledViewport), downPoint },
  };
}

export function releaseTouches(
  state: TouchState,
  changedTouches: Touch[],
  viewport: Viewport,
): TouchTransition {
  'worklet';
  if (state.mode === 'viewport')
    return { state: { ...state, touches: omitTouches(state.touches, changedTouches) } };
  const isTap = state.mode === 'press';
  const { downPoint } = state;
  // A finger shifts as it lifts, so the result is the last position that the preview showed.
  const point = isTap ? downPoint : toPlanPoint(measureTouches(state.touches).center, viewport);
  return { state: IDLE_TOUCH_STATE, toolEvent: { type: 'pointerUp', point, downPoint, isTap } };
}

export function cancelTouches(state: TouchState): TouchTransition {
  'worklet';
  return { state: IDLE_TOUCH_STATE, toolEvent: getCancelEvent(state) };
}
