import { type Bounds, clampValue, type Point } from '@atrio/engine';

/** Maps the plan point (x, y) to the canvas point (originX + x × scale, originY - y × scale). */
export interface Viewport {
  originX: number;
  originY: number;
  /** Screen points for one meter. */
  scale: number;
}

/** A rectangle in canvas points, with y down. */
export interface CanvasRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

const MIN_SCALE = 0.03;
const MAX_SCALE = 600;

export function toPlanPoint(canvasPoint: Point, { originX, originY, scale }: Viewport): Point {
  'worklet';
  return [(canvasPoint[0] - originX) / scale, (originY - canvasPoint[1]) / scale];
}

export function getPlanTransform({
  originX,
  originY,
  scale,
}: Viewport): [{ translateX: number }, { translateY: number }, { scaleX: number }, { scaleY: number }] {
  'worklet';
  return [{ translateX: originX }, { translateY: originY }, { scaleX: scale }, { scaleY: -scale }];
}

/** Returns the viewport that shows `planPoint` at `canvasPoint`, with `scale` limited to the zoom range. */
export function anchorViewport(planPoint: Point, canvasPoint: Point, scale: number): Viewport {
  'worklet';
  const limitedScale = Math.min(Math.max(scale, MIN_SCALE), MAX_SCALE);
  return {
    originX: canvasPoint[0] - planPoint[0] * limitedScale,
    originY: canvasPoint[1] + planPoint[1] * limitedScale,
    scale: limitedScale,
  };
}

export function getVisibleBounds({ x, y, width, height }: CanvasRect, viewport: Viewport): Bounds {
  'worklet';
  const [minX, maxY] = toPlanPoint([x, y], viewport);
  const [maxX, minY] = toPlanPoint([x + width, y + height], viewport);
  return { minX, minY, maxX, maxY };
}

export function getRectCenter({ x, y, width, height }: CanvasRect): Point {
  return [x + width / 2, y + height / 2];
}

export function insetRect({ x, y, width, height }: CanvasRect, padding: number): CanvasRect {
  return {
    x: x + padding,
    y: y + padding,
    width: Math.max(width - 2 * padding, 1),
    height: Math.max(height - 2 * padding, 1),
  };
}

/** Returns the viewport that centers `bounds` in `rect` at the largest scale up to `maxScale`. */
export function fitViewport(bounds: Bounds, rect: CanvasRect, maxScale: number = MAX_SCALE): Viewport {
  const { minX, minY, maxX, maxY } = bounds;
  return anchorViewport(
    [(minX + maxX) / 2, (minY + maxY) / 2],
    getRectCenter(rect),
    Math.min(rect.width / (maxX - minX), rect.height / (maxY - minY), maxScale),
  );
}

/**
 * Returns a viewport that shows `bounds` in `rect`: `viewport` itself, or else the nearest one at its scale, or else
 * one that zooms out and centers `bounds`.
 */
export function revealBounds(bounds: Bounds, rect: CanvasRect, viewport: Viewport): Viewport {
  const { scale } = viewport;
  const centeredViewport = fitViewport(bounds, rect, scale);
  if (centeredViewport.scale < scale) return centeredViewport;
  const originX = clampValue(
    viewport.originX,
    rect.x - bounds.minX * scale,
    rect.x + rect.width - bounds.maxX * scale,
  );
  const originY = clampValue(
    viewport.originY,
    rect.y + bounds.maxY * scale,
    rect.y + rect.height + bounds.minY * scale,
  );
  return Math.hypot(originX - viewport.originX, originY - viewport.originY) < 1
    ? viewport
    : { originX, originY, scale };
}
