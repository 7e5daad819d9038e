import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { buildFaultyHouse } from '@test/builders/reviewCases';

import { reviewProject } from './reviewProject';

it('finds no issue in the garden house', () => {
  expect(reviewProject(buildGardenHouse())).toEqual([]);
});

it('finds no issue in an empty project', () => {
  expect(reviewProject(buildEmptyProject(2))).toEqual([]);
});

it('orders issues by floor, with errors first', () => {
  expect(reviewProject(buildFaultyHouse()).map(({ floorId, code }) => [floorId, code])).toEqual([
    ['floor-0', 'roomWithoutAccess'],
    ['floor-0', 'riserExceedsLimit'],
    ['floor-1', 'blockedDoor'],
    ['floor-1', 'missingWindow'],
  ]);
});
