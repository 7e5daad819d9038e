import { buildRoomStrips, completeStage, describeStrips } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { joinStrips } from './joinStrips';

const wall = createStrip([0, 0], [200, 0], 10);

describe('joinStrips', () => {
  it('gives the walls of a corner one endpoint', () => {
    expect(describeStrips(completeStage(joinStrips(buildRoomStrips())))).toEqual([
      [50, 100, 50, 300, 10],
      [50, 100, 350, 100, 10],
      [50, 300, 350, 300, 10],
      [350, 100, 350, 300, 10],
    ]);
  });

  it('ends a partition on the center line of its host', () => {
    const strips = completeStage(joinStrips([wall, createStrip([80, 5], [80, 100], 6)]));
    expect(describeStrips(strips)).toEqual([
      [0, 0, 200, 0, 10],
      [80, 0, 80, 100, 6],
    ]);
  });
});
