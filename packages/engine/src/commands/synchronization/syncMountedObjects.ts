import { findMinimum, groupItems } from '../../foundation/math/collections';
import { doIntervalsOverlap, isInInterval } from '../../foundation/math/interval';
import type { Point } from '../../foundation/math/point';
import { clampValue, normalizeDegrees, roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getDistance, getVectorAngle, roundPoint } from '../../foundation/math/vector';
import { getCarriedObjects, getCarriedPoses } from '../../geometry/object-placement/carriedObjects';
import { findPlacement } from '../../geometry/object-placement/findPlacement';
import { findHostWall, getMountedObjects } from '../../geometry/object-placement/hostWalls';
import { snapObjectToWall } from '../../geometry/object-placement/objectSnapping';
import { getObjectSize, type ObjectPose } from '../../geometry/objects/objectGeometry';
import { getPosition } from '../../geometry/objects/volume';
import {
  getOpeningCenter,
  getOpeningInterval,
  getWallOpenings,
} from '../../geometry/openings/openingQueries';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import {
  getWallDirection,
  getWallLength,
  getWallPoint,
  toWallCoordinates,
} from '../../geometry/walls/wallAxis';
import { getWallRun } from '../../geometry/walls/wallCurves';
import { findWallAt, getWallFaceDistance } from '../../geometry/walls/wallQueries';
import { findEntity, getFloorEntities, type EntityChanges } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { Opening } from '../../model/schemas/openingSchema';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_WALL_THICKNESS, type Wall } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

/** A wall-mounted object and its position on `wall` before an edit. */
interface Mount {
  object: PlacedObject;
  wall: Wall;
  /** Position of the object's center along `wall`. */
  distance: number;
  /** 1 for the left face and -1 for the right one. */
  sideSign: number;
}

const MAX_REMOUNT_DISTANCE = MAX_WALL_THICKNESS / 2;

type Placement = ObjectPose & Pick<PlacedObject, 'floorId'>;

/** Returns the mounts of the objects whose wall or its openings changed since `previousProject`. */
function getAffectedMounts(previousProject: Project, project: Project): Mount[] {
  if (project.walls === previousProject.walls && project.openings === previousProject.openings) return [];
  return previousProject.walls
    .filter(
      (wall) =>
        findEntity(project, 'walls', wall.id) !== wall ||
        getWallOpenings(project, wall.id) !== getWallOpenings(previousProject, wall.id),
    )
    .flatMap((wall) =>
      getMountedObjects(previousProject, wall).map((object) => {
        const [distance, leftOffset] = toWallCoordinates(wall, [object.x, object.y]);
        return { object, wall, distance, sideSign: Math.sign(leftOffset) };
      }),
    );
}

/** Returns the placement of a mount, moved along its wall as far as needed not to overhang an end. */
function getPlacement({ object, wall, distance, sideSign }: Mount): Placement {
  const { width, depth } = getObjectSize(object);
  const length = getWallLength(wall);
  const margin = Math.min(width, length) / 2;
  const [x, y] = roundPoint(
    getWallPoint(
      wall,
      clampValue(distance, margin, length - margin),
      (sideSign * (wall.thickness + depth)) / 2,
    ),
  );
  const degrees = getVectorAngle(getWallDirection(wall)) + (sideSign > 0 ? 180 : 0);
  return { floorId: wall.floorId, x, y, rotation: roundCoordinate(normalizeDegrees(degrees)) };
}

export function findCoveredWindow(project: Project, object: PlacedObject, wall: Wall): Opening | undefined {
  const [distance] = toWallCoordinates(wall, getPosition(object));
  const heights = { start: object.z, end: object.z + getObjectSize(object).height };
  return getWallOpenings(project, wall.id).find(
    (opening) =>
      opening.kind === 'window' &&
      isInInterval(distance, getOpeningInterval(opening)) &&
      doIntervalsOverlap(heights, { start: opening.sill, end: opening.sill + opening.height }),
  );
}

/** Returns the placement of a curtain or blind at its window, if the edit moved that window. */
function findWindowPlacement(
  previousProject: Project,
  project: Project,
  mount: Mount,
): Placement | undefined {
  const previousWindow = findCoveredWindow(previousProject, mount.object, mount.wall);
  const window = previousWindow && findEntity(project, 'openings', previousWindow.id);
  const wall = window && findEntity(project, 'walls', window.wallId);
  if (!wall) return undefined;
  const { object, sideSign } = mount;
  const distance = mount.distance + getOpeningCenter(window) - getOpeningCenter(previousWindow);
  if (getDistance(getWallPoint(wall, distance), getWallPoint(mount.wall, mount.distance)) < TOLERANCE)
    return undefined;
  if (wall.id === mount.wall.id) return getPlacement({ object, wall, distance, sideSign });

  // Another wall can run in either direction, so the rooms decide the side.
  const previousRoom = findRoomAt(previousProject, object.floorId, [object.x, object.y]);
  return findMinimum(
    [sideSign, -sideSign].map((sign) => getPlacement({ object, wall, distance, sideSign: sign })),
    ({ floorId, x, y }) => {
      const room = findRoomAt(project, floorId, [x, y]);
      return Number(room?.id !== previousRoom?.id) + Number(room?.isOutdoor !== previousRoom?.isOutdoor);
    },
  );
}

/** Returns the placement on the wall or curve of `mount` after an edit, or undefined if the edit removed it. */
function findWallPlacement(previousProject: Project, project: Project, mount: Mount): Placement | undefined {
  const sameWall = findEntity(project, 'walls', mount.wall.id);
  if (sameWall && Math.abs(getWallLength(sameWall) - getWallLength(mount.wall)) < TOLERANCE)
    return getPlacement({ ...mount, wall: sameWall });

  const center: Point = [mount.object.x, mount.object.y];
  const chords = getWallRun(previousProject, mount.wall)
    .flatMap(({ id }) => findEntity(project, 'walls', id) ?? [])
    .flatMap((chord) => getWallRun(project, chord));
  const wall = findMinimum([...new Set(chords)], (chord) => getWallFaceDistance(chord, center));
  return wall && getPlacement({ ...mount, wall, distance: toWallCoordinates(wall, center)[0] });
}

/** Returns a free placement for an `object` whose wall is gone, or else one on the nearest wall. */
function findNearestPlacement(project: Project, object: PlacedObject): Placement | undefined {
  const freePlacement = { ...object, ...findPlacement(project, object) };
  if (findHostWall(project, freePlacement)) return freePlacement;
  const center = getPosition(object);
  const wall = findMinimum(getFloorEntities(project.walls, object.floorId), (other) =>
    getWallFaceDistance(other, center),
  );
  if (!wall) return undefined;
  const [distance, leftOffset] = toWallCoordinates(wall, center);
  return getPlacement({ object, wall, distance, sideSign: Math.sign(leftOffset) || 1 });
}

/**
 * Corrects the placement of an `object` that moved with its room. Its wall may have merged into another one, and its
 * window may have slid aside.
 */
function findMovedPlacement(
  previousProject: Project,
  project: Project,
  mount: Mount,
  object: PlacedObject,
): ObjectPose | undefined {
  const host = findHostWall(project, object);
  const wall =
    host ??
    findWallAt(
      project,
      object.floorId,
      getPosition(object),
      getObjectSize(object).depth / 2 + MAX_REMOUNT_DISTANCE,
    );
  if (!wall) return findNearestPlacement(project, object);
  const [distance, leftOffset] = toWallCoordinates(wall, getPosition(object));
  const sideSign = Math.sign(leftOffset) || 1;
  const windowId = findCoveredWindow(previousProject, mount.object, mount.wall)?.id;
  const window = getWallOpenings(project, wall.id).find(({ id }) => id === windowId);
  if (window && !isInInterval(distance, getOpeningInterval(window)))
    return getPlacement({ object, wall, distance: getOpeningCenter(window), sideSign });
  if (host) return undefined;
  return (
    snapObjectToWall(project, object, MAX_REMOUNT_DISTANCE)?.pose ??
    getPlacement({ object, wall, distance, sideSign })
  );
}

/** Removes the objects that hung on the parts of `walls` that were deleted since `previousProject`. */
export function removeUnmountedObjects(
  previousProject: Project,
  project: Project,
  walls: Wall[] = previousProject.walls,
): Project {
  const objects = getAffectedMounts(previousProject, project)
    .filter(({ wall }) => walls.includes(wall))
    .map(({ object }) => object);
  return removeEntities(
    project,
    objects.filter((object) => !findHostWall(project, object)),
  );
}

/** Keeps wall-mounted objects at their windows and on their walls. One whose wall is gone takes the nearest wall. */
export function syncMountedObjects(previousProject: Project, project: Project): EditResult {
  const changesById = new Map<string, EntityChanges<'objects'>>();
  // An object at the joint of two walls has two mounts, and needs only one of them.
  for (const [object, mounts] of groupItems(
    getAffectedMounts(previousProject, project),
    (mount) => mount.object,
  )) {
    const editedObject = findEntity(project, 'objects', object.id);
    if (editedObject !== object) {
      const placement = editedObject && findMovedPlacement(previousProject, project, mounts[0], editedObject);
      if (placement) changesById.set(object.id, placement);
      continue;
    }
    const [windowPlacement] = mounts.flatMap(
      (mount) => findWindowPlacement(previousProject, project, mount) ?? [],
    );
    if (!windowPlacement && findHostWall(project, object)) continue;
    const [wallPlacement] = mounts.flatMap(
      (mount) => findWallPlacement(previousProject, project, mount) ?? [],
    );
    const placement = windowPlacement ?? wallPlacement ?? findNearestPlacement(project, object);
    if (!placement) continue;
    changesById.set(object.id, placement);
    const carriedPoses = new Map(getCarriedPoses(project, object, placement));
    for (const { id } of getCarriedObjects(project, object))
      changesById.set(id, { ...carriedPoses.get(id), floorId: placement.floorId });
  }
  return updateEntities(project, 'objects', changesById);
}
