import { getPrimitiveBounds } from '@atrio/drawing';
import { isDeepEqual } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef } from 'react';

import { computeFraming, type Framing, type FramingInput } from '@/lib/editor-tools/autoFraming';
import { getBuildingBounds } from '@/lib/editor-tools/planFraming';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useToolFeedbackStore } from './toolFeedbackStore';
import type { ViewportController } from './useViewport';

interface FramingOptions extends Pick<FramingInput, 'subject' | 'margin' | 'canvasRect' | 'visibleRect'> {
  floorId: string;
}

/**
 * Keeps `subject` inside `visibleRect` while a sheet or the keyboard opens and while it is edited.
 * Without a subject the canvas returns to the previous view, unless the user has panned or zoomed since.
 */
export function useAutoFraming(
  { floorId, ...options }: FramingOptions,
  { viewport, animateViewport }: ViewportController,
): void {
  const { subject, margin, visibleRect } = options;
  const project = useProject();
  const isFocused = useEditorStore((state) => state.focusRequest === subject);
  const toolOptions = useEditorStore((state) => state.toolOptions);
  const framingRef = useRef<Framing | null>(null);

  const updateFraming = useEffectEvent(() => {
    const buildingBounds = getBuildingBounds(project, floorId);
    const { preview } = useToolFeedbackStore.getState().feedback;
    const bounds =
      (subject === 'building' ? null : getPrimitiveBounds(preview?.primitives ?? [])) ?? buildingBounds;
    const input = { ...options, bounds, buildingBounds, isFocused, viewport };
    const framing = computeFraming(framingRef.current, input);
    framingRef.current = subject && framing;
    if (!isDeepEqual(framing.framedViewport, viewport)) animateViewport(framing.framedViewport);
  });
  useEffect(() => {
    const isFraming = subject !== null || framingRef.current !== null;
    // A longer hint changes `visibleRect`, but the plan must not move under a finger.
    if (isFraming && !useToolFeedbackStore.getState().pointerPoint) updateFraming();
  }, [margin, project, subject, toolOptions, visibleRect]);
}
