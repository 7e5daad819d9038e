import {
  type Bounds,
  findMinimum,
  getBoundsCorners,
  getFloorEntities,
  getLabelPosition,
  getPolygonDistance,
  getRegionArea,
  findRoomAt,
  type Point,
  type Project,
  type Room,
  subtractShapes,
} from '@atrio/engine';

/** Returns the point of `room` that is farthest from its walls and from the printed texts. */
export function getMarkerPosition(room: Room, textBounds: Bounds[]): Point {
  const freeRegions = subtractShapes([room], textBounds.map(getBoundsCorners));
  return getLabelPosition(findMinimum(freeRegions, (region) => -getRegionArea(region)) ?? room);
}

export function findLargestRoom(project: Project, floorId: string): Room | undefined {
  return findMinimum(getFloorEntities(project.rooms, floorId), (room) => -getRegionArea(room));
}

export function findTappedRoom(
  project: Project,
  floorId: string,
  point: Point,
  radius: number,
): Room | undefined {
  const rooms = getFloorEntities(project.rooms, floorId);
  return (
    findRoomAt(project, floorId, point) ??
    findMinimum(rooms, ({ polygon }) => getPolygonDistance(point, polygon), radius)
  );
}
