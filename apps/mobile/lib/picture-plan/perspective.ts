import {
  clampValue,
  getCrossProduct,
  getDirection,
  getPolygonArea,
  getPolygonEdges,
  type Point,
  subtractVectors,
} from '@atrio/engine';

import type { PixelSize } from '../services/imagePicker';

/** Four pixel positions, clockwise from the top left. */
export type Quad = Point[];

/** A 3 × 3 matrix of homogeneous coordinates, row by row. */
type Matrix = number[];

export const UNIT_SIZE: PixelSize = { width: 1, height: 1 };

/** Relative to the picture's diagonal. `typical` is a phone's main camera. */
const FOCAL_LENGTHS = { min: 0.4, typical: 0.62, max: 2 };
/** The focal length follows from a quad only if both pairs of its sides converge by this fraction. */
const MIN_CONVERGENCE = 0.05;
/** The least distance between a corner and the sides that do not meet it, relative to the picture's shorter side. */
const MIN_CROP_RATIO = 0.05;

export function getFullQuad({ width, height }: PixelSize): Quad {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

/** Returns `quad` on the picture's pixels, or null if that is too small, twisted or concave. */
export function constrainQuad(quad: Quad, { width, height }: PixelSize): Quad | null {
  const corners = quad.map(([x, y]): Point => [
    clampValue(Math.round(x), 0, width),
    clampValue(Math.round(y), 0, height),
  ]);
  const distances = getPolygonEdges(corners).flatMap(([start, end], index) =>
    [2, 3].map((step) =>
      getCrossProduct(getDirection(start, end), subtractVectors(corners[(index + step) % 4], start)),
    ),
  );
  return Math.min(...distances) >= MIN_CROP_RATIO * Math.min(width, height) ? corners : null;
}

/** Returns the projection of the unit square onto `quad`. */
function getHomography([topLeft, topRight, bottomRight, bottomLeft]: Quad): Matrix {
  const rightSide = subtractVectors(topRight, bottomRight);
  const bottomSide = subtractVectors(bottomLeft, bottomRight);
  const deviation = subtractVectors(subtractVectors(topLeft, topRight), bottomSide);
  const determinant = getCrossProduct(rightSide, bottomSide);
  const depthX = getCrossProduct(deviation, bottomSide) / determinant;
  const depthY = getCrossProduct(rightSide, deviation) / determinant;
  const getRow = (axis: 0 | 1): number[] => [
    topRight[axis] * (1 + depthX) - topLeft[axis],
    bottomLeft[axis] * (1 + depthY) - topLeft[axis],
    topLeft[axis],
  ];
  return [...getRow(0), ...getRow(1), depthX, depthY, 1];
}

function applyMatrix([a, b, c, d, e, f, g, h, i]: Matrix, [x, y]: Point): Point {
  const depth = g * x + h * y + i;
  return [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth];
}

/** Returns the pixel that shows the point at `fractions` of the width and height of the rectangle in `quad`. */
export function getQuadPoint(quad: Quad, fractions: Point): Point {
  return applyMatrix(getHomography(quad), fractions);
}

/** Returns the matrix that maps `quad` to a rectangle of `size` at the origin. */
export function getRectifyingMatrix(quad: Quad, { width, height }: PixelSize): Matrix {
  const [a, b, c, d, e, f, g, h] = getHomography(quad);
  const adjugateRows = [
    [e - f * h, c * h - b, b * f - c * e],
    [f * g - d, a - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugateRows[0][0] + b * adjugateRows[1][0] + c * adjugateRows[2][0];
  return [width, height, 1].flatMap((factor, row) =>
    adjugateRows[row].map((value) => (value * factor) / determinant),
  );
}

/** The inverse of `getQuadPoint`. */
export function getQuadFractions(quad: Quad, pixel: Point): Point {
  return applyMatrix(getRectifyingMatrix(quad, UNIT_SIZE), pixel);
}

/**
 * Returns a size with the pixel count of `quad` and the true proportions of the rectangle that it shows. A tilted camera
 * shortens one direction, so the lengths of the sides in the picture would distort the plan.
 */
export function getRectifiedSize(quad: Quad, { width, height }: PixelSize): PixelSize {
  const diagonal = Math.hypot(width, height);
  const [a, b, , d, e, , g, h] = getHomography(
    quad.map(([x, y]) => [(x - width / 2) / diagonal, (y - height / 2) / diagonal]),
  );
  // At this focal length, the rectangle's sides are perpendicular in space.
  const solvedLength = Math.sqrt(-(a * b + d * e) / (g * h));
  const isSolved =
    Math.min(Math.abs(g), Math.abs(h)) >= MIN_CONVERGENCE &&
    solvedLength >= FOCAL_LENGTHS.min &&
    solvedLength <= FOCAL_LENGTHS.max;
  const focalLength = isSolved ? solvedLength : FOCAL_LENGTHS.typical;
  const aspectRatio = Math.hypot(a, d, focalLength * g) / Math.hypot(b, e, focalLength * h);
  const rectifiedHeight = Math.sqrt(getPolygonArea(quad) / aspectRatio);
  return { width: aspectRatio * rectifiedHeight, height: rectifiedHeight };
}

/** Returns whole numbers with the proportions of `size`, whose product is about `maxPixelCount` at most. */
export function limitPixelCount({ width, height }: PixelSize, maxPixelCount: number): PixelSize {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
