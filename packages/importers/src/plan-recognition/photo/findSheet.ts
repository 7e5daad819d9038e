import {
  findMinimum,
  getBoundsArea,
  getDotProduct,
  interpolatePoint,
  isInInterval,
  type Point,
  runTask,
  sumBy,
} from '@atrio/engine';

import type { PlanImage } from '../ink/grayImage';
import { runStage } from '../math/stage';
import { findComponents } from '../raster/components';
import { getPolygonRuns } from '../raster/raster';

const GRID_SIZE = 128;
/** The paper of a screenshot or a scan has this tone or a lighter one. A camera exposes paper darker. */
const MIN_WHITE_TONE = 250;
const MIN_WHITE_FRACTION = 0.25;
/** Of the picture's area. A narrower dark border can be the outer wall of a plan. */
const SHEET_FRACTIONS = { start: 0.15, end: 0.8 };
/** The light pixels of a sheet, as a fraction of its area and of all light pixels of the picture. */
const MIN_PAPER_FRACTIONS = { sheet: 0.7, picture: 0.95 };
/** Keeps the sheet's edge, which resembles a wall, out of the result. */
const CORNER_INSET = 0.015;
const CORNER_DIRECTIONS: Point[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** Returns the green channel at the centers of a grid of GRID_SIZE × GRID_SIZE cells, row by row. */
function sampleTones({ width, height, data }: PlanImage): number[] {
  return Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const column = Math.floor((((index % GRID_SIZE) + 0.5) * width) / GRID_SIZE);
    const row = Math.floor(((Math.floor(index / GRID_SIZE) + 0.5) * height) / GRID_SIZE);
    return data[4 * (row * width + column) + 1];
  });
}

/** Returns false for a screenshot or a scan, which has no perspective. */
export function isPhoto(image: PlanImage): boolean {
  return (
    sampleTones(image).filter((tone) => tone >= MIN_WHITE_TONE).length < MIN_WHITE_FRACTION * GRID_SIZE ** 2
  );
}

/**
 * Returns the corners of a light sheet on a darker surface as fractions of the picture's sides, clockwise from the top
 * left, or null if there is none.
 */
export function findSheet(image: PlanImage): Point[] | null {
  const tones = sampleTones(image);
  const sortedTones = new Uint8Array(tones).sort();
  const [darkTone, lightTone] = [0.05, 0.95].map(
    (fraction) => sortedTones[Math.floor(fraction * tones.length)],
  );
  const threshold = (darkTone + lightTone) / 2;
  const mask = {
    width: GRID_SIZE,
    height: GRID_SIZE,
    data: new Uint8Array(tones.map((tone) => Number(tone > threshold))),
  };
  const shapes = runTask(runStage(0, findComponents(mask)));
  const margin = findMinimum(shapes, (shape) => -getBoundsArea(shape));
  if (!margin) return null;

  const outline = margin.runs.flatMap(({ row, start, end }): Point[] => [
    [start, row + 0.5],
    [end, row + 0.5],
  ]);
  const corners = CORNER_DIRECTIONS.map(
    (direction) => findMinimum(outline, (point) => -getDotProduct(point, direction)) ?? outline[0],
  );
  const runs = getPolygonRuns(mask, corners);
  const sheetArea = sumBy(runs, ({ start, end }) => end - start);
  const paperArea = sumBy(runs, ({ row, start, end }) =>
    mask.data.subarray(row * GRID_SIZE + start, row * GRID_SIZE + end).reduce((sum, value) => sum + value, 0),
  );
  const isSheet =
    isInInterval(sheetArea / GRID_SIZE ** 2, SHEET_FRACTIONS) &&
    paperArea >= MIN_PAPER_FRACTIONS.sheet * sheetArea &&
    paperArea >= MIN_PAPER_FRACTIONS.picture * sumBy(shapes, ({ area }) => area);
  if (!isSheet) return null;
  return corners
    .map((corner, index) => interpolatePoint(corner, corners[(index + 2) % 4], CORNER_INSET))
    .map(([x, y]) => [x / GRID_SIZE, y / GRID_SIZE]);
}
