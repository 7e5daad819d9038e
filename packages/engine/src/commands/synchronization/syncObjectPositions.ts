import { TOLERANCE } from '../../foundation/math/scalar';
import { areParallel, offsetPoint, roundPoint } from '../../foundation/math/vector';
import { getBackGap, getCarriedPoses, type PoseEntry } from '../../geometry/object-placement/carriedObjects';
import { findHostWall, findObjectsAgainstWall } from '../../geometry/object-placement/hostWalls';
import { getFrontDirection } from '../../geometry/objects/objectGeometry';
import { getWallDirection, getWallStart, toWallCoordinates } from '../../geometry/walls/wallAxis';
import { findEntity } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import type { EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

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
      .filter(
        (object) => findEntity(project, 'objects', object.id) === object && !findHostWall(project, object),
      )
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
