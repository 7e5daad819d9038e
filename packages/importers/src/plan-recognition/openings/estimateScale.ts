import { sumBy } from '@atrio/engine';

import { getWeightedQuantile } from '../math/statistics';
import type { OpeningCandidate } from './detectedOpening';

/** In meters. */
const TYPICAL_DOOR_WIDTH = 0.75;
const MAIN_THICKNESS = { min: 0.07, typical: 0.23, max: 0.55 };
/** A blank gap between two jambs is weaker evidence of a door than any symbol. */
const DOORWAY_SCORE = 0.7;
/** In pixels. Doors that are narrower in total are more likely flaws in a blurred wall. */
const MIN_TOTAL_DOOR_WIDTH = 24;

function getSingleDoorScore({ symbol, lineCount, cornerCount, isOblique }: OpeningCandidate): number {
  if (isOblique || lineCount > 2 || cornerCount < 2) return 0;
  if (symbol) return symbol.leafCount === 1 ? (symbol.score * cornerCount) / 4 : 0;
  return cornerCount === 4 && lineCount < 2 ? DOORWAY_SCORE : 0;
}

/** Returns the pixels per meter at which single doors, or else the walls, have their typical size. */
export function estimateScale(candidates: OpeningCandidate[], mainThickness: number): number {
  const scales = candidates
    // Cupboard doors are many and narrow, so wider doors weigh more.
    .map((candidate) => ({
      value: candidate.length / TYPICAL_DOOR_WIDTH,
      weight: candidate.length ** 0.5 * getSingleDoorScore(candidate) ** 2,
    }))
    .filter(
      ({ value, weight }) =>
        weight > 0 &&
        mainThickness / value >= MAIN_THICKNESS.min &&
        mainThickness / value <= MAIN_THICKNESS.max,
    );
  const totalWidth = TYPICAL_DOOR_WIDTH * sumBy(scales, ({ value }) => value);
  return totalWidth >= MIN_TOTAL_DOOR_WIDTH
    ? getWeightedQuantile(scales, 0.5)
    : mainThickness / MAIN_THICKNESS.typical;
}
