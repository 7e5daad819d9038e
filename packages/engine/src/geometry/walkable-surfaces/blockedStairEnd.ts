import type { Point } from '../../foundation/math/point';
import { getSegmentDistance, intersectSegments } from '../../foundation/math/segment';
import { toPlanPoint } from '../../foundation/math/vector3';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Stair } from '../../model/schemas/stairSchema';
import { findDoorAt } from '../openings/findDoorAt';
import { getStairGeometry } from '../stairs/stairGeometry';
import { getWallSegment } from '../walls/wallAxis';

const MIN_WALL_CLEARANCE = 0.25;

/** Returns true if a wall without a door leaves no room to stand at `approachPoint` and step to `treadPoint`. */
export function isApproachBlocked(
  project: Project,
  floorId: string,
  [approachPoint, treadPoint]: Point[],
): boolean {
  return getFloorEntities(project.walls, floorId).some((wall) => {
    const [start, end] = getWallSegment(wall);
    const isObstacle =
      getSegmentDistance(approachPoint, start, end) < wall.thickness / 2 + MIN_WALL_CLEARANCE ||
      intersectSegments(approachPoint, treadPoint, start, end) !== null;
    return isObstacle && !findDoorAt(project, wall, approachPoint);
  });
}

/** Returns the end of `stair` at which a wall without a door leaves no room to stand, or null. */
export function findBlockedStairEnd(project: Project, stair: Stair): 'bottom' | 'top' | null {
  const { lowerFloor, upperFloor, walkLine } = getStairGeometry(project, stair);
  if (isApproachBlocked(project, lowerFloor.id, walkLine.slice(0, 2).map(toPlanPoint))) return 'bottom';
  return isApproachBlocked(project, upperFloor.id, walkLine.slice(-2).reverse().map(toPlanPoint))
    ? 'top'
    : null;
}
