import {
  createRectangle,
  findMinimum,
  flatMapInSteps,
  getDistance,
  getDotProduct,
  getLeftNormal,
  getUnitVector,
  getVectorAngle,
  interpolatePoint,
  offsetPoint,
  scaleVector,
  type Task,
} from '@atrio/engine';

import type { SymbolOptions } from '../plan/planOptions';
import { createLine } from '../primitives/annotations';
import { getReadableAngle } from '../primitives/expandDimension';
import type { DimensionPrimitive, PolylinePrimitive } from '../primitives/primitive';
import { drawChain, getTicks, type InsideChain, projectOnChain } from './chain';
import { type FigureLayout, OBSTACLE_COSTS } from './figureLayout';
import { addDimensionLines } from './placeFigures';

type ChainPrimitive = DimensionPrimitive | PolylinePrimitive;

/** Size of the figures among the walls, relative to `textSize`. */
export const INSIDE_FIGURE_RATIO = 0.8;

// Lengths are multiples of the size of a figure.
const LINE_OFFSETS: Record<InsideChain['side'], number[]> = {
  center: [0],
  left: [1.3, 2.9],
  right: [-1.3, -2.9],
  either: [1.3, -1.3, 2.9, -2.9, 4.5, -4.5],
};
const LINE_CLEARANCE = 1;
/** The ends of a chain touch walls, so only this fraction of it must be clear. */
const CLEAR_LENGTH_RATIO = 0.9;

/** Returns the offset at which the line of `chain` is clearest of walls and other lines, and then nearest. */
function findLineOffset(chain: InsideChain, layout: FigureLayout, figureSize: number): number {
  const ticks = getTicks(chain);
  const [start, end] = [ticks[0], ticks[ticks.length - 1]];
  const offsets = LINE_OFFSETS[chain.side];
  const bestOffset = findMinimum(offsets, (offset) => {
    const strip = createRectangle(
      offsetPoint(interpolatePoint(start, end, 0.5), getLeftNormal(chain.direction), offset * figureSize),
      CLEAR_LENGTH_RATIO * getDistance(start, end),
      2 * LINE_CLEARANCE * figureSize,
      getVectorAngle(chain.direction),
    );
    return layout.getCost(strip) + Math.abs(offset);
  });
  return (bestOffset ?? offsets[0]) * figureSize;
}

/** Turns a centered chain to the direction in which its figures read, which puts them above its line. */
function orientChain(chain: InsideChain): InsideChain {
  const isReversed = getDotProduct(getUnitVector(getReadableAngle(chain.direction)), chain.direction) < 0;
  return chain.side === 'center' && isReversed
    ? { ...chain, direction: scaleVector(chain.direction, -1) }
    : chain;
}

function drawInsideChain(
  chain: InsideChain,
  layout: FigureLayout,
  { displayFormat, textSize }: SymbolOptions,
): ChainPrimitive[] {
  const figureSize = INSIDE_FIGURE_RATIO * textSize;
  const offset = findLineOffset(chain, layout, figureSize);
  const dimensions = drawChain(chain, offset, displayFormat, figureSize);
  if (dimensions.length === 0) return [];
  const extensionLines = chain.points
    .map((point) => [
      point,
      offsetPoint(projectOnChain(point, chain), getLeftNormal(chain.direction), offset),
    ])
    .filter(([point, tick]) => getDistance(point, tick) > figureSize);
  addDimensionLines(dimensions, layout);
  extensionLines.forEach((line) => layout.addObstacle(line, OBSTACLE_COSTS.symbol));
  return [
    ...dimensions,
    ...extensionLines.map((line): PolylinePrimitive => ({
      ...createLine(line, 'hairline'),
      layer: 'dimensions',
    })),
  ];
}

/** Returns the dimensions and the extension lines of `chains`, and adds them to `layout`. The figures are not placed yet. */
export function drawInsideChains(
  chains: InsideChain[],
  layout: FigureLayout,
  options: SymbolOptions,
): Task<ChainPrimitive[]> {
  const leastFlexibleFirst = [...chains].sort(
    (a, b) => LINE_OFFSETS[a.side].length - LINE_OFFSETS[b.side].length,
  );
  return flatMapInSteps(leastFlexibleFirst, (chain) => drawInsideChain(orientChain(chain), layout, options));
}
