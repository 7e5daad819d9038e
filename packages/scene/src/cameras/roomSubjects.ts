import {
  getDirection,
  getFloorEntities,
  getFloorKitchenLayouts,
  getFrontDirection,
  getObjectSize,
  getPolygonArea,
  getSpanCenter,
  getSpanOutline,
  isPointInRegion,
  type KitchenUnit,
  type PlacedObject,
  type Point,
  type Project,
  type Room,
  WORKTOP_DEPTH,
} from '@atrio/engine';

/** Something that a view of its room should show. */
export interface RoomSubject {
  center: Point;
  frontDirection: Point;
  /** Grows with the visible size, so that a bed outweighs its lamps and a rug counts little. */
  weight: number;
}

/** Height above this adds no weight, or wardrobes would decide every bedroom's view. */
const MAX_WEIGHTED_HEIGHT = 1;

function getObjectSubject(object: PlacedObject): RoomSubject {
  const { width, depth, height } = getObjectSize(object);
  return {
    center: [object.x, object.y],
    frontDirection: getFrontDirection(object),
    weight: width * depth * Math.min(height, MAX_WEIGHTED_HEIGHT),
  };
}

function getKitchenSubject(unit: KitchenUnit): RoomSubject {
  const center = getSpanCenter(unit, WORKTOP_DEPTH / 2);
  return {
    center,
    frontDirection: getDirection(getSpanCenter(unit, 0), center),
    weight: getPolygonArea(getSpanOutline(unit, WORKTOP_DEPTH)) * MAX_WEIGHTED_HEIGHT,
  };
}

export function getRoomSubjects(project: Project, room: Room): RoomSubject[] {
  return [
    ...getFloorEntities(project.objects, room.floorId).map(getObjectSubject),
    ...getFloorKitchenLayouts(project, room.floorId).flatMap(({ units }) => units.map(getKitchenSubject)),
  ].filter(({ center }) => isPointInRegion(center, room));
}
