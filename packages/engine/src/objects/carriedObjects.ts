import { expandBounds } from '../math/bounds';
import { TOLERANCE } from '../math/scalar';
import { createRotation, transformPose } from '../math/transform';
import {
  addVectors,
  areParallel,
  getDotProduct,
  getUnitVector,
  offsetPoint,
  roundPoint,
  subtractVectors,
} from '../math/vector';
import type { CommandResult } from '../project/commandResult';
import { findEntity, getFloorEntities } from '../project/entities';
import { updateEntities } from '../project/entityCommands';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import {
  getWallBounds,
  getWallDirection,
  getWallLength,
  getWallStart,
  toWallCoordinates,
} from '../walls/wallAxis';
import type { Wall } from '../walls/wallSchema';
import { getFrontDirection, getMountingType, getObjectSize, type ObjectPose } from './objectGeometry';
import { findObjectsOver, findSupportSurface, RESTING_TOLERANCE } from './objectSupport';
import type { PlacedObject } from './placedObjectSchema';

type PoseEntry = [objectId: string, pose: ObjectPose];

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

/** Returns the poses that the objects on the tabletop of `object` have after it moves to `pose`. */
export function getCarriedPoses(project: Project, object: PlacedObject, pose: ObjectPose): PoseEntry[] {
  const rotation = createRotation(pose.rotation - object.rotation, [object.x, object.y]);
  const translation = addVectors(rotation.translation, [pose.x - object.x, pose.y - object.y]);
  if (rotation.degrees === 0 && pose.x === object.x && pose.y === object.y) return [];
  return getCarriedObjects(project, object).map((other) => [
    other.id,
    transformPose(other, { ...rotation, translation }),
  ]);
}

/** Returns the distance from the back of `object` to the face of a parallel `wall` behind it. */
function getBackGap(object: PlacedObject, wall: Wall): number {
  const centerDistance = getDotProduct(
    subtractVectors([object.x, object.y], getWallStart(wall)),
    getFrontDirection(object),
  );
  return centerDistance - (wall.thickness + getObjectSize(object).depth) / 2;
}

export function isAgainstWall(object: PlacedObject, wall: Wall): boolean {
  if (Math.abs(getBackGap(object, wall)) > RESTING_TOLERANCE) return false;
  const [distance] = toWallCoordinates(wall, [object.x, object.y]);
  return (
    areParallel(getUnitVector(object.rotation), getWallDirection(wall)) &&
    distance >= 0 &&
    distance <= getWallLength(wall)
  );
}

const getHalfDepths = memoizeByReference((objects: PlacedObject[]) =>
  objects.map((object) => getObjectSize(object).depth / 2),
);

function findObjectsAgainstWall(project: Project, wall: Wall): PlacedObject[] {
  const objects = getFloorEntities(project.objects, wall.floorId);
  const halfDepths = getHalfDepths(objects);
  const { minX, minY, maxX, maxY } = expandBounds(getWallBounds(wall), wall.thickness + RESTING_TOLERANCE);
  return objects.filter((object, index) => {
    const { x, y } = object;
    const reach = halfDepths[index];
    const isNearWall = x + reach >= minX && x - reach <= maxX && y + reach >= minY && y - reach <= maxY;
    return isNearWall && isAgainstWall(object, wall);
  });
}

function haveFacesShifted(previousWall: Wall, wall: Wall): boolean {
  if (previousWall === wall || !areParallel(getWallDirection(previousWall), getWallDirection(wall)))
    return false;
  const [, leftOffset] = toWallCoordinates(previousWall, getWallStart(wall));
  return previousWall.thickness !== wall.thickness || Math.abs(leftOffset) > TOLERANCE;
}

/** Keeps objects against the walls that were shifted or thickened since `previousProject`, unless the edit changed them too. */
export function moveObjectsWithWalls(previousProject: Project, project: Project): CommandResult {
  const changedWalls = project.walls.filter((wall, index) => wall !== previousProject.walls[index]);
  const entries = changedWalls.flatMap((wall) => {
    const previousWall = findEntity(previousProject, 'walls', wall.id);
    if (!previousWall || !haveFacesShifted(previousWall, wall)) return [];
    return findObjectsAgainstWall(previousProject, previousWall)
      .filter((object) => findEntity(project, 'objects', object.id) === object)
      .flatMap((object): PoseEntry[] => {
        const [x, y] = roundPoint(
          offsetPoint([object.x, object.y], getFrontDirection(object), -getBackGap(object, wall)),
        );
        const pose = { x, y, rotation: object.rotation };
        return [[object.id, pose], ...getCarriedPoses(project, object, pose)];
      });
  });
  return updateEntities(project, 'objects', new Map(entries));
}
