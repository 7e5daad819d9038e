import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds, mergeBounds } from '../../foundation/math/bounds';
import { groupItems } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { clampValue, TOLERANCE } from '../../foundation/math/scalar';
import {
  addVectors,
  areParallel,
  getDirection,
  getDotProduct,
  getLeftNormal,
  getUnitVector,
  getVectorAngle,
  getVectorLength,
  offsetPoint,
  roundPoint,
  scaleVector,
} from '../../foundation/math/vector';
import {
  findCarrier,
  getCarriedPoses,
  isAgainstWall,
  type PoseEntry,
} from '../../geometry/object-placement/carriedObjects';
import { findPlacement } from '../../geometry/object-placement/findPlacement';
import { findHostWall, findObjectsAgainstWall } from '../../geometry/object-placement/hostWalls';
import { getPlacementVolume } from '../../geometry/object-placement/placementObstacles';
import { getCornerSide } from '../../geometry/objects/cornerSide';
import { getFrontDirection, getMountingType, getObjectSize } from '../../geometry/objects/objectGeometry';
import { doVolumesOverlap, getObjectVolume, getPosition, projectVolume } from '../../geometry/objects/volume';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import {
  getWallBounds,
  getWallDirection,
  getWallLength,
  getWallStart,
  toWallCoordinates,
} from '../../geometry/walls/wallAxis';
import { findEntity, getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { findCoveredWindow } from './syncMountedObjects';

interface ObjectShift {
  object: PlacedObject;
  offset: Point;
}

/** A side within this many meters of a wall or a neighbor touches it. */
const MAX_CONTACT_GAP = 0.03;

const getObjectRadii = memoizeByReference((objects: PlacedObject[]) =>
  objects.map(getObjectSize).map(({ width, depth }) => Math.hypot(width, depth) / 2),
);

function haveFacesShifted(previousWall: Wall, wall: Wall): boolean {
  if (previousWall === wall || !areParallel(getWallDirection(previousWall), getWallDirection(wall)))
    return false;
  const [, leftOffset] = toWallCoordinates(previousWall, getWallStart(wall));
  return previousWall.thickness !== wall.thickness || Math.abs(leftOffset) > TOLERANCE;
}

/** Returns `object` and the objects that stand side by side with it along its wall. */
function getObjectRow(project: Project, object: PlacedObject): PlacedObject[] {
  const wall = findHostWall(project, object);
  const candidates = wall ? findObjectsAgainstWall(project, wall) : [];
  const row = new Set([object]);
  for (const member of row) {
    const volume = getObjectVolume(member);
    const widenedVolume = { ...volume, width: volume.width + 2 * MAX_CONTACT_GAP };
    candidates
      .filter((other) => getMountingType(other.catalogId) === getMountingType(object.catalogId))
      .filter((other) => doVolumesOverlap(widenedVolume, getObjectVolume(other)))
      .forEach((other) => row.add(other));
  }
  return [...row];
}

/** Returns the row that continues from the front of a corner unit, along its second wall. */
function getCornerRow(project: Project, object: PlacedObject): PlacedObject[] {
  if (getCornerSide(object) === 0) return [];
  const volume = getObjectVolume(object);
  const deepenedVolume = { ...volume, depth: volume.depth + 2 * MAX_CONTACT_GAP };
  const neighbor = getFloorEntities(project.objects, object.floorId).find(
    (other) =>
      areParallel(getUnitVector(other.rotation), getFrontDirection(object)) &&
      doVolumesOverlap(deepenedVolume, getObjectVolume(other)) &&
      getMountingType(other.catalogId) === getMountingType(object.catalogId) &&
      findHostWall(project, other),
  );
  return neighbor ? getObjectRow(project, neighbor) : [];
}

/**
 * Returns how the move from `previousWall` to `wall` shifts objects. Furniture follows the face that its back or side
 * touches, and any other object is pushed as far as keeps it in its room.
 */
function getShifts(
  previousProject: Project,
  project: Project,
  previousWall: Wall,
  wall: Wall,
): ObjectShift[] {
  const direction = getWallDirection(previousWall);
  const wallPose = { x: previousWall.x1, y: previousWall.y1, rotation: getVectorAngle(direction) };
  const [, leftShift] = toWallCoordinates(previousWall, getWallStart(wall));
  const length = getWallLength(previousWall);
  const { minX, minY, maxX, maxY } = expandBounds(
    mergeBounds([previousWall, wall].map(getWallBounds)),
    Math.max(previousWall.thickness, wall.thickness) + MAX_CONTACT_GAP,
  );
  const objects = getFloorEntities(previousProject.objects, previousWall.floorId);
  const radii = getObjectRadii(objects);
  return objects
    .filter(({ x, y }, index) => Math.max(minX - x, x - maxX, minY - y, y - maxY) <= radii[index])
    .filter((object) => findEntity(project, 'objects', object.id) === object)
    .flatMap((object) => {
      const { center, halfDepth } = projectVolume(
        getPlacementVolume(object) ?? getObjectVolume(object),
        wallPose,
      );
      const sideSign = Math.sign(center[1]);
      const normal = scaleVector(getLeftNormal(direction), sideSign);
      const advance = sideSign * leftShift + (wall.thickness - previousWall.thickness) / 2;
      if (isAgainstWall(object, previousWall)) {
        const members = findHostWall(project, object)
          ? []
          : [object, ...getCornerRow(previousProject, object)];
        return members.map((member) => ({ object: member, offset: scaleVector(normal, advance) }));
      }

      const gap = Math.abs(center[1]) - halfDepth - previousWall.thickness / 2;
      const isInCorner = Math.abs(gap) < MAX_CONTACT_GAP && findHostWall(previousProject, object);
      const distance = isInCorner ? advance : Math.max(0, advance - Math.max(0, gap));
      if (distance === 0 || center[0] < 0 || center[0] > length || !getPlacementVolume(object)) return [];
      const offset = scaleVector(normal, distance);
      const room = findRoomAt(previousProject, object.floorId, getPosition(object));
      const nextRoom = findRoomAt(project, object.floorId, addVectors(getPosition(object), offset));
      if (!room || room.id !== nextRoom?.id) return [];
      const isAlongOwnWall = areParallel(getUnitVector(object.rotation), normal);
      return (isAlongOwnWall ? getObjectRow(previousProject, object) : [object]).map((member) => ({
        object: member,
        offset,
      }));
    });
}

/** Returns true for an object on a table and for a curtain, which stay with that table or window. */
function followsOtherHost(project: Project, object: PlacedObject): boolean {
  const wall = getMountingType(object.catalogId) === 'wall' ? findHostWall(project, object) : undefined;
  return (wall ? findCoveredWindow(project, object, wall) : findCarrier(project, object)) !== undefined;
}

/** Combines the offsets of one object. Offsets in one direction count once, with the longest of them. */
function combineOffsets(shifts: ObjectShift[]): Point {
  return shifts.reduce<Point>(
    (total, { offset }) => {
      const direction = getDirection([0, 0], offset);
      return offsetPoint(
        total,
        direction,
        clampValue(getVectorLength(offset) - getDotProduct(total, direction), 0, getVectorLength(offset)),
      );
    },
    [0, 0],
  );
}

/** Moves objects with the walls that were shifted or thickened since `previousProject`, unless the edit changed them too. */
export function moveObjectsWithWalls(previousProject: Project, project: Project): EditResult {
  const shifts = project.walls
    .filter((wall, index) => wall !== previousProject.walls[index])
    .flatMap((wall) => {
      const previousWall = findEntity(previousProject, 'walls', wall.id);
      return previousWall && haveFacesShifted(previousWall, wall)
        ? getShifts(previousProject, project, previousWall, wall)
        : [];
    })
    .filter(
      ({ object }) =>
        findEntity(project, 'objects', object.id) === object && !followsOtherHost(previousProject, object),
    );
  const entries = [...groupItems(shifts, ({ object }) => object)].map(([object, objectShifts]) => {
    const [x, y] = roundPoint(addVectors(getPosition(object), combineOffsets(objectShifts)));
    const isStillMounted = getMountingType(object.catalogId) === 'wall' && findHostWall(project, object);
    const fallbackPosition = isStillMounted ? { x: object.x, y: object.y } : { x, y };
    const pose = findPlacement(project, { ...object, x, y }) ?? {
      ...fallbackPosition,
      rotation: object.rotation,
    };
    return { object, pose };
  });
  const posesById = new Map([
    ...entries.map(({ object, pose }): PoseEntry => [object.id, pose]),
    ...entries.flatMap(({ object, pose }) => getCarriedPoses(previousProject, object, pose)),
  ]);
  return updateEntities(project, 'objects', posesById);
}
