import { syncObjects } from '../objects/syncObjects';
import type { CommandResult } from '../project/commandResult';
import type { Project } from '../project/projectSchema';
import { syncRoofs } from '../roofs/syncRoofs';
import { syncRooms } from '../rooms/syncRooms';

/** Updates the rooms, the wall-following roofs and the heights of objects in the `result` of an edit to `previousProject`. */
export function syncBuilding(previousProject: Project, result: CommandResult): CommandResult {
  if (!result.ok || result.project === previousProject) return result;
  const project = syncRoofs(syncRooms(result.project, previousProject));
  return syncObjects(previousProject, { ...result, project });
}
