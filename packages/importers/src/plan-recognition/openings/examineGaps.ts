import { doIntervalsOverlap, flatMapInSteps } from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import {
  areAligned,
  doStripsTouch,
  getStripRange,
  projectStrip,
  type Strip,
  transposeStrip,
} from '../math/strip';
import { getSideCoverages } from '../raster/stripPixels';
import type { WallMask } from '../walls/wallMask';
import type { OpeningCandidate } from './detectedOpening';
import { findDoorSymbol } from './doorSymbols';
import { countCorners, findGaps } from './findGaps';
import { countParallelLines } from './parallelLines';

const MIN_LONG_WALL_ASPECT_RATIO = 3;
/** In pixels. */
const FACE_PROBE_DISTANCE = 2;
const MAX_SIDE_COVERAGE = 0.6;

/** Returns false for a pier, and for a slice of a solid symbol, which does not have two free faces. */
function isLongWall(strip: Strip, { mask, mainThickness }: WallMask): boolean {
  return (
    strip.length >= MIN_LONG_WALL_ASPECT_RATIO * Math.max(strip.thickness, mainThickness) &&
    getSideCoverages(mask, strip, FACE_PROBE_DISTANCE).every((coverage) => coverage <= MAX_SIDE_COVERAGE)
  );
}

/** Returns true if `gap` is in line with `wall`, or square to it within `maxDistance`. */
function isSquareTo(gap: Strip, wall: Strip, maxDistance: number): boolean {
  if (areAligned(wall, gap) && doIntervalsOverlap(projectStrip(wall, gap).across, getStripRange(gap).across))
    return true;
  return (
    doStripsTouch(wall, gap, maxDistance) && (areAligned(wall, gap) || areAligned(wall, transposeStrip(gap)))
  );
}

/** Returns the gaps between `strips`, with the evidence for an opening in each. */
export function* examineGaps(
  strips: Strip[],
  wallMask: WallMask,
  { ink, thinLines }: Drawing,
): Stage<OpeningCandidate[]> {
  const longWalls = yield* flatMapInSteps(strips, (strip) => (isLongWall(strip, wallMask) ? [strip] : []));
  return yield* flatMapInSteps(yield* findGaps(wallMask, strips), (gap) => {
    const cornerCount = countCorners(wallMask.mask, gap);
    const isOblique = !longWalls.some((wall) =>
      isSquareTo(gap, wall, MIN_LONG_WALL_ASPECT_RATIO * wallMask.mainThickness),
    );
    if (cornerCount < (isOblique ? 3 : 1)) return [];
    return [
      {
        ...gap,
        cornerCount,
        isOblique,
        symbol: findDoorSymbol(thinLines, gap, cornerCount),
        lineCount: countParallelLines(ink, gap),
      },
    ];
  });
}
