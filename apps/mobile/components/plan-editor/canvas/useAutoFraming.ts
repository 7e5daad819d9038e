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
  /** The position of the canvas's top edge in its parent. */
  canvasTop: number;
}

/**
 * Keeps `subject` inside `visibleRect` while a sheet or the keyboard opens and while it is edited.
 * Without a subject the canvas returns to the previous view, unless the user has panned or zoomed since.
 * A canvas that is resized keeps its view.
 */
export function useAutoFraming(
  { floorId, canvasTop, ...options }: FramingOptions,
  { viewport, animateViewport }: ViewportController,
): void {
  const { subject, margin, canvasRect, visibleRect } = options;
  const project = useProject();
  const isFocused = useEditorStore((state) => state.focusRequest === subject);
  const toolOptions = useEditorStore((state) => state.toolOptions);
  const framingRef = useRef<Framing | null>(null);
  const layoutRef = useRef({ canvasTop, canvasRect });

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
    layoutRef.current = { canvasTop, canvasRect };
    // A notice or a keyboard moves only the bottom edge of the canvas.
    const isResized = previous.canvasTop !== canvasTop || previous.canvasRect.width !== canvasRect.width;
    const isFraming = subject !== null || framingRef.current !== null;
    if (isResized) updateFraming(previous.canvasRect);
    // A longer hint changes `visibleRect`, but the plan must not move under a finger.
    else if (isFraming && !useToolFeedbackStore.getState().pointerPoint) updateFraming(null);
  }, [canvasRect, canvasTop, margin, project, subject, toolOptions, visibleRect]);
}
