import { createStrip, doStripsTouch, projectStrip } from './strip';

const wall = createStrip([0, 0], [100, 0], 10);

describe('projectStrip', () => {
  it('returns the bounds of a perpendicular strip', () => {
    expect(projectStrip(createStrip([30, 10], [30, 50], 4), wall)).toEqual({
      along: { start: 28, end: 32 },
      across: { start: 10, end: 50 },
    });
  });
});

describe('doStripsTouch', () => {
  it.each([
    { maxDistance: 2, expected: false },
    { maxDistance: 3, expected: true },
  ])('is $expected for strips 3 apart when maxDistance is $maxDistance', ({ maxDistance, expected }) => {
    expect(doStripsTouch(wall, createStrip([30, 8], [30, 50], 4), maxDistance)).toBe(expected);
  });

  it('is false for a diagonal strip whose bounds alone overlap', () => {
    expect(doStripsTouch(wall, createStrip([90, 40], [140, -10], 4), 0)).toBe(false);
  });
});
