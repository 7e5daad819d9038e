import type { Point } from '@atrio/engine';

import type { Primitive } from '../primitives/primitive';

/** Returns `primitive` scaled by `factor` around the origin, and then moved by `translation`. */
export function transformPrimitive(primitive: Primitive, factor: number, translation: Point): Primitive {
  const mapPoint = (point: Point): Point => [
    point[0] * factor + translation[0],
    point[1] * factor + translation[1],
  ];
  switch (primitive.type) {
    case 'polyline':
      return { ...primitive, points: primitive.points.map(mapPoint) };
    case 'polygon':
      return {
        ...primitive,
        points: primitive.points.map(mapPoint),
        holes: primitive.holes?.map((hole) => hole.map(mapPoint)),
      };
    case 'arc':
      return { ...primitive, center: mapPoint(primitive.center), radius: primitive.radius * factor };
    case 'text':
      return { ...primitive, position: mapPoint(primitive.position), size: primitive.size * factor };
    case 'dimension': {
      const { start, end, offset, textSize } = primitive;
      return {
        ...primitive,
        start: mapPoint(start),
        end: mapPoint(end),
        offset: offset * factor,
        textSize: textSize * factor,
      };
    }
  }
}
