import { buildRoomStrips, completeStage, PIXELS_PER_METER } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { removeSpurs } from './removeSpurs';

describe('removeSpurs', () => {
  const stub = createStrip([200, 95], [200, 113], 6);

  it.each([
    { name: 'removes an arrowhead on a wall', strip: stub, openings: [], isKept: false },
    {
      name: 'removes a door leaf',
      strip: createStrip([200, 95], [200, 145], 3),
      openings: [],
      isKept: false,
    },
    {
      name: 'keeps the jamb of a door',
      strip: stub,
      openings: [createStrip([200, 113], [200, 153], 6)],
      isKept: true,
    },
    {
      name: 'keeps a short wall with a free end',
      strip: createStrip([200, 95], [200, 145], 6),
      openings: [],
      isKept: true,
    },
  ])('$name', ({ strip, openings, isKept }) => {
    const strips = completeStage(removeSpurs([...buildRoomStrips(), strip], openings, PIXELS_PER_METER));
    expect(strips.includes(strip)).toBe(isKept);
  });
});
