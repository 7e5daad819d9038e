import { buildMask, completeStage, renderDrawing } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { examineGaps } from './examineGaps';

describe('examineGaps', () => {
  it.each([
    { name: 'in line with its walls', other: createStrip([190, 100], [300, 100], 10), isOblique: false },
    { name: 'across a corner', other: createStrip([180, 130], [180, 250], 10), isOblique: true },
  ])('sets isOblique to $isOblique for a gap $name', async ({ other, isOblique }) => {
    const strips = [createStrip([50, 100], [150, 100], 10), other];
    const candidates = completeStage(
      examineGaps(strips, { mask: buildMask(strips), mainThickness: 10 }, await renderDrawing('')),
    );
    expect(candidates).toMatchObject([{ isOblique }]);
  });
});
