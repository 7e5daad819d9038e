import {
  getFloorEntities,
  getObjectSize,
  isPointInRegion,
  type PlacedObject,
  type Project,
  type Room,
} from '@atrio/engine';

/** An object that a view of its room should show. */
export interface RoomSubject {
  object: PlacedObject;
  /** Grows with the visible size, so that a bed outweighs its lamps and a rug counts little. */
  weight: number;
}

/** Height above this adds no weight, or wardrobes would decide every bedroom's view. */
const MAX_WEIGHTED_HEIGHT = 1;

export function getRoomSubjects(project: Project, room: Room): RoomSubject[] {
  return getFloorEntities(project.objects, room.floorId)
    .filter(({ x, y }) => isPointInRegion([x, y], room))
    .map((object) => {
      const { width, depth, height } = getObjectSize(object);
      return { object, weight: width * depth * Math.min(height, MAX_WEIGHTED_HEIGHT) };
    });
}
