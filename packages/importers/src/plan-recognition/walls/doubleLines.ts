import { flatMapInSteps, getBoundsArea, sumBy } from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { getQuantile, getWeightedQuantile } from '../math/statistics';
import { type Component, findComponents, getExtent } from '../raster/components';
import { computeSquareSizes, dilateMask, measureThicknesses } from '../raster/morphology';
import { copyRaster, createRaster, fillRuns, type Mask, type Raster } from '../raster/raster';

/** A blank area that lines enclose. */
interface Cell extends Component {
  /** The side of the largest square that fits. */
  width: number;
}

/** Relative to the extent of the drawing. */
const MAX_CELL_WIDTH_RATIO = 0.045;
const MIN_CHANNEL_EXTENT_RATIO = 0.27;
const MIN_CHANNEL_ASPECT_RATIO = 7;
/** A width is that of a wall if at least this fraction of the length of all channels has it. */
const MIN_WIDTH_FREQUENCY = 0.1;
/** In pixels. */
const MIN_WALL_CELL_WIDTH = 3;
const MAX_HATCH_SPACING = 7;
const MAX_LINE_WIDTH = 4;
const MIN_LINE_WEIGHT_RATIO = 0.78;
const MIN_RECTANGLE_FILL_RATIO = 0.75;

function* rasterizeComponents(raster: Raster, components: Component[]): Stage<Mask> {
  const mask = createRaster(raster);
  for (const { runs } of components) {
    fillRuns(mask, runs);
    yield;
  }
  return mask;
}

function* findNarrowCells({ linework, extent }: Drawing): Stage<Cell[]> {
  const [, ...components] = yield* findComponents(linework, 0);
  const sizes = yield* computeSquareSizes(yield* rasterizeComponents(linework, components));
  const maxWidth = MAX_CELL_WIDTH_RATIO * extent;
  const cells: Cell[] = [];
  for (const component of components) {
    let width = 0;
    for (const { row, start, end } of component.runs) {
      width = Math.max(width, ...sizes.data.subarray(row * sizes.width + start, row * sizes.width + end));
      if (width > maxWidth) break;
    }
    if (width <= maxWidth) cells.push({ ...component, width });
    yield;
  }
  return cells;
}

/** Returns the typical amount of ink across the lines to the left and the right of `cell`. */
function measureLineWeight(ink: Raster, { runs }: Cell): number {
  const sumInk = (row: number, start: number): number =>
    ink.data
      .subarray(row * ink.width + start, row * ink.width + start + MAX_LINE_WIDTH)
      .reduce((sum, density) => sum + density, 0);
  return getQuantile(
    runs.flatMap(({ row, start, end }) => [sumInk(row, start - MAX_LINE_WIDTH), sumInk(row, end)]),
    0.4,
  );
}

function isElongated({ area, width }: Cell): boolean {
  return area >= MIN_CHANNEL_ASPECT_RATIO * width ** 2;
}

/** Returns the space between the two lines of each wall: long channels, and shorter cells of the same widths. */
export function* fillDoubleLines(drawing: Drawing): Stage<Mask> {
  const { ink, extent } = drawing;
  const isChannel = (cell: Cell): boolean =>
    isElongated(cell) && getExtent(cell) >= MIN_CHANNEL_EXTENT_RATIO * extent;
  const cells = yield* flatMapInSteps(yield* findNarrowCells(drawing), (cell) =>
    cell.width >= MIN_WALL_CELL_WIDTH ? [{ ...cell, lineWeight: measureLineWeight(ink, cell) }] : [],
  );
  // Furniture is usually drawn with a finer pen than walls.
  const wallLineWeight = getWeightedQuantile(
    cells.filter(isChannel).map(({ lineWeight, area }) => ({ value: lineWeight, weight: area })),
    0.5,
  );
  const heavyCells = cells.filter(({ lineWeight }) => lineWeight >= MIN_LINE_WEIGHT_RATIO * wallLineWeight);

  const channels = yield* rasterizeComponents(ink, heavyCells.filter(isChannel));
  const lengths = yield* measureThicknesses(channels, MAX_CELL_WIDTH_RATIO * extent);
  const minLength = MIN_WIDTH_FREQUENCY * sumBy(lengths, ({ weight }) => weight);
  const isShortWall = (cell: Cell): boolean =>
    lengths.some(({ value, weight }) => weight > minLength && Math.abs(cell.width - value) <= 1) &&
    (isElongated(cell) || cell.area >= MIN_RECTANGLE_FILL_RATIO * getBoundsArea(cell));
  const wallCells = heavyCells.filter((cell) => isChannel(cell) || isShortWall(cell));
  return yield* dilateMask(yield* rasterizeComponents(ink, wallCells), MAX_LINE_WIDTH / 2);
}

/** Returns the linework with the small cells of its hatchings and dot patterns filled. */
export function* fillHatching({ linework, extent }: Drawing): Stage<Mask> {
  const mask = copyRaster(linework);
  for (const cell of yield* findComponents(linework, 0)) {
    const length = getExtent(cell);
    if (length <= MAX_CELL_WIDTH_RATIO * extent && cell.area <= MAX_HATCH_SPACING * length)
      fillRuns(mask, cell.runs);
    yield;
  }
  return mask;
}
