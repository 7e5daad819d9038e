import { rejectCommand } from '../../commands/entities/editResult';
import { updateRoom } from '../../commands/rooms/roomCommands';
import type { CommandResult } from '../../commands/synchronization/defineCommand';
import { findEntity } from '../../model/queries/entities';
import { isOutdoorType } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import {
  DEFAULT_FLOOR_MATERIAL_ID,
  DEFAULT_ROOM_RAILING,
  type RoomType,
} from '../../model/schemas/roomSchema';
import { ROOM_TEMPLATES } from './roomTemplates';

/** The types that the default timber flooring does not suit. */
const WET_ROOM_TYPES: RoomType[] = ['bathroom', 'laundry', 'garage', 'balcony', 'porch'];

function getDefaultFlooringId(type: RoomType | null | undefined): string {
  return type && WET_ROOM_TYPES.includes(type)
    ? ROOM_TEMPLATES[type].floorMaterialId
    : DEFAULT_FLOOR_MATERIAL_ID;
}

/**
 * Sets the type of a room, which stops being a void. The flooring and `isOutdoor` that came with the previous type
 * follow `templateType`.
 */
export function setRoomType(project: Project, roomId: string, templateType: RoomType | null): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const hasDefaultFlooring = room.floorMaterialId === getDefaultFlooringId(room.templateType);
  const floorMaterialId = hasDefaultFlooring ? getDefaultFlooringId(templateType) : room.floorMaterialId;
  const isOutdoor = isOutdoorType(templateType) || (room.isOutdoor && !isOutdoorType(room.templateType));
  return updateRoom(project, roomId, {
    templateType,
    floorMaterialId,
    isOutdoor,
    ...(templateType === 'balcony' && { railing: room.railing ?? DEFAULT_ROOM_RAILING }),
    ...(room.isVoid && { isVoid: false }),
  });
}
