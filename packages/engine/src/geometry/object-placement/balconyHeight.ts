import { getUnitVector, offsetPoint } from '../../foundation/math/vector';
import { findFloorAbove, getFloor, showsSite } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS } from '../../model/schemas/wallSchema';
import { getMountingType, getObjectPlatforms, getObjectSize } from '../objects/objectGeometry';
import { getLevelAt } from '../rooms/roomLevels';

/**
 * Returns the `z` at which the deck of a wall-mounted balcony is level with the room behind it, or undefined for any
 * other `object`. One that is placed on the ground floor serves the floor above.
 */
export function findBalconyHeight(project: Project, object: Omit<PlacedObject, 'id'>): number | undefined {
  if (getMountingType(object.catalogId) !== 'wall') return undefined;
  const [deck] = getObjectPlatforms({ ...object, id: '', z: 0 });
  if (!deck) return undefined;
  const { floorId, x, y, rotation } = object;
  const floor = getFloor(project, floorId);
  const servedFloor = showsSite(project, floorId) ? (findFloorAbove(project, floorId) ?? floor) : floor;
  const reach = getObjectSize(object).depth / 2 + MAX_WALL_THICKNESS;
  const level = getLevelAt(project, servedFloor.id, offsetPoint([x, y], getUnitVector(rotation + 90), reach));
  return servedFloor.elevation - floor.elevation + level - deck.height;
}
