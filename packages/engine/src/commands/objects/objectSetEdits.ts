import { isDeepEqual } from '../../foundation/caches/equality';
import type { Point } from '../../foundation/math/point';
import { transformPose, type PlanTransform } from '../../foundation/math/transform';
import { getUnitVector, offsetPoint, subtractVectors } from '../../foundation/math/vector';
import { getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { findPlacement } from '../../geometry/object-placement/findPlacement';
import { findHostWall } from '../../geometry/object-placement/hostWalls';
import { getFrontDirection, getMountingType, getObjectSize } from '../../geometry/objects/objectGeometry';
import { getPosition } from '../../geometry/objects/volume';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { mapEntityIds, type IdMap } from '../../model/relations/idMap';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, type EditResult } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { insertEntities, updateEntities } from '../entities/entityWriters';
import { getHeightRule } from '../synchronization/syncObjectHeights';

/** Clear distance between a freestanding object and its duplicate. */
const DUPLICATE_GAP = 0.2;

/** Moves `objects` with what stands on their tabletops. */
export function transformObjects(
  project: Project,
  objects: PlacedObject[],
  transform: PlanTransform,
): EditResult {
  const movedObjects = objects.flatMap((object) => [object, ...getCarriedObjects(project, object)]);
  return updateEntities(
    project,
    'objects',
    new Map(movedObjects.map((object) => [object.id, transformEntity('objects', object, transform)])),
  );
}

/** Returns the offset from an object to a free side, or to the nearest free space. Copies along a wall form a gapless run. */
export function findObjectCopyOffset(project: Project, object: PlacedObject): Point {
  const center = getPosition(object);
  const distance = getObjectSize(object).width + (findHostWall(project, object) ? 0 : DUPLICATE_GAP);
  const sidePositions = [distance, -distance].map((offset) =>
    offsetPoint(center, getUnitVector(object.rotation), offset),
  );
  const room = findRoomAt(project, object.floorId, center);
  const findSpaceNear = ([x, y]: Point): Point | undefined => {
    const pose = findPlacement(project, { ...object, id: undefined, x, y }, { needsFreeSpace: true });
    return pose && getPosition(pose);
  };
  const freeSide = sidePositions.find(
    (position) =>
      findRoomAt(project, object.floorId, position) === room &&
      isDeepEqual(findSpaceNear(position), position),
  );
  return subtractVectors(
    freeSide ?? findSpaceNear(center) ?? offsetPoint(center, getFrontDirection(object), DUPLICATE_GAP),
    center,
  );
}

/** Adds copies of `objects`. The copy of one that rests on something rests on what is under the copy. */
export function copyObjects(
  project: Project,
  objects: PlacedObject[],
  transform: PlanTransform,
  idMap: IdMap,
): EditResult {
  const copies = objects.map((object) => {
    const copy = {
      ...mapEntityIds('objects', object, idMap),
      ...transformPose(object, transform),
      isOwned: undefined,
    };
    // Several copies keep their arrangement, but none of them leaves its wall.
    const hasLeftWall =
      getMountingType(object.catalogId) === 'wall' &&
      findHostWall(project, object) &&
      !findHostWall(project, copy);
    if (objects.length === 1) return { ...copy, ...findPlacement(project, copy), isCustomized: true };
    return hasLeftWall ? { ...copy, ...findPlacement(project, copy) } : copy;
  });
  return chainCommands(insertEntities(project, 'objects', copies), (next) => {
    const heights = copies.map(
      (copy, index) => [copy.id, { z: getHeightRule(project, objects[index])(next, copy) }] as const,
    );
    return updateEntities(next, 'objects', new Map(heights));
  });
}
