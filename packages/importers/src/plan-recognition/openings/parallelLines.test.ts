import { completeStage, describeStrips, PIXELS_PER_METER, renderInk } from '@test/plan-pictures/stageInputs';

import { createStrip } from '../math/strip';
import { countParallelLines, findEmbeddedWindows } from './parallelLines';

describe('countParallelLines', () => {
  it.each([
    { name: 'a window', path: 'M100 94h60 M100 100h60 M100 106h60', lineCount: 3 },
    { name: 'a threshold', path: 'M100 106h60', lineCount: 1 },
    { name: 'a line through half of the gap', path: 'M100 100h30', lineCount: 0 },
  ])('counts $lineCount for $name', async ({ path, lineCount }) => {
    const ink = await renderInk(`<path d="${path}"/>`);
    expect(countParallelLines(ink, createStrip([100, 100], [160, 100], 12))).toBe(lineCount);
  });
});

describe('findEmbeddedWindows', () => {
  it('finds the part of a double-line wall that has a third line', async () => {
    const ink = await renderInk('<path d="M40 94H340 M40 106H340 M100 100h60"/>');
    const windows = completeStage(
      findEmbeddedWindows(ink, [createStrip([40, 100], [340, 100], 14)], PIXELS_PER_METER),
    );
    expect(describeStrips(windows)).toEqual([[100, 100, 160, 100, 14]]);
  });
});
