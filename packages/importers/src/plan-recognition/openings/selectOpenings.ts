import { flatMapInSteps } from '@atrio/engine';

import type { Drawing } from '../ink/isolateDrawing';
import type { Stage } from '../math/stage';
import { doStripsTouch, expandStrip, sliceStrip, type Strip } from '../math/strip';
import { findExterior } from '../raster/components';
import { dilateMask } from '../raster/morphology';
import { copyRaster, type Mask } from '../raster/raster';
import { countCoveredSides, fillStrip, fillStrips } from '../raster/stripPixels';
import type { DetectedOpening, OpeningCandidate } from './detectedOpening';
import { findDoorSymbol } from './doorSymbols';
import { countCorners } from './findGaps';
import { MAX_OBLIQUE_WIDTH, scoreDoor, scoreOpening } from './openingScores';

/** A facade has no holes, so a gap in it is an opening on less evidence. */
const MIN_FACADE_SCORE = -1.6;
/** In meters. A wider gap in a facade needs a line, or jambs on both sides as a garage has. */
const MAX_BLANK_WIDTH = 2;
/** In meters. */
const SEAL_MARGIN = 0.06;
const CONFLICT_DISTANCE = 3;
/** Openings may meet within this fraction of their lengths from their ends. */
const SHARED_END_FRACTION = 0.15;
const STROKE_MARGIN = 3;

function trimEnds(strip: Strip): Strip {
  const margin = SHARED_END_FRACTION * strip.length;
  return sliceStrip(strip, { along: { start: margin, end: strip.length - margin } });
}

function doOpeningsConflict(a: Strip, b: Strip): boolean {
  return doStripsTouch(a, b, CONFLICT_DISTANCE) && doStripsTouch(trimEnds(a), trimEnds(b), CONFLICT_DISTANCE);
}

/** Accepts the best candidates first. The lines and wall corners of an accepted one are no evidence for a later one. */
function* resolveConflicts(
  candidates: OpeningCandidate[],
  wallMask: Mask,
  drawing: Drawing,
  pixelsPerMeter: number,
): Stage<OpeningCandidate[]> {
  const closedWalls = copyRaster(wallMask);
  const unexplainedLines = copyRaster(drawing.thinLines);
  // The sides of a bay would match the leaves of a folding door across it.
  for (const gap of candidates) {
    if (gap.isOblique && gap.lineCount > 1) fillStrip(unexplainedLines, expandStrip(gap, STROKE_MARGIN), 0);
    yield;
  }
  const ranking = candidates
    .map((gap) => ({ gap, initialScore: scoreOpening(gap, pixelsPerMeter) }))
    .filter(({ initialScore }) => initialScore > MIN_FACADE_SCORE)
    .sort((a, b) => b.initialScore - a.initialScore || a.gap.thickness - b.gap.thickness);
  const accepted: OpeningCandidate[] = [];
  for (const { gap } of ranking) {
    yield;
    if (accepted.some((other) => doOpeningsConflict(gap, other))) continue;
    const candidate = {
      ...gap,
      cornerCount: countCorners(closedWalls, gap),
      symbol: gap.symbol && findDoorSymbol(unexplainedLines, gap, gap.cornerCount),
    };
    const score = scoreOpening(candidate, pixelsPerMeter);
    if (scoreDoor(candidate, pixelsPerMeter) < Math.min(0, score)) candidate.symbol = undefined;
    const isRefuted = score <= 0 && candidate.lineCount === 0 && scoreDoor(gap, pixelsPerMeter) > 0;
    if (score <= MIN_FACADE_SCORE || isRefuted) continue;
    accepted.push(candidate);
    if (score <= 0) continue;
    fillStrip(closedWalls, candidate);
    for (const stroke of candidate.symbol?.strokes ?? [candidate]) {
      fillStrip(unexplainedLines, expandStrip(stroke, STROKE_MARGIN), 0);
    }
  }
  return accepted;
}

/** Returns the `candidates` that are doors, doorways or windows. */
export function* selectOpenings(
  candidates: OpeningCandidate[],
  wallMask: Mask,
  drawing: Drawing,
  pixelsPerMeter: number,
): Stage<DetectedOpening[]> {
  const accepted = yield* resolveConflicts(candidates, wallMask, drawing, pixelsPerMeter);
  const margin = Math.ceil(SEAL_MARGIN * pixelsPerMeter);
  const barriers = yield* dilateMask(wallMask, margin);
  yield* fillStrips(barriers, accepted, margin);
  const exterior = yield* findExterior(barriers);
  const isPassage = ({ isOblique, cornerCount, length }: OpeningCandidate): boolean =>
    isOblique
      ? length < MAX_OBLIQUE_WIDTH * pixelsPerMeter
      : cornerCount === 4 || length < MAX_BLANK_WIDTH * pixelsPerMeter;
  const isFacadeOpening = (opening: OpeningCandidate): boolean =>
    (opening.lineCount > 0 || isPassage(opening)) && countCoveredSides(exterior, opening, 3 * margin) === 1;
  return yield* flatMapInSteps(accepted, (opening) =>
    scoreOpening(opening, pixelsPerMeter) > 0 || isFacadeOpening(opening) ? [opening] : [],
  );
}
