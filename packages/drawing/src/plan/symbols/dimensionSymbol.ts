import {
  type Dimension,
  findDetachedEnds,
  formatLength,
  getDimensionLine,
  getDistance,
  type Project,
} from '@atrio/engine';

import { createLine, createShape, getRegularPolygon } from '../../primitives/annotations';
import type { DimensionPrimitive, Primitive } from '../../primitives/primitive';
import { DIMENSION_TEXT_RATIO } from '../fitDimension';
import type { SymbolOptions } from '../planOptions';

/** A multiple of `textSize`. */
const DETACHED_END_RADIUS = 0.34;

export function drawDimension(
  { id, start, end, offset }: Dimension,
  { displayFormat, textSize }: SymbolOptions,
): DimensionPrimitive {
  return {
    type: 'dimension',
    layer: 'measurements',
    elementId: id,
    start,
    end,
    offset,
    text: formatLength(getDistance(start, end), displayFormat),
    textSize: textSize * DIMENSION_TEXT_RATIO,
    textBacking: 'background',
  };
}

/** Returns the lines from the measured points to the dimension line, and a ring at each end that follows nothing. */
export function drawDimensionEnds(project: Project, dimension: Dimension, textSize: number): Primitive[] {
  const { id, start, end, offset } = dimension;
  const line = getDimensionLine(dimension);
  const extensionLines = [start, end].map((point, index) => createLine([point, line[index]], 'hairline'));
  const rings = findDetachedEnds(project, dimension).map((detachedEnd) =>
    createShape(getRegularPolygon(dimension[detachedEnd], DETACHED_END_RADIUS * textSize), 'background'),
  );
  return [...(offset === 0 ? [] : extensionLines), ...rings].map((primitive) => ({
    ...primitive,
    layer: 'measurements',
    elementId: id,
  }));
}
