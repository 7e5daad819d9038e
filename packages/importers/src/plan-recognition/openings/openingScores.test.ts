import { buildCandidate, DOOR_SYMBOL, PIXELS_PER_METER } from '@test/plan-pictures/stageInputs';

import { scoreDoor, scoreOpening } from './openingScores';

const bareLeaf = { ...DOOR_SYMBOL, score: 1 };

describe('scoreOpening', () => {
  it.each([
    { name: 'a complete door with one corner', symbol: DOOR_SYMBOL, cornerCount: 1 },
    { name: 'a bare leaf with three corners', symbol: bareLeaf, cornerCount: 3 },
    { name: 'a blank gap as wide as a door' },
    { name: 'a wide window', length: 150, lineCount: 3 },
  ])('accepts $name', (fields) => {
    expect(scoreOpening(buildCandidate(fields), PIXELS_PER_METER)).toBeGreaterThan(0);
  });

  it.each([
    { name: 'a leaf of 3 m', symbol: DOOR_SYMBOL, length: 150 },
    { name: 'a bare leaf in an oblique gap', symbol: bareLeaf, isOblique: true },
    { name: 'a blank gap of 2 m', length: 100 },
    {
      name: 'one line from the end of a wall to the side of another',
      length: 100,
      lineCount: 1,
      cornerCount: 2,
    },
  ])('rejects $name', (fields) => {
    expect(scoreOpening(buildCandidate(fields), PIXELS_PER_METER)).toBeLessThanOrEqual(0);
  });
});

describe('scoreDoor', () => {
  it('rejects an arc without a leaf beside a window', () => {
    const window = buildCandidate({ lineCount: 3, symbol: { ...DOOR_SYMBOL, score: 1.5 } });
    expect(scoreDoor(window, PIXELS_PER_METER)).toBeLessThan(0);
  });
});
