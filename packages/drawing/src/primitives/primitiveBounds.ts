import { type Bounds, getBounds, getUnitVector, offsetPoint, type Point } from '@atrio/engine';

import { expandDimension } from './expandDimension';
import { getTextBounds } from './measureText';
import type { ArcPrimitive, Primitive } from './primitive';

/** Returns the counter-clockwise sweep of `arc` in degrees, up to 360. */
export function getArcSweep({ startAngle, endAngle }: ArcPrimitive): number {
  const sweep = endAngle - startAngle;
  return Math.min(sweep < 0 ? sweep + 360 : sweep, 360);
}

function getArcExtremePoints(arc: ArcPrimitive): Point[] {
  const endAngle = arc.startAngle + getArcSweep(arc);
  const angles = [arc.startAngle, endAngle];
  for (let angle = Math.ceil(arc.startAngle / 90) * 90; angle < endAngle; angle += 90) angles.push(angle);
  return angles.map((angle) => offsetPoint(arc.center, getUnitVector(angle), arc.radius));
}

function getExtremePoints(primitive: Primitive): Point[] {
  switch (primitive.type) {
    case 'polyline':
    case 'polygon':
      return primitive.points;
    case 'arc':
      return getArcExtremePoints(primitive);
    case 'dimension':
      return expandDimension(primitive).flatMap(getExtremePoints);
    case 'text': {
      const { minX, minY, maxX, maxY } = getTextBounds(primitive);
      return [
        [minX, minY],
        [maxX, maxY],
      ];
    }
  }
}

/** Returns the bounds of everything that `primitives` paint, or `null` if they paint nothing. */
export function getPrimitiveBounds(primitives: Primitive[]): Bounds | null {
  const points = primitives.flatMap(getExtremePoints);
  return points.length > 0 ? getBounds(points) : null;
}
