import { TOLERANCE } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { type EditResult, acceptEdit, chainCommands } from '../entities/editResult';
import { updateEntities, updateEntity } from '../entities/entityWriters';
import { isOuterWall } from '../synchronization/syncKneeWalls';

/**
 * Sets the knee-wall height of `floor`, or makes it a full storey for `undefined`. The outer walls that had the previous
 * height follow, and the roofs that follow the walls rest on them again.
 */
export function applyKneeWallHeight(
  project: Project,
  floor: Floor,
  kneeWallHeight: number | undefined,
): EditResult {
  if (kneeWallHeight === floor.kneeWallHeight) return acceptEdit(project);
  const previousHeight = floor.kneeWallHeight ?? floor.height;
  const wallChanges = getFloorEntities(project.walls, floor.id)
    .filter((wall) => Math.abs(wall.height - previousHeight) < TOLERANCE && isOuterWall(project, wall))
    .map((wall) => [wall.id, { height: kneeWallHeight ?? floor.height }] as const);
  const roofChanges = getFloorEntities(project.roofs, floor.id)
    .filter(({ followsWalls, baseHeight }) => followsWalls || baseHeight === previousHeight)
    .map(({ id }) => [id, { baseHeight: undefined }] as const);
  return chainCommands(
    updateEntity(project, 'floors', floor.id, { kneeWallHeight }),
    (next) => updateEntities(next, 'walls', new Map(wallChanges)),
    (next) => updateEntities(next, 'roofs', new Map(roofChanges)),
  );
}
