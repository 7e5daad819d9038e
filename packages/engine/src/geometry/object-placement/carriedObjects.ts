import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { isPointInAnyRegion } from '../../foundation/math/polygon';
import { createRotation, transformPose, type PlanTransform } from '../../foundation/math/transform';
import {
  addVectors,
  areParallel,
  getDotProduct,
  getUnitVector,
  subtractVectors,
} from '../../foundation/math/vector';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { KitchenRun } from '../../model/schemas/kitchenRunSchema';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getKitchenLayout } from '../kitchen-runs/kitchenLayout';
import { getWorktopRegions } from '../kitchen-runs/kitchenQueries';
import {
  getFrontDirection,
  getMountingType,
  getObjectSize,
  type ObjectPose,
} from '../objects/objectGeometry';
import { getPosition } from '../objects/volume';
import { getWallDirection, getWallLength, getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { findObjectsOver, findSupportSurface, RESTING_TOLERANCE, type ObjectDraft } from './objectSupport';

export type PoseEntry = [objectId: string, pose: ObjectPose];

const getSurfaceMountedObjects = memoizeByReference((objects: PlacedObject[]) =>
  objects.filter(({ catalogId }) => getMountingType(catalogId) === 'surface'),
);

/** Returns the object on whose tabletop `object` rests. */
export function findCarrier(project: Project, object: PlacedObject): PlacedObject | undefined {
  const surface = findSupportSurface(project, object);
  const isOnTabletop =
    surface && !surface.isWalkable && Math.abs(object.z - surface.height) < RESTING_TOLERANCE;
  return isOnTabletop ? findEntity(project, 'objects', surface.objectId) : undefined;
}

/** Returns the objects that rest on the tabletop of `object`. */
export function getCarriedObjects(project: Project, object: PlacedObject): PlacedObject[] {
  const candidates = getSurfaceMountedObjects(getFloorEntities(project.objects, object.floorId));
  return findObjectsOver(candidates, [object]).filter(
    (other) => findCarrier(project, other)?.id === object.id,
  );
}

/** Returns the objects that stand on the worktop of `run`. */
export function getWorktopObjects(project: Project, run: KitchenRun): PlacedObject[] {
  const worktops = getWorktopRegions(getKitchenLayout(project, run));
  return getSurfaceMountedObjects(getFloorEntities(project.objects, run.floorId)).filter(
    (object) => isPointInAnyRegion(getPosition(object), worktops) && !findCarrier(project, object),
  );
}

/** Returns the transform that takes `start` to `end`. */
function getPoseTransform(start: ObjectPose, end: ObjectPose): PlanTransform {
  const rotation = createRotation(end.rotation - start.rotation, [start.x, start.y]);
  return { ...rotation, translation: addVectors(rotation.translation, [end.x - start.x, end.y - start.y]) };
}

/** Returns the poses that the objects on the tabletop of `object` have after it moves to `pose`. */
export function getCarriedPoses(project: Project, object: PlacedObject, pose: ObjectPose): PoseEntry[] {
  if (pose.rotation === object.rotation && pose.x === object.x && pose.y === object.y) return [];
  const transform = getPoseTransform(object, pose);
  return getCarriedObjects(project, object).map((other) => [other.id, transformPose(other, transform)]);
}

/** Returns the distance from the back of `object` to the face of a parallel `wall` behind it. */
function getBackGap(object: ObjectDraft, wall: Wall): number {
  const center = getPosition(object);
  const centerDistance = getDotProduct(
    subtractVectors(center, getWallPoint(wall, toWallCoordinates(wall, center)[0])),
    getFrontDirection(object),
  );
  return centerDistance - (wall.thickness + getObjectSize(object).depth) / 2;
}

export function isAgainstWall(object: ObjectDraft, wall: Wall): boolean {
  if (Math.abs(getBackGap(object, wall)) > RESTING_TOLERANCE) return false;
  const [distance] = toWallCoordinates(wall, [object.x, object.y]);
  return (
    areParallel(getUnitVector(object.rotation), getWallDirection(wall)) &&
    distance >= 0 &&
    distance <= getWallLength(wall)
  );
}
