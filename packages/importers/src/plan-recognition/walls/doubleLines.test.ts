import { completeStage, renderDrawing } from '@test/plan-pictures/stageInputs';

import { getPixel } from '../raster/raster';
import { fillDoubleLines } from './doubleLines';

const WALLS = '<path d="M50 50H350V350H50Z M62 62H338V338H62Z"/>';
const STAIR = '<path d="M150 150h50v80h-50Z m0 16h50 m0 16h-50 m0 16h50 m0 16h-50"/>';

describe('fillDoubleLines', () => {
  it.each([
    { name: 'fills a wall', x: 200, y: 56, expected: 1 },
    { name: 'leaves a room blank', x: 100, y: 100, expected: 0 },
    { name: 'leaves the treads of a stair blank', x: 175, y: 190, expected: 0 },
  ])('$name', async ({ x, y, expected }) => {
    const mask = completeStage(fillDoubleLines(await renderDrawing(WALLS + STAIR)));
    expect(getPixel(mask, x, y)).toBe(expected);
  });
});
