import { getUnitVector, offsetPoint, type Point } from '@atrio/engine';

import { createShape, createText } from '../primitives/annotations';
import type { Primitive } from '../primitives/primitive';

// Lengths are in millimeters.
const RADIUS = 4.4;
const LETTER_RADIUS = 6.5;
const LETTER_SIZE = 2.6;
const BARB_ANGLE = 148;

export function drawNorthArrow(center: Point, northAngle: number, letter: string): Primitive[] {
  const getPoint = (angle: number, radius: number): Point =>
    offsetPoint(center, getUnitVector(90 - northAngle + angle), radius);
  const [tip, notch] = [getPoint(0, RADIUS), getPoint(180, RADIUS / 2)];
  return [
    {
      type: 'arc',
      layer: 'annotations',
      center,
      radius: RADIUS,
      startAngle: 0,
      endAngle: 360,
      lineWeight: 'hairline',
    },
    createShape([tip, getPoint(BARB_ANGLE, RADIUS), notch], 'layer'),
    createShape([tip, notch, getPoint(-BARB_ANGLE, RADIUS)], 'background'),
    createText(letter, getPoint(0, LETTER_RADIUS), LETTER_SIZE, { emphasis: 'strong' }),
  ];
}
