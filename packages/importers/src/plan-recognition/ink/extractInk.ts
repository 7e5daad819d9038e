import { clampValue, interpolateValue, sumBy } from '@atrio/engine';

import type { Stage } from '../math/stage';
import { getQuantile } from '../math/statistics';
import { createRaster, forEachRow, getPixel, type Raster } from '../raster/raster';

/** Luminances within one cell of the image. */
interface CellTones {
  dark: number;
  median: number;
  light: number;
}

/** Blank pixels around the ink, so that the exterior of a plan is connected. */
export const INK_MARGIN = 12;

const GRID_SIZE = 12;
const CELL_SAMPLE_COUNT = 20;
/** Less contrast is noise, and is not amplified further. */
const MIN_CONTRAST = 48;

function* measureCells(gray: Raster): Stage<CellTones[]> {
  const cells: CellTones[] = [];
  const stepX = gray.width / (GRID_SIZE * CELL_SAMPLE_COUNT);
  const stepY = gray.height / (GRID_SIZE * CELL_SAMPLE_COUNT);
  for (let cellIndex = 0; cellIndex < GRID_SIZE ** 2; cellIndex++) {
    const firstColumn = (cellIndex % GRID_SIZE) * CELL_SAMPLE_COUNT;
    const firstRow = Math.floor(cellIndex / GRID_SIZE) * CELL_SAMPLE_COUNT;
    const samples: number[] = [];
    for (let row = firstRow; row < firstRow + CELL_SAMPLE_COUNT; row++) {
      for (let column = firstColumn; column < firstColumn + CELL_SAMPLE_COUNT; column++) {
        samples.push(getPixel(gray, column * stepX, row * stepY));
      }
    }
    const [dark, median, light] = [0.02, 0.5, 0.98].map((fraction) => getQuantile(samples, fraction));
    cells.push({ dark, median, light });
    yield;
  }
  return cells;
}

/** Replaces each cell of `grid` with `combine` of the 3 × 3 cells around it. */
function filterGrid(grid: number[], combine: (...values: number[]) => number): number[] {
  const getNeighbors = (position: number): number[] =>
    [-1, 0, 1].map((offset) => clampValue(position + offset, 0, GRID_SIZE - 1));
  return grid.map((_, index) =>
    combine(
      ...getNeighbors(Math.floor(index / GRID_SIZE)).flatMap((row) =>
        getNeighbors(index % GRID_SIZE).map((column) => grid[row * GRID_SIZE + column]),
      ),
    ),
  );
}

/** Interpolates `grid` at a position whose coordinates are fractions of the image's size. */
function interpolateGrid(grid: number[], fractionX: number, fractionY: number): number {
  const x = clampValue(fractionX * GRID_SIZE - 0.5, 0, GRID_SIZE - 1);
  const y = clampValue(fractionY * GRID_SIZE - 0.5, 0, GRID_SIZE - 1);
  const interpolateRow = (row: number): number =>
    interpolateValue(grid[row * GRID_SIZE + Math.floor(x)], grid[row * GRID_SIZE + Math.ceil(x)], x % 1);
  return interpolateValue(interpolateRow(Math.floor(y)), interpolateRow(Math.ceil(y)), y % 1);
}

/** The paper's tone is constant over this many pixels of a row. */
const PAPER_SPAN = 32;

/**
 * Returns the density of ink, from 0 for paper to 255 for the strongest lines, inside a margin of INK_MARGIN.
 * It evens out shadows, and reads light lines on dark paper as ink too.
 */
export function* extractInk(gray: Raster): Stage<Raster> {
  const cells = yield* measureCells(gray);
  const isInkLight = sumBy(cells, ({ dark, median, light }) => light + dark - 2 * median) > 0;
  // With this sign, paper has higher values than ink.
  const sign = isInkLight ? -1 : 1;
  const inkTone = getQuantile(
    cells.map(({ dark, light }) => (isInkLight ? -light : dark)),
    0.02,
  );
  const medians = cells.map(({ median }) => sign * median);
  const paperTones = filterGrid(filterGrid(medians, Math.max), Math.min);

  const ink = createRaster({ width: gray.width + 2 * INK_MARGIN, height: gray.height + 2 * INK_MARGIN });
  yield* forEachRow(gray.height, (row) => {
    const source = gray.data.subarray(row * gray.width);
    const target = ink.data.subarray((row + INK_MARGIN) * ink.width + INK_MARGIN);
    for (let start = 0; start < gray.width; start += PAPER_SPAN) {
      const end = Math.min(gray.width, start + PAPER_SPAN);
      const paperTone = Math.round(
        interpolateGrid(paperTones, (start + end) / 2 / gray.width, row / gray.height),
      );
      const contrast = Math.max(MIN_CONTRAST, paperTone - inkTone);
      const gain = Math.floor((255 << 8) / contrast);
      for (let column = start; column < end; column++) {
        const difference = paperTone - sign * source[column];
        if (difference > 0) target[column] = difference < contrast ? (difference * gain) >> 8 : 255;
      }
    }
  });
  return ink;
}
