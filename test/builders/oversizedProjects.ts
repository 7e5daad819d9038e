import type { BuildingSystem, Project } from '@atrio/engine';

import { buildEmptyProject, buildWall } from './projects';
import { buildElevator } from './structures';

/** Returns a project with `wallsPerFloor` parallel walls of 50 m on each floor. */
export function buildParallelWalls(
  buildingSystem: BuildingSystem,
  wallsPerFloor: number,
  floorCount = 1,
): Project {
  const project = buildEmptyProject(floorCount);
  const walls = project.floors.flatMap(({ id: floorId }) =>
    Array.from({ length: wallsPerFloor }, (_, y) =>
      buildWall([0, y], [50, y], { id: `${floorId}-wall-${y}`, floorId, buildingSystem }),
    ),
  );
  return { ...project, walls };
}

/** Returns 40 elevators that serve 100 floors, which exceed the face limit and have no detail to omit. */
export function buildOversizedTower(): Project {
  const project = buildEmptyProject(100);
  const floorIds = project.floors.map(({ id }) => id);
  const elevators = Array.from({ length: 40 }, (_, index) =>
    buildElevator({ id: `elevator-${index}`, x: 4 * index, floorIds }),
  );
  return { ...project, elevators };
}
