import { type Bounds, getBoundsCorners, getDimensionLine, getDistance, type Task } from '@atrio/engine';

import { getDimensionLeader, getDimensionText, TEXT_OFFSET } from '../primitives/expandDimension';
import { measureText } from '../primitives/measureText';
import type { DimensionPrimitive } from '../primitives/primitive';
import { FigureLayout, getTextOutline, OBSTACLE_COSTS } from './figureLayout';

/** A position of a figure, in multiples of its font size: along its line from the middle, and across it. */
interface FigurePosition {
  shift: number;
  lift: number;
  penalty: number;
}

/** Between a tick and a figure beside it, as a multiple of the font size. */
const TICK_GAP = 0.45;
/** Fractions of the free length on each side of a figure by which it slides between its ticks. */
const SLIDE_RATIOS = [0.3, 0.6, 0.95];
const PENALTIES = { slide: 0.5, otherSide: 0.6, beyondTick: 0.8, leader: 2.5, leaderLength: 0.5 };
const LEADER_LIFTS = [2, 3.2, 4.4, 5.6, 7, 9];
const LEADER_SHIFTS = [0, 1.2, -1.2, 2.4, -2.4, 3.6, -3.6, 5, -5, 7, -7];
const LEADER_POSITIONS = LEADER_LIFTS.flatMap((lift) => [lift, -lift])
  .flatMap((lift) =>
    LEADER_SHIFTS.map((shift) => ({
      shift,
      lift,
      penalty: PENALTIES.leader + PENALTIES.leaderLength * Math.hypot(shift, lift),
    })),
  )
  .sort((a, b) => a.penalty - b.penalty);

/** Returns the positions along the line. Only a figure that is too long for its dimension may lie beyond a tick. */
function getLinePositions({ start, end, text, textSize }: DimensionPrimitive): FigurePosition[] {
  const length = getDistance(start, end) / textSize;
  const width = measureText(text, 1);
  const slack = (length - width) / 2 - TICK_GAP;
  const shifts =
    slack > 0
      ? SLIDE_RATIOS.map((ratio) => ({ shift: ratio * slack, penalty: ratio * PENALTIES.slide }))
      : [{ shift: (length + width) / 2 + TICK_GAP, penalty: PENALTIES.beyondTick }];
  return [
    { shift: 0, penalty: 0 },
    ...shifts,
    ...shifts.map(({ shift, penalty }) => ({ shift: -shift, penalty })),
  ]
    .flatMap(({ shift, penalty }) => [
      { shift, lift: TEXT_OFFSET, penalty },
      { shift, lift: -TEXT_OFFSET, penalty: penalty + PENALTIES.otherSide },
    ])
    .sort((a, b) => a.penalty - b.penalty);
}

function placeFigure(dimension: DimensionPrimitive, layout: FigureLayout): DimensionPrimitive {
  const { start, end, offset, textSize } = dimension;
  const moveFigure = ({ shift, lift }: FigurePosition): DimensionPrimitive => ({
    ...dimension,
    textPositionRatio: 0.5 + (shift * textSize) / getDistance(start, end),
    textOffset: offset < 0 ? -lift : lift,
  });
  const position = layout.placeBest(getLinePositions(dimension).concat(LEADER_POSITIONS), (candidate) =>
    getTextOutline(getDimensionText(moveFigure(candidate))),
  );
  if (!position) return { ...dimension, text: '' };
  const placed = moveFigure(position);
  const leader = getDimensionLeader(placed);
  if (leader) layout.addObstacle(leader, OBSTACLE_COSTS.line);
  return placed;
}

/** Makes later figures avoid the lines of `dimensions`. */
export function addDimensionLines(dimensions: DimensionPrimitive[], layout: FigureLayout): void {
  for (const dimension of dimensions) {
    const { offset, textSize } = dimension;
    const ticks = getDimensionLine(dimension);
    layout.addObstacle([...ticks], OBSTACLE_COSTS.line);
    if (offset === 0) continue;
    const extensionEnds = getDimensionLine({ ...dimension, offset: offset - Math.sign(offset) * textSize });
    ticks.forEach((tick, index) => layout.addObstacle([tick, extensionEnds[index]], OBSTACLE_COSTS.symbol));
  }
}

/**
 * Moves the figure of each of `dimensions` clear of the walls and texts in `layout`, the shortest dimension first.
 * A dimension with no free position within the reach of a leader keeps its ticks and has no text.
 */
export function* placeFigures(
  dimensions: DimensionPrimitive[],
  layout: FigureLayout,
): Task<DimensionPrimitive[]> {
  const lengths = dimensions.map(({ start, end }) => getDistance(start, end));
  const placed = [...dimensions];
  for (const index of [...lengths.keys()].sort((a, b) => lengths[a] - lengths[b])) {
    placed[index] = placeFigure(dimensions[index], layout);
    yield 0;
  }
  return placed;
}

/** Like `placeFigures`, for dimensions whose figures lie inside `limits` and outside `drawingBounds`. */
export function placeFiguresWithin(
  dimensions: DimensionPrimitive[],
  limits: Bounds,
  drawingBounds: Bounds,
): Task<DimensionPrimitive[]> {
  const layout = new FigureLayout(limits);
  layout.addObstacle(getBoundsCorners(drawingBounds));
  addDimensionLines(dimensions, layout);
  return placeFigures(dimensions, layout);
}
