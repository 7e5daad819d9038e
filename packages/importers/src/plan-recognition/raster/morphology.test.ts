import { completeStage, parseMask } from '@test/plan-pictures/stageInputs';

import { dilateMask, erodeMask, openMask } from './morphology';

describe('openMask', () => {
  it('removes the parts that are thinner than size', () => {
    expect(completeStage(openMask(parseMask('###..', '#####', '#....'), 2))).toEqual(
      parseMask('###..', '###..', '.....'),
    );
  });
});

describe('dilateMask', () => {
  it('does not wrap around the edge of the mask', () => {
    expect(completeStage(dilateMask(parseMask('...#', '....', '....'), 1))).toEqual(
      parseMask('..##', '..##', '....'),
    );
  });
});

describe('erodeMask', () => {
  it('keeps the pixels whose neighbors are all set', () => {
    expect(completeStage(erodeMask(parseMask('####', '####', '###.')))).toEqual(
      parseMask('....', '.#..', '....'),
    );
  });
});
