import { buildWall, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { appendWalls } from '@test/builders/reviewCases';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';
import { buildElevator, buildHall, buildStair } from '@test/builders/structures';

import { checkElevators } from './checkElevators';

const hall = buildHall({ elevators: [buildElevator()] });

it('accepts an elevator in the middle of a hall', () => {
  expect(checkElevators(hall)).toEqual([]);
});

it('reports a wall of an upper floor through the shaft', () => {
  const project = appendWalls(hall, buildWall([0, 10], [20, 10], { floorId: UPPER_FLOOR_ID }));
  expect(checkElevators(project)).toMatchObject([{ code: 'blockedElevator' }]);
});

it('reports a stair through the shaft', () => {
  expect(checkElevators({ ...hall, stairs: [buildStair()] })).toMatchObject([{ code: 'blockedElevator' }]);
});

it('reports a wall in front of the door on the floor that has it', () => {
  const project = appendWalls(hall, buildWall([0, 8.9], [20, 8.9], { floorId: UPPER_FLOOR_ID }));
  expect(checkElevators(project)).toMatchObject([{ code: 'blockedElevatorDoor', floorId: UPPER_FLOOR_ID }]);
});

it('reports an upper stop outside the building', () => {
  expect(checkElevators(buildHall({ elevators: [buildElevator({ y: -5 })] }))).toMatchObject([
    { code: 'elevatorWithoutLanding', floorId: UPPER_FLOOR_ID },
  ]);
});

it('reports a stop in the soil, also if it opens onto another elevator', () => {
  const floorIds = [BASEMENT_FLOOR_ID, GROUND_FLOOR_ID];
  const elevators = [-10, -12].map((y) => buildElevator({ id: `at ${y}`, y, floorIds }));
  expect(checkElevators({ ...buildBasementHouse(), elevators })).toHaveLength(2);
});
