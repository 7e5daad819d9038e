import { buildEmptyProject, buildTwoRoomProject } from '@test/builders/projects';
import { buildFaultyHouse, updateRoomAt } from '@test/builders/reviewCases';
import { addOneTapRoof } from '@test/builders/sites';

import { getReviewCoverage } from './reviewCoverage';

it.each([
  ['an empty project', buildEmptyProject(), []],
  ['bare unnamed rooms', buildTwoRoomProject(), ['access', 'walls']],
  ['a furnished house', buildFaultyHouse(), ['access', 'walls', 'openings', 'windows', 'stairs', 'objects']],
])('lists only the topics that apply to %s', (_, project, expectedTopics) => {
  expect(getReviewCoverage(project).checkedTopics).toEqual(expectedTopics);
});

it('counts the rooms whose usage is unknown', () => {
  const project = updateRoomAt(buildTwoRoomProject(), [1, 1], { name: 'Bathroom' });
  expect(getReviewCoverage(project).skippedRoomCount).toBe(1);
});

it('skips roofs until the project has one', () => {
  const projects = [buildTwoRoomProject(), addOneTapRoof(buildTwoRoomProject())];
  expect(projects.map((project) => getReviewCoverage(project).skipsRoofs)).toEqual([true, false]);
});
