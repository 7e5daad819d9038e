import { expandBounds, getBounds } from '../../foundation/math/bounds';
import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { intersectSegments } from '../../foundation/math/segment';
import { getDistance } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getMountingType, getObjectBounds, type ObjectPose } from '../objects/objectGeometry';
import { getPosition, overlapsAny, type Volume } from '../objects/volume';
import { getWallSegment } from '../walls/wallAxis';
import { searchWalls } from '../walls/wallQueries';
import { findFreePosition } from './freePosition';
import { findHostWall } from './hostWalls';
import { getWallPoses } from './objectSnapping';
import { RESTING_TOLERANCE, type ObjectDraft } from './objectSupport';
import { getFixedObstacles, getOccupiedVolumes, getPlacementVolume } from './placementObstacles';
import { findRoofMount } from './roofMounting';

interface PlacementOptions {
  /** Keeps the object out of other objects and doorways too. A user may push a chair under a table, so a drag does not. */
  needsFreeSpace?: boolean;
}

/** The farthest that an object moves from its requested position, in meters beyond its own size. */
const MAX_SHIFT = 6;

function isBehindWall(walls: Wall[], origin: Point, position: Point): boolean {
  return walls.some((wall) => {
    const crossing = intersectSegments(origin, position, ...getWallSegment(wall));
    return crossing !== null && getDistance(crossing, origin) > TOLERANCE;
  });
}

/** Most edits request a valid pose, and only the walls that touch it are needed to confirm that. */
function isValidPose(project: Project, object: ObjectDraft, volume: Volume): boolean {
  if (getMountingType(object.catalogId) === 'wall' && !findHostWall(project, object)) return false;
  const walls = searchWalls(
    project,
    object.floorId,
    expandBounds(getObjectBounds(object), RESTING_TOLERANCE),
  );
  return !overlapsAny(volume, getFixedObstacles(project, object, walls));
}

/**
 * The placement rule of every edit. Returns the pose nearest to that of `object`, on the same side of all walls, at
 * which it cuts no wall. An object against a wall slides along it, and a wall-mounted one takes the nearest wall that
 * has space beside its openings. Returns undefined if `object` fits nowhere.
 */
export function findPlacement(
  project: Project,
  object: ObjectDraft,
  { needsFreeSpace = false }: PlacementOptions = {},
): ObjectPose | undefined {
  const requestedPose = { x: object.x, y: object.y, rotation: object.rotation };
  const volume = getPlacementVolume(object);
  if (!volume || (!needsFreeSpace && isValidPose(project, object, volume))) return requestedPose;
  if (findRoofMount(project, object)) return requestedPose;
  const origin = getPosition(object);
  const size = Math.max(volume.width, volume.depth);
  const walls = searchWalls(project, object.floorId, expandBounds(getBounds([origin]), MAX_SHIFT + 2 * size));
  const isReachable = (position: Point): boolean =>
    getDistance(origin, position) <= MAX_SHIFT + size && !isBehindWall(walls, origin, position);

  const searchFrom = (pose: ObjectPose, isSliding: boolean): ObjectPose | undefined => {
    const draft = { ...object, ...pose };
    const isAllowed = ([x, y]: Point): boolean =>
      (!isSliding || findHostWall(project, { ...draft, x, y }) !== undefined) && isReachable([x, y]);
    if (!isAllowed(getPosition(pose))) return undefined;
    const obstacles = [
      ...getFixedObstacles(project, draft, walls),
      ...(needsFreeSpace ? getOccupiedVolumes(project, draft, walls) : []),
    ];
    const position = findFreePosition({ volume: { ...volume, ...pose }, obstacles, isSliding, isAllowed });
    return position && { x: position[0], y: position[1], rotation: pose.rotation };
  };

  const poseOnWall = searchFrom(requestedPose, true);
  if (poseOnWall) return poseOnWall;
  const wallPoses =
    getMountingType(object.catalogId) === 'wall' ? getWallPoses(project, object, MAX_SHIFT) : [];
  if (wallPoses.length === 0) return searchFrom(requestedPose, false);
  return wallPoses.reduce<ObjectPose | undefined>(
    (found, pose) => found ?? searchFrom(pose, true),
    undefined,
  );
}

/** Returns the pose of a new `object`: the nearest free space or, in a full room, the nearest that cuts no wall. */
export function findFreePlacement(project: Project, object: ObjectDraft): ObjectPose | undefined {
  return findPlacement(project, object, { needsFreeSpace: true }) ?? findPlacement(project, object);
}
