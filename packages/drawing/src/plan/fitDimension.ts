import { formatLength, formatNumber, getDistance } from '@atrio/engine';

import { measureText } from '../primitives/measureText';
import type { DimensionPrimitive } from '../primitives/primitive';
import type { SymbolOptions } from './planOptions';

type DimensionSpan = Pick<DimensionPrimitive, 'start' | 'end' | 'offset' | 'elementId'>;

/** Size of dimension text, relative to `textSize`. */
export const DIMENSION_TEXT_RATIO = 0.92;

/** Returns the dimension of `span` in the longest notation that fits between its ends, or `null` if none does. */
export function fitDimension(
  span: DimensionSpan,
  { displayFormat, textSize }: SymbolOptions,
): DimensionPrimitive | null {
  const length = getDistance(span.start, span.end);
  if (length < textSize) return null;
  const notations = [formatLength(length, displayFormat)];
  if (displayFormat.unitSystem === 'metric') notations.push(formatNumber(length, displayFormat.language));
  const text = notations.find((notation) => measureText(notation, textSize) <= length);
  return text
    ? { type: 'dimension', layer: 'dimensions', ...span, text, textSize: textSize * DIMENSION_TEXT_RATIO }
    : null;
}
