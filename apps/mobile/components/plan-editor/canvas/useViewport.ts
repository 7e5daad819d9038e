import { useCallback, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '@/lib/editor-tools/viewport';

export interface ViewportController {
  /** Changes on the UI thread in every frame of a pan, zoom or animation. */
  liveViewport: SharedValue<Viewport>;
  /** The viewport after the last gesture, or at the end of the running animation. */
  viewport: Viewport;
  isAnimating: boolean;
  setViewport: (viewport: Viewport) => void;
  animateViewport: (viewport: Viewport) => void;
}

const ANIMATION_DURATION_MS = 240;

export function useViewport(getInitialViewport: () => Viewport): ViewportController {
  const [viewport, setViewport] = useState(getInitialViewport);
  const [animationCount, setAnimationCount] = useState(0);
  const liveViewport = useSharedValue(viewport);

  const animateViewport = useCallback(
    (target: Viewport) => {
      const finishAnimation = (): void => setAnimationCount((count) => count - 1);
      setAnimationCount((count) => count + 1);
      setViewport(target);
      liveViewport.set(
        withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }, () => scheduleOnRN(finishAnimation)),
      );
    },
    [liveViewport],
  );

  const isAnimating = animationCount > 0;
  return useMemo(
    () => ({ liveViewport, viewport, isAnimating, setViewport, animateViewport }),
    [liveViewport, viewport, isAnimating, animateViewport],
  );
}
