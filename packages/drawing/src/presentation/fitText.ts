import type { Point } from '@atrio/engine';

import { createText, type TextStyle, toSingleLine } from '../primitives/annotations';
import { measureText } from '../primitives/measureText';
import type { TextPrimitive } from '../primitives/primitive';

/** Returns `text` on one line, by default from the left, at `size` or the smaller size that fits `maxWidth`. */
export function fitText(
  text: string,
  position: Point,
  size: number,
  maxWidth: number,
  style?: TextStyle,
): TextPrimitive {
  const line = toSingleLine(text);
  return createText(line, position, Math.min(size, maxWidth / measureText(line, 1)), {
    alignment: 'left',
    ...style,
  });
}
