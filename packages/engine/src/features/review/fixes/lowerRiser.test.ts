import { buildDoor, buildRectangleProject } from '@test/builders/projects';
import { fixFirstIssue } from '@test/builders/reviewCases';
import { buildStair } from '@test/builders/structures';

import { fixReviewIssue } from '../fixReviewIssue';
import { reviewProject } from '../reviewProject';

/** The stair has 9 steps and runs from y = 1 to y = 3.43. */
function buildHouseWithSteepStair(depth: number) {
  const stairs = [buildStair({ x: 3, y: 1, riser: 0.3 })];
  return { ...buildRectangleProject({ depth, floorCount: 2 }), openings: [buildDoor()], stairs };
}

it('uses the default riser where the stair has room to grow', () => {
  const { stairs } = fixFirstIssue(buildHouseWithSteepStair(8), 'riserExceedsLimit');
  expect(stairs).toMatchObject([{ riser: 0.18, tread: 0.27, y: 1 }]);
});

it('shortens the treads where a longer stair would end against a wall', () => {
  const { stairs } = fixFirstIssue(buildHouseWithSteepStair(5.2), 'riserExceedsLimit');
  expect(stairs).toMatchObject([{ tread: 0.22, y: 1 }]);
});

it('offers no fix where no stair with lower risers fits', () => {
  const project = buildHouseWithSteepStair(4.3);
  expect(fixReviewIssue(project, reviewProject(project)[0])).toBeNull();
});
