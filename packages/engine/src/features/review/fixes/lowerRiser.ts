import { updateStair } from '../../../commands/stairs/stairCommands';
import { roundToStep, TOLERANCE } from '../../../foundation/math/scalar';
import { getStairGeometry, MAX_COMFORTABLE_RISER } from '../../../geometry/stairs/stairGeometry';
import { findEntity } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import { DEFAULT_STAIR_SIZE, type Stair } from '../../../model/schemas/stairSchema';
import type { ReviewIssue } from '../reviewIssue';
import type { ReviewFix } from './reviewFix';

const MIN_SHORTENED_TREAD = 0.22;

/** Returns ways to make room for the added steps: at the top, at the bottom, or by shorter treads. */
function getStairVariants(project: Project, stair: Stair, riser: number): Stair[] {
  const extendedStair = { ...stair, riser };
  const [current, extended] = [stair, extendedStair].map((variant) => getStairGeometry(project, variant));
  const [currentExit, extendedExit] = [current, extended].map(
    ({ walkLine }) => walkLine[walkLine.length - 1],
  );
  const tread = roundToStep((stair.tread * current.treads.length) / extended.treads.length, TOLERANCE);
  return [
    extendedStair,
    {
      ...extendedStair,
      x: stair.x + currentExit[0] - extendedExit[0],
      y: stair.y + currentExit[1] - extendedExit[1],
    },
    { ...extendedStair, tread: Math.max(tread, Math.min(stair.tread, MIN_SHORTENED_TREAD)) },
  ];
}

export function* generateRiserFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const stair = findEntity(project, 'stairs', issue.elementId);
  if (!stair) return;
  for (const riser of [DEFAULT_STAIR_SIZE.riser, MAX_COMFORTABLE_RISER]) {
    for (const variant of getStairVariants(project, stair, riser)) {
      const result = updateStair(project, stair.id, variant);
      if (result.ok) yield { project: result.project, action: { type: 'lowerRiser' } };
    }
  }
}
