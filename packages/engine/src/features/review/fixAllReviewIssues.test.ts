import { buildRectangleOutline } from '@test/builders/outlines';
import { buildGardenHouse, buildRectangleProject, buildWall, buildWallLoop } from '@test/builders/projects';
import { appendWalls, buildFaultyHouse, updateRoomAt } from '@test/builders/reviewCases';

import { runTask } from '../../foundation/tasks/task';
import { getOpeningCenter } from '../../geometry/openings/openingQueries';
import { getWallPoint } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { fixAllReviewIssues } from './fixAllReviewIssues';
import { reviewProject } from './reviewProject';

/** Returns a row of four doorless rooms, each 3 m wide. */
function buildDoorlessHouse(names = ['Bathroom', 'Bedroom', 'Hall', 'Kitchen']) {
  const shell = appendWalls(
    buildRectangleProject({ width: 12, depth: 4 }),
    ...[3, 6, 9].map((x) => buildWall([x, 0], [x, 4])),
  );
  return names.reduce((project, name, index) => updateRoomAt(project, [3 * index + 1, 2], { name }), shell);
}

function getFacadeDoorPositions(project) {
  return project.openings.flatMap((opening) => {
    const { wall, isExterior } = findWallGeometry(project, opening.wallId);
    return opening.kind === 'door' && isExterior ? [getWallPoint(wall, getOpeningCenter(opening))] : [];
  });
}

describe('fixAllReviewIssues', () => {
  it('clears the review of a house without doors or windows', () => {
    expect(reviewProject(runTask(fixAllReviewIssues(buildDoorlessHouse())))).toEqual([]);
  });

  it('adds one outside door, in the hall', () => {
    const project = runTask(fixAllReviewIssues(buildDoorlessHouse()));
    expect(getFacadeDoorPositions(project)).toEqual([[expect.closeTo(7.5, 0), expect.any(Number)]]);
  });

  it('adds one door between a house and its walled garden', () => {
    const house = buildDoorlessHouse(['Kitchen', 'Office', 'Hall', 'Bathroom']);
    const gardenWalls = buildWallLoop(buildRectangleOutline(-4, -4, 16, 8), { height: 0.3 });
    const project = updateRoomAt(appendWalls(house, ...gardenWalls), [-1, -1], { isOutdoor: true });
    expect(getFacadeDoorPositions(runTask(fixAllReviewIssues(project)))).toHaveLength(1);
  });

  it('leaves only the issues that have no fix', () => {
    expect(reviewProject(runTask(fixAllReviewIssues(buildFaultyHouse())))).toMatchObject([
      { messageKey: 'doorBlockedByObject' },
    ]);
  });

  it('returns the same project if it has no issue', () => {
    const project = buildGardenHouse();
    expect(runTask(fixAllReviewIssues(project))).toBe(project);
  });
});
