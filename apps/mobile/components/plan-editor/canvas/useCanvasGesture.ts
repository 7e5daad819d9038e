import { useMemo } from 'react';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ToolEvent } from '@/lib/editor-tools/editorTool';
import {
  cancelTouches,
  IDLE_TOUCH_STATE,
  moveTouches,
  pressTouches,
  releaseTouches,
  type TouchTransition,
} from '@/lib/editor-tools/touchTracker';
import type { Viewport } from '@/lib/editor-tools/viewport';

interface CanvasGestureOptions {
  liveViewport: SharedValue<Viewport>;
  allowsPan: SharedValue<boolean>;
  onToolEvent: (event: ToolEvent) => void;
  /** Called when the last finger of a pan or zoom lifts. */
  onViewportChange: (viewport: Viewport) => void;
}

/** Returns the gesture that sends one finger to the tool, and pans and zooms on the UI thread. */
export function useCanvasGesture({
  liveViewport,
  allowsPan,
  onToolEvent,
  onViewportChange,
}: CanvasGestureOptions): ManualGesture {
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const hasViewportChanged = useSharedValue(false);

  return useMemo(() => {
    function applyTransition({ state, toolEvent, viewport }: TouchTransition): void {
      'worklet';
      touchState.set(state);
      if (toolEvent) scheduleOnRN(onToolEvent, toolEvent);
      if (viewport) {
        liveViewport.set(viewport);
        hasViewportChanged.set(true);
      }
      if (state.touches.length === 0 && hasViewportChanged.get()) {
        hasViewportChanged.set(false);
        scheduleOnRN(onViewportChange, liveViewport.get());
      }
    }

    return Gesture.Manual()
      .withTestId('plan-canvas')
      .onTouchesDown((event, stateManager) => {
        allowsPan.set(false);
        applyTransition(pressTouches(touchState.get(), event.changedTouches, liveViewport.get()));
        stateManager.activate();
      })
      .onTouchesMove((event) => {
        applyTransition(
          moveTouches(touchState.get(), event.changedTouches, liveViewport.get(), allowsPan.get()),
        );
      })
      .onTouchesUp((event, stateManager) => {
        applyTransition(releaseTouches(touchState.get(), event.changedTouches, liveViewport.get()));
        if (touchState.get().touches.length === 0) stateManager.end();
      })
      .onTouchesCancelled(() => {
        applyTransition(cancelTouches(touchState.get()));
      });
  }, [allowsPan, hasViewportChanged, liveViewport, onToolEvent, onViewportChange, touchState]);
}
