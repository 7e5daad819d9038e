import { completeStage, renderDrawing } from '@test/plan-pictures/stageInputs';

import { getPixel } from '../raster/raster';
import { createWallMask, type WallMask } from './wallMask';
import { WALL_STYLES } from './wallStyles';

describe('createWallMask', () => {
  let wallMask: WallMask;

  beforeAll(async () => {
    const drawing = await renderDrawing(`
      <path d="M120 50H50V350H350V50H280 M193 50h14" stroke-width="14"/>
      <path d="M120 50H280"/>
      <path d="M50 200H200" stroke-width="6"/>
      <path d="M200 200v40" stroke-width="2"/>
      <path d="M57 120l12 -4v8Z" fill="black"/>
      <path d="M250 250v14h10" stroke-width="4"/>`);
    wallMask = completeStage(createWallMask(drawing, WALL_STYLES[0]));
  });

  it('measures the thickness of the main walls', () => {
    expect(wallMask.mainThickness).toBe(14);
  });

  it.each([
    { name: 'keeps a partition', x: 120, y: 200, expected: 1 },
    { name: 'keeps the pier between two windows', x: 200, y: 46, expected: 1 },
    { name: 'removes a door leaf', x: 200, y: 225, expected: 0 },
    { name: 'removes an arrowhead', x: 66, y: 120, expected: 0 },
    { name: 'removes a bold letter', x: 250, y: 256, expected: 0 },
  ])('$name', ({ x, y, expected }) => {
    expect(getPixel(wallMask.mask, x, y)).toBe(expected);
  });
});
