import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { updateEntities } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

export type RoomProperties = Pick<
  Room,
  'name' | 'templateType' | 'floorMaterialId' | 'wallPaintId' | 'isOutdoor'
>;

const updateRooms = defineCommand((project: Project, roomIds: string[], changes: Partial<RoomProperties>) => {
  const trimmedChanges = changes.name === undefined ? changes : { ...changes, name: changes.name.trim() };
  return updateEntities(project, 'rooms', new Map(roomIds.map((id) => [id, trimmedChanges])));
});

export function updateRoom(
  project: Project,
  roomId: string,
  changes: Partial<RoomProperties>,
): CommandResult {
  return updateRooms(project, [roomId], changes);
}

/** Sets the finishes of every indoor room of a floor. */
export function updateFloorRooms(
  project: Project,
  floorId: string,
  changes: Partial<Pick<Room, 'floorMaterialId' | 'wallPaintId'>>,
): CommandResult {
  const indoorRooms = getFloorEntities(project.rooms, floorId).filter((room) => !room.isOutdoor);
  return updateRooms(
    project,
    indoorRooms.map((room) => room.id),
    changes,
  );
}
