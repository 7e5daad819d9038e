import { getBoundsCorners, getUnitVector, offsetPoint, roundPoint, type Point } from '@atrio/engine';

export type Range = readonly [min: number, max: number];

/** A rectangle given by its `x` and `y` ranges, or any `polygon`. */
export type Area = { x: Range; y: Range; polygon?: never } | { polygon: Point[]; x?: never; y?: never };

/** Every combination of the `x` and `y` values, or a list of `points`. */
export type Positions =
  | { x: number | readonly number[]; y: number | readonly number[]; points?: never }
  | { points: Point[]; x?: never; y?: never };

/** Splits `input` into the outline of its area and its other fields. */
export function extractOutline<Input extends Area>(input: Input): [Point[], Omit<Input, keyof Area>] {
  const { x, y, polygon = [], ...fields } = input;
  return [x && y ? getBoundsCorners({ minX: x[0], maxX: x[1], minY: y[0], maxY: y[1] }) : polygon, fields];
}

/** Splits `input` into its positions and its other fields. */
export function extractPoints<Input extends Positions>(
  input: Input,
): [Point[], Omit<Input, keyof Positions>] {
  const { x = [], y = [], points, ...fields } = input;
  const [columns, rows] = [x, y].map((values) => (typeof values === 'number' ? [values] : values));
  return [points ?? rows.flatMap((row) => columns.map((column): Point => [column, row])), fields];
}

/** Returns `count` equally spaced values that include `from` and `to`. */
export function spaceEvenly({ from, to, count }: { from: number; to: number; count: number }): number[] {
  return Array.from({ length: count }, (_, index) => from + ((to - from) * index) / (count - 1));
}

interface RegularPolygon {
  center: Point;
  radius: number;
  cornerCount: number;
  /** Direction of the first corner, in degrees from +x. */
  startAngle?: number;
}

export function createRegularPolygon({
  center,
  radius,
  cornerCount,
  startAngle = 0,
}: RegularPolygon): Point[] {
  return Array.from({ length: cornerCount }, (_, index) =>
    roundPoint(offsetPoint(center, getUnitVector(startAngle + (360 * index) / cornerCount), radius)),
  );
}
