import {
  type DisplayFormat,
  formatNumber,
  getBoundsCorners,
  getDisplayUnit,
  type Point,
} from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';
import { createShape, createText } from '../primitives/annotations';
import type { Scale } from './scales';

const MAX_BAR_LENGTH = 52;
const BAR_HEIGHT = 1.4;
const SEGMENT_COUNT = 4;
const LABEL_SIZE = 2;
const LABEL_GAP = 1.9;
const STEP_MANTISSAS = [5, 2, 1];

/** Returns the largest value of the series 1, 2, 5, 10, 20 and so on that does not exceed `limit`. */
function getRoundStep(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * (STEP_MANTISSAS.find((mantissa) => mantissa * magnitude <= limit) ?? 1);
}

/** Returns a bar of round lengths in the project's units, whose lower left corner is at the paper position `origin`. */
export function drawScaleBar(
  scale: Pick<Scale, 'millimetersPerMeter'>,
  [x, y]: Point,
  { unitSystem, language }: DisplayFormat,
): Primitive[] {
  const unit = getDisplayUnit('m', unitSystem);
  const unitLength = unit.size * scale.millimetersPerMeter;
  const step = getRoundStep(MAX_BAR_LENGTH / SEGMENT_COUNT / unitLength);
  const getTickX = (index: number): number => x + index * step * unitLength;

  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const corners = getBoundsCorners({
      minX: getTickX(index),
      maxX: getTickX(index + 1),
      minY: y,
      maxY: y + BAR_HEIGHT,
    });
    return createShape(corners, index % 2 === 0 ? 'layer' : 'background');
  });
  const labels = [0, SEGMENT_COUNT / 2, SEGMENT_COUNT].map((index) => {
    const text = formatNumber(index * step, language, { minFractionDigits: 0 });
    return createText(text, [getTickX(index), y + BAR_HEIGHT + LABEL_GAP], LABEL_SIZE);
  });
  const unitPosition: Point = [getTickX(SEGMENT_COUNT) + LABEL_GAP, y + BAR_HEIGHT / 2];
  return [...segments, ...labels, createText(unit.symbol, unitPosition, LABEL_SIZE, { alignment: 'left' })];
}
