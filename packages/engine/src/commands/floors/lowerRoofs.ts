import { doRegionsOverlap } from '../../geometry/roofs/regionCleanup';
import { getOutlineRegion } from '../../geometry/roofs/roofCoverage';
import { getUncoveredFootprint } from '../../geometry/roofs/uncoveredFootprint';
import { getFloorEntities } from '../../model/queries/entities';
import { findFloorAbove, findFloorBelow, isAttic } from '../../model/queries/floorQueries';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, chainCommands, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { getRoofContents } from '../roofs/roofContents';

/**
 * Prepares the deletion of `floor`. If it is the top floor, its roofs over rooms that the deletion would uncover move to
 * the floor below, with their openings and objects.
 */
export function lowerRoofs(project: Project, floor: Floor): EditResult {
  const floorBelow = findFloorBelow(project, floor.id);
  if (!floorBelow || findFloorAbove(project, floor.id)) return acceptEdit(project);
  const floorId = floorBelow.id;
  const uncoveredRegions = getUncoveredFootprint(
    removeEntities(project, [floor]),
    floorId,
    getFloorEntities(project.roofs, floorId),
  );
  const roofs = getFloorEntities(project.roofs, floor.id).filter(
    (roof) => !roof.porchId && doRegionsOverlap(uncoveredRegions, [getOutlineRegion(roof)]),
  );
  const keepsBaseHeight = !isAttic(floor) && floor.height === floorBelow.height;
  const roofChanges = keepsBaseHeight ? { floorId } : { floorId, baseHeight: undefined };
  const contentIds = new Set(roofs.flatMap((roof) => getRoofContents(project, roof)).map(({ id }) => id));
  const getContentChanges = (entities: { id: string }[]): Map<string, { floorId: string }> =>
    new Map(entities.filter(({ id }) => contentIds.has(id)).map(({ id }) => [id, { floorId }]));
  return chainCommands(
    updateEntities(project, 'roofs', new Map(roofs.map(({ id }) => [id, roofChanges]))),
    (next) => updateEntities(next, 'roofOpenings', getContentChanges(next.roofOpenings)),
    (next) => updateEntities(next, 'objects', getContentChanges(getFloorEntities(next.objects, floor.id))),
  );
}
