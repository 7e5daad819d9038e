import { getPrimitiveBounds } from '@atrio/drawing';
import { isDeepEqual } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef } from 'react';

import {
  computeFraming,
  computeResizedFraming,
  type Framing,
  type FramingInput,
} from '@/lib/editor-tools/autoFraming';
import { getBuildingBounds } from '@/lib/editor-tools/planFraming';
import type { CanvasRect } from '@/lib/editor-tools/viewport';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useToolFeedbackStore } from './toolFeedbackStore';
import type { ViewportController } from './useViewport';

interface FramingOptions extends Pick<FramingInput, 'subject' | 'margin' | 'canvasRect' | 'visibleRect'> {
  floorId: string;
  /** Changes when the canvas is resized, except by a notice or a keyboard that shortens it. */
  layoutKey: string;
}

/**
 * Keeps `subject` inside `visibleRect` while a sheet or the keyboard opens and while it is edited.
 * Without a subject the canvas returns to the previous view, unless the user has panned or zoomed since.
 * A canvas that is resized keeps its view.
 */
export function useAutoFraming(
  { floorId, layoutKey, ...options }: FramingOptions,
  { viewport, animateViewport }: ViewportController,
): void {
  const { subject, margin, canvasRect, visibleRect } = options;
  const project = useProject();
  const isFocused = useEditorStore((state) => state.focusRequest === subject);
  const toolOptions = useEditorStore((state) => state.toolOptions);
  const framingRef = useRef<Framing | null>(null);
  const layoutRef = useRef({ layoutKey, canvasRect });

  const updateFraming = useEffectEvent((rectBeforeResize: CanvasRect | null) => {
    const buildingBounds = getBuildingBounds(project, floorId);
    const { preview } = useToolFeedbackStore.getState().feedback;
    const bounds =
      (subject === 'building' ? null : getPrimitiveBounds(preview?.primitives ?? [])) ?? buildingBounds;
    const input = { ...options, bounds, buildingBounds, isFocused, viewport };
    const framing = rectBeforeResize
      ? computeResizedFraming(framingRef.current, rectBeforeResize, input)
      : computeFraming(framingRef.current, input);
    framingRef.current = subject && framing;
    if (!isDeepEqual(framing.framedViewport, viewport)) animateViewport(framing.framedViewport);
  });
  useEffect(() => {
    const previous = layoutRef.current;
    layoutRef.current = { layoutKey, canvasRect };
    const isFraming = subject !== null || framingRef.current !== null;
    if (previous.layoutKey !== layoutKey) updateFraming(previous.canvasRect);
    // A longer hint changes `visibleRect`, but the plan must not move under a finger.
    else if (isFraming && !useToolFeedbackStore.getState().pointerPoint) updateFraming(null);
  }, [canvasRect, layoutKey, margin, project, subject, toolOptions, visibleRect]);
}
