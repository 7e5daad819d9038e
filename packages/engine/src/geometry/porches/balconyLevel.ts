import { findEntity } from '../../model/queries/entities';
import { getFloor, getGroundFloor } from '../../model/queries/floorQueries';
import { getRoomLevel } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getPartOpenings } from '../openings/openingQueries';
import { getRoomBoundary } from '../rooms/roomBoundary';

/** Returns true for a balcony, and for a porch above the ground floor. */
export function isBalcony(project: Project, { floorId, templateType }: Room): boolean {
  return (
    templateType === 'balcony' ||
    (templateType === 'porch' && getFloor(project, floorId).index > getGroundFloor(project).index)
  );
}

/** Returns the level of the room behind the door of `room`, or behind its first wall if it has no door yet. */
export function getDoorLevel(project: Project, room: Room): number {
  const parts = getRoomBoundary(project, room);
  const doorPart = parts.find((part) => getPartOpenings(project, part).some(({ kind }) => kind === 'door'));
  return getRoomLevel(findEntity(project, 'rooms', (doorPart ?? parts.at(0))?.oppositeSpan.roomId ?? ''));
}
