import { getPrimitiveBounds } from '@atrio/drawing';
import { type Bounds, type ElementRef, getBounds, getElementOutline } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef } from 'react';

import { frameBounds, isOnCanvas, revealAll, revealPart } from '@/lib/editor-tools/planFraming';
import type { CanvasRect } from '@/lib/editor-tools/viewport';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useToolFeedbackStore } from './toolFeedbackStore';
import type { ViewportController } from './useViewport';

/** Keeps the preview of `selection` inside `visibleRect` while a sheet or the keyboard opens and while the element is edited. */
export function useSelectionFraming(
  selection: ElementRef | null,
  canvasRect: CanvasRect,
  visibleRect: CanvasRect,
  { viewport, animateViewport }: ViewportController,
): void {
  const project = useProject();
  const isFocused = useEditorStore((state) => state.focusRequest === selection);
  const toolOptions = useEditorStore((state) => state.toolOptions);
  const previousRef = useRef<{ selection: ElementRef; bounds: Bounds } | null>(null);

  const revealSelection = useEffectEvent((element: ElementRef) => {
    const bounds = getPrimitiveBounds(useToolFeedbackStore.getState().feedback.preview?.primitives ?? []);
    if (!bounds) return;
    const previous = previousRef.current;
    previousRef.current = { selection: element, bounds };
    // A user who zoomed in on a part of the element keeps that zoom.
    const wasOnCanvas = isOnCanvas(
      previous?.selection === element ? previous.bounds : bounds,
      canvasRect,
      viewport,
    );
    const target = (wasOnCanvas ? revealAll : revealPart)(bounds, visibleRect, viewport);
    if (target !== viewport) animateViewport(target);
  });
  useEffect(() => {
    if (selection) revealSelection(selection);
  }, [project, selection, toolOptions, visibleRect]);

  const centerSelection = useEffectEvent((element: ElementRef) => {
    animateViewport(frameBounds(getBounds(getElementOutline(project, element)), visibleRect));
  });
  useEffect(() => {
    if (selection && isFocused) centerSelection(selection);
  }, [isFocused, selection, visibleRect]);
}
