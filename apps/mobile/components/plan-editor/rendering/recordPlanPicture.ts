import { MAX_COORDINATE } from '@atrio/engine';
import { createPicture, type SkPicture } from '@shopify/react-native-skia';

import { type PaintOptions, PlanPainter } from './planPainter';

/** Leaves a margin for the labels of elements at the coordinate limit. */
const PLAN_EXTENT = 2 * MAX_COORDINATE;
const PLAN_RECT = { x: -PLAN_EXTENT, y: -PLAN_EXTENT, width: 2 * PLAN_EXTENT, height: 2 * PLAN_EXTENT };

/** Records a picture in plan meters (y up) whose strokes and text have their true size at `options.scale`. */
export function recordPlanPicture(
  options: PaintOptions,
  paintContent: (painter: PlanPainter) => void,
): SkPicture {
  return createPicture((canvas) => {
    canvas.scale(1 / options.scale, -1 / options.scale);
    const painter = new PlanPainter(canvas, options);
    paintContent(painter);
    painter.dispose();
  }, PLAN_RECT);
}
