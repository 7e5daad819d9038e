import type { Project, Wall } from '@atrio/engine';

import { buildDoor, buildProjectWithWalls, buildWall, buildWindow } from './projects';

export const GRID_WALL_COUNTS = [60, 220, 840];
const GRID_ROOM_SIZE = 4;

/**
 * Returns the square grid of 4 m rooms whose wall count is nearest to `wallCount`, with an opening on every
 * second wall. All of its objects are new, so no engine cache has an entry for them.
 */
export function buildGridProject(wallCount: number): Project {
  // A grid of n × n rooms has 2n(n + 1) walls.
  const roomsPerSide = Math.round((Math.sqrt(1 + 2 * wallCount) - 1) / 2);
  const walls: Wall[] = [];
  for (let lineIndex = 0; lineIndex <= roomsPerSide; lineIndex++) {
    for (let roomIndex = 0; roomIndex < roomsPerSide; roomIndex++) {
      const line = lineIndex * GRID_ROOM_SIZE;
      const start = roomIndex * GRID_ROOM_SIZE;
      const end = start + GRID_ROOM_SIZE;
      walls.push(buildWall([start, line], [end, line]), buildWall([line, start], [line, end]));
    }
  }
  const project = buildProjectWithWalls(walls);
  const openings = project.walls
    .filter((_, index) => index % 2 === 0)
    .map((wall, index) =>
      (index % 2 === 0 ? buildDoor : buildWindow)({ id: `opening-${index}`, wallId: wall.id }),
    );
  return JSON.parse(JSON.stringify({ ...project, openings }));
}
