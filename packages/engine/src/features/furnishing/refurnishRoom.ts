import { findCatalogItem } from '@atrio/catalog';

import { chainCommands, rejectCommand } from '../../commands/entities/editResult';
import { removeObjects } from '../../commands/objects/objectCommands';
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
import { getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { getObjectBounds } from '../../geometry/objects/objectGeometry';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { arrangeRoom, furnishRoom } from './furnishRoom';
import type { FurnishingStyle } from './furnishingStyles';
import { placeDiningTable } from './recipes/diningRoom';
import { getObjectKind, restyleFurniture } from './restyleFurniture';
import { getReplaceableFurniture, getRoomFurniture, removeRoomFurniture } from './roomFurniture';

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

/** Replaces all furniture of `room`. A living room with a dining table gets a new one there. */
function replaceFurniture(project: Project, room: Room, style: FurnishingStyle): CommandResult {
  const roomId = room.id;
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

/**
 * Furnishes a room in `style`, and keeps what the user placed or changed. Beside such objects, the other furniture
 * is restyled where it stands, and a room without other furniture gets the kinds that it lacks.
 */
export function refurnishRoom(project: Project, roomId: string, style: FurnishingStyle): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  if (!room) return rejectCommand('elementNotFound');
  const furniture = getRoomFurniture(project, room);
  const replaceableObjects = getReplaceableFurniture(project, room);
  const refurnished = replaceFurniture(project, room, style);
  if (!refurnished.ok || replaceableObjects.length === furniture.length) return refurnished;
  if (replaceableObjects.length > 0)
    return restyleFurniture(project, replaceableObjects, getRoomFurniture(refurnished.project, room));

  const keptKinds = new Set(furniture.map(getObjectKind));
  return chainCommands(furnishRoom(project, roomId, { style }), (next) =>
    removeObjects(
      next,
      getReplaceableFurniture(next, room)
        .filter((object) => keptKinds.has(getObjectKind(object)))
        .flatMap((object) => [object, ...getCarriedObjects(next, object)]),
    ),
  );
}
