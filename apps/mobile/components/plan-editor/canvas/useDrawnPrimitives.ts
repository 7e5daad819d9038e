import type { Primitive } from '@atrio/drawing';
import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { cullPrimitives, getDrawnBounds } from '@/lib/editor-tools/planCulling';
import type { CanvasRect } from '@/lib/editor-tools/viewport';
import { runGuarded } from '@/lib/workletGuard';

import type { ViewportController } from './useViewport';

/** Returns the `primitives` on and near the canvas, now and at the end of a running animation. */
export function useDrawnPrimitives(
  primitives: Primitive[],
  canvasRect: CanvasRect,
  { liveViewport, viewport }: ViewportController,
): Primitive[] {
  const [liveBounds, setLiveBounds] = useState(() => getDrawnBounds(canvasRect, viewport));
  useAnimatedReaction(
    () => runGuarded(() => getDrawnBounds(canvasRect, liveViewport.get())),
    (bounds, previousBounds) => {
      if (bounds && JSON.stringify(bounds) !== JSON.stringify(previousBounds))
        scheduleOnRN(setLiveBounds, bounds);
    },
  );
  return useMemo(
    () => cullPrimitives(primitives, [liveBounds, getDrawnBounds(canvasRect, viewport)]),
    [canvasRect, liveBounds, primitives, viewport],
  );
}
