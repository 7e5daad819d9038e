import {
  type DisplayFormat,
  formatLengthInput,
  getDirection,
  getDistance,
  getDotProduct,
  offsetPoint,
  type Point,
  subtractVectors,
} from '@atrio/engine';

import type { DimensionPrimitive } from '../primitives/primitive';

/** Dimensions in a row. They measure along `direction` between the projections of `points`. */
export interface Chain {
  points: Point[];
  direction: Point;
  /** The line that `points` are projected on passes through it. */
  origin: Point;
}

/** A chain among the walls. */
export interface InsideChain extends Chain {
  /** Where the dimension line may lie, relative to the chain's line and its `direction`. */
  side: 'center' | 'left' | 'right' | 'either';
}

/** Positions that differ by less share one tick, in meters. */
export const TICK_TOLERANCE = 0.003;

export function createChain(start: Point, end: Point): Chain {
  return { points: [start, end], direction: getDirection(start, end), origin: start };
}

export function projectOnChain(point: Point, { origin, direction }: Chain): Point {
  return offsetPoint(origin, direction, getDotProduct(subtractVectors(point, origin), direction));
}

/** Returns the distinct projections of the points of `chain`, in its direction. */
export function getTicks(chain: Chain): Point[] {
  const ticks: Point[] = [];
  const projections = chain.points
    .map((point) => projectOnChain(point, chain))
    .sort((a, b) => getDotProduct(subtractVectors(a, b), chain.direction));
  for (const point of projections) {
    if (ticks.length === 0 || getDistance(ticks[ticks.length - 1], point) > TICK_TOLERANCE) ticks.push(point);
  }
  return ticks;
}

/**
 * A metric figure has no unit, and keeps its millimeters so that a chain adds up. Feet are joined to their inches,
 * even to 0", because 3' beside a neighboring 8" would read as one length.
 */
export function formatFigure(meters: number, displayFormat: DisplayFormat): string {
  return formatLengthInput(meters, displayFormat, 'feet').replace(/'$/, `' 0"`).replace("' ", "'-");
}

/** Returns a dimension between each two ticks of `chain`, at `offset` to its left. */
export function drawChain(
  chain: Chain,
  offset: number,
  displayFormat: DisplayFormat,
  figureSize: number,
): DimensionPrimitive[] {
  const ticks = getTicks(chain);
  return ticks.slice(1).map((end, index) => ({
    type: 'dimension',
    layer: 'dimensions',
    start: ticks[index],
    end,
    offset,
    text: formatFigure(getDistance(ticks[index], end), displayFormat),
    textSize: figureSize,
  }));
}
