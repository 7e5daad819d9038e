import { isPointInRegion } from '../math/polygon';
import { getFloorEntities } from '../project/entities';
import type { Project } from '../project/projectSchema';
import type { Room } from '../rooms/roomSchema';
import type { PlacedObject } from './placedObjectSchema';

/** Returns the objects whose center is in `room`. */
export function getRoomObjects(project: Project, room: Room): PlacedObject[] {
  return getFloorEntities(project.objects, room.floorId).filter(({ x, y }) => isPointInRegion([x, y], room));
}

export function removeRoomObjects(project: Project, rooms: Room[]): Project {
  const removedObjects = new Set(rooms.flatMap((room) => getRoomObjects(project, room)));
  return { ...project, objects: project.objects.filter((object) => !removedObjects.has(object)) };
}
