import {
  addVectors,
  getDirection,
  getLeftNormal,
  getVectorAngle,
  interpolatePoint,
  offsetPoint,
  type Point,
} from '@atrio/engine';

import type { DimensionPrimitive, LineWeight, PolylinePrimitive, TextPrimitive } from './primitive';

// Lengths are multiples of the dimension's `textSize`.
export const TEXT_OFFSET = 0.75;
/** From the middle of a text to the end of its leader. */
const LEADER_GAP = 0.55;
const TICK_HALF_SIZE = 0.28;
const EXTENSION_OVERSHOOT = 0.4;
const MAX_EXTENSION_LENGTH = 1;

/** Beyond 90°, so that the labels of almost vertical lines all read in one direction. */
const MAX_READABLE_ANGLE = 97;

/** Returns the angle of `direction` at which text reads from the bottom or the right. */
export function getReadableAngle(direction: Point): number {
  const angle = getVectorAngle(direction);
  if (angle > MAX_READABLE_ANGLE) return angle - 180;
  return angle <= MAX_READABLE_ANGLE - 180 ? angle + 180 : angle;
}

/** Returns the label of `dimension`, by default on the side of its line that faces away from the measured points. */
export function getDimensionText(dimension: DimensionPrimitive): TextPrimitive {
  const { start, end, offset, textSize, layer, elementId, text, textPositionRatio = 0.5 } = dimension;
  const direction = getDirection(start, end);
  const { textOffset = offset < 0 ? -TEXT_OFFSET : TEXT_OFFSET } = dimension;
  return {
    type: 'text',
    layer,
    elementId,
    text,
    position: offsetPoint(
      interpolatePoint(start, end, textPositionRatio),
      getLeftNormal(direction),
      offset + textOffset * textSize,
    ),
    size: textSize,
    rotation: getReadableAngle(direction),
    alignment: 'center',
    emphasis: 'regular',
    backing: dimension.textBacking,
  };
}

/** Returns the line from the middle of `dimension` to a label that is not next to its line. */
export function getDimensionLeader(dimension: DimensionPrimitive): Point[] | null {
  const { start, end, offset, textSize, textOffset = 0 } = dimension;
  if (Math.abs(textOffset) <= TEXT_OFFSET) return null;
  const normal = getLeftNormal(getDirection(start, end));
  return [
    offsetPoint(interpolatePoint(start, end, 0.5), normal, offset),
    offsetPoint(getDimensionText(dimension).position, normal, -Math.sign(textOffset) * LEADER_GAP * textSize),
  ];
}

/** Returns the dimension line, extension lines, leader, oblique ticks and label of `dimension`. */
export function expandDimension(dimension: DimensionPrimitive): (PolylinePrimitive | TextPrimitive)[] {
  const { start, end, offset, textSize, layer, elementId } = dimension;
  const direction = getDirection(start, end);
  const normal = getLeftNormal(direction);
  const tickDirection = addVectors(direction, normal);
  const side = offset < 0 ? -1 : 1;
  const extensionLength = Math.min(Math.abs(offset), MAX_EXTENSION_LENGTH * textSize);
  const lineEnds = [offsetPoint(start, normal, offset), offsetPoint(end, normal, offset)];

  function createLine(points: Point[], lineWeight: LineWeight): PolylinePrimitive {
    return { type: 'polyline', layer, elementId, points, lineWeight };
  }

  const extensionLines = lineEnds.map((point) => [
    offsetPoint(point, normal, -side * extensionLength),
    offsetPoint(point, normal, side * EXTENSION_OVERSHOOT * textSize),
  ]);
  const ticks = lineEnds.map((point) => [
    offsetPoint(point, tickDirection, -TICK_HALF_SIZE * textSize),
    offsetPoint(point, tickDirection, TICK_HALF_SIZE * textSize),
  ]);
  const leader = getDimensionLeader(dimension);
  return [
    ...[lineEnds, ...extensionLines, ...(leader ? [leader] : [])].map((points) =>
      createLine(points, 'hairline'),
    ),
    ...ticks.map((points) => createLine(points, 'thin')),
    getDimensionText(dimension),
  ];
}
