import { getBounds, getBoundsCenter } from '../../math/bounds';
import { isSelfIntersecting, removeCollinearPoints } from '../../math/polygon';
import { getFloorEntities } from '../../project/entities';
import type { Project } from '../../project/projectSchema';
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
