import { moveObjectsWithWalls } from '../objects/carriedObjects';
import { syncObjects } from '../objects/syncObjects';
import { chainCommands, type CommandResult } from '../project/commandResult';
import type { Project } from '../project/projectSchema';
import { syncRoofs } from '../roofs/syncRoofs';
import { syncRooms } from '../rooms/syncRooms';

/** Updates the rooms, the wall-following roofs and the objects in the `result` of an edit to `previousProject`. */
export function syncBuilding(previousProject: Project, result: CommandResult): CommandResult {
  if (!result.ok || result.project === previousProject) return result;
  const project = syncRoofs(syncRooms(result.project, previousProject), previousProject);
  const withMovedObjects = chainCommands({ ...result, project }, (next) =>
    moveObjectsWithWalls(previousProject, next),
  );
  return syncObjects(previousProject, withMovedObjects);
}
