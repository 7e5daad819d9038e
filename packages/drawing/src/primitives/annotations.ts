import { createRectangle, getBoundsCenter, getUnitVector, offsetPoint, type Point } from '@atrio/engine';

import { getTextBounds, measureText } from './measureText';
import {
  BACKING_HEIGHT,
  BACKING_PADDING,
  type Fill,
  type LineWeight,
  type PolygonPrimitive,
  type PolylinePrimitive,
  type TextPrimitive,
} from './primitive';

export type TextStyle = Partial<Pick<TextPrimitive, 'alignment' | 'emphasis' | 'layer' | 'backing'>>;

/** Distance between the lines of a paragraph, as a multiple of the font size. */
export const LINE_HEIGHT = 1.3;
const CIRCLE_SEGMENT_COUNT = 32;

export function createText(
  text: string,
  position: Point,
  size: number,
  style: TextStyle = {},
): TextPrimitive {
  const defaults = { layer: 'annotations', rotation: 0, alignment: 'center', emphasis: 'regular' } as const;
  return { type: 'text', text, position, size, ...defaults, ...style };
}

export function createLine(points: Point[], lineWeight: LineWeight): PolylinePrimitive {
  return { type: 'polyline', layer: 'annotations', points, lineWeight };
}

export function createShape(points: Point[], fill?: Fill, lineWeight: LineWeight = 'thin'): PolygonPrimitive {
  return { type: 'polygon', layer: 'annotations', points, fill, lineWeight };
}

/** Returns the corners of a regular polygon, one of which lies along +x. The default count gives a circle. */
export function getRegularPolygon(
  center: Point,
  radius: number,
  cornerCount = CIRCLE_SEGMENT_COUNT,
): Point[] {
  return Array.from({ length: cornerCount }, (_, index) =>
    offsetPoint(center, getUnitVector((360 * index) / cornerCount), radius),
  );
}

/** Replaces each run of spaces, line breaks and other control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/(\s|[^ -~\u00a0-\uffff])+/g, ' ');
}

/** Breaks `text` into lines of at most `maxWidth`: at spaces, or inside a word that is wider than a line. */
export function wrapLines(text: string, size: number, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let width = 0;
  for (const character of toSingleLine(text).trim()) {
    const advance = measureText(character, size);
    if (width + advance > maxWidth && line !== '' && character !== ' ') {
      const breakIndex = line.includes(' ') ? line.lastIndexOf(' ') : line.length;
      lines.push(line.slice(0, breakIndex));
      line = line.slice(breakIndex + 1);
      width = measureText(line, size);
    }
    line += character;
    width += advance;
  }
  return [...lines, line];
}

/** Returns one text for each of `lines`, downwards from `position`. */
export function createParagraph(
  lines: string[],
  [x, y]: Point,
  size: number,
  style?: TextStyle,
): TextPrimitive[] {
  return lines.map((line, index) => createText(line, [x, y - index * size * LINE_HEIGHT], size, style));
}

/** Returns the shape that hides the lines beneath `text`. */
export function createTextBacking(primitive: TextPrimitive, fill: Fill): PolygonPrimitive {
  const { text, size, rotation, layer } = primitive;
  const center = getBoundsCenter(getTextBounds(primitive));
  const points = createRectangle(
    center,
    measureText(text, size) + BACKING_PADDING * size,
    BACKING_HEIGHT * size,
    rotation,
  );
  return { type: 'polygon', layer, points, fill };
}
