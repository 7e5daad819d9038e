import { chainCommands, acceptEdit, type EditResult } from '../../commands/entities/editResult';
import { updateEntities } from '../../commands/entities/entityWriters';
import { rejectInvalidChanges } from '../../commands/entities/validation';
import { defineCommand } from '../../commands/synchronization/defineCommand';
import { syncRoofs } from '../../commands/synchronization/syncRoofs';
import { syncRooms } from '../../commands/synchronization/syncRooms';
import { getWallRunIds } from '../../geometry/walls/wallCurves';
import { getBuilding } from '../../model/queries/designQueries';
import { ELEMENT_COLLECTIONS, findElement, type ElementRef } from '../../model/queries/elementRef';
import { findEntity } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { reconnectWalls } from '../designs/reconnectWalls';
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
function hasRooms({ existingProject }: RenovationChanges): boolean {
  return existingProject.rooms.length > 0;
}

function removeElements(project: Project, ids: string[]): Project {
  return removeEntities(
    project,
    ids.map((id) => ({ id })),
  );
}

/** Replaces the existing versions of `designWalls`. The walls that end on them follow, so that the rooms stay closed. */
function replaceExistingWalls(changes: RenovationChanges, designWalls: Wall[]): Project {
  const original = changes.existingProject;
  const corrected = { ...original, walls: designWalls, dividers: [], openings: [] };
  const walls = original.walls.map((wall) => {
    const { x1, y1, x2, y2, thickness, height, materialId, buildingSystem } =
      findEntity(corrected, 'walls', wall.id) ?? wall;
    return { ...wall, x1, y1, x2, y2, thickness, height, materialId, buildingSystem };
  });
  const next = reconnectWalls(original, { ...original, walls }, { original, corrected });
  return hasRooms(changes) ? syncRoofs(syncRooms(next, original), original) : next;
}

/** The existing state takes the design's version of a wall, and loses its own version of an opening. */
function markAsExisting(
  project: Project,
  changes: RenovationChanges,
  { kind }: SwitchedElement,
  ids: string[],
): EditResult {
  const name = ELEMENT_COLLECTIONS[kind];
  const home =
    kind === 'wall'
      ? replaceExistingWalls(
          changes,
          project.walls.filter(({ id }) => ids.includes(id)),
        )
      : removeElements(changes.existingProject, ids);
  const changesById = new Map(
    ids.filter((id) => !findEntity(home, name, id)).map((id) => [id, { isExisting: true }]),
  );
  return (
    rejectInvalidChanges(changes.existingProject, home) ??
    updateEntities({ ...project, existingState: getBuilding(home) }, name, changesById)
  );
}

/**
 * Sets the "Existing" switch. Turning it off rebuilds or replaces an element of the home, which keeps that element.
 * An existing state from version 1 is only the list of its switches, and loses it.
 */
export const setElementExisting = defineCommand(
  (project: Project, element: SwitchedElement, isExisting: boolean) => {
    if (isElementExisting(project, element) === isExisting) return acceptEdit(project);
    const ids = element.kind === 'wall' ? getWallRunIds(project, element.id) : [element.id];
    const setFields = (target: Project, fields: { isExisting?: boolean; isRedone?: boolean }): EditResult =>
      updateEntities(target, ELEMENT_COLLECTIONS[element.kind], new Map(ids.map((id) => [id, fields])));
    const changes = computeRenovationChanges(project);
    if (!changes) return setFields(project, { isExisting });
    if (isExisting)
      return chainCommands(setFields(project, { isRedone: false }), (next) =>
        isElementExisting(next, element) ? acceptEdit(next) : markAsExisting(next, changes, element, ids),
      );
    if (hasRooms(changes)) return setFields(project, { isExisting, isRedone: true });
    const home = removeElements(changes.existingProject, getExistingIds(project, changes, ids));
    return setFields({ ...project, existingState: getBuilding(home) }, { isExisting });
  },
);
