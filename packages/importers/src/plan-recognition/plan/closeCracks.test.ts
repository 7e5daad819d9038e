import { completeStage, describeStrips, PIXELS_PER_METER } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { closeCracks, findSteps } from './closeCracks';

const wall = createStrip([0, 0], [200, 0], 10);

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

describe('findSteps', () => {
  it('links a wall to its offset continuation', () => {
    const steps = completeStage(findSteps([wall, createStrip([190, 13], [300, 13], 10)], PIXELS_PER_METER));
    expect(describeStrips(steps)).toEqual([[195, -5, 195, 18, 10]]);
  });

  it('does not link walls that run side by side', () => {
    expect(completeStage(findSteps([wall, createStrip([100, 13], [300, 13], 10)], PIXELS_PER_METER))).toEqual(
      [],
    );
  });
});
