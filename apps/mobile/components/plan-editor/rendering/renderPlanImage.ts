import type { Primitive } from '@atrio/drawing';

import { type PaintOptions, PlanPainter } from './planPainter';
import { type ImageFrame, renderImage } from './renderImage';

/** Renders `primitives` offscreen and returns a PNG data URI with a transparent background. */
export function renderPlanImage(
  primitives: Primitive[],
  options: ImageFrame & Omit<PaintOptions, 'scale'>,
): string {
  return renderImage(options, (canvas, scale) => {
    const painter = new PlanPainter(canvas, { ...options, scale });
    painter.paintPrimitives(primitives);
    painter.dispose();
  });
}
