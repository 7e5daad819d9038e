import { chainCommands, rejectCommand } from '../../commands/entities/editResult';
import { type RoomProperties, updateRoom } from '../../commands/rooms/roomCommands';
import { isHiddenInWall, mergeDividers } from '../../commands/rooms/roomDividers';
import {
  acceptCommand,
  type CommandResult,
  defineCommand,
} from '../../commands/synchronization/defineCommand';
import type { Point } from '../../foundation/math/point';
import { getLabelPosition, getPolygonEdges } from '../../foundation/math/polygon';
import { getDoorLevel, isBalcony } from '../../geometry/porches/balconyLevel';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { createWallAxis } from '../../geometry/walls/wallAxis';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { DEFAULT_ROOM_RAILING } from '../../model/schemas/roomSchema';

const addDividers = defineCommand(mergeDividers);

/**
 * Closes `polygon` with dividers where it has no wall, and sets `properties` on the room, which is `createdId`.
 * A balcony, and a porch above the ground floor, get a railing and the level of their door.
 */
export function addOutdoorRoom(
  project: Project,
  floorId: string,
  polygon: Point[],
  properties: Partial<RoomProperties>,
): CommandResult {
  const interiorPoint = getLabelPosition({ polygon, holes: [] });
  if (findRoomAt(project, floorId, interiorPoint)) return rejectCommand('noFacade');
  const dividers = getPolygonEdges(polygon)
    .filter((edge) => !isHiddenInWall(project, floorId, edge))
    .map((edge) => ({ id: createId(), floorId, ...createWallAxis(...edge) }));
  const closed = addDividers(project, dividers);
  if (!closed.ok) return closed;
  const room = findRoomAt(closed.project, floorId, interiorPoint);
  if (!room) return rejectCommand('outlineTooSmall');

  const guardProperties = isBalcony(project, { ...room, ...properties }) && {
    railing: DEFAULT_ROOM_RAILING,
    level: getDoorLevel(closed.project, room),
  };
  return chainCommands(acceptCommand(closed.project, [room.id]), (next) =>
    updateRoom(next, room.id, { ...properties, ...guardProperties }),
  );
}
