import { chainCommands, acceptEdit } from '../../commands/entities/editResult';
import { updateEntities } from '../../commands/entities/entityWriters';
import { defineCommand } from '../../commands/synchronization/defineCommand';
import { syncRooms } from '../../commands/synchronization/syncRooms';
import { getWallRunIds } from '../../geometry/walls/wallCurves';
import { getBuilding } from '../../model/queries/designQueries';
import { ELEMENT_COLLECTIONS, findElement, type ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Project } from '../../model/schemas/projectSchema';
import { createComparison } from './comparison';
import { computeRenovationChanges } from './computeRenovationChanges';
import type { RenovationChanges } from './renovationChanges';
import { findWallMatches } from './wallMatches';

/** An element that has the "Existing" switch. */
export type SwitchedElement = ElementRef<'wall' | 'opening' | 'roofOpening'>;

/** Returns true if `element` is neither built nor bought. */
export function isElementExisting(project: Project, element: SwitchedElement): boolean {
  const changes = computeRenovationChanges(project);
  if (!changes) return findElement(project, element)?.isExisting === true;
  return element.kind === 'wall'
    ? !changes.walls.some(({ action, geometry }) => action === 'add' && geometry.wall.id === element.id)
    : !changes.elements.some(({ action, designId }) => designId === element.id && action !== 'move');
}

/** Returns the ids under which the existing home has the elements `ids` of the design. */
function getExistingIds(project: Project, changes: RenovationChanges, ids: string[]): string[] {
  const { design } = createComparison(changes.existingProject, project);
  return ids.flatMap((id) => {
    const wall = findEntity(project, 'walls', id);
    return wall
      ? findWallMatches(design, wall).map(({ otherWall }) => otherWall.id)
      : (changes.existingIds.get(id) ?? []);
  });
}

/** An existing state that came from version 1 has no rooms, and gets none, so that all flooring stays priced. */
function removeExistingElements(existingProject: Project, ids: string[]): Project {
  const next = removeEntities(
    existingProject,
    ids.map((id) => ({ id })),
  );
  return existingProject.rooms.length === 0 ? next : syncRooms(next, existingProject);
}

/**
 * Sets the "Existing" switch. It overrules the existing state, which loses its version of the element: the one in
 * the same position if the element is new, and the one in another position if the element already stands here.
 */
export const setElementExisting = defineCommand(
  (project: Project, element: SwitchedElement, isExisting: boolean) => {
    if (isElementExisting(project, element) === isExisting) return acceptEdit(project);
    const ids = element.kind === 'wall' ? getWallRunIds(project, element.id) : [element.id];
    const changes = computeRenovationChanges(project);
    const changesById = new Map(ids.map((id) => [id, { isExisting }]));
    return chainCommands(updateEntities(project, ELEMENT_COLLECTIONS[element.kind], changesById), (next) => {
      if (!changes) return acceptEdit(next);
      const removedIds = isExisting ? ids : getExistingIds(project, changes, ids);
      return acceptEdit({
        ...next,
        existingState: getBuilding(removeExistingElements(changes.existingProject, removedIds)),
      });
    });
  },
);
