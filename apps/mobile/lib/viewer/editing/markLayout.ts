import { clampValue, getDirection, getDistance, offsetPoint, type Point, type Segment } from '@atrio/engine';

import type { Size } from '../../layout/windowLayout';

// In points.
const LABEL_GAP = 4;
/** The middle of a long line can lie under the controls. */
const MAX_LABEL_OFFSET = 80;

/** Returns the center of a label for each of `lines`, which start at the object. No two labels overlap. */
export function placeMarkLabels(lines: Segment[], labelSize: Size, viewWidth: number): Point[] {
  const halfWidth = labelSize.width / 2 + LABEL_GAP;
  const halfHeight = labelSize.height / 2 + LABEL_GAP;
  const centers: Point[] = [];
  const isOccupied = ([x, y]: Point): boolean =>
    centers.some(
      (center) =>
        Math.abs(center[0] - x) < labelSize.width && Math.abs(center[1] - y) < labelSize.height + LABEL_GAP,
    );

  for (const [start, end] of lines) {
    const direction = getDirection(start, end);
    // The label of a short distance lies beyond the wall, so that it does not cover the object.
    const minOffset = halfWidth * Math.abs(direction[0]) + 2 * halfHeight * Math.abs(direction[1]);
    const offset = Math.max(Math.min(getDistance(start, end) / 2, MAX_LABEL_OFFSET), minOffset);
    const [x, y] = offsetPoint(start, direction, offset);
    let center: Point = [clampValue(x, halfWidth, viewWidth - halfWidth), y];
    while (isOccupied(center)) center = [center[0], center[1] + LABEL_GAP];
    centers.push(center);
  }
  return centers;
}
