import { updateOpening } from '../../../commands/openings/openingCommands';
import { roundToStep } from '../../../foundation/math/scalar';
import { placeOpening } from '../../../geometry/openings/openingPlacement';
import { getOpeningCenter } from '../../../geometry/openings/openingQueries';
import { getWallLength } from '../../../geometry/walls/wallAxis';
import { findEntity } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import type { ReviewIssue } from '../reviewIssue';
import type { ReviewFix } from './reviewFix';

/** Fractions of the width to try where other openings share the wall. */
const WIDTH_RATIOS = [0.8, 0.6, 0.4, 0.2];
const WIDTH_STEP = 0.05;
const MIN_REDUCED_WIDTHS = { door: 0.6, window: 0.3 };

/** Slides an opening to the nearest free part of its wall, and reduces its size if none is large enough. */
export function* generateOpeningFixes(project: Project, issue: ReviewIssue): Generator<ReviewFix, void> {
  const opening = findEntity(project, 'openings', issue.elementId);
  const wall = opening && findEntity(project, 'walls', opening.wallId);
  if (!wall) return;
  const reducedWidths = WIDTH_RATIOS.map((ratio) =>
    roundToStep(Math.min(opening.width, getWallLength(wall)) * ratio, WIDTH_STEP),
  ).filter((width) => width >= MIN_REDUCED_WIDTHS[opening.kind]);

  for (const width of [opening.width, ...reducedWidths]) {
    const options = { ...opening, width, openingId: opening.id, allowsShrinking: true };
    const placement = placeOpening(project, wall.id, getOpeningCenter(opening), options);
    const result = placement?.fits ? updateOpening(project, opening.id, placement.position) : null;
    if (result?.ok) yield { project: result.project, action: { type: 'fitOpening' } };
  }
}
