import {
  addTemplateFurniture,
  captureExistingState,
  chainCommands,
  type CommandResult,
  getFloorEntities,
  type Project,
  type Task,
  updateTraceImage,
} from '@atrio/engine';

/** The offers of the last step. */
export interface CompletionOptions {
  furnishesRooms: boolean;
  /** Makes the result the home as it is today. */
  isExistingHome?: boolean;
}

/** Hides the picture of a recognized floor, and applies the offers that the user accepted. */
export function* completeFloor(
  project: Project,
  floorId: string,
  { furnishesRooms, isExistingHome }: CompletionOptions,
): Task<CommandResult> {
  let result = updateTraceImage(project, floorId, { isVisible: false });
  const rooms = furnishesRooms ? getFloorEntities(project.rooms, floorId) : [];
  for (const [index, room] of rooms.entries()) {
    yield index / rooms.length;
    result = chainCommands(result, (next) => addTemplateFurniture(next, room.id));
  }
  return isExistingHome ? chainCommands(result, captureExistingState) : result;
}
