import { expandBounds, getBoundsArea, getBoundsCorners } from '../math/bounds';
import { findMinimum } from '../math/collections';
import type { Point } from '../math/point';
import { getObjectBounds } from '../objects/objectGeometry';
import { acceptCommand, chainCommands, type CommandResult, rejectCommand } from '../project/commandResult';
import { findEntity } from '../project/entities';
import type { Project } from '../project/projectSchema';
import type { Room } from '../rooms/roomSchema';
import type { FurnishingStyle } from './furnishingStyles';
import { arrangeRoom, furnishRoom, getRoomFurniture, removeRoomFurniture } from './furnishRoom';
import { placeDiningTable } from './recipes/diningRoom';

const DINING_TABLE_ID_PATTERN = /^dining-(table|set)/;
/** The space around a table for its chairs, and for a larger table. */
const DINING_AREA_MARGIN = 1.2;

/** Returns the area around the largest dining table of an open-plan living room. */
function findDiningArea(project: Project, room: Room): Point[] | undefined {
  if (room.templateType !== 'livingRoom') return undefined;
  const tables = getRoomFurniture(project, room).filter(({ catalogId }) =>
    DINING_TABLE_ID_PATTERN.test(catalogId),
  );
  const tableBounds = findMinimum(tables.map(getObjectBounds), (bounds) => -getBoundsArea(bounds));
  return tableBounds && getBoundsCorners(expandBounds(tableBounds, DINING_AREA_MARGIN));
}

/** Replaces the furniture of a room with that of `style`. A living room with a dining table gets a new one there. */
export function refurnishRoom(project: Project, roomId: string, style: FurnishingStyle): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const area = findDiningArea(project, room);
  return chainCommands(
    removeRoomFurniture(project, roomId),
    (next) => (area ? arrangeRoom(next, roomId, placeDiningTable, { style, area }) : acceptCommand(next)),
    (next) => furnishRoom(next, roomId, { style }),
  );
}
