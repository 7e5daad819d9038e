import { intersectShapes, offsetShapes, subtractShapes, unionShapes } from './clipping';
import type { Point } from './point';
import {
  createRectangle,
  getLabelPosition,
  getRegionArea,
  getSignedArea,
  isPointInRegion,
  isSelfIntersecting,
  removeCollinearPoints,
} from './polygon';

const square = createRectangle([0, 0], 4, 4);
const [frame] = subtractShapes([square], [createRectangle([0, 0], 2, 2)]);

describe('polygons', () => {
  it('have a negative signed area when clockwise', () => {
    expect(getSignedArea([...square].reverse())).toBe(-16);
  });

  it('exclude a point in a hole', () => {
    expect(isPointInRegion([0, 0], frame)).toBe(false);
  });

  it('have a label position outside their holes', () => {
    expect(isPointInRegion(getLabelPosition(frame), frame)).toBe(true);
  });

  it('lose collinear and repeated vertices', () => {
    const midpoint: Point = [0, -2];
    expect(removeCollinearPoints([square[0], midpoint, square[1], ...square.slice(1)])).toEqual(square);
  });

  it('are self-intersecting when two edges cross', () => {
    expect(isSelfIntersecting([square[0], square[2], square[1], square[3]])).toBe(true);
  });
});

describe('clipping', () => {
  const shiftedSquare = createRectangle([2, 0], 4, 4);

  it('unites rings of opposite orientations', () => {
    expect(unionShapes([square, [...shiftedSquare].reverse()]).map(getRegionArea)).toEqual([24]);
  });

  it('respects the holes of its input', () => {
    expect(intersectShapes([frame], [shiftedSquare]).map(getRegionArea)).toEqual([6]);
  });

  it('returns an island inside a hole as its own region', () => {
    expect(unionShapes([frame, createRectangle([0, 0], 1, 1)]).map(getRegionArea)).toEqual([12, 1]);
  });

  it('offsets with mitered corners', () => {
    expect(offsetShapes([square], 0.5).map(getRegionArea)).toEqual([25]);
  });
});
