import { getLeftNormal, type Layer, offsetPoint, type Point, scaleVector } from '@atrio/engine';

import type { Fill, Primitive } from '../../primitives/primitive';
import { drawArrow } from './arrow';

interface SlopeMark {
  center: Point;
  /** Unit vector. */
  downhill: Point;
  text: string;
  backing?: Fill;
  layer: Layer;
  elementId: string;
}

/** Dimensions of a mark, in multiples of the text size. */
export const SLOPE_MARK_RADIUS = 1.4;
const HEAD_LENGTH = 0.6;
const TEXT_GAP = 0.4;

/** Returns a downhill arrow with upright `text` above it, or to its right if the arrow is nearly vertical. */
export function drawSlopeMark(
  { center, downhill, text, backing, ...tag }: SlopeMark,
  textSize: number,
): Primitive[] {
  const path = [-1, 1].map((sign) => offsetPoint(center, downhill, sign * SLOPE_MARK_RADIUS * textSize));
  const isVertical = Math.abs(downhill[1]) > Math.abs(downhill[0]) / 2;
  const normal = getLeftNormal(downhill);
  const textSide = normal[isVertical ? 0 : 1] > 0 ? normal : scaleVector(normal, -1);
  return [
    ...drawArrow(path, HEAD_LENGTH * textSize, tag),
    {
      ...tag,
      type: 'text',
      text,
      backing,
      position: offsetPoint(center, textSide, (isVertical ? TEXT_GAP : 2 * TEXT_GAP) * textSize),
      size: textSize,
      rotation: 0,
      alignment: isVertical ? 'left' : 'center',
      emphasis: 'regular',
    },
  ];
}
