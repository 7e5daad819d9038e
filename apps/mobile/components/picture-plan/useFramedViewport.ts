import type { Bounds } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useViewport, type ViewportController } from '@/components/plan-editor/canvas/useViewport';
import { spacing } from '@/constants/theme';
import {
  anchorViewport,
  type CanvasRect,
  fitViewport,
  getRectCenter,
  insetRect,
  toPlanPoint,
  type Viewport,
} from '@/lib/editor-tools/viewport';

/** Fits `bounds` below `topInset`. A resize, as by the keyboard, keeps the zoom and the center that the user chose. */
export function useFramedViewport(
  bounds: Bounds,
  canvasRect: CanvasRect,
  topInset: number,
): ViewportController {
  const visibleRect = { ...canvasRect, y: topInset, height: canvasRect.height - topInset };
  const getFramedViewport = (): Viewport => fitViewport(bounds, insetRect(visibleRect, spacing.xxl));
  const controller = useViewport(getFramedViewport);
  const { viewport, animateViewport } = controller;
  const boundsKey = JSON.stringify(bounds);
  const framingRef = useRef({ boundsKey, canvasRect, viewport });

  const updateViewport = useEffectEvent(() => {
    const previous = framingRef.current;
    const hasSameBounds = previous.boundsKey === boundsKey;
    if (hasSameBounds && previous.canvasRect === canvasRect) return;
    framingRef.current = { boundsKey, canvasRect, viewport: getFramedViewport() };
    const center = toPlanPoint(getRectCenter(previous.canvasRect), viewport);
    animateViewport(
      hasSameBounds && previous.viewport !== viewport
        ? anchorViewport(center, getRectCenter(canvasRect), viewport.scale)
        : framingRef.current.viewport,
    );
  });
  useEffect(() => updateViewport(), [boundsKey, canvasRect]);
  return controller;
}
