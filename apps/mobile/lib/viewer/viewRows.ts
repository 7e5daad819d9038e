import {
  type Floor,
  getFloorEntities,
  getRegionArea,
  getSortedFloors,
  type Project,
  type Room,
  splitIntoBatches,
} from '@atrio/engine';

export type ViewRow =
  { type: 'heading'; key: string; floor: Floor } | { type: 'rooms'; key: string; rooms: Room[] };

/** Returns the rooms that have a view. A void, such as a shaft, has none. */
export function getViewableRooms(project: Project): Room[] {
  return project.rooms.filter(({ isVoid }) => !isVoid);
}

/** Returns the rows of the Views sheet: the rooms of each floor from the largest, under a heading if floors differ. */
export function getViewRows(project: Project, columnCount: number): ViewRow[] {
  const allRooms = getViewableRooms(project);
  const floors = getSortedFloors(project).filter(({ id }) => getFloorEntities(allRooms, id).length > 0);
  return floors.flatMap((floor): ViewRow[] => {
    const floorRooms = [...getFloorEntities(allRooms, floor.id)].sort(
      (a, b) => getRegionArea(b) - getRegionArea(a),
    );
    const roomRows = splitIntoBatches(floorRooms, columnCount).map((rooms): ViewRow => ({
      type: 'rooms',
      key: rooms[0].id,
      rooms,
    }));
    return floors.length > 1 ? [{ type: 'heading', key: floor.id, floor }, ...roomRows] : roomRows;
  });
}
