import { getCrossProduct, getDirection, rotatePoint } from './vector';

describe('vector', () => {
  it('rotates a point counter-clockwise around a center', () => {
    expect(rotatePoint([3, 1], 90, [1, 1])).toEqual([expect.closeTo(1), expect.closeTo(3)]);
  });

  it('returns +x as the direction between equal points', () => {
    expect(getDirection([2, 2], [2, 2])).toEqual([1, 0]);
  });

  it('returns a positive cross product for a left turn', () => {
    expect(getCrossProduct([1, 0], [0, 2])).toBe(2);
  });
});
