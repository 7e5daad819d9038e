import { buildMask, buildRoomStrips, completeStage, describeStrips } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { findFaces } from './findFaces';
import { fitStrips } from './fitStrips';

describe('fitStrips', () => {
  it.each([
    { name: 'a room', strips: buildRoomStrips() },
    {
      name: 'a partition that runs through the walls at its ends',
      strips: [...buildRoomStrips(), createStrip([200, 95], [200, 305], 6)],
    },
    {
      name: 'a wall with a pier',
      strips: [createStrip([50, 100], [350, 100], 10), createStrip([150, 110], [220, 110], 30)],
    },
    {
      name: 'a short partition in line with a thicker wall',
      strips: [createStrip([76, 100], [100, 100], 8), createStrip([100, 100], [350, 100], 20)],
    },
  ])('recovers the rectangles of $name', ({ strips }) => {
    const mask = buildMask(strips);
    const fitted = completeStage(fitStrips({ mask, mainThickness: 10 }, completeStage(findFaces(mask))));
    expect(describeStrips(fitted)).toEqual(describeStrips(strips));
  });
});
