import { useCallback, useEffect, useMemo } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import {
  cancelTouches,
  IDLE_TOUCH_STATE,
  moveTouches,
  pressTouches,
  releaseTouches,
  scrollAtEdge,
  type TouchTransition,
} from '@/lib/editor-tools/touchTracker';
import type { CanvasRect, Viewport } from '@/lib/editor-tools/viewport';
import { runGuarded } from '@/lib/workletGuard';

import { useToolFeedbackStore } from './toolFeedbackStore';

/** Limits the scroll distance after a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

interface CanvasGestureOptions {
  liveViewport: SharedValue<Viewport>;
  allowsPan: SharedValue<boolean>;
  /** A drag scrolls the plan at the edges of this rectangle. */
  visibleRect: CanvasRect;
  onToolEvent: (event: ToolEvent) => void;
  /** Called when the last finger of a pan or zoom lifts. */
  onViewportChange: (viewport: Viewport) => void;
}

/** Returns the gesture that sends one finger to the tool, and pans and zooms on the UI thread. */
export function useCanvasGesture({
  liveViewport,
  allowsPan,
  visibleRect,
  onToolEvent,
  onViewportChange,
}: CanvasGestureOptions): ManualGesture {
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const hasViewportChanged = useSharedValue(false);

  const applyTransition = useCallback(
    ({ state, toolEvent, viewport }: TouchTransition): void => {
      'worklet';
      touchState.set(state);
      if (viewport) {
        liveViewport.set(viewport);
        hasViewportChanged.set(true);
      }
      // The viewport is reported first, so that the result of a drag is framed from where it scrolled to.
      if (state.touches.length === 0 && hasViewportChanged.get()) {
        hasViewportChanged.set(false);
        scheduleOnRN(onViewportChange, liveViewport.get());
      }
      if (toolEvent) scheduleOnRN(onToolEvent, toolEvent);
    },
    [hasViewportChanged, liveViewport, onToolEvent, onViewportChange, touchState],
  );

  const edgeScrolling = useFrameCallback(
    ({ timeSincePreviousFrame }) =>
      runGuarded(() => {
        const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
        applyTransition(scrollAtEdge(touchState.get(), liveViewport.get(), visibleRect, durationMs));
      }),
    false,
  );
  const isPointerDown = useToolFeedbackStore((state) => state.pointerPoint !== null);
  useEffect(() => edgeScrolling.setActive(isPointerDown), [edgeScrolling, isPointerDown]);

  return useMemo(() => {
    return Gesture.Manual()
      .withTestId('plan-canvas')
      .onTouchesDown((event, stateManager) =>
        runGuarded(() => {
          allowsPan.set(false);
          applyTransition(pressTouches(touchState.get(), event.changedTouches, liveViewport.get()));
          stateManager.activate();
        }),
      )
      .onTouchesMove((event) =>
        runGuarded(() => {
          applyTransition(
            moveTouches(touchState.get(), event.changedTouches, liveViewport.get(), allowsPan.get()),
          );
        }),
      )
      .onTouchesUp((event, stateManager) =>
        runGuarded(() => {
          applyTransition(releaseTouches(touchState.get(), event.changedTouches, liveViewport.get()));
          if (touchState.get().touches.length === 0) stateManager.end();
        }),
      )
      .onTouchesCancelled(() =>
        runGuarded(() => {
          applyTransition(cancelTouches(touchState.get()));
        }),
      );
  }, [allowsPan, applyTransition, liveViewport, touchState]);
}
