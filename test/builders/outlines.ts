import {
  createRectangle,
  getUnitVector,
  type Point,
  removeCollinearPoints,
  rotatePoint,
  scaleVector,
  unionShapes,
} from '@atrio/engine';
import fc from 'fast-check';

export function buildRectangleOutline(minX: number, minY: number, maxX: number, maxY: number): Point[] {
  return createRectangle([(minX + maxX) / 2, (minY + maxY) / 2], maxX - minX, maxY - minY);
}

function joinWings(...wings: Point[][]): Point[] {
  return removeCollinearPoints(unionShapes(wings)[0].polygon);
}

function buildRadialOutline(radii: number[]): Point[] {
  return radii.map((radius, index) => scaleVector(getUnitVector((360 * index) / radii.length), radius));
}

/** Returns a bar with `wingCount` wings on one side, which has four corners for each wing. */
export function buildCombOutline(wingCount: number): Point[] {
  const wings = Array.from({ length: wingCount }, (_, index) =>
    buildRectangleOutline(8 * index, 0, 8 * index + 4, 11),
  );
  return joinWings(buildRectangleOutline(0, 0, 8 * wingCount - 4, 5), ...wings);
}

export const OUTLINES = {
  rectangle: buildRectangleOutline(0, 0, 12, 7),
  L: joinWings(buildRectangleOutline(0, 0, 10, 4), buildRectangleOutline(0, 0, 5, 9)),
  T: joinWings(buildRectangleOutline(0, 0, 12, 4), buildRectangleOutline(4, 0, 8, 10)),
  U: joinWings(
    buildRectangleOutline(0, 0, 12, 4),
    buildRectangleOutline(0, 0, 4, 10),
    buildRectangleOutline(8, 0, 12, 10),
  ),
  H: joinWings(
    buildRectangleOutline(0, 4, 12, 8),
    buildRectangleOutline(0, 0, 4, 12),
    buildRectangleOutline(8, 0, 12, 12),
  ),
  cross: joinWings(buildRectangleOutline(0, 4, 12, 8), buildRectangleOutline(4, 0, 8, 12)),
  angled: joinWings(buildRectangleOutline(0, 0, 10, 6), createRectangle([10, 6], 9, 4, 45)),
  tower: buildRadialOutline(Array(24).fill(4)),
};

export const SELF_CROSSING_OUTLINE: Point[] = [
  [0, 0],
  [6, 4],
  [6, 0],
  [0, 4],
];

const wingArbitrary = fc
  .tuple(fc.nat(8), fc.nat(8), fc.integer({ min: 2, max: 7 }), fc.integer({ min: 2, max: 7 }))
  .map(([x, y, width, depth]) =>
    buildRectangleOutline(2 * x, 2 * y, 2 * (x + width) + 1, 2 * (y + depth) + 1),
  );

/** Right-angled outlines, whose equal wings cause simultaneous skeleton events, and irregular radial ones. */
export const outlineArbitrary = fc
  .tuple(
    fc.oneof(
      fc.array(wingArbitrary, { minLength: 1, maxLength: 5 }).map((wings) => joinWings(...wings)),
      fc.array(fc.integer({ min: 4, max: 10 }), { minLength: 3, maxLength: 14 }).map(buildRadialOutline),
    ),
    fc.constantFrom(0, 0, 15, 30, 45, 73),
  )
  .map(([outline, rotation]) => outline.map((point) => rotatePoint(point, rotation)));
