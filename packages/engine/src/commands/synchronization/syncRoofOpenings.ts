import { fitRoofOpening } from '../../geometry/roof-openings/roofOpeningFit';
import { findRoofCut } from '../../geometry/roof-openings/roofOpeningQueries';
import { findRoofSlopeAt } from '../../geometry/roofs/roofLookup';
import { getAffectedFloors } from '../../model/queries/affectedFloors';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { RoofOpening } from '../../model/schemas/roofOpeningSchema';
import { acceptEdit, chainCommands, rejectCommand, type Edit, type EditResult } from '../entities/editResult';
import { updateEntity } from '../entities/entityWriters';
import { followEave } from './roofMotion';

/** Moves an opening with its roof. If the edit replaced or dropped that roof, the opening stays for Review. */
function followRoof(previousProject: Project, project: Project, opening: RoofOpening): EditResult {
  const { id, floorId, position } = opening;
  const previousSlope = findRoofSlopeAt(
    previousProject,
    getFloorEntities(previousProject.roofs, floorId),
    position,
  );
  if (!previousSlope || opening !== findEntity(previousProject, 'roofOpenings', id))
    return acceptEdit(project);
  const roof = findEntity(project, 'roofs', previousSlope.roof.roof.id);
  if (!roof) return acceptEdit(project);
  return updateEntity(project, 'roofOpenings', id, {
    floorId: roof.floorId,
    position: followEave(project, previousSlope, roof, position),
  });
}

function refitOpening(previousProject: Project, project: Project, id: string): EditResult {
  const opening = findEntity(project, 'roofOpenings', id);
  if (!opening || findRoofCut(project, opening)) return acceptEdit(project);
  const previousOpening = findEntity(previousProject, 'roofOpenings', id);
  const isEdited = opening !== previousOpening;
  const hasSameRoofs = project.roofs === previousProject.roofs;
  // Moving a house must not change its quantities, so it builds no opening that was unbuilt.
  if (isEdited && !hasSameRoofs && previousOpening && !findRoofCut(previousProject, previousOpening))
    return acceptEdit(project);
  const cut = fitRoofOpening(project, opening, { openingId: id, allowsShrinking: true });
  if (cut) return updateEntity(project, 'roofOpenings', id, cut.opening);
  return isEdited && hasSameRoofs ? rejectCommand('roofOpeningDoesNotFit') : acceptEdit(project);
}

/**
 * Keeps roof windows and dormers in their roofs after an edit of `previousProject`: they move with them, slide to
 * stay on their slope, and get lower if they must. One that still does not fit stays in the project for Review.
 */
export function syncRoofOpenings(previousProject: Project, project: Project): EditResult {
  if (project.roofOpenings.length === 0) return acceptEdit(project);
  const openings = getAffectedFloors(previousProject, project).flatMap(({ id }) =>
    getFloorEntities(project.roofOpenings, id),
  );
  return chainCommands(
    acceptEdit(project),
    ...openings.map(
      (opening): Edit =>
        (next) =>
          followRoof(previousProject, next, opening),
    ),
    ...openings.map(
      ({ id }): Edit =>
        (next) =>
          refitOpening(previousProject, next, id),
    ),
  );
}
