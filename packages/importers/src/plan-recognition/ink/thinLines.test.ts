import { completeStage, renderInk } from '@test/plan-pictures/stageInputs';

import { getPixel } from '../raster/raster';
import { findThinLines, getOrientationBits } from './thinLines';

describe('findThinLines', () => {
  it.each([
    { name: 'a horizontal line', svg: '<path d="M50 100H150"/>', expected: true },
    {
      name: 'a faint line over a fill',
      svg: '<path d="M50 100H150" stroke-width="60" opacity="0.3"/><path d="M50 100H150" opacity="0.2"/>',
      expected: true,
    },
    { name: 'a vertical line', svg: '<path d="M100 50V150"/>', expected: false },
    { name: 'the edge of a wall', svg: '<path d="M50 107H150" stroke-width="14"/>', expected: false },
  ])('marks $name as horizontal: $expected', async ({ svg, expected }) => {
    const lines = completeStage(findThinLines(await renderInk(svg)));
    expect((getPixel(lines, 100, 100) & getOrientationBits(0)) !== 0).toBe(expected);
  });
});
