import { getPartOpenings } from '../../geometry/openings/openingQueries';
import { getOpenEdges } from '../../geometry/rooms/openEdges';
import { getRoomBoundary } from '../../geometry/rooms/roomBoundary';
import { findEntity } from '../../model/queries/entities';
import { getRailingStyle } from '../../model/queries/roomUsage';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { ROOM_TEMPLATES } from './roomTemplates';

export function isGarageDoor({ styleId }: Opening): boolean {
  return styleId === ROOM_TEMPLATES.garage.doorStyleId;
}

/** Returns true if doors and open edges lead from the room with `roomId` to the outside. A garage door does not count. */
export function hasEntrance(project: Project, roomId: string): boolean {
  // Null stands for the outside. The loop also visits the ids that it adds.
  const reachedIds = new Set<string | null>([roomId]);
  for (const id of reachedIds) {
    if (id === null) return true;
    const room = findEntity(project, 'rooms', id);
    if (!room) continue;
    getRoomBoundary(project, room)
      .filter((part) =>
        getPartOpenings(project, part).some((opening) => opening.kind === 'door' && !isGarageDoor(opening)),
      )
      .forEach(({ oppositeSpan }) => reachedIds.add(oppositeSpan.roomId));
    getOpenEdges(project, room)
      .filter(({ neighbor }) => neighbor || getRailingStyle(room) === 'none')
      .forEach(({ neighbor }) => reachedIds.add(neighbor?.id ?? null));
  }
  return false;
}
