import type { Point } from '@atrio/engine';

import type { ToolEvent } from './editorTool';
import { anchorViewport, toPlanPoint, type Viewport } from './viewport';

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
}

export interface TouchTransition {
  state: TouchState;
  toolEvent?: ToolEvent;
  viewport?: Viewport;
}

export const IDLE_TOUCH_STATE: TouchState = { touches: [], mode: 'viewport', downPosition: [0, 0] };

const MAX_TAP_DISTANCE_POINTS = 8;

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
  return {
    state: { touches, mode: 'press', downPosition },
    toolEvent: { type: 'pointerDown', point: toPlanPoint(downPosition, viewport) },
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
  const { mode, downPosition } = state;
  const touches = state.touches.map((touch) => changedTouches.find(({ id }) => id === touch.id) ?? touch);
  const { center, pinchDistance } = measureTouches(touches);
  const dragDistance = Math.hypot(center[0] - downPosition[0], center[1] - downPosition[1]);
  if (mode === 'press' && dragDistance <= MAX_TAP_DISTANCE_POINTS) return { state: { ...state, touches } };

  if (mode !== 'viewport' && !allowsPan) {
    return {
      state: { touches, mode: 'drag', downPosition },
      toolEvent: {
        type: 'pointerMove',
        point: toPlanPoint(center, viewport),
        downPoint: toPlanPoint(downPosition, viewport),
      },
    };
  }
  const previous = measureTouches(state.touches);
  return {
    state: { touches, mode: 'viewport', downPosition },
    toolEvent: getCancelEvent(state),
    viewport: anchorViewport(
      toPlanPoint(previous.center, viewport),
      center,
      (viewport.scale * pinchDistance) / previous.pinchDistance,
    ),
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
  const downPoint = toPlanPoint(state.downPosition, viewport);
  // A finger shifts as it lifts, so the result is the last position that the preview showed.
  const point = isTap ? downPoint : toPlanPoint(measureTouches(state.touches).center, viewport);
  return { state: IDLE_TOUCH_STATE, toolEvent: { type: 'pointerUp', point, downPoint, isTap } };
}

export function cancelTouches(state: TouchState): TouchTransition {
  'worklet';
  return { state: IDLE_TOUCH_STATE, toolEvent: getCancelEvent(state) };
}
