import type { Point } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { areParallel, getLeftNormal, scaleVector } from '../../foundation/math/vector';
import { findHostWall } from '../../geometry/porches/porchRoof';
import { getOpenEdges } from '../../geometry/rooms/openEdges';
import { type HostChange, shiftDivider } from '../../geometry/walls/dividerMotion';
import {
  getWallDirection,
  getWallSegment,
  getWallStart,
  toWallCoordinates,
} from '../../geometry/walls/wallAxis';
import { findWallAt } from '../../geometry/walls/wallQueries';
import { findEntity } from '../../model/queries/entities';
import type { Divider } from '../../model/schemas/dividerSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';
import type { Wall } from '../../model/schemas/wallSchema';

/** Returns the sideways translation of `previousWall` in `project`, or undefined if it stayed, turned or was removed. */
function findWallShift(project: Project, previousWall: Wall): Point | undefined {
  const wall = findEntity(project, 'walls', previousWall.id);
  const direction = getWallDirection(previousWall);
  if (!wall || !areParallel(direction, getWallDirection(wall))) return undefined;
  const [, leftOffset] = toWallCoordinates(previousWall, getWallStart(wall));
  return Math.abs(leftOffset) > TOLERANCE ? scaleVector(getLeftNormal(direction), leftOffset) : undefined;
}

function countWallContacts(project: Project, divider: Divider): number {
  return getWallSegment(divider).filter((end) => findWallAt(project, divider.floorId, end, TOLERANCE)).length;
}

/**
 * Returns the outer dividers of a porch or balcony, moved as far as its host wall has since `previousProject`, so that
 * `room` keeps its depth. A divider stays if it would lose contact with a wall.
 */
export function carryOuterDividers(
  previousProject: Project,
  project: Project,
  room: Room,
  hosts: HostChange[],
): Divider[] {
  const wall = findHostWall(previousProject, room);
  const shift = wall && findWallShift(project, wall);
  if (!shift) return [];
  return getOpenEdges(previousProject, room)
    .filter(({ divider, neighbor }) => !neighbor && divider === findEntity(project, 'dividers', divider.id))
    .filter(({ divider }) => areParallel(getWallDirection(divider), getWallDirection(wall)))
    .flatMap(({ divider }) => {
      const movedDivider = shiftDivider(divider, shift, hosts);
      return countWallContacts(project, movedDivider) < countWallContacts(previousProject, divider)
        ? []
        : movedDivider;
    });
}
