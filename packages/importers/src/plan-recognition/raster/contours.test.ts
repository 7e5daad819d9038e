import { completeStage, parseMask } from '@test/plan-pictures/stageInputs';

import { splitAtCorners, traceContours } from './contours';

describe('traceContours', () => {
  it('returns the outline and the hole of a ring', () => {
    const contours = completeStage(traceContours(parseMask('###', '#.#', '###')));
    expect(contours.map((contour) => contour.length - 1)).toEqual([12, 4]);
  });
});

describe('splitAtCorners', () => {
  it('ignores a notch within the tolerance', () => {
    const [contour] = completeStage(traceContours(parseMask('###.###', '#######', '#######', '#######')));
    expect(splitAtCorners(contour, 1.5).map(([start]) => start)).toEqual([
      [0, 0],
      [0, 4],
      [7, 4],
      [7, 0],
    ]);
  });
});
