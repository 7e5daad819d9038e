import { buildPlacedObject } from '@test/builders/objects';
import { buildEmptyProject, buildGardenHouse } from '@test/builders/projects';
import { buildFaultyHouse, buildHallwayHouse } from '@test/builders/reviewCases';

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

it('reports an object once although it crosses a wall and a stair', () => {
  const objects = [buildPlacedObject('sofa-three-seat', { x: 4, y: 2.6 })];
  expect(reviewProject(buildHallwayHouse({ objects }))).toMatchObject([{ elementId: 'sofa-three-seat' }]);
});
