import { getPrimitiveBounds } from '@atrio/drawing';
import { type Bounds, type ElementRef, expandBounds, isDeepEqual } from '@atrio/engine';
import { useEffect, useEffectEvent, useRef } from 'react';

import {
  frameBounds,
  getBuildingBounds,
  isOnCanvas,
  revealPart,
  revealWithBuilding,
} from '@/lib/editor-tools/planFraming';
import type { CanvasRect, Viewport } from '@/lib/editor-tools/viewport';
import { useProject } from '@/lib/hooks';
import { useEditorStore } from '@/lib/stores/editorStore';

import { useToolFeedbackStore } from './toolFeedbackStore';
import type { ViewportController } from './useViewport';

interface FramingOptions {
  floorId: string;
  /** What must stay visible: the selection, or the building while a panel covers part of the canvas. */
  subject: ElementRef | 'building' | null;
  /** Space to show around the subject, in meters. */
  margin: number;
  canvasRect: CanvasRect;
  visibleRect: CanvasRect;
}

interface Framing extends Pick<FramingOptions, 'subject'> {
  bounds: Bounds;
  buildingBounds: Bounds;
  /** The viewport that the user chose before the canvas moved to `framedViewport`. */
  userViewport: Viewport;
  framedViewport: Viewport;
}

/**
 * Keeps `subject` inside `visibleRect` while a sheet or the keyboard opens and while it is edited.
 * Without a subject the canvas returns to the previous view, unless the user has panned or zoomed since.
 */
export function useAutoFraming(
  { floorId, subject, margin, canvasRect, visibleRect }: FramingOptions,
  { viewport, animateViewport }: ViewportController,
): void {
  const project = useProject();
  const isFocused = useEditorStore((state) => state.focusRequest === subject);
  const toolOptions = useEditorStore((state) => state.toolOptions);
  const framingRef = useRef<Framing | null>(null);

  function computeFraming(previous: Framing | null, userViewport: Viewport): Framing {
    const buildingBounds = getBuildingBounds(project, floorId);
    const { preview } = useToolFeedbackStore.getState().feedback;
    const bounds =
      (subject === 'building' ? null : getPrimitiveBounds(preview?.primitives ?? [])) ?? buildingBounds;
    if (isFocused) {
      const framedViewport = frameBounds(bounds, visibleRect);
      return { subject, bounds, buildingBounds, userViewport: framedViewport, framedViewport };
    }
    const wasOnCanvas = (area: Bounds): boolean =>
      [viewport, userViewport].some((candidate) => isOnCanvas(area, canvasRect, candidate));
    const hadOverview =
      wasOnCanvas(previous?.subject === subject ? previous.bounds : bounds) ||
      (previous !== null && wasOnCanvas(previous.buildingBounds));
    // A user who zoomed in on a part of the subject keeps that zoom.
    if (!hadOverview) {
      const framedViewport = subject === 'building' ? viewport : revealPart(bounds, visibleRect, viewport);
      return { subject, bounds, buildingBounds, userViewport, framedViewport };
    }
    const framedViewport = revealWithBuilding(
      expandBounds(bounds, margin),
      buildingBounds,
      visibleRect,
      userViewport,
    );
    const hasOutgrownView = !isOnCanvas(bounds, canvasRect, userViewport);
    return {
      subject,
      bounds,
      buildingBounds,
      userViewport: hasOutgrownView
        ? revealWithBuilding(bounds, buildingBounds, canvasRect, userViewport)
        : userViewport,
      framedViewport,
    };
  }

  /** Returns the view that the user chose. A view of the whole building widens when the building outgrows it. */
  function getUserViewport(previous: Framing | null): Viewport {
    if (!previous || !isDeepEqual(previous.framedViewport, viewport)) return viewport;
    const { userViewport } = previous;
    const buildingBounds = getBuildingBounds(project, floorId);
    const hasOutgrownView =
      isOnCanvas(previous.buildingBounds, canvasRect, userViewport) &&
      !isOnCanvas(buildingBounds, canvasRect, userViewport);
    return hasOutgrownView ? frameBounds(buildingBounds, canvasRect) : userViewport;
  }

  const updateFraming = useEffectEvent(() => {
    const previous = framingRef.current;
    const userViewport = getUserViewport(previous);
    framingRef.current = subject && computeFraming(previous, userViewport);
    const target = framingRef.current?.framedViewport ?? userViewport;
    if (!isDeepEqual(target, viewport)) animateViewport(target);
  });
  useEffect(() => {
    // A longer hint changes `visibleRect`, but the plan must not move under a finger.
    if (!useToolFeedbackStore.getState().pointerPoint) updateFraming();
  }, [margin, project, subject, toolOptions, visibleRect]);
}
