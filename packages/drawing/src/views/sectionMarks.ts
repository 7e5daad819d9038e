import {
  getDirection,
  getLeftNormal,
  offsetPoint,
  type Point,
  scaleVector,
  type Segment,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import { type Box, rotateBox } from '../projections/buildingModel';
import type { BuildingPlane } from '../projections/projectBuilding';
import { toPlanPosition } from '../projections/viewPlane';
import { createLine, createShape, createText } from '../primitives/annotations';

export interface Section {
  letter: string;
  plane: BuildingPlane;
}

// Lengths are multiples of `textSize`.
export const SECTION_MARK_LENGTH = 3;
const ARROW_WIDTH = 1.4;
const ARROW_LENGTH = 1.1;
const LETTER_SIZE = 1.4;
const LETTER_OFFSET = 2.1;

function drawMark(
  letter: string,
  start: Point,
  outward: Point,
  forward: Point,
  textSize: number,
): Primitive[] {
  const getPoint = (outwardOffset: number, forwardOffset: number): Point =>
    offsetPoint(offsetPoint(start, outward, outwardOffset * textSize), forward, forwardOffset * textSize);
  const end = getPoint(SECTION_MARK_LENGTH, 0);
  const arrowAxis = SECTION_MARK_LENGTH - ARROW_WIDTH / 2;
  return [
    createLine([start, end], 'heavy'),
    createShape(
      [end, getPoint(arrowAxis, ARROW_LENGTH), getPoint(SECTION_MARK_LENGTH - ARROW_WIDTH, 0)],
      'layer',
    ),
    createText(letter, getPoint(arrowAxis, LETTER_OFFSET), LETTER_SIZE * textSize, {
      emphasis: 'strong',
      backing: 'background',
    }),
  ];
}

/** Returns a mark beyond each end of a section's line, with arrows to its left. */
export function drawEndMarks(letter: string, [start, end]: Segment, textSize: number): Primitive[] {
  const right = getDirection(start, end);
  const forward = getLeftNormal(right);
  return [
    ...drawMark(letter, start, scaleVector(right, -1), forward, textSize),
    ...drawMark(letter, end, right, forward, textSize),
  ];
}

/** Returns both ends of each section's line, outside `box`, with arrows in the viewing direction. */
export function drawSectionMarks(sections: Section[], box: Box, textSize: number): Primitive[] {
  return sections.flatMap(({ letter, plane: { right, depth, turnCount } }) => {
    const { minX, maxX } = rotateBox(box, turnCount);
    return drawEndMarks(
      letter,
      [toPlanPosition(minX, depth, right), toPlanPosition(maxX, depth, right)],
      textSize,
    );
  });
}
