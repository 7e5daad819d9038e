import { completeStage } from '@test/plan-pictures/stageInputs';

import { createRaster, getPixel, type Raster } from '../raster/raster';
import { extractInk, INK_MARGIN } from './extractInk';

const SIDE = 480;

/** Returns a sheet with a line across the rows 100 to 105. */
function buildSheet(getPaperTone: (column: number) => number, inkTone: number): Raster {
  const sheet = createRaster({ width: SIDE, height: SIDE });
  sheet.data = sheet.data.map((_, index) => getPaperTone(index % SIDE)).fill(inkTone, 100 * SIDE, 106 * SIDE);
  return sheet;
}

describe.each([
  { name: 'white paper', sheet: buildSheet(() => 255, 0) },
  { name: 'a faded print', sheet: buildSheet(() => 220, 140) },
  { name: 'a blueprint', sheet: buildSheet(() => 40, 240) },
  { name: 'a shadow', sheet: buildSheet((column) => 250 - column / 4, 20) },
])('extractInk with $name', ({ sheet }) => {
  const ink = completeStage(extractInk(sheet));

  it('gives the line full density', () => {
    expect(getPixel(ink, 400 + INK_MARGIN, 103 + INK_MARGIN)).toBe(255);
  });

  it('leaves the paper blank', () => {
    expect(getPixel(ink, 400 + INK_MARGIN, 300 + INK_MARGIN)).toBeLessThan(10);
  });
});
