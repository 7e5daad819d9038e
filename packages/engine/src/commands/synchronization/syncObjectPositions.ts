import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds } from '../../foundation/math/bounds';
import { TOLERANCE } from '../../foundation/math/scalar';
import { areParallel, offsetPoint, roundPoint } from '../../foundation/math/vector';
import {
  getBackGap,
  getCarriedPoses,
  isAgainstWall,
  type PoseEntry,
} from '../../geometry/object-placement/carriedObjects';
import { RESTING_TOLERANCE } from '../../geometry/object-placement/objectSupport';
import { getFrontDirection, getObjectSize } from '../../geometry/objects/objectGeometry';
import {
  getWallBounds,
  getWallDirection,
  getWallStart,
  toWallCoordinates,
} from '../../geometry/walls/wallAxis';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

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
export function moveObjectsWithWalls(previousProject: Project, project: Project): EditResult {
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
