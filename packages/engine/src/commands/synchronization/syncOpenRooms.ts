import { getSortedFloors } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** Gives the rooms of the lowest floor their slabs back, since they have no floor to be open to. */
export function syncOpenRooms(project: Project): Project {
  const [lowestFloor] = getSortedFloors(project);
  const isOpenToGround = (room: Room): boolean =>
    room.isOpenToBelow === true && room.floorId === lowestFloor.id;
  if (!project.rooms.some(isOpenToGround)) return project;
  return {
    ...project,
    rooms: project.rooms.map((room) => (isOpenToGround(room) ? { ...room, isOpenToBelow: false } : room)),
  };
}
