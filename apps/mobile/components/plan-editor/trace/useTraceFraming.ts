import { getBounds, getTraceImageOutline, type TraceImage } from '@atrio/engine';
import { useEffect, useEffectEvent } from 'react';

import { frameBounds } from '@/lib/editor-tools/planFraming';
import type { CanvasRect } from '@/lib/editor-tools/viewport';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ViewportController } from '../canvas/useViewport';

/** Frames a picture when it is chosen or scaled, which can change its size many times over. */
export function useTraceFraming(
  traceImage: TraceImage | undefined,
  visibleRect: CanvasRect,
  { animateViewport }: ViewportController,
): void {
  const framePicture = useEffectEvent(() => {
    if (!traceImage || useEditorStore.getState().toolId !== 'trace') return;
    animateViewport(frameBounds(getBounds(getTraceImageOutline(traceImage)), visibleRect));
  });
  useEffect(() => framePicture(), [traceImage?.imageId, traceImage?.width]);
}
