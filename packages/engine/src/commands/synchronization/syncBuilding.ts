import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, type CommandResult } from '../entities/commandResult';
import { moveObjectsWithWalls } from './syncObjectPositions';
import { syncObjects } from './syncObjects';
import { syncRoofs } from './syncRoofs';
import { syncRooms } from './syncRooms';

/** Updates the rooms, the wall-following roofs and the objects in the `result` of an edit to `previousProject`. */
export function syncBuilding(previousProject: Project, result: CommandResult): CommandResult {
  if (!result.ok || result.project === previousProject) return result;
  const project = syncRoofs(syncRooms(result.project, previousProject), previousProject);
  const withMovedObjects = chainCommands({ ...result, project }, (next) =>
    moveObjectsWithWalls(previousProject, next),
  );
  return syncObjects(previousProject, withMovedObjects);
}
