import type { Primitive } from '@atrio/drawing';

import { cullPrimitives, getDrawnBounds } from './planCulling';

const RECT = { x: 0, y: 0, width: 400, height: 800 };
const VIEWPORT = { originX: -50, originY: 850, scale: 100 };
const AREA = { minX: 0, minY: 0, maxX: 10, maxY: 10 };

function buildLine(startX: number, endX: number): Primitive {
  return {
    type: 'polyline',
    layer: 'objects',
    lineWeight: 'thin',
    points: [
      [startX, 5],
      [endX, 5],
    ],
  };
}

describe('getDrawnBounds', () => {
  it('surrounds the canvas with a margin', () => {
    expect(getDrawnBounds(RECT, VIEWPORT)).toEqual({ minX: -2, minY: -2, maxX: 8, maxY: 12 });
  });

  it('stays the same in a short pan', () => {
    expect(getDrawnBounds(RECT, { ...VIEWPORT, originX: -150 })).toEqual(getDrawnBounds(RECT, VIEWPORT));
  });
});

describe('cullPrimitives', () => {
  it('omits a line outside every area', () => {
    expect(cullPrimitives([buildLine(11, 12)], [AREA])).toEqual([]);
  });

  it('keeps a line that crosses an area with both ends outside it', () => {
    expect(cullPrimitives([buildLine(-5, 15)], [AREA])).toHaveLength(1);
  });

  it('returns the same array when another area contains the same primitives', () => {
    const primitives = [buildLine(1, 2), buildLine(30, 31)];

    expect(cullPrimitives(primitives, [{ ...AREA, maxX: 20 }])).toBe(cullPrimitives(primitives, [AREA]));
  });
});
