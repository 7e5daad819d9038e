import { addTestObject } from '@test/builders/objects';
import {
  buildEmptyProject,
  buildGardenHouse,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildHall, buildStair } from '@test/builders/structures';

import { countOmittedElements, getFloorElements, pasteElements, toElementRefs } from '../../index';

function copyGroundFloor(project) {
  return { project, floorId: GROUND_FLOOR_ID, elements: getFloorElements(project, GROUND_FLOOR_ID) };
}

const house = buildGardenHouse();

it('builds a pasted floor in another project with the same rooms', () => {
  const { rooms } = unwrapProject(
    pasteElements(buildEmptyProject(), copyGroundFloor(house), GROUND_FLOOR_ID),
  );

  expect(rooms).toEqual(house.rooms.map((room) => ({ ...room, id: expect.any(String) })));
});

it('pastes beside the rooms that occupy the position', () => {
  const { rooms } = unwrapProject(pasteElements(house, copyGroundFloor(house), GROUND_FLOOR_ID));

  expect(rooms).toHaveLength(2 * house.rooms.length);
  expect(rooms).toEqual(expect.arrayContaining(house.rooms));
});

it('keeps the plan position on another floor, and puts a second copy beside the first', () => {
  const project = addTestObject(buildRectangleProject({ floorCount: 2 }), 'coffee-table', [1, 1]);
  const clipboard = { project, floorId: GROUND_FLOOR_ID, elements: toElementRefs('object', project.objects) };
  const pasteUpstairs = (target) => unwrapProject(pasteElements(target, clipboard, UPPER_FLOOR_ID));

  expect(pasteUpstairs(pasteUpstairs(project)).objects.slice(1)).toMatchObject([
    { floorId: UPPER_FLOOR_ID, x: 1, y: 1 },
    { floorId: UPPER_FLOOR_ID, x: 3, y: 1 },
  ]);
});

it('omits and counts a stair that has no floor to reach', () => {
  const clipboard = copyGroundFloor(buildHall({ stairs: [buildStair()] }));

  expect(unwrapProject(pasteElements(buildEmptyProject(), clipboard, GROUND_FLOOR_ID)).stairs).toEqual([]);
  expect(countOmittedElements(buildEmptyProject(), clipboard, GROUND_FLOOR_ID)).toBe(1);
});
