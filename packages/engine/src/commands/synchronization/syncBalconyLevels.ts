import { getDoorLevel, isBalcony } from '../../geometry/porches/balconyLevel';
import { hasLeveledRooms } from '../../geometry/rooms/roomLevels';
import { findEntity } from '../../model/queries/entities';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

function syncBalconyLevel(previousProject: Project, project: Project, room: Room): Room {
  const previousRoom =
    room.isOutdoor && isBalcony(project, room) && findEntity(previousProject, 'rooms', room.id);
  if (!previousRoom || getRoomLevel(room) !== getDoorLevel(previousProject, previousRoom)) return room;
  const level = getDoorLevel(project, room);
  return level === getRoomLevel(room) ? room : { ...room, level };
}

/** Keeps each balcony at the level of its door, unless it had another level in `previousProject` or the edit set one. */
export function syncBalconyLevels(previousProject: Project, project: Project): Project {
  if (!hasLeveledRooms(previousProject) && !hasLeveledRooms(project)) return project;
  const rooms = project.rooms.map((room) => syncBalconyLevel(previousProject, project, room));
  return rooms.some((room, index) => room !== project.rooms[index]) ? { ...project, rooms } : project;
}
