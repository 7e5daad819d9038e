import { type WallGeometry, findWallGeometry } from '../../geometry/walls/wallGeometry';
import { getFloor, isAttic } from '../../model/queries/floorQueries';
import type { Floor } from '../../model/schemas/floorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { syncRooms } from './syncRooms';

function getSyncedHeight(
  previousProject: Project,
  floor: Floor,
  { wall, exteriorSide, isExterior }: WallGeometry,
): number {
  const { height, kneeWallHeight = height } = floor;
  const previous = findWallGeometry(previousProject, wall.id);
  const wasFacade = previous?.wall.floorId === floor.id && previous.exteriorSide !== null;
  if (exteriorSide && !wasFacade && wall.height === height) return kneeWallHeight;
  return !isExterior && wasFacade && wall.height === kneeWallHeight ? height : wall.height;
}

/** In an attic, a wall that becomes an outer wall drops to the knee-wall height, and one that becomes a partition rises. */
export function syncKneeWalls(project: Project, previousProject: Project): Project {
  if (project.walls === previousProject.walls || !project.floors.some(isAttic)) return project;
  const walls = project.walls.map((wall) => {
    const floor = getFloor(project, wall.floorId);
    const geometry = isAttic(floor) ? findWallGeometry(project, wall.id) : undefined;
    const height = geometry ? getSyncedHeight(previousProject, floor, geometry) : wall.height;
    return height === wall.height ? wall : { ...wall, height };
  });
  // Heights decide how walls join, which can move a corner of a room.
  return walls.some((wall, index) => wall !== project.walls[index])
    ? syncRooms({ ...project, walls }, project)
    : project;
}
