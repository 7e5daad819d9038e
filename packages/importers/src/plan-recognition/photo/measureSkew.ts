import { type Point, runSubtask, type Task } from '@atrio/engine';

import type { PlanImage } from '../ink/grayImage';

/**
 * The slopes of a family of converging lines, at the start and at the end of the picture. All coordinates in this file
 * are fractions of the picture's sides.
 */
type Slopes = [start: number, end: number];

const NO_SLOPES: Slopes = [0, 0];
const SCANLINE_COUNT = 120;
const MAX_SCANLINE_EDGE_COUNT = 100;
const MIN_EDGE_CONTRAST = 30;
/** The first search covers slopes up to 0.32, which is 18° in a square picture. Each later one refines it. */
const SEARCHES = [
  { step: 0.016, stepCount: 20, maxPointCount: 500 },
  { step: 0.004, stepCount: 4, maxPointCount: 3000 },
  { step: 0.001, stepCount: 4, maxPointCount: 3000 },
];
const MAX_BIN_COUNT = 500;
/** A picture whose lines a correction would sharpen by less is straight already. */
const MIN_SHARPNESS_GAIN = 1.15;

/** Returns the points at which scanlines cross an edge, as (position of the scanline, position on it). */
function* findEdgePoints({ width, height, data }: PlanImage, scansColumns: boolean): Task<Point[]> {
  const [lineCount, length] = scansColumns ? [width, height] : [height, width];
  const [lineStride, stride] = scansColumns ? [4, 4 * width] : [4 * width, 4];
  const points: Point[] = [];
  for (let scanline = 0; scanline < SCANLINE_COUNT; scanline++) {
    const position = (scanline + 0.5) / SCANLINE_COUNT;
    const greenOffset = Math.floor(position * lineCount) * lineStride + 1;
    const edges: Point[] = [];
    let wasOnEdge = false;
    for (let index = 1; index < length - 1; index++) {
      const offset = greenOffset + index * stride;
      const isOnEdge = Math.abs(data[offset - stride] - data[offset + stride]) >= MIN_EDGE_CONTRAST;
      if (isOnEdge && !wasOnEdge) edges.push([position, index / length]);
      wasOnEdge = isOnEdge;
    }
    if (edges.length <= MAX_SCANLINE_EDGE_COUNT) points.push(...edges);
    yield position;
  }
  return points;
}

/** Returns the number of pairs of `points` that lie on a common line with `slopes`. */
function getSharpness(points: Point[], [start, end]: Slopes, binCount: number): number {
  const counts = new Uint16Array(binCount);
  let pairCount = 0;
  for (let index = 0; index < points.length; index++) {
    const run = points[index][0] - 0.5;
    const bin = ((binCount * (points[index][1] - start * run)) / (1 + (end - start) * run)) | 0;
    if (bin > 0 && bin < binCount) pairCount += counts[bin]++;
  }
  return pairCount;
}

function* fitSlopes(points: Point[]): Task<Slopes> {
  let slopes = NO_SLOPES;
  for (const [searchIndex, { step, stepCount, maxPointCount }] of SEARCHES.entries()) {
    const [start, end] = slopes;
    const binCount = Math.min(MAX_BIN_COUNT, Math.round(2 / step));
    const stride = Math.ceil(points.length / maxPointCount);
    const samples = points.filter(([position]) => Math.floor(position * SCANLINE_COUNT) % stride === 0);
    let maxSharpness = 0;
    for (let startIndex = -stepCount; startIndex <= stepCount; startIndex++) {
      for (let endIndex = -stepCount; endIndex <= stepCount; endIndex++) {
        const candidate: Slopes = [start + startIndex * step, end + endIndex * step];
        const sharpness = getSharpness(samples, candidate, binCount);
        if (sharpness > maxSharpness) [slopes, maxSharpness] = [candidate, sharpness];
        yield searchIndex / SEARCHES.length;
      }
    }
  }
  const minSharpness = MIN_SHARPNESS_GAIN * getSharpness(points, NO_SLOPES, MAX_BIN_COUNT);
  return getSharpness(points, slopes, MAX_BIN_COUNT) > minSharpness ? slopes : NO_SLOPES;
}

function* measureSlopes(image: PlanImage, scansColumns: boolean): Task<Slopes> {
  const points = yield* runSubtask(findEdgePoints(image, scansColumns), 0, 0.2);
  return yield* runSubtask(fitSlopes(points), 0.2, 1);
}

/**
 * Returns the quadrilateral whose sides follow the nearly horizontal and vertical lines of a rotated or tilted picture,
 * clockwise from the top left. Returns null for a straight picture.
 */
export function* measureSkew(image: PlanImage): Task<Point[] | null> {
  const rowSlopes = yield* runSubtask(measureSlopes(image, true), 0, 0.5);
  const columnSlopes = yield* runSubtask(measureSlopes(image, false), 0.5, 1);
  if (rowSlopes === NO_SLOPES && columnSlopes === NO_SLOPES) return null;

  function intersectSides(column: 0 | 1, row: 0 | 1): Point {
    const [rowSlope, columnSlope] = [rowSlopes[row], columnSlopes[column]];
    const run = (column - 0.5 + columnSlope * (row - 0.5)) / (1 - rowSlope * columnSlope);
    return [0.5 + run, row + rowSlope * run];
  }
  return [intersectSides(0, 0), intersectSides(1, 0), intersectSides(1, 1), intersectSides(0, 1)];
}
