import {
  MAX_WALL_THICKNESS,
  MIN_WALL_LENGTH,
  MIN_WALL_THICKNESS,
  divideInterval,
  splitInterval,
} from '@atrio/engine';

import type { Stage } from '../math/stage';
import { getStripRange, sliceStrip, type Strip } from '../math/strip';
import { closeCracks, findSteps } from './closeCracks';
import { joinStrips } from './joinStrips';
import { mergeStrips, separateStrips, trimOverlaps } from './mergeStrips';

/** Returns `strip` as layers whose thicknesses a wall may have. */
function limitThickness(strip: Strip, pixelsPerMeter: number): Strip[] {
  const { across } = getStripRange({
    ...strip,
    thickness: Math.max(strip.thickness, MIN_WALL_THICKNESS * pixelsPerMeter),
  });
  return splitInterval(across, divideInterval(across, MAX_WALL_THICKNESS * pixelsPerMeter)).map((layer) =>
    sliceStrip(strip, { across: layer }),
  );
}

/** Turns overlapping pieces into few walls that meet at their center lines and do not run inside each other. */
export function* assembleWalls(pieces: Strip[], pixelsPerMeter: number): Stage<Strip[]> {
  const merged = yield* mergeStrips(pieces, pixelsPerMeter);
  const steps = yield* findSteps(merged, pixelsPerMeter);
  const separated = yield* separateStrips([...merged, ...steps], pixelsPerMeter);
  const joined = yield* joinStrips(yield* closeCracks(separated, pixelsPerMeter));
  const trimmed = yield* trimOverlaps(joined, pixelsPerMeter);
  return trimmed
    .filter(({ length }) => length > MIN_WALL_LENGTH * pixelsPerMeter)
    .flatMap((strip) => limitThickness(strip, pixelsPerMeter));
}
