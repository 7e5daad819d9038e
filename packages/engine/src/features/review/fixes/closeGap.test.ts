import { buildDoor, buildProjectWithWalls, buildRectangleProject, buildWall } from '@test/builders/projects';
import { appendWalls, fixFirstIssue } from '@test/builders/reviewCases';

import { reviewProject } from '../reviewProject';

it.each([
  ['a T-junction', buildWall([2, 0.18], [2, 3]), [{ x2: 4 }, { x1: 2, y1: 0 }]],
  ['a continuation', buildWall([4.2, 0], [8, 0]), [{ x2: 4.2 }, { x1: 4.2 }]],
  [
    'a corner',
    buildWall([4.13, 0.14], [4.13, 3]),
    [
      { x2: 4.13, y2: 0 },
      { x1: 4.13, y1: 0 },
    ],
  ],
])('closes %s without turning a wall', (_, wall, expectedWalls) => {
  const project = buildProjectWithWalls([buildWall([0, 0], [4, 0]), wall]);
  expect(fixFirstIssue(project, 'wallGap').walls).toMatchObject(expectedWalls);
});

it('adds a door to the room that the closed wall cuts off', () => {
  const house = { ...buildRectangleProject({ width: 8 }), openings: [buildDoor()] };
  const project = fixFirstIssue(appendWalls(house, buildWall([4, 0], [4, 2.8])), 'wallGap');
  expect(project.rooms).toHaveLength(2);
  expect(reviewProject(project)).toEqual([]);
});
