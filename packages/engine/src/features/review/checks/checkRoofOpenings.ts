import { findRoofCut } from '../../../geometry/roof-openings/roofOpeningQueries';
import { getFloorEntities } from '../../../model/queries/entities';
import type { Project } from '../../../model/schemas/projectSchema';
import { createIssue, type ReviewIssue } from '../reviewIssue';

/** Reports the roof windows and dormers that no longer fit a roof. */
export function checkRoofOpenings(project: Project, floorId: string): ReviewIssue[] {
  return getFloorEntities(project.roofOpenings, floorId)
    .filter((opening) => !findRoofCut(project, opening))
    .map(({ id, position }) => createIssue('unbuiltRoofOpening', { elementId: id, floorId, position }));
}
