import { getLeftNormal, getObjectSize, getUnitVector, offsetPoint, type PlacedObject } from '@atrio/engine';

import { wrapLines } from '../../primitives/annotations';
import { getReadableAngle } from '../../primitives/expandDimension';
import { measureText } from '../../primitives/measureText';
import type { TextPrimitive } from '../../primitives/primitive';

/** The font sizes that a name tries, as fractions of the plan's text size. */
const SIZE_RATIOS = [0.85, 0.7, 0.55, 0.4];
const MIN_SIZE_RATIO = 0.3;
const LINE_SPACING = 1.2;
/** The fraction of an object's width and depth that its name may cover. */
const MAX_COVERAGE = 0.9;

/** Returns the name that the user gave `object`, along its longer side and at the largest size that fits inside it. */
export function drawObjectName(object: PlacedObject, textSize: number): TextPrimitive[] {
  if (!object.name) return [];
  const words = object.name.split(/\s+/);
  const { width, depth } = getObjectSize(object);
  const maxWidth = MAX_COVERAGE * Math.max(width, depth);
  const maxHeight = MAX_COVERAGE * Math.min(width, depth);
  const wrapName = (size: number): string[] => wrapLines(words.join(' '), size, maxWidth);
  const doesFit = (size: number): boolean =>
    words.every((word) => measureText(word, size) <= maxWidth) &&
    wrapName(size).length * size * LINE_SPACING <= maxHeight;
  const size = textSize * (SIZE_RATIOS.find((ratio) => doesFit(ratio * textSize)) ?? MIN_SIZE_RATIO);
  const rotation = getReadableAngle(getUnitVector(object.rotation + (depth > width ? 90 : 0)));
  const up = getLeftNormal(getUnitVector(rotation));
  return wrapName(size).map((text, index, lines) => ({
    type: 'text',
    layer: 'objects',
    elementId: object.id,
    text,
    position: offsetPoint([object.x, object.y], up, ((lines.length - 1) / 2 - index) * size * LINE_SPACING),
    size,
    rotation,
    alignment: 'center',
    emphasis: 'regular',
  }));
}
