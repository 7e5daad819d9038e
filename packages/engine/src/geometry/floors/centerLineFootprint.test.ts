import { buildGridProject } from '@test/builders/grids';
import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { updateRoom } from '../../commands/rooms/roomCommands';
import { updateWall } from '../../commands/walls/wallCommands';
import { getPolygonArea } from '../../foundation/math/polygon';
import type { Project } from '../../model/schemas/projectSchema';
import { findRoomAt } from '../rooms/roomQueries';
import { getCenterLineFootprint } from './centerLineFootprint';

function getCorners(project: Project) {
  return getCenterLineFootprint(project, GROUND_FLOOR_ID).flatMap(({ polygon }) =>
    polygon.map(String).sort(),
  );
}

describe('getCenterLineFootprint', () => {
  it('follows the center lines of outer walls of different thickness', () => {
    const project = unwrapProject(updateWall(buildGardenHouse(), 'wall-0', { thickness: 0.5 }));
    expect(getCorners(project)).toEqual(['0,0', '0,8', '10,0', '10,8']);
  });

  it('ignores walls with a free end', () => {
    const project = buildProjectWithWalls([...buildRectangleProject().walls, buildWall([2, -3], [2, 1])]);
    expect(getCorners(project)).toEqual(['0,0', '0,3', '4,0', '4,3']);
  });

  it('leaves a hole for a courtyard', () => {
    const grid = buildGridProject(24);
    const project = unwrapProject(
      updateRoom(grid, findRoomAt(grid, GROUND_FLOOR_ID, [6, 6])!.id, { isOutdoor: true }),
    );
    expect(getCenterLineFootprint(project, GROUND_FLOOR_ID)[0].holes.map(getPolygonArea)).toEqual([16]);
  });
});
