import { buildCrossingWalls, buildRoofRow } from '@test/builders/largeProjects';
import {
  buildDoor,
  buildEmptyProject,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { createRectangle } from '../../foundation/math/polygon';
import { getWallEnd, getWallStart } from '../../geometry/walls/wallAxis';
import { MAX_COORDINATE, MAX_ROOF_COUNT } from '../../model/schemas/limits';
import { projectSchema } from '../../model/schemas/projectSchema';
import { acceptEdit } from '../entities/editResult';
import { updateProject } from '../project/projectCommands';
import { addRoof, coverFloor } from '../roofs/roofCommands';
import { addWalls } from '../walls/wallCommands';
import { moveCorner } from '../walls/wallMoveCommands';
import { defineCommand } from './defineCommand';

const floorId = GROUND_FLOOR_ID;

describe('a command', () => {
  it.each([0, 1.3, -2.7])(
    'never stores a roof that cannot be opened when a corner moves to (5000, %d)',
    (y) => {
      const room = buildProjectWithWalls(buildWallLoop(createRectangle([4995, 2], 4, 4)));
      const project = unwrapProject(coverFloor(room, { floorId, type: 'hip' }));

      const result = moveCorner(project, 'wall-0', 'end', [MAX_COORDINATE, y]);

      const storedProject = result.ok ? result.project : project;
      expect(projectSchema.safeParse(storedProject).error).toBeUndefined();
    },
  );

  it('is rejected if it leaves a dangling reference', () => {
    const removeWalls = defineCommand((project) => acceptEdit({ ...project, walls: [] }));
    expect(removeWalls({ ...buildRectangleProject(), openings: [buildDoor()] }).ok).toBe(false);
  });

  it('is rejected if its walls enclose more than the maximum number of rooms', () => {
    const inputs = buildCrossingWalls(1000).map((wall) => ({
      floorId,
      start: getWallStart(wall),
      end: getWallEnd(wall),
    }));
    expect(addWalls(buildEmptyProject(), inputs)).toMatchObject({ error: { code: 'tooManyRooms' } });
  });

  it('is rejected if it exceeds the maximum number of roofs', () => {
    const roofs = buildRoofRow(MAX_ROOF_COUNT, 9);
    expect(addRoof({ ...buildEmptyProject(), roofs }, roofs[0])).toMatchObject({
      error: { code: 'tooManyRoofs' },
    });
  });

  it('is rejected if it exceeds the maximum number of overlapping roofs', () => {
    const roofs = buildRoofRow(100, 0);
    expect(addRoof({ ...buildEmptyProject(), roofs }, roofs[0])).toMatchObject({
      error: { code: 'tooManyRoofs' },
    });
  });

  it('is accepted on a stored project that already exceeds a limit', () => {
    const roofs = buildRoofRow(MAX_ROOF_COUNT + 1, 9);
    expect(updateProject({ ...buildEmptyProject(), roofs }, { name: 'Village' }).ok).toBe(true);
  });
});
