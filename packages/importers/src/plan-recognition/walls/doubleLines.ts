import {
  flatMapInSteps,
  getBoundsArea,
  interpolateValue,
  offsetPoint,
  type Point,
  sumBy,
} from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { getQuantile, getWeightedQuantile } from '../math/statistics';
import { type Component, findComponents, getExtent } from '../raster/components';
import { computeSquareSizes, dilateMask, erodeMask, measureThicknesses } from '../raster/morphology';
import {
  copyRaster,
  createRaster,
  fillRuns,
  getPixel,
  type Mask,
  type Raster,
  type Run,
} from '../raster/raster';

/** A blank area that lines enclose. */
interface Cell extends Component {
  /** The side of the largest square that fits. */
  width: number;
}

/** Relative to the extent of the drawing. */
const MAX_CELL_WIDTH_RATIO = 0.045;
const MAX_HATCH_LENGTH_RATIO = 0.06;
const MIN_CHANNEL_EXTENT_RATIO = 0.27;
/** Relative to the area of a straight cell of the same extent and the maximum width. */
const MAX_CELL_AREA_RATIO = 3;
const MIN_CHANNEL_ASPECT_RATIO = 7;
/** A width is that of a wall if at least this fraction of the length of all channels has it. */
const MIN_WIDTH_FREQUENCY = 0.1;
/** In pixels. */
const MIN_WALL_CELL_WIDTH = 3;
const MAX_HATCH_SPACING = 7;
const TYPICAL_LINE_WIDTH = 2;
const MAX_LINE_WIDTH = 3;
const NEIGHBOR_PROBE_DISTANCES = [2.5, 3.5, 4.5, 5.5];
/** Fractions of each side of a cell. */
const SIDE_SAMPLE_POSITIONS = [0.2, 0.4, 0.6, 0.8];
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
  const maxWidth = MAX_CELL_WIDTH_RATIO * extent;
  const [, ...enclosures] = yield* findComponents(linework, 0);
  // The area rules out the rooms, which would be slow to measure.
  const components = enclosures.filter(
    (enclosure) => enclosure.area <= MAX_CELL_AREA_RATIO * maxWidth * getExtent(enclosure),
  );
  const sizes = yield* computeSquareSizes(yield* rasterizeComponents(linework, components));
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

/** Returns the sum of the ink within MAX_LINE_WIDTH columns and rows of the pixel corner (x, y). */
function sumInkAround({ width, data }: Raster, x: number, y: number): number {
  let sum = 0;
  for (let row = y - MAX_LINE_WIDTH; row < y + MAX_LINE_WIDTH; row++) {
    for (let column = x - MAX_LINE_WIDTH; column < x + MAX_LINE_WIDTH; column++)
      sum += data[row * width + column];
  }
  return sum;
}

/** Returns points on the four sides of `cell`, with the directions that lead out of it. */
function sampleBoundary({ runs }: Cell): { point: Point; normal: Point }[] {
  const [top, bottom] = [runs[0], runs[runs.length - 1]];
  return SIDE_SAMPLE_POSITIONS.flatMap((position) => {
    const { row, start, end } = runs[Math.floor(position * runs.length)];
    const getColumn = (run: Run): number => Math.floor(interpolateValue(run.start, run.end, position));
    return [
      { point: [start, row], normal: [-1, 0] },
      { point: [end, row], normal: [1, 0] },
      { point: [getColumn(top), top.row], normal: [0, -1] },
      { point: [getColumn(bottom), bottom.row + 1], normal: [0, 1] },
    ];
  });
}

/** Returns the amount of ink along the finer lines around `cell`. */
function measureLineWeight(ink: Raster, cell: Cell): number {
  const weights = sampleBoundary(cell).map(({ point }) => sumInkAround(ink, ...point));
  return getQuantile(weights, 0.2);
}

/** Returns true if a long side of `cell` adjoins another narrow cell, as those of panes, treads and cushions do. */
function hasNarrowNeighbor(narrowCells: Mask, cell: Cell): boolean {
  const isHorizontal = cell.maxX - cell.minX > cell.maxY - cell.minY;
  const contacts = sampleBoundary(cell).filter(
    ({ point, normal }) =>
      (normal[0] === 0) === isHorizontal &&
      NEIGHBOR_PROBE_DISTANCES.some((distance) =>
        getPixel(narrowCells, ...offsetPoint(point, normal, distance)),
      ),
  );
  return contacts.length >= SIDE_SAMPLE_POSITIONS.length / 2;
}

function isElongated({ area, width }: Cell): boolean {
  return area >= MIN_CHANNEL_ASPECT_RATIO * width ** 2;
}

/** Returns the space between the two lines of each wall: long channels, and shorter cells of the same widths. */
export function* fillDoubleLines(drawing: Drawing): Stage<Mask> {
  const { ink, extent } = drawing;
  const isChannel = (cell: Cell): boolean =>
    isElongated(cell) && getExtent(cell) >= MIN_CHANNEL_EXTENT_RATIO * extent;
  const narrowCells = yield* findNarrowCells(drawing);
  const narrowCellMask = yield* rasterizeComponents(ink, narrowCells);
  const cells = yield* flatMapInSteps(narrowCells, (cell) =>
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
  const wallWidths = lengths.filter(({ weight }) => weight > minLength).map(({ value }) => value);
  const isShortWall = (cell: Cell): boolean =>
    wallWidths.some((width) => Math.abs(cell.width - width) <= 1) &&
    (isElongated(cell) || cell.area >= MIN_RECTANGLE_FILL_RATIO * getBoundsArea(cell)) &&
    (cell.width >= Math.max(...wallWidths) - 1 || !hasNarrowNeighbor(narrowCellMask, cell));
  const wallCells = heavyCells.filter((cell) => isChannel(cell) || isShortWall(cell));
  return yield* dilateMask(yield* rasterizeComponents(ink, wallCells), TYPICAL_LINE_WIDTH);
}

/** Returns the linework with the small cells of its hatchings and dot patterns filled. */
export function* fillHatching({ linework, extent }: Drawing): Stage<Mask> {
  const mask = copyRaster(linework);
  for (const cell of yield* findComponents(linework, 0)) {
    const length = getExtent(cell);
    if (length <= MAX_HATCH_LENGTH_RATIO * extent && cell.area <= MAX_HATCH_SPACING * length)
      fillRuns(mask, cell.runs);
    yield;
  }
  return yield* erodeMask(mask);
}
