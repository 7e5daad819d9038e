import { isPointInRegion } from '../../foundation/math/polygon';
import { getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** Returns the objects whose center is in `room`. */
export function getRoomObjects(project: Project, room: Room): PlacedObject[] {
  return getFloorEntities(project.objects, room.floorId).filter(({ x, y }) => isPointInRegion([x, y], room));
}
