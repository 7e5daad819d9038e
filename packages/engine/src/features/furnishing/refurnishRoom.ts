import { findCatalogItem } from '@atrio/catalog';

import { chainCommands, rejectCommand } from '../../commands/entities/editResult';
import type { CommandResult } from '../../commands/synchronization/defineCommand';
import {
  expandBounds,
  getBounds,
  getBoundsArea,
  getBoundsAround,
  getBoundsCorners,
} from '../../foundation/math/bounds';
import { intersectShapes } from '../../foundation/math/clipping';
import { findMinimum } from '../../foundation/math/collections';
import type { Bounds, Point } from '../../foundation/math/point';
import { getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getObjectBounds } from '../../geometry/objects/objectGeometry';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { FurnishingStyle } from './furnishingStyles';
import { arrangeRoom, furnishRoom } from './furnishRoom';
import { placeDiningTable } from './recipes/diningRoom';
import { getRoomFurniture, removeRoomFurniture } from './roomFurniture';

/** The space around a table for its chairs, and for a larger table. */
const DINING_AREA_MARGIN = 1.2;
const CHAIR_DEPTH = 0.7;

/** Returns the bounds of the largest dining table of an open-plan living room. */
function findTableBounds(project: Project, room: Room): Bounds | undefined {
  if (room.templateType !== 'livingRoom') return undefined;
  const tables = getRoomFurniture(project, room).filter(
    ({ catalogId }) => findCatalogItem(catalogId)?.traits.role === 'diningTable',
  );
  return findMinimum(tables.map(getObjectBounds), (bounds) => -getBoundsArea(bounds));
}

/** Returns the rectangle beside the table and its chairs that covers most of `room`. */
function findSeatingArea(room: Room, tableBounds: Bounds): Point[] | undefined {
  return findMinimum(
    getBoundsAround(getBounds(room.polygon), expandBounds(tableBounds, CHAIR_DEPTH)).map(getBoundsCorners),
    (rectangle) => -sumBy(intersectShapes([rectangle], [room]), getRegionArea),
  );
}

/** Replaces the furniture of a room with that of `style`. A living room with a dining table gets a new one there. */
export function refurnishRoom(project: Project, roomId: string, style: FurnishingStyle): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const emptied = removeRoomFurniture(project, roomId);
  const tableBounds = findTableBounds(project, room);
  if (!tableBounds) return chainCommands(emptied, (next) => furnishRoom(next, roomId, { style }));

  const diningArea = getBoundsCorners(expandBounds(tableBounds, DINING_AREA_MARGIN));
  return chainCommands(
    emptied,
    (next) => arrangeRoom(next, roomId, placeDiningTable, { style, area: diningArea }),
    (next) => furnishRoom(next, roomId, { style, area: findSeatingArea(room, tableBounds) }),
  );
}
