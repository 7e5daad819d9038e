import { expandDimension, getDimensionText } from './expandDimension';

const DIMENSION = {
  type: 'dimension',
  layer: 'dimensions',
  start: [0, 0],
  end: [4, 0],
  offset: 1,
  text: '4.00 m',
  textSize: 0.2,
};

describe('expandDimension', () => {
  it('draws the dimension line at the offset to the left', () => {
    expect(expandDimension(DIMENSION)[0].points).toEqual([
      [0, 1],
      [4, 1],
    ]);
  });

  it.each([
    [[-4, 0], 0],
    [[0, -4], 90],
    [[0, 4], 90],
  ])('keeps the text upright for a dimension that ends at %j', (end, expectedRotation) => {
    expect(getDimensionText({ ...DIMENSION, end }).rotation).toBeCloseTo(expectedRotation);
  });
});
