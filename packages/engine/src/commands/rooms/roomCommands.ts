import { findMaterial } from '@atrio/catalog';

import { isWallPaintVisible } from '../../geometry/walls/faceSpans';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import { isUsableIndoorRoom } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_FLOOR_MATERIAL_ID, type Room, type RoomFinishes } from '../../model/schemas/roomSchema';
import { rejectCommand } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';
import { coverRoomFaces } from '../walls/faceFinishEdits';

export type RoomProperties = Pick<
  Room,
  | 'name'
  | 'templateType'
  | Exclude<keyof RoomFinishes, 'faceFinishes'>
  | 'isOutdoor'
  | 'isVoid'
  | 'isOpenToBelow'
  | 'railing'
  | 'level'
>;

const updateRooms = defineCommand((project: Project, roomIds: string[], changes: Partial<Room>) => {
  const trimmedChanges = changes.name === undefined ? changes : { ...changes, name: changes.name.trim() };
  const roomChanges = roomIds.map((id) => {
    const room = findEntity(project, 'rooms', id);
    return [id, { ...trimmedChanges, faceFinishes: room && coverRoomFaces(project, room, changes) }] as const;
  });
  return updateEntities(project, 'rooms', new Map(roomChanges));
});

/** A wall finish among `changes` replaces what the single faces of the room show, because the latest choice wins. */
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
 * category, those whose paint is hidden, and those that still have the flooring of a new room.
 */
export function findFinishTargets(project: Project, source: Room, finishKey: RoomFinishKey): Room[] {
  const category = findMaterial(source[finishKey])?.category;
  return getFloorEntities(project.rooms, source.floorId).filter((room) => {
    if (!isUsableIndoorRoom(room)) return false;
    if (room[finishKey] === source[finishKey])
      return finishKey === 'wallPaintId' && !isWallPaintVisible(project, room);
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
