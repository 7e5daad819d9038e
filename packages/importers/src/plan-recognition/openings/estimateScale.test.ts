import { buildCandidate, DOOR_SYMBOL } from '@test/plan-pictures/stageInputs';

import { estimateScale } from './estimateScale';

const door = buildCandidate({ length: 37.5, symbol: DOOR_SYMBOL });

describe('estimateScale', () => {
  it.each([
    { name: 'the median single door', candidates: [{ ...door, length: 25 }, door, { ...door, length: 45 }] },
    {
      name: 'a single door rather than a double one',
      candidates: [door, { ...door, length: 80, symbol: { ...DOOR_SYMBOL, leafCount: 2 } }],
    },
    { name: 'a door rather than a window', candidates: [door, buildCandidate({ length: 70, lineCount: 3 })] },
    { name: 'a blank doorway if no door is drawn', candidates: [buildCandidate({ length: 37.5 })] },
  ])('measures $name', ({ candidates }) => {
    expect(estimateScale(candidates, 10)).toBeCloseTo(50);
  });

  it('measures the walls if there is no doorway', () => {
    expect(estimateScale([], 23)).toBeCloseTo(100);
  });
});

it('ignores a single gap that is barely wider than the wall is thick', () => {
  const flaw = buildCandidate({ length: 16, symbol: DOOR_SYMBOL });

  expect(estimateScale([flaw], 11)).toBe(estimateScale([], 11));
});
