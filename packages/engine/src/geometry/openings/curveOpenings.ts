import { getArcDistance, getArcLength, type Arc } from '../../foundation/math/arc';
import { findMinimum } from '../../foundation/math/collections';
import {
  createCenteredInterval,
  getIntervalLength,
  isInInterval,
  subtractIntervals,
  type Interval,
} from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, interpolateValue, roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { MIN_CHORD_ARC_LENGTH } from '../walls/arcWalls';
import { getWallEnd, getWallLength, getWallStart } from '../walls/wallAxis';
import type { WallCurve } from '../walls/wallCurves';

// A slot is the interval of an arc whose chord holds one opening between two jambs.

const MIN_JAMB_WIDTH = 0.05;

/** Returns the length of chord on each side of an opening, which the miter with the next chord needs. */
export function getJambWidth({ thickness }: Wall): number {
  return Math.max(MIN_JAMB_WIDTH, thickness / 4);
}

/** Returns the length of arc over a chord, which is infinite if `chordLength` exceeds the diameter. */
function getSubtendedLength({ radius }: Arc, chordLength: number): number {
  const sine = chordLength / 2 / radius;
  return sine < 1 ? 2 * radius * Math.asin(sine) : Infinity;
}

/** Returns the length of the slot for an opening of `width`, which is infinite if it exceeds the diameter. */
export function getSlotLength(arc: Arc, wall: Wall, width: number): number {
  return getSubtendedLength(arc, width + 2 * getJambWidth(wall));
}

export function getChordInterval(arc: Arc, chord: Wall): Interval {
  return { start: getArcDistance(arc, getWallStart(chord)), end: getArcDistance(arc, getWallEnd(chord)) };
}

/** Returns the slot that `opening` needs. Until its curve is synchronized, an opening can extend past `chord`. */
export function getOpeningSlot(arc: Arc, chord: Wall, { offset, width }: Opening): Interval {
  const interval = getChordInterval(arc, chord);
  const start = interpolateValue(
    interval.start,
    interval.end,
    (offset - getJambWidth(chord)) / getWallLength(chord),
  );
  return { start, end: start + getSlotLength(arc, chord, width) };
}

/** The inverse of `getOpeningSlot`. */
export function getSlotPosition(
  { arc, chords }: WallCurve,
  slot: Interval,
): Pick<Opening, 'wallId' | 'offset'> {
  const chord =
    chords.find((candidate) => getChordInterval(arc, candidate).end > slot.start + TOLERANCE) ?? chords[0];
  const interval = getChordInterval(arc, chord);
  const ratio = (slot.start - interval.start) / getIntervalLength(interval);
  return { wallId: chord.id, offset: roundCoordinate(ratio * getWallLength(chord) + getJambWidth(chord)) };
}

/** Returns the slot nearest to `centerDistance` that leaves a chord between itself, `obstacles` and the ends of `arc`. */
export function findFreeSlot(
  arc: Arc,
  centerDistance: number,
  slotLength: number,
  obstacles: readonly Interval[],
): Interval | undefined {
  const gap = MIN_CHORD_ARC_LENGTH;
  const centers = subtractIntervals(
    { start: gap, end: getArcLength(arc) - gap },
    obstacles.map(({ start, end }) => ({ start: start - gap, end: end + gap })),
  )
    .filter((interval) => getIntervalLength(interval) >= slotLength - TOLERANCE)
    .map(({ start, end }) => clampValue(centerDistance, start + slotLength / 2, end - slotLength / 2));
  const center = findMinimum(centers, (candidate) => Math.abs(candidate - centerDistance));
  return center === undefined ? undefined : createCenteredInterval(center, slotLength);
}

/**
 * Returns the slots of `openings` that must keep their positions. Overlapping openings share a slot, and a gap that is
 * too short for a chord becomes part of the jambs beside it.
 */
export function getFixedSlots(
  arc: Arc,
  wall: Wall,
  openings: readonly { center: Point; width: number }[],
): Interval[] {
  const extent = { start: 0, end: getArcLength(arc) };
  const gaps = subtractIntervals(
    extent,
    openings.flatMap(({ center, width }) => {
      const distance = getArcDistance(arc, center);
      return isInInterval(distance, extent)
        ? createCenteredInterval(distance, getSubtendedLength(arc, width))
        : [];
    }),
  );
  const spans = subtractIntervals(extent, gaps).filter(
    (span) => getIntervalLength(span) >= MIN_CHORD_ARC_LENGTH,
  );
  const getMargin = (gapLength: number, jambCount: number): number =>
    gapLength < jambCount * getJambWidth(wall) + MIN_CHORD_ARC_LENGTH
      ? gapLength / jambCount
      : getJambWidth(wall);
  return spans.map(({ start, end }, index) => ({
    start: start - (index === 0 ? getMargin(start, 1) : getMargin(start - spans[index - 1].end, 2)),
    end:
      end +
      (index === spans.length - 1
        ? getMargin(extent.end - end, 1)
        : getMargin(spans[index + 1].start - end, 2)),
  }));
}
