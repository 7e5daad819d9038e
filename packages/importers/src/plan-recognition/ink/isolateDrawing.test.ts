import { renderDrawing } from '@test/plan-pictures/stageInputs';

import { getPixel } from '../raster/raster';

describe('isolateDrawing', () => {
  it.each([
    { name: 'keeps a long line', x: 100, y: 50, expected: 1 },
    { name: 'keeps a mark that touches it', x: 200, y: 56, expected: 1 },
    { name: 'removes a detached mark', x: 200, y: 205, expected: 0 },
  ])('$name', async ({ x, y, expected }) => {
    const { linework } = await renderDrawing('<path d="M50 50H350 M200 50v10 M200 200v10"/>');
    expect(getPixel(linework, x, y)).toBe(expected);
  });
});
