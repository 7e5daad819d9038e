import { getArcLength, getArcPoint, type Arc } from '../../foundation/math/arc';
import { getIntervalLength, subtractIntervals, type Interval } from '../../foundation/math/interval';
import { clampValue, interpolateValue, toRadians } from '../../foundation/math/scalar';
import { createId } from '../../model/schemas/ids';
import { MIN_WALL_LENGTH, type Wall } from '../../model/schemas/wallSchema';
import { createWallAxis } from './wallAxis';

/** The preferred distance between the middle of a chord and its arc. */
const CHORD_DEVIATION = 0.003;
/** A shorter chord has no space for the miter of a corner. */
const MIN_PREFERRED_CHORD_LENGTH = 0.22;
/** The length of arc whose chord is long enough to be a wall at any radius. */
export const MIN_CHORD_ARC_LENGTH = 1.05 * MIN_WALL_LENGTH;
/** At a smaller angle, adjacent chords would count as parallel. */
const MIN_CHORD_ANGLE = toRadians(1.5);
const MAX_CHORD_ANGLE = toRadians(22.5);
const MIN_CHORD_COUNT = 3;
const MAX_CHORD_COUNT = 64;

export function getPreferredChordLength(arc: Arc): number {
  const length = getArcLength(arc);
  const smoothLength = Math.max(
    Math.sqrt(8 * arc.radius * CHORD_DEVIATION),
    MIN_PREFERRED_CHORD_LENGTH,
    arc.radius * MIN_CHORD_ANGLE,
    length / MAX_CHORD_COUNT,
  );
  return Math.min(smoothLength, arc.radius * MAX_CHORD_ANGLE, length / MIN_CHORD_COUNT);
}

/** Returns `wall` as the chord of `arc` between two distances along it. */
export function createChord(wall: Wall, arc: Arc, { start, end }: Interval): Wall {
  return { ...wall, ...createWallAxis(getArcPoint(arc, start), getArcPoint(arc, end)) };
}

/** Divides `interval` of `arc` into equal parts of about the preferred chord length. */
function divideArcInterval(arc: Arc, interval: Interval): Interval[] {
  const length = getIntervalLength(interval);
  const maxCount = Math.max(Math.floor(length / MIN_CHORD_ARC_LENGTH), 1);
  const count = clampValue(Math.round(length / getPreferredChordLength(arc)), 1, maxCount);
  const getDistance = (index: number): number =>
    interpolateValue(interval.start, interval.end, index / count);
  return Array.from({ length: count }, (_, index) => ({
    start: getDistance(index),
    end: getDistance(index + 1),
  }));
}

/** Returns the intervals of all chords of `arc` in order. Each of the disjoint `slots` is one chord. */
export function divideArc(arc: Arc, slots: readonly Interval[]): Interval[] {
  return subtractIntervals({ start: 0, end: getArcLength(arc) }, slots)
    .flatMap((gap) => divideArcInterval(arc, gap))
    .concat(slots)
    .sort((a, b) => a.start - b.start);
}

/** Returns copies of `wall` along `arc`, with a new `arcId`. The first one keeps the id of `wall`. */
export function createArcWalls(wall: Wall, arc: Arc, slots: readonly Interval[] = []): Wall[] {
  const arcId = createId();
  return divideArc(arc, slots).map((interval, index) =>
    createChord({ ...wall, arcId, id: index === 0 ? wall.id : createId() }, arc, interval),
  );
}
