import type { Primitive } from '@atrio/drawing';
import {
  type Arc,
  type DisplayFormat,
  formatLength,
  getArcLength,
  getArcMidpoint,
  getArcPoint,
  getDirection,
  type Point,
  type Wall,
} from '@atrio/engine';

import type { PreviewLabel } from '../editorTool';

const SEGMENT_COUNT = 48;

export function createCurvePreview({ thickness }: Wall, arc: Arc): Primitive {
  const getFacePoints = (leftOffset: number): Point[] =>
    Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      getArcPoint(arc, (getArcLength(arc) * index) / SEGMENT_COUNT, leftOffset),
    );
  const points = [...getFacePoints(-thickness / 2), ...getFacePoints(thickness / 2).reverse()];
  return { type: 'polygon', layer: 'walls', points, fill: 'layer', lineWeight: 'thin' };
}

/** Returns the radius of `arc` as a label on its convex side. */
export function createRadiusLabel({ thickness }: Wall, arc: Arc, displayFormat: DisplayFormat): PreviewLabel {
  const position = getArcMidpoint(arc, (-Math.sign(arc.sweep) * thickness) / 2);
  return {
    text: `R ${formatLength(arc.radius, displayFormat)}`,
    position,
    direction: getDirection(arc.center, position),
  };
}
