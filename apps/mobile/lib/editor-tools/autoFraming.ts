import { type Bounds, type ElementRef, expandBounds, isDeepEqual } from '@atrio/engine';

import { frameBounds, isOnCanvas, revealPart, revealWithBuilding } from './planFraming';
import {
  anchorViewport,
  type CanvasRect,
  getRectCenter,
  revealBounds,
  toPlanPoint,
  type Viewport,
} from './viewport';

export interface FramingInput {
  /** What must stay visible: the selection, or the building while a panel covers part of the canvas. */
  subject: ElementRef | 'building' | null;
  bounds: Bounds;
  buildingBounds: Bounds;
  /** Space to show around `bounds`, in meters. */
  margin: number;
  /** Zooms to `bounds`, whatever view the user chose. */
  isFocused: boolean;
  canvasRect: CanvasRect;
  visibleRect: CanvasRect;
  viewport: Viewport;
}

interface FramingViewports {
  /** The viewport that the user chose before the canvas moved to `framedViewport`. */
  userViewport: Viewport;
  framedViewport: Viewport;
}

export type Framing = FramingInput & FramingViewports;

/** Returns the view that the user chose. A view of the whole building widens when the building outgrows it. */
function getUserViewport(
  previous: Framing | null,
  { buildingBounds, canvasRect, viewport }: FramingInput,
): Viewport {
  if (!previous || !isDeepEqual(previous.framedViewport, viewport)) return viewport;
  const { userViewport } = previous;
  const hasOutgrownView =
    isOnCanvas(previous.buildingBounds, canvasRect, userViewport) &&
    !isOnCanvas(buildingBounds, canvasRect, userViewport);
  return hasOutgrownView ? frameBounds(buildingBounds, canvasRect) : userViewport;
}

function computeViewports(previous: Framing | null, input: FramingInput): FramingViewports {
  const { subject, bounds, buildingBounds, margin, isFocused, canvasRect, visibleRect, viewport } = input;
  const userViewport = getUserViewport(previous, input);
  if (!subject) return { userViewport, framedViewport: userViewport };
  if (isFocused) {
    const framedViewport = frameBounds(bounds, visibleRect);
    return { userViewport: framedViewport, framedViewport };
  }
  const wasOnCanvas = (area: Bounds): boolean =>
    [viewport, userViewport].some((candidate) => isOnCanvas(area, canvasRect, candidate));
  const hadOverview =
    wasOnCanvas(previous?.subject === subject ? previous.bounds : bounds) ||
    (previous !== null && wasOnCanvas(previous.buildingBounds));
  // A user who zoomed in on a part of the subject keeps that zoom.
  if (!hadOverview) {
    const framedViewport = subject === 'building' ? viewport : revealPart(bounds, visibleRect, viewport);
    return { userViewport, framedViewport };
  }
  const hasOutgrownView = !isOnCanvas(bounds, canvasRect, userViewport);
  return {
    userViewport: hasOutgrownView
      ? revealWithBuilding(bounds, buildingBounds, canvasRect, userViewport)
      : userViewport,
    framedViewport: revealWithBuilding(
      expandBounds(bounds, margin),
      buildingBounds,
      visibleRect,
      userViewport,
    ),
  };
}

/**
 * Returns `viewport` for a canvas that changed from `previousRect` to `canvasRect`, with the same center. A view of
 * the whole building scales with the canvas and still shows all of it. A closer view keeps its zoom.
 */
function resizeViewport(
  viewport: Viewport,
  previousRect: CanvasRect,
  { canvasRect, buildingBounds }: FramingInput,
): Viewport {
  const center = toPlanPoint(getRectCenter(previousRect), viewport);
  const centerView = (scale: number): Viewport => anchorViewport(center, getRectCenter(canvasRect), scale);
  if (!isOnCanvas(buildingBounds, previousRect, viewport)) return centerView(viewport.scale);
  const scaleRatio =
    frameBounds(buildingBounds, canvasRect).scale / frameBounds(buildingBounds, previousRect).scale;
  return revealBounds(buildingBounds, canvasRect, centerView(viewport.scale * scaleRatio));
}

/** As `computeFraming`, after a rotation or another change of the layout resized the canvas from `previousRect`. */
export function computeResizedFraming(
  previous: Framing | null,
  previousRect: CanvasRect,
  input: FramingInput,
): Framing {
  const fullRect = previous?.canvasRect ?? previousRect;
  const userViewport = getUserViewport(previous, { ...input, canvasRect: fullRect });
  return computeFraming(null, { ...input, viewport: resizeViewport(userViewport, fullRect, input) });
}

/** Returns the framing that follows `previous`, which is null if there was no subject. */
export function computeFraming(previous: Framing | null, input: FramingInput): Framing {
  // A notice or a keyboard that shortens the canvas must not count as a zoom by the user.
  const isShortened = previous !== null && previous.canvasRect.height > input.canvasRect.height;
  const fullCanvasInput = isShortened ? { ...input, canvasRect: previous.canvasRect } : input;
  return { ...fullCanvasInput, ...computeViewports(previous, fullCanvasInput) };
}
