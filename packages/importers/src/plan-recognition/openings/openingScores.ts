import { isInInterval } from '@atrio/engine';

import type { OpeningCandidate } from './detectedOpening';
import { LEAF_SCORE } from './doorSymbols';

// Each score sums the evidence for one kind of opening, and is positive if that evidence suffices.
const CORNER_WEIGHT = 0.7;
const THRESHOLD_LINE_WEIGHT = 0.3;
const ROOM_DOOR_WEIGHT = 0.3;
const OBLIQUE_PENALTY = 2;
const DOOR_BIAS = -2.5;
const GLAZING_BIAS = -3.6;
const MAX_COUNTED_LINE_COUNT = 3;
/** Per meter of width. */
const GLAZING_WIDTH_PENALTY = 0.05;
const LEAF_WIDTH_PENALTY = 0.5;
/** A fixture below a window often resembles a leaf or an arc, but rarely both. */
const MIN_GLAZED_DOOR_SCORE = 2.5;
/** Low enough for any symbol to take precedence. */
const DOORWAY_SCORE = 0.05;

/** In meters. */
const DOOR_WIDTHS = { start: 0.33, end: 3.6 };
const ROOM_DOOR_WIDTHS = { start: 0.58, end: 1 };
export const MAX_OBLIQUE_WIDTH = 1.2;
const MAX_THICKNESS = 0.75;
const DOUBLE_DOOR_WIDTH = 1.5;
const LEAF_WIDTHS = { start: 0.22, end: 1.35 };
const DOORWAY_WIDTHS = { start: 0.5, end: 1.05 };

export function scoreDoor(
  { symbol, length, lineCount, cornerCount, isOblique }: OpeningCandidate,
  pixelsPerMeter: number,
): number {
  const width = length / pixelsPerMeter;
  if (!symbol || !isInInterval(width, DOOR_WIDTHS) || !isInInterval(width / symbol.leafCount, LEAF_WIDTHS))
    return -Infinity;
  const isRoomDoor = symbol.leafCount === 1 && isInInterval(width, ROOM_DOOR_WIDTHS);
  if (isOblique && width > MAX_OBLIQUE_WIDTH) return -Infinity;
  const hasArc = symbol.score > LEAF_SCORE;
  if (lineCount > 1 && symbol.score < MIN_GLAZED_DOOR_SCORE) return -Infinity;
  return (
    DOOR_BIAS +
    symbol.score +
    CORNER_WEIGHT * cornerCount +
    (lineCount === 1 ? THRESHOLD_LINE_WEIGHT : 0) -
    (isOblique ? OBLIQUE_PENALTY : 0) -
    (hasArc ? 0 : LEAF_WIDTH_PENALTY * Math.max(0, width - DOUBLE_DOOR_WIDTH)) +
    (isRoomDoor ? ROOM_DOOR_WEIGHT : 0)
  );
}

function scoreGlazing(
  { lineCount, cornerCount, isOblique, length }: OpeningCandidate,
  pixelsPerMeter: number,
): number {
  return (
    GLAZING_BIAS +
    Math.min(MAX_COUNTED_LINE_COUNT, lineCount) +
    CORNER_WEIGHT * cornerCount -
    (isOblique ? OBLIQUE_PENALTY : 0) -
    (GLAZING_WIDTH_PENALTY * length) / pixelsPerMeter
  );
}

function scoreDoorway({ cornerCount, isOblique, length }: OpeningCandidate, pixelsPerMeter: number): number {
  return cornerCount >= 4 && !isOblique && isInInterval(length / pixelsPerMeter, DOORWAY_WIDTHS)
    ? DOORWAY_SCORE
    : -Infinity;
}

export function scoreOpening(candidate: OpeningCandidate, pixelsPerMeter: number): number {
  if (candidate.thickness > MAX_THICKNESS * pixelsPerMeter) return -Infinity;
  return Math.max(
    scoreDoor(candidate, pixelsPerMeter),
    scoreGlazing(candidate, pixelsPerMeter),
    scoreDoorway(candidate, pixelsPerMeter),
  );
}
