import { getWallRun, getWallRunIds } from '../../geometry/walls/wallCurves';
import { type WallGeometry, findWallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloor, isAttic } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { syncRooms } from './syncRooms';

/** The chords of a curve share one height, so they are classified together. */
function getRunGeometries(project: Project, wallId: string): WallGeometry[] {
  return getWallRunIds(project, wallId).flatMap((id) => findWallGeometry(project, id) ?? []);
}

export function isOuterWall(project: Project, { id, floorId }: Wall): boolean {
  return getRunGeometries(project, id).some(
    ({ wall, exteriorSide }) => exteriorSide !== null && wall.floorId === floorId,
  );
}

function getSyncedHeight(previousProject: Project, project: Project, wall: Wall): number {
  const { height, kneeWallHeight } = getFloor(project, wall.floorId);
  if (kneeWallHeight === undefined) return wall.height;
  const wasOuterWall = getWallRun(project, wall).some((part) => isOuterWall(previousProject, part));
  if (!wasOuterWall)
    return wall.height === height && isOuterWall(project, wall) ? kneeWallHeight : wall.height;
  const isPartition = getRunGeometries(project, wall.id).every(({ isExterior }) => !isExterior);
  return wall.height === kneeWallHeight && isPartition ? height : wall.height;
}

/** In an attic, a wall that becomes an outer wall drops to the knee-wall height, and one that becomes a partition rises. */
export function syncKneeWalls(project: Project, previousProject: Project): Project {
  if (project.walls === previousProject.walls || !project.floors.some(isAttic)) return project;
  const walls = project.walls.map((wall) => {
    const height = getSyncedHeight(previousProject, project, wall);
    return height === wall.height ? wall : { ...wall, height };
  });
  // Heights decide how walls join, which can move a corner of a room.
  return walls.some((wall, index) => wall !== project.walls[index])
    ? syncRooms({ ...project, walls }, project)
    : project;
}
