import { buildRoomStrips, completeStage, PIXELS_PER_METER } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { removeDanglingOpenings, removeSpurs } from './removeSpurs';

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
      openings: [{ ...createStrip([200, 113], [200, 153], 6), lineCount: 0 }],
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

describe('removeDanglingOpenings', () => {
  it.each([
    { name: 'removes an opening that ends at an isolated dot', jambEndY: 150, openingCount: 0 },
    { name: 'keeps an opening that ends at a wall', jambEndY: 300, openingCount: 1 },
  ])('$name', ({ jambEndY, openingCount }) => {
    const opening = { ...createStrip([200, 105], [200, 142], 6), lineCount: 3 };
    const strips = [...buildRoomStrips(), createStrip([200, 142], [200, jambEndY], 6)];
    expect(completeStage(removeDanglingOpenings([opening], strips, PIXELS_PER_METER))).toHaveLength(
      openingCount,
    );
  });
});
