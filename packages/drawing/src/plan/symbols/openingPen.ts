import {
  getBoundsCorners,
  getCrossProduct,
  getDistance,
  getPlacementPoint,
  getVectorAngle,
  normalizeDegrees,
  type Opening,
  type OpeningPlacement,
  type Point,
  subtractVectors,
} from '@atrio/engine';

import type { Fill, LineWeight, Primitive } from '../../primitives/primitive';

type Range = readonly [start: number, end: number];

interface PenStyle {
  lineWeight?: LineWeight;
  isDashed?: boolean;
}

/** Draws in an opening's coordinates: [distance from the hinge jamb, depth towards the side it opens to]. */
export interface OpeningPen {
  drawLine(points: Point[], style?: PenStyle): Primitive;
  drawRectangle(x: Range, depth: Range, style?: PenStyle & { fill?: Fill }): Primitive;
  /** Draws the shorter arc between `start` and `end`. */
  drawArc(center: Point, start: Point, end: Point): Primitive;
}

export const DASHED_HAIRLINE: PenStyle = { lineWeight: 'hairline', isDashed: true };

export function createOpeningPen({ id: elementId, kind }: Opening, placement: OpeningPlacement): OpeningPen {
  const layer = kind === 'door' ? 'doors' : 'windows';
  const toPlan = (point: Point): Point => getPlacementPoint(placement, point[0], point[1]);
  return {
    drawLine: (points, style) => ({
      type: 'polyline',
      layer,
      elementId,
      points: points.map(toPlan),
      lineWeight: 'thin',
      ...style,
    }),
    drawRectangle: (x, depth, style) => ({
      type: 'polygon',
      layer,
      elementId,
      points: getBoundsCorners({ minX: x[0], maxX: x[1], minY: depth[0], maxY: depth[1] }).map(toPlan),
      lineWeight: 'thin',
      fill: 'background',
      ...style,
    }),
    drawArc: (center, start, end) => {
      const radii = [start, end].map((point) => subtractVectors(toPlan(point), toPlan(center)));
      if (getCrossProduct(radii[0], radii[1]) < 0) radii.reverse();
      const [startAngle, endAngle] = radii.map((radius) => normalizeDegrees(getVectorAngle(radius)));
      return {
        type: 'arc',
        layer,
        elementId,
        center: toPlan(center),
        radius: getDistance(center, start),
        startAngle,
        endAngle,
        lineWeight: 'hairline',
      };
    },
  };
}
