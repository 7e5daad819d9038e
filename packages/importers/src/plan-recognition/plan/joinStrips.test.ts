import {
  buildRoomStrips,
  completeStage,
  describeStrips,
  PIXELS_PER_METER,
} from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { closeCracks, joinStrips } from './joinStrips';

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

describe('closeCracks', () => {
  it.each([
    { name: 'closes a crack of 0.16 m', startY: 13, expectedY: 5 },
    { name: 'leaves a passage of 0.6 m', startY: 35, expectedY: 35 },
  ])('$name', ({ startY, expectedY }) => {
    const [, partition] = completeStage(
      closeCracks([wall, createStrip([80, startY], [80, 100], 6)], PIXELS_PER_METER),
    );
    expect(partition.origin).toEqual([80, expectedY]);
  });
});
