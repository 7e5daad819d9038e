import { getBounds, getTraceImageOutline, type TraceImage } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef } from 'react';

import { frameBounds } from '@/lib/editor-tools/planFraming';
import type { CanvasRect, Viewport } from '@/lib/editor-tools/viewport';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ViewportController } from '../canvas/useViewport';

/** Frames a picture when it is chosen or scaled, which can change its size many times over. */
export function useTraceFraming(
  traceImage: TraceImage | undefined,
  visibleRect: CanvasRect,
  { viewport, animateViewport }: ViewportController,
): void {
  const framingRef = useRef<{ traceImage: TraceImage; viewport: Viewport } | null>(null);

  const framePicture = useEffectEvent(() => {
    if (!traceImage || useEditorStore.getState().toolId !== 'trace') return;
    const framedViewport = frameBounds(getBounds(getTraceImageOutline(traceImage)), visibleRect);
    framingRef.current = { traceImage, viewport: framedViewport };
    animateViewport(framedViewport);
  });
  const isFramingUnchanged = useEffectEvent(
    () => framingRef.current?.viewport === viewport && framingRef.current.traceImage === traceImage,
  );

  useEffect(() => framePicture(), [traceImage?.imageId, traceImage?.width]);
  useEffect(() => {
    // The controls are laid out after the picture appears.
    if (isFramingUnchanged()) framePicture();
  }, [visibleRect]);
}
