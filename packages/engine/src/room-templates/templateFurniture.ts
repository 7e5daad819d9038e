import { furnishRoom } from '../furnishing/furnishRoom';
import { getRoomObjects } from '../objects/objectQueries';
import type { PlacedObject } from '../objects/placedObjectSchema';
import type { CommandResult } from '../project/commandResult';
import { isDeepEqual } from '../project/equality';
import type { Project } from '../project/projectSchema';
import type { Room } from '../rooms/roomSchema';

export function addTemplateFurniture(project: Project, roomId: string): CommandResult {
  return furnishRoom(project, roomId, { style: 'scandinavian' });
}

export function removeRoomObjects(project: Project, rooms: Room[]): Project {
  const removedObjects = new Set(rooms.flatMap((room) => getRoomObjects(project, room)));
  return { ...project, objects: project.objects.filter((object) => !removedObjects.has(object)) };
}

function omitIds(objects: PlacedObject[]): PlacedObject[] {
  return objects.map((object) => ({ ...object, id: '' }));
}

/** Returns true if `room` contains exactly the furniture of its template, so that replacing it loses no edit. */
export function hasTemplateFurniture(project: Project, room: Room): boolean {
  const objects = getRoomObjects(project, room);
  if (objects.length === 0) return false;
  const result = addTemplateFurniture(removeRoomObjects(project, [room]), room.id);
  return result.ok && isDeepEqual(omitIds(getRoomObjects(result.project, room)), omitIds(objects));
}
