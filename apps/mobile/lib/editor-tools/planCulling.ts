import { getPrimitiveBounds, type Primitive } from '@atrio/drawing';
import { type Bounds, doBoundsIntersect, internArray, memoizeByReference } from '@atrio/engine';

import { type CanvasRect, getVisibleBounds, type Viewport } from './viewport';

/**
 * Returns the part of the plan to draw: the canvas and a margin of at least a quarter of its longer side.
 * The result is snapped to a grid, so it changes only a few times in a pan or zoom.
 */
export function getDrawnBounds(canvasRect: CanvasRect, viewport: Viewport): Bounds {
  'worklet';
  const { minX, minY, maxX, maxY } = getVisibleBounds(canvasRect, viewport);
  const step = 2 ** Math.ceil(Math.log2(Math.max(maxX - minX, maxY - minY) / 4));
  return {
    minX: (Math.floor(minX / step) - 1) * step,
    minY: (Math.floor(minY / step) - 1) * step,
    maxX: (Math.ceil(maxX / step) + 1) * step,
    maxY: (Math.ceil(maxY / step) + 1) * step,
  };
}

const getCachedBounds = memoizeByReference((primitive: Primitive) => getPrimitiveBounds([primitive]));

/** Returns the `primitives` that reach into one of `areas`. The array keeps its identity while they stay the same. */
export function cullPrimitives(primitives: Primitive[], areas: Bounds[]): Primitive[] {
  return internArray(
    primitives.filter((primitive) => {
      const bounds = getCachedBounds(primitive);
      return bounds !== null && areas.some((area) => doBoundsIntersect(area, bounds));
    }),
  );
}
