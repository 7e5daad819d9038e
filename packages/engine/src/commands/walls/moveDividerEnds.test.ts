import { addDividerPath, addPorch, buildOpenPlan } from '@test/builders/openPlans';
import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { getWallSegment } from '../../geometry/walls/wallAxis';
import { splitWall, updateWall } from './wallCommands';
import { moveCorner, moveWall } from './wallMoveCommands';

const floorId = GROUND_FLOOR_ID;
const shell = buildRectangleProject({ width: 8, depth: 6 });
const stubPlan = addDividerPath(
  buildProjectWithWalls([...shell.walls, buildWall([3, 0], [3, 2])]),
  floorId,
  [3, 2],
  [3, 6],
);

function getLines(result) {
  return unwrapProject(result).dividers.map((divider) => getWallSegment(divider).flat().join(' '));
}

describe('the ends of a divider', () => {
  it('follow a moved wall', () => {
    expect(getLines(moveWall(buildOpenPlan(), 'wall-2', [0, 1]))).toEqual(['3 0 3 7']);
  });

  it('stay on their line when a wall turns', () => {
    expect(getLines(moveCorner(buildOpenPlan(), 'wall-2', 'start', [8, 10]))).toEqual(['3 0 3 7.5']);
  });

  it('stay when their walls become longer', () => {
    expect(getLines(moveWall(buildOpenPlan(), 'wall-3', [-1, 0]))).toEqual(['3 0 3 6']);
  });

  it('stay when a wall is split', () => {
    expect(getLines(splitWall(buildOpenPlan(), 'wall-0', 1))).toEqual(['3 0 3 6']);
  });

  it('follow the end of a shortened stub wall', () => {
    expect(getLines(moveCorner(stubPlan, 'wall-4', 'end', [3, 1]))).toEqual(['3 1 3 6']);
  });

  it('both move with a stub wall that the divider continues', () => {
    expect(getLines(moveWall(stubPlan, 'wall-4', [1, 0]))).toEqual(['4 2 4 6']);
  });

  it('follow the face of a wall that becomes thinner', () => {
    const project = addDividerPath(shell, floorId, [3, 0.1], [3, 5.9]);
    expect(getLines(updateWall(project, 'wall-0', { thickness: 0.1 }))).toEqual(['3 0.05 3 5.9']);
  });

  it('keep a porch closed when the house becomes narrower than it', () => {
    expect(getLines(moveWall(addPorch(shell), 'wall-1', [-2, 0]))).toEqual([
      '4 0 4 -2',
      '4 -2 6 -2',
      '6 -2 6 0',
    ]);
  });
});
