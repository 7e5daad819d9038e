import { buildGridProject } from '@test/builders/grids';
import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildHillsideHouse } from '@test/builders/sites';

import { runTask } from '../../foundation/tasks/task';
import { getFloorSolids } from './floorSolids';
import { prepareFloorSolids } from './prepareGeometry';

describe('prepareFloorSolids', () => {
  it('takes a step for each wall and opening', () => {
    const project = buildGridProject(60);

    expect([...prepareFloorSolids(project)].length).toBeGreaterThan(
      project.walls.length + project.openings.length,
    );
  });

  it('leads to the same solids as a direct call', () => {
    const project = buildHillsideHouse();
    const expectedSolids = getFloorSolids(JSON.parse(JSON.stringify(project)), GROUND_FLOOR_ID);

    runTask(prepareFloorSolids(project));

    expect(getFloorSolids(project, GROUND_FLOOR_ID)).toEqual(expectedSolids);
  });
});
