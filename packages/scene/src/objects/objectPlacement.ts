import { type CatalogItem, findCatalogItem, type ItemPosition } from '@atrio/catalog';
import {
  createItemTransform,
  getFloor,
  getHeightAboveFloor,
  type PlacedObject,
  type Point3,
  type Project,
  toRadians,
} from '@atrio/engine';
import { Matrix4, Vector3 } from 'three';

import { toSceneVector } from '../coordinates';
import { isInsideBuilding } from '../meshes/footprint';

interface KnownObject {
  object: PlacedObject;
  item: CatalogItem;
}

/** Pairs `objects` with their catalog items, and omits those with an unknown id. */
export function getKnownObjects(objects: readonly PlacedObject[]): KnownObject[] {
  return objects.flatMap((object) => {
    const item = findCatalogItem(object.catalogId);
    return item ? [{ object, item }] : [];
  });
}

/** Returns true if `object` is outside the outer walls of its floor. */
export function isOutdoorObject(project: Project, object: PlacedObject): boolean {
  return !isInsideBuilding(project, object.floorId, [object.x, object.y]);
}

/** Returns the scale of `object` in three's axes: width, height, depth. */
export function getModelScale({ scale, axisScale: [width, depth, height] }: PlacedObject): Vector3 {
  return new Vector3(width, height, depth).multiplyScalar(scale);
}

/** Converts a position in the frame of the object's catalog item to plan coordinates and elevation. */
export function transformItemPosition(
  project: Project,
  object: PlacedObject,
  position: ItemPosition,
): Point3 {
  const [x, y] = createItemTransform(object)([position[0], position[1]]);
  return [x, y, getFloor(project, object.floorId).elevation + getHeightAboveFloor(object, position[2])];
}

/** Returns the rotation and translation of `object` in three's axes. */
export function getModelPose(project: Project, object: PlacedObject): Matrix4 {
  const origin = transformItemPosition(project, object, [0, 0, 0]);
  return new Matrix4().makeRotationY(toRadians(object.rotation)).setPosition(toSceneVector(origin));
}
