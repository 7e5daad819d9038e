import { getBounds, getBoundsCenter } from '../../../foundation/math/bounds';
import { isSelfIntersecting, removeCollinearPoints } from '../../../foundation/math/polygon';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

/** Reports the drawn roof outlines that cross themselves. Commands reject them, so they come from imported files. */
export function checkRoofOutlines(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.roofs, floorId)
    .filter(
      ({ followsWalls, outline }) => !followsWalls && isSelfIntersecting(removeCollinearPoints(outline)),
    )
    .map(({ id: elementId, outline }) =>
      createIssue('selfIntersectingRoof', {
        elementId,
        floorId,
        position: getBoundsCenter(getBounds(outline)),
      }),
    );
}
