import { completeStage, renderDrawing } from '@test/plan-pictures/stageInputs';

import { findTexts } from './findTexts';

const ROOM = '<rect x="20" y="20" width="360" height="260" fill="none" stroke="black" stroke-width="12"/>';

/** Returns shapes of the size and spacing of letters, which need no installed font. */
function drawLetters(count: number): string {
  return `<path d="M100 100h${14 * count}" stroke="black" stroke-width="16" stroke-dasharray="10 4"/>`;
}

it('returns one box around the letters of a word', async () => {
  const texts = completeStage(findTexts(await renderDrawing(ROOM + drawLetters(8))));

  expect(texts.map(({ minX, minY, maxX, maxY }) => [maxX - minX, maxY - minY])).toEqual([[108, 16]]);
});

it('ignores walls and a single mark', async () => {
  expect(completeStage(findTexts(await renderDrawing(ROOM + drawLetters(1))))).toEqual([]);
});
