import { getIntervalLength, subtractIntervals, type Interval } from '../../../foundation/math/interval';
import { sumBy, TOLERANCE } from '../../../foundation/math/scalar';
import { getDistance } from '../../../foundation/math/vector';
import { applyPose, getPosition, isInSpace, overlapsAny } from '../../../geometry/objects/volume';
import { doesPieceFit } from '../groupFit';
import { createFrontClearance, createPieceAgainstWall } from '../pieces';
import type { RoomLayout } from '../roomLayout';
import { isAtAngle, type RoomSide } from '../roomShell';

/** A stretch of wall for base units, measured from the left end of `side`. */
export interface CounterRun extends Interval {
  side: RoomSide;
}

/** One run, or two from left to right with a corner unit between them. */
export type CounterPlan = CounterRun[];

export const CORNER_UNIT_SIZE = 0.9;
export const UNIT_WIDTH = 0.6;
export const AISLE_WIDTH = 0.8;
const PROBE_WIDTH = 0.1;
const MAX_PROBE_COUNT = 120;
const MAX_STRAIGHT_LENGTH = 5.4;
/** Of one run of an L, without the corner unit. */
const MAX_LEG_LENGTH = 3;
/** Meters of counter that a kitchen needs for each m² of floor. More than that is no advantage. */
const COUNTER_LENGTH_PER_AREA = 0.5;
const MIN_USEFUL_LENGTH = 4.2;
/** A run under a window counts as this much longer. */
const WINDOW_BONUS = 0.8;
const MAX_RANDOM_BONUS = 0.3;

/** Returns the stretches of `side` that have space for a base unit and an aisle. */
function getFreeRuns(layout: RoomLayout, side: RoomSide): CounterRun[] {
  const probeCount = Math.min(MAX_PROBE_COUNT, Math.ceil(side.length / PROBE_WIDTH));
  const width = side.length / probeCount;
  const blockedRanges = Array.from({ length: probeCount }, (_, index) => ({
    start: index * width,
    end: (index + 1) * width,
  })).filter(({ start }) => {
    const probe = applyPose(
      createPieceAgainstWall('kitchen-hob-oven', { x: start + width / 2, width }),
      side,
    );
    return (
      !doesPieceFit(layout, probe) || !isInSpace(createFrontClearance(probe, AISLE_WIDTH), layout.floorSpace)
    );
  });
  return subtractIntervals({ start: 0, end: side.length }, blockedRanges).map((range) => ({
    ...range,
    side,
  }));
}

function formsCorner(left: CounterRun, right: CounterRun): boolean {
  const leftEnd = getPosition(applyPose({ x: left.end, y: 0, rotation: 0 }, left.side));
  const isRightAngle = isAtAngle(left.side, right.side, 90);
  return isRightAngle && right.start === 0 && getDistance(leftEnd, getPosition(right.side)) < TOLERANCE;
}

function createCornerPlan(left: CounterRun, right: CounterRun): CounterPlan {
  const leftEnd = left.end - CORNER_UNIT_SIZE;
  return [
    { side: left.side, start: Math.max(left.start, leftEnd - MAX_LEG_LENGTH), end: leftEnd },
    {
      side: right.side,
      start: CORNER_UNIT_SIZE,
      end: Math.min(right.end, CORNER_UNIT_SIZE + MAX_LEG_LENGTH),
    },
  ];
}

/** Shortens a long run towards the end that is in a corner. */
function createStraightPlan(run: CounterRun): CounterPlan {
  const length = Math.min(getIntervalLength(run), MAX_STRAIGHT_LENGTH);
  return [run.start === 0 ? { ...run, end: length } : { ...run, start: run.end - length }];
}

function isUnderWindow({ windows }: RoomLayout, run: CounterRun): boolean {
  const wallUnits = createPieceAgainstWall('kitchen-wall', {
    x: (run.start + run.end) / 2,
    width: getIntervalLength(run),
  });
  return overlapsAny(applyPose(wallUnits, run.side), windows);
}

/** Returns the straight and L-shaped counters that the room has walls for, best first. */
export function getCounterPlans(layout: RoomLayout): CounterPlan[] {
  const runs = layout.sides.flatMap((side) => getFreeRuns(layout, side));
  const cornerPlans = runs.flatMap((left) =>
    runs.filter((right) => formsCorner(left, right)).map((right) => createCornerPlan(left, right)),
  );
  const usefulLength = Math.max(MIN_USEFUL_LENGTH, layout.floorArea * COUNTER_LENGTH_PER_AREA);
  const getScore = (plan: CounterPlan): number =>
    Math.min(usefulLength, sumBy(plan, getIntervalLength) + (plan.length - 1) * CORNER_UNIT_SIZE) +
    (plan.some((run) => isUnderWindow(layout, run)) ? WINDOW_BONUS : 0) +
    layout.random(0, MAX_RANDOM_BONUS);
  return [...cornerPlans, ...runs.map(createStraightPlan)]
    .filter((plan) => plan.every((run) => getIntervalLength(run) >= UNIT_WIDTH - TOLERANCE))
    .map((plan) => ({ plan, score: getScore(plan) }))
    .sort((a, b) => b.score - a.score)
    .map(({ plan }) => plan);
}
