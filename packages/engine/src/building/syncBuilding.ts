import type { CommandResult } from '../project/commandResult';
import type { Project } from '../project/projectSchema';
import { syncRoofs } from '../roofs/syncRoofs';
import { syncRooms } from '../rooms/syncRooms';

/** Updates the rooms and the wall-following roofs in the `result` of an edit to `previousProject`. */
export function syncBuilding(previousProject: Project, result: CommandResult): CommandResult {
  if (!result.ok || result.project === previousProject) return result;
  return { ...result, project: syncRoofs(syncRooms(result.project, previousProject)) };
}
