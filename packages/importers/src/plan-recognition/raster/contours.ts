import type { Point } from '@atrio/engine';
import simplify from 'simplify-js';

import type { Stage } from '../math/stage';
import { createRaster, getPixel, getRuns, type Mask } from './raster';

const POINTS_PER_STEP = 2000;

/** Follows the pixel edges from the top left corner of a run, and marks the run starts that it passes. */
function* traceContour(mask: Mask, [startX, startY]: Point, visited: Mask): Stage<Point[]> {
  const points: Point[] = [[startX, startY]];
  let [x, y, dx, dy] = [startX, startY, 0, 1];
  do {
    if (dy === 1) visited.data[y * mask.width + x] = 1;
    x += dx;
    y += dy;
    points.push([x, y]);
    const isInnerPixelSet = getPixel(mask, x + (dx + dy) / 2, y + (dy - dx) / 2);
    const isOuterPixelSet = getPixel(mask, x + (dx - dy) / 2, y + (dy + dx) / 2);
    if (!isInnerPixelSet) [dx, dy] = [dy, -dx];
    else if (isOuterPixelSet) [dx, dy] = [-dy, dx];
    if (points.length % POINTS_PER_STEP === 0) yield;
  } while (x !== startX || y !== startY || dy !== 1);
  return points;
}

/**
 * Returns the boundaries of `mask` as closed paths of pixel corners, one pixel apart. The set pixels lie on the
 * side opposite to `getLeftNormal` of a path's direction.
 */
export function* traceContours(mask: Mask): Stage<Point[][]> {
  const visited = createRaster(mask);
  const contours: Point[][] = [];
  for (let row = 0; row < mask.height; row++) {
    for (const { start } of getRuns(mask, row)) {
      if (visited.data[row * mask.width + start]) continue;
      contours.push(yield* traceContour(mask, [start, row], visited));
      yield;
    }
  }
  return contours;
}

/** Splits a part of a contour into paths that stay within `tolerance` of a straight line. */
export function splitAtCorners(path: readonly Point[], tolerance: number): Point[][] {
  const vertices: { x: number; y: number; index: number }[] = [];
  path.forEach((point, index) => {
    const previous = path[index - 1];
    const next = path[index + 1];
    const isStraight = previous && next && (previous[0] === next[0] || previous[1] === next[1]);
    if (!isStraight) vertices.push({ x: point[0], y: point[1], index });
  });
  const corners = simplify(vertices, tolerance, true) as typeof vertices;
  return corners.slice(1).map((corner, index) => path.slice(corners[index].index, corner.index + 1));
}
