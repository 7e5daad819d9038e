import { getDirection, type Layer, offsetPoint, type Point, rotatePoint } from '@atrio/engine';

import type { Primitive } from '../../primitives/primitive';

const BARB_ANGLE = 155;

/** Returns a line along `path` with an open arrowhead at its last point. */
export function drawArrow(
  path: Point[],
  headLength: number,
  tag: { layer: Layer; elementId?: string },
): Primitive[] {
  const [previous, tip] = path.slice(-2);
  const getBarb = (degrees: number): Point =>
    offsetPoint(tip, rotatePoint(getDirection(previous, tip), degrees), headLength);
  return [path, [getBarb(BARB_ANGLE), tip, getBarb(-BARB_ANGLE)]].map((points) => ({
    type: 'polyline',
    points,
    lineWeight: 'thin',
    ...tag,
  }));
}
