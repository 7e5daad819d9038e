import { findCatalogItem } from '@atrio/catalog';

import { rejectCommand } from '../../commands/entities/editResult';
import { removeObjects } from '../../commands/objects/objectCommands';
import type { CommandResult } from '../../commands/synchronization/defineCommand';
import { findCarrier } from '../../geometry/object-placement/carriedObjects';
import { isArchitecturePiece, isServicePoint } from '../../geometry/objects/objectGeometry';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { findEntity } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

/** An object on a tabletop is a fixture if its carrier is one. */
function isOpenPlanFixture(project: Project, object: PlacedObject): boolean {
  const carrier = findCarrier(project, object);
  if (carrier) return isOpenPlanFixture(project, carrier);
  return findCatalogItem(object.catalogId)?.traits.role === 'openPlanFixture';
}

/** Returns the objects of `room` without its architecture pieces, service points and, in an open-plan room, its kitchen and beds. */
export function getRoomFurniture(project: Project, room: Room): PlacedObject[] {
  const isLivingSpace = room.templateType === 'livingRoom' || room.templateType === 'diningRoom';
  return getRoomObjects(project, room).filter(
    (object) =>
      !isArchitecturePiece(object) &&
      !isServicePoint(object) &&
      !(isLivingSpace && isOpenPlanFixture(project, object)),
  );
}

/** Returns the furniture of `room` that the user neither placed nor changed. */
export function getReplaceableFurniture(project: Project, room: Room): PlacedObject[] {
  return getRoomFurniture(project, room).filter(({ isCustomized }) => !isCustomized);
}

export function removeRoomFurniture(project: Project, roomId: string): CommandResult {
  const room = findEntity(project, 'rooms', roomId);
  return room ? removeObjects(project, getRoomFurniture(project, room)) : rejectCommand('elementNotFound');
}
