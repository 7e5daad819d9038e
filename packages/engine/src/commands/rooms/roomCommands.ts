import { findMaterial } from '@atrio/catalog';

import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { isUsableIndoorRoom } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_FLOOR_MATERIAL_ID, type Room } from '../../model/schemas/roomSchema';
import { rejectCommand } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

export type RoomProperties = Pick<
  Room,
  'name' | 'templateType' | 'floorMaterialId' | 'wallPaintId' | 'isOutdoor' | 'isVoid'
>;

const updateRooms = defineCommand((project: Project, roomIds: string[], changes: Partial<Room>) => {
  const trimmedChanges = changes.name === undefined ? changes : { ...changes, name: changes.name.trim() };
  return updateEntities(project, 'rooms', new Map(roomIds.map((id) => [id, trimmedChanges])));
});

export function updateRoom(
  project: Project,
  roomId: string,
  changes: Partial<RoomProperties>,
): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  const { name, templateType, isVoid } = { ...room, ...changes };
  // A renamed room is numbered again, so that it cannot take the number of another room.
  const isRenamed = name !== room?.name || templateType !== room?.templateType || isVoid !== room?.isVoid;
  return updateRooms(project, [roomId], isRenamed ? { ...changes, number: undefined } : changes);
}

export type RoomFinishKey = 'floorMaterialId' | 'wallPaintId';

/**
 * Returns the indoor rooms of the floor that `copyRoomFinish` changes: those with another material of the same
 * category, and those that still have the flooring of a new room.
 */
export function findFinishTargets(project: Project, source: Room, finishKey: RoomFinishKey): Room[] {
  const category = findMaterial(source[finishKey])?.category;
  return getFloorEntities(project.rooms, source.floorId).filter((room) => {
    if (!isUsableIndoorRoom(room) || room[finishKey] === source[finishKey]) return false;
    const hasDefaultFlooring =
      finishKey === 'floorMaterialId' && room[finishKey] === DEFAULT_FLOOR_MATERIAL_ID;
    return hasDefaultFlooring || findMaterial(room[finishKey])?.category === category;
  });
}

/** Copies the flooring or wall finish of a room to the rooms of `findFinishTargets`. */
export function copyRoomFinish(project: Project, roomId: string, finishKey: RoomFinishKey): CommandResult {
  const source = findEntity(project, 'rooms', roomId);
  if (!source) return rejectCommand('elementNotFound');
  const targetIds = findFinishTargets(project, source, finishKey).map((room) => room.id);
  return updateRooms(project, targetIds, { [finishKey]: source[finishKey] });
}
