import {
  type Bounds,
  clampValue,
  expandBounds,
  getBounds,
  getBoundsCorners,
  isPointInBounds,
  memoizeByReference,
  type Note,
  type Point,
} from '@atrio/engine';

import { createParagraph, createShape, LINE_HEIGHT, wrapLines } from '../../primitives/annotations';
import { measureText } from '../../primitives/measureText';
import type { Primitive } from '../../primitives/primitive';
import { drawArrow } from './arrow';

// Lengths are multiples of `textSize`.
const FONT_SIZE = 0.92;
const MAX_LINE_WIDTH = 13;
const PADDING = 0.3;
const ARROWHEAD_LENGTH = 0.7;

const getNoteLines = memoizeByReference(({ text }: Note) =>
  text.split(/\r\n?|\n/).flatMap((line) => wrapLines(line, FONT_SIZE, MAX_LINE_WIDTH)),
);

/** Returns the frame around the text of `note`. */
export function getNoteBounds(note: Note, textSize: number): Bounds {
  const lines = getNoteLines(note);
  const [x, y] = note.position;
  const halfWidth = Math.max(...lines.map((line) => measureText(line, FONT_SIZE * textSize))) / 2;
  const halfHeight = (lines.length * LINE_HEIGHT * FONT_SIZE * textSize) / 2;
  const corners: Point[] = [
    [x - halfWidth, y - halfHeight],
    [x + halfWidth, y + halfHeight],
  ];
  return expandBounds(getBounds(corners), PADDING * textSize);
}

/** Returns the arrow from the frame of `note`, or nothing if the note has none or covers its tip. */
export function drawNoteArrow(note: Note, textSize: number): Primitive[] {
  const { id, position, arrowTip } = note;
  const bounds = getNoteBounds(note, textSize);
  if (!arrowTip || isPointInBounds(arrowTip, bounds)) return [];
  const nearestX = clampValue(arrowTip[0], bounds.minX, bounds.maxX);
  const nearestY = clampValue(arrowTip[1], bounds.minY, bounds.maxY);
  const leavesSideways = Math.abs(arrowTip[0] - nearestX) > Math.abs(arrowTip[1] - nearestY);
  const tail: Point = leavesSideways ? [nearestX, position[1]] : [position[0], nearestY];
  return drawArrow([tail, arrowTip], ARROWHEAD_LENGTH * textSize, { layer: 'notes', elementId: id });
}

export function drawNote(note: Note, textSize: number): Primitive[] {
  const bounds = getNoteBounds(note, textSize);
  const firstLineY = bounds.maxY - (PADDING + (LINE_HEIGHT * FONT_SIZE) / 2) * textSize;
  return [
    ...drawNoteArrow(note, textSize),
    createShape(getBoundsCorners(bounds), 'background', 'hairline'),
    ...createParagraph(getNoteLines(note), [note.position[0], firstLineY], FONT_SIZE * textSize, {
      backing: 'background',
    }).filter(({ text }) => text !== ''),
  ].map((primitive) => ({ ...primitive, layer: 'notes', elementId: note.id }));
}
