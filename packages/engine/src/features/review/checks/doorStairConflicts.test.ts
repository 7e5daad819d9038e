import { buildDoor, buildWall, UPPER_FLOOR_ID } from '@test/builders/projects';
import { appendWalls, buildHallwayHouse, getIssues } from '@test/builders/reviewCases';
import { buildHall, buildStair } from '@test/builders/structures';

import { reviewProject } from '../reviewProject';

const house = buildHallwayHouse();

it.each([
  ['meets the side of a stair', 'west-partition-0', 'doorBlockedByStair'],
  ['opens over a stairwell', 'west-partition-1', 'doorAboveStairwell'],
])('reports a door that %s', (_, wallId, messageKey) => {
  const openings = [...house.openings, buildDoor({ wallId, offset: 3.4 })];
  expect(reviewProject({ ...house, openings })).toMatchObject([{ elementId: 'door', messageKey }]);
});

it('accepts a door under the high end of a stair', () => {
  const openings = [...house.openings, buildDoor({ wallId: 'west-partition-0', offset: 5.4 })];
  expect(reviewProject({ ...house, openings })).toEqual([]);
});

it('accepts a door at the top of a steep stair', () => {
  const wall = buildWall([8, 12.5], [12, 12.5], { floorId: UPPER_FLOOR_ID });
  const project = buildHall({
    stairs: [buildStair({ tread: 0.16 })],
    openings: [buildDoor({ wallId: wall.id, offset: 1.55 })],
  });
  expect(getIssues(appendWalls(project, wall), 'blockedDoor')).toEqual([]);
});
