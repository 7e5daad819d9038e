import { flatMapInSteps } from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { areAligned, doStripsTouch, type Strip, transposeStrip } from '../math/strip';
import type { WallMask } from '../walls/wallMask';
import type { OpeningCandidate } from './detectedOpening';
import { findDoorSymbol } from './doorSymbols';
import { countCorners, findGaps } from './findGaps';
import { countParallelLines } from './parallelLines';

const MIN_LONG_WALL_ASPECT_RATIO = 3;

/** Returns the gaps between `strips`, with the evidence for an opening in each. */
export function* examineGaps(
  strips: Strip[],
  wallMask: WallMask,
  { ink, thinLines }: Drawing,
): Stage<OpeningCandidate[]> {
  const longStrips = strips.filter(
    ({ length, thickness }) =>
      length >= MIN_LONG_WALL_ASPECT_RATIO * Math.max(thickness, wallMask.mainThickness),
  );
  return yield* flatMapInSteps(yield* findGaps(wallMask, strips), (gap) => {
    const cornerCount = countCorners(wallMask.mask, gap);
    if (cornerCount === 0) return [];
    const perpendicular = transposeStrip(gap);
    const isOblique = !longStrips.some(
      (strip) =>
        (areAligned(strip, gap) || areAligned(strip, perpendicular)) &&
        doStripsTouch(strip, gap, 2 * gap.length),
    );
    return [
      {
        ...gap,
        cornerCount,
        isOblique,
        symbol: findDoorSymbol(thinLines, gap),
        lineCount: countParallelLines(ink, gap),
      },
    ];
  });
}
