import { OWN_PHOTO_ITEM_ID, parseCustomMaterialId } from '@atrio/catalog';

import { getObjectSize } from '../../geometry/objects/objectGeometry';
import { getSideSign, getWallPoint, type WallSide } from '../../geometry/walls/wallAxis';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, rejectCommand } from '../entities/editResult';
import { addObject, resizeObject, updateObject } from '../objects/objectCommands';
import type { CommandResult } from '../synchronization/defineCommand';

interface WallPosition {
  wallId: string;
  side: WallSide;
  /** From the wall's start. */
  distance: number;
}

/** A new picture starts this far in front of its wall, in meters, and snaps to it. */
const WALL_CLEARANCE = 0.05;

/** Shows a photo in a picture, which keeps its width and takes the proportions of the photo. */
export function setPicturePhoto(project: Project, objectId: string, materialId: string): CommandResult {
  const object = findEntity(project, 'objects', objectId);
  const photo = parseCustomMaterialId(materialId)?.photo;
  if (!object || !photo) return rejectCommand('elementNotFound');
  const length = (getObjectSize(object).width * photo.height) / photo.width;
  return chainCommands(updateObject(project, objectId, { materialId }), (next) =>
    resizeObject(next, objectId, { dimension: 'height', length, keepsProportions: false }),
  );
}

/** Hangs a photo on a wall, in a frame of the photo's stated size. */
export function hangPhoto(
  project: Project,
  { wallId, side, distance }: WallPosition,
  materialId: string,
): CommandResult {
  const wall = findEntity(project, 'walls', wallId);
  const photo = parseCustomMaterialId(materialId)?.photo;
  if (!wall || !photo) return rejectCommand('elementNotFound');
  const [x, y] = getWallPoint(wall, distance, getSideSign(side) * (wall.thickness / 2 + WALL_CLEARANCE));
  return addObject(project, {
    floorId: wall.floorId,
    catalogId: OWN_PHOTO_ITEM_ID,
    x,
    y,
    materialId,
    size: { width: photo.width, height: photo.height },
    snapTolerance: 2 * WALL_CLEARANCE,
  });
}
