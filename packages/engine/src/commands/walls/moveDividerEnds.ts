import { groupItems } from '../../foundation/math/collections';
import { followHosts, type Host, type HostChange } from '../../geometry/walls/dividerMotion';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { isOutdoorType } from '../../model/queries/roomUsage';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, chainCommands, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { carryOuterDividers } from './carryOuterDividers';

/** A move is passed on through at most this many dividers that end on each other. */
const MAX_CHAIN_LENGTH = 4;

/** Returns the walls and dividers of a floor that exist in both projects. */
export function getHostChanges(previousProject: Project, project: Project, floorId: string): HostChange[] {
  return (['walls', 'dividers'] as const).flatMap((collectionName) =>
    getFloorEntities<Host>(project[collectionName], floorId).flatMap((next) => {
      const previous = findEntity(previousProject, collectionName, next.id);
      return previous ? { previous, next } : [];
    }),
  );
}

export function storeDividers(project: Project, dividers: Divider[]): EditResult {
  return updateEntities(project, 'dividers', new Map(dividers.map((divider) => [divider.id, divider])));
}

function followChangedHosts(previousProject: Project, project: Project): EditResult {
  const followers = project.dividers.filter(
    (divider) => divider === findEntity(previousProject, 'dividers', divider.id),
  );
  const followersByFloorId = [...groupItems(followers, ({ floorId }) => floorId)];
  let currentProject = project;
  for (let chainLength = 0; chainLength < MAX_CHAIN_LENGTH; chainLength++) {
    const movedDividers = followersByFloorId.flatMap(([floorId, dividers]) => {
      const hosts = getHostChanges(previousProject, currentProject, floorId);
      return dividers.map((divider) => followHosts(divider, hosts));
    });
    const result = storeDividers(currentProject, movedDividers);
    if (!result.ok || result.project === currentProject) return result;
    currentProject = result.project;
  }
  return acceptEdit(currentProject);
}

/** Keeps the ends of dividers on the walls and dividers that changed since `previousProject`. */
export function moveDividerEnds(previousProject: Project, project: Project): EditResult {
  const carriedDividers = previousProject.rooms
    .filter(({ templateType }) => isOutdoorType(templateType))
    .flatMap((room) =>
      carryOuterDividers(
        previousProject,
        project,
        room,
        getHostChanges(previousProject, project, room.floorId),
      ),
    );
  return chainCommands(storeDividers(project, carriedDividers), (next) =>
    followChangedHosts(previousProject, next),
  );
}
