import { chainCommands } from '../../commands/entities/editResult';
import { removeObjects } from '../../commands/objects/objectCommands';
import { setRoomEdgeLength } from '../../commands/rooms/setRoomEdgeLength';
import type { CommandResult } from '../../commands/synchronization/defineCommand';
import { isDeepEqual } from '../../foundation/caches/equality';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { findEntity } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { furnishRoom } from '../furnishing/furnishRoom';

export function addTemplateFurniture(project: Project, roomId: string): CommandResult {
  return furnishRoom(project, roomId, { style: 'scandinavian' });
}

function omitIds(objects: PlacedObject[]): PlacedObject[] {
  return objects.map((object) => ({ ...object, id: '' }));
}

/** Returns true if `room` contains exactly the furniture of its template, so that replacing it loses no edit. */
export function hasTemplateFurniture(project: Project, room: Room): boolean {
  const objects = getRoomObjects(project, room);
  if (objects.length === 0) return false;
  const result = chainCommands(removeObjects(project, objects), (next) =>
    addTemplateFurniture(next, room.id),
  );
  return result.ok && isDeepEqual(omitIds(getRoomObjects(result.project, room)), omitIds(objects));
}

/** Sets the inside length of a room's edge, and rearranges its furniture if that is the template's, unedited. */
export function resizeRoom(
  project: Project,
  roomId: string,
  edgeIndex: number,
  length: number,
): CommandResult {
  const result = setRoomEdgeLength(project, roomId, edgeIndex, length);
  const room = findEntity(project, 'rooms', roomId);
  if (!result.ok || result.project.walls === project.walls || !room || !hasTemplateFurniture(project, room))
    return result;
  return chainCommands(
    removeObjects(project, getRoomObjects(project, room)),
    (next) => setRoomEdgeLength(next, roomId, edgeIndex, length),
    (next) => addTemplateFurniture(next, roomId),
  );
}
