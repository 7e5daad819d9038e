import { getBounds, getTraceImageOutline, type TraceImage } from '@atrio/engine';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { frameBounds, getBuildingBounds } from '@/lib/editor-tools/planFraming';
import type { CanvasRect, Viewport } from '@/lib/editor-tools/viewport';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import type { ViewportController } from '../canvas/useViewport';
import { useActiveFloor } from '../useActiveFloor';

/** Frames a picture when it is chosen, and before and after its calibration, which can change its size many times over. */
export function useTraceFraming(
  traceImage: TraceImage | undefined,
  visibleRect: CanvasRect,
  { viewport, animateViewport }: ViewportController,
): void {
  const project = useProject();
  const floorId = useActiveFloor().id;
  const navigation = useNavigation();
  const isCalibrating = useEditorStore((state) => state.toolId === 'trace') && !traceImage?.isCalibrated;
  const framingRef = useRef<{ traceImage: TraceImage; viewport: Viewport } | null>(null);

  const framePicture = useEffectEvent(() => {
    // While another screen covers the editor, a change comes from the recognition of a picture or from its scale.
    if (!traceImage || (navigation.isFocused() && useEditorStore.getState().toolId !== 'trace')) return;
    const bounds = traceImage.isVisible
      ? getBounds(getTraceImageOutline(traceImage))
      : getBuildingBounds(project, floorId);
    const framedViewport = frameBounds(bounds, visibleRect);
    framingRef.current = { traceImage, viewport: framedViewport };
    animateViewport(framedViewport);
  });
  const isFramingUnchanged = useEffectEvent(
    () => framingRef.current?.viewport === viewport && framingRef.current.traceImage === traceImage,
  );

  useEffect(() => framePicture(), [traceImage?.imageId, traceImage?.width, isCalibrating]);
  useEffect(() => {
    // The controls are laid out after the picture appears.
    if (isFramingUnchanged()) framePicture();
  }, [visibleRect]);
}
