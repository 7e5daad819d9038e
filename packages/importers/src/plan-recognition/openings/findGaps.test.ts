import { buildMask, buildRoomStrips, completeStage, describeStrips } from '@test/plan-pictures/stageInputs';

import { createStrip, type Strip } from '../math/strip';
import { countCorners, findGaps } from './findGaps';

const wall = createStrip([50, 100], [150, 100], 10);

function findGapsBetween(strips: Strip[]): Strip[] {
  return completeStage(findGaps({ mask: buildMask(strips), mainThickness: 10 }, strips));
}

describe.each([
  { name: 'a collinear wall', other: createStrip([190, 100], [300, 100], 10), cornerCount: 4 },
  { name: 'the end of a perpendicular wall', other: createStrip([195, 95], [195, 200], 10), cornerCount: 3 },
  { name: 'the side of a wall', other: createStrip([195, 10], [195, 200], 10), cornerCount: 2 },
])('the gap before $name', ({ other, cornerCount }) => {
  it('is found once', () => {
    expect(describeStrips(findGapsBetween([wall, other]))).toEqual([[150, 100, 190, 100, 10]]);
  });

  it(`has ${cornerCount} corners`, () => {
    expect(countCorners(buildMask([wall, other]), createStrip([150, 100], [190, 100], 10))).toBe(cornerCount);
  });
});

describe('findGaps', () => {
  it('links two wall ends across a corner', () => {
    const gaps = findGapsBetween([wall, createStrip([180, 130], [180, 250], 10)]);
    expect(gaps.map(({ direction }) => direction)).toEqual([
      [expect.closeTo(Math.SQRT1_2), expect.closeTo(Math.SQRT1_2)],
    ]);
  });

  it('finds none in a closed room', () => {
    expect(findGapsBetween(buildRoomStrips())).toEqual([]);
  });
});
