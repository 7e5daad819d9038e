import { buildGardenHouse, buildRectangleProject, buildWall } from '@test/builders/projects';
import { appendWalls, buildFaultyHouse, updateRoomAt } from '@test/builders/reviewCases';

import { runTask } from '../tasks/task';
import { getWallPoint } from '../walls/wallAxis';
import { findWallGeometry } from '../walls/wallGeometry';
import { fixAllReviewIssues } from './fixAllReviewIssues';
import { reviewProject } from './reviewProject';

/** Returns a row of four doorless rooms, each 3 m wide. */
function buildDoorlessHouse() {
  const shell = appendWalls(
    buildRectangleProject({ width: 12, depth: 4 }),
    ...[3, 6, 9].map((x) => buildWall([x, 0], [x, 4])),
  );
  return ['Bathroom', 'Bedroom', 'Hall', 'Kitchen'].reduce(
    (project, name, index) => updateRoomAt(project, [3 * index + 1, 2], { name }),
    shell,
  );
}

describe('fixAllReviewIssues', () => {
  it('clears the review of a house without doors or windows', () => {
    expect(reviewProject(runTask(fixAllReviewIssues(buildDoorlessHouse())))).toEqual([]);
  });

  it('adds one outside door, in the hall', () => {
    const project = runTask(fixAllReviewIssues(buildDoorlessHouse()));
    const outsideDoorXs = project.openings.flatMap(({ kind, wallId, offset, width }) => {
      const { wall, isExterior } = findWallGeometry(project, wallId);
      return kind === 'door' && isExterior ? getWallPoint(wall, offset + width / 2)[0] : [];
    });
    expect(outsideDoorXs).toEqual([expect.closeTo(7.5, 0)]);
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
