import { addTestObject } from '@test/builders/objects';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { appendWalls, updateRoomAt } from '@test/builders/reviewCases';
import { addOneTapRoof } from '@test/builders/sites';
import { buildHall, buildRamp, buildStair } from '@test/builders/structures';

import { getElementFloorId } from '../../geometry/elements/elementQueries';
import { ELEMENT_COLLECTIONS } from '../../model/queries/elementRef';
import { updateFloor } from '../floors/floorCommands';
import { updateRoom } from '../rooms/roomCommands';
import { deleteElement } from './elementCommands';
import { moveElementToFloor } from './moveElementToFloor';

/** A furnished room with a door, a ramp and a roof, under an empty floor that is 3.2 m high. */
function buildHouse() {
  const shell = buildProjectWithWalls(buildRectangleProject().walls, 2);
  const named = unwrapProject(updateRoom(shell, shell.rooms[0].id, { name: 'Study' }));
  const raised = unwrapProject(updateFloor(named, UPPER_FLOOR_ID, { height: 3.2 }));
  const furnished = addTestObject(addTestObject(raised, 'dining-table', [2, 1.5]), 'table-lamp', [2, 1.5]);
  return { ...addOneTapRoof(furnished), openings: [buildDoor({ wallId: 'wall-0' })], ramps: [buildRamp()] };
}

const house = buildHouse();

function moveFirstElement(kind, floorId = UPPER_FLOOR_ID) {
  return moveElementToFloor(house, { kind, id: house[ELEMENT_COLLECTIONS[kind]][0].id }, floorId);
}

describe('moveElementToFloor', () => {
  it.each(['wall', 'room', 'ramp', 'roof', 'object'])('sets the floorId of a %s', (kind) => {
    expect(unwrapProject(moveFirstElement(kind))[ELEMENT_COLLECTIONS[kind]][0].floorId).toBe(UPPER_FLOOR_ID);
  });

  it.each(['wall', 'room'])('takes the door along with a %s', (kind) => {
    const project = unwrapProject(moveFirstElement(kind));

    expect(project.openings.map(({ id }) => getElementFloorId(project, { kind: 'opening', id }))).toEqual([
      UPPER_FLOOR_ID,
    ]);
  });

  it.each(['wall', 'room'])('gives a %s the height of the new floor', (kind) => {
    expect(unwrapProject(moveFirstElement(kind)).walls[0].height).toBe(3.2);
  });

  it.each(['object', 'room'])('keeps the lamp on the table when the %s moves', (kind) => {
    expect(unwrapProject(moveFirstElement(kind)).objects[1]).toMatchObject({
      floorId: UPPER_FLOOR_ID,
      z: house.objects[1].z,
    });
  });

  it('keeps the name of a room under its createdId', () => {
    const result = moveFirstElement('room');

    expect(unwrapProject(result).rooms).toMatchObject([{ id: result.createdId, name: 'Study' }]);
  });

  it('returns the same project for the floor that the element is on', () => {
    expect(unwrapProject(moveFirstElement('room', GROUND_FLOOR_ID))).toBe(house);
  });

  it('rejects an opening, whose floor is that of its wall', () => {
    expect(moveFirstElement('opening')).toMatchObject({ ok: false, error: { field: 'floorId' } });
  });
});

describe('moving a room to a floor that has the same outer walls', () => {
  const shell = buildRectangleProject({ floorCount: 2 });
  const addPartition = (x) => appendWalls(shell, buildWall([x, 0], [x, 3], { floorId: UPPER_FLOOR_ID }));

  function moveGroundRoom(project) {
    const { id } = project.rooms.find(({ floorId }) => floorId === GROUND_FLOOR_ID);
    return moveElementToFloor(project, { kind: 'room', id }, UPPER_FLOOR_ID);
  }

  it('takes over the unnamed room between them', () => {
    expect(unwrapProject(moveGroundRoom(shell)).rooms).toMatchObject([{ floorId: UPPER_FLOOR_ID }]);
  });

  it.each([
    ['replace a named room', updateRoomAt(shell, [1, 1], { floorId: UPPER_FLOOR_ID, name: 'Bedroom' })],
    ['be divided by a partition', addPartition(1.2)],
    ['have a partition through its center', addPartition(2)],
  ])('is rejected if it would %s', (_, project) => {
    expect(moveGroundRoom(project)).toMatchObject({ ok: false, error: { code: 'blockedByRooms' } });
  });
});

it('keeps a detached room whose place a moved room takes', () => {
  const house = updateRoomAt(buildRectangleProject({ floorCount: 2 }), [1, 1], { name: 'Kitchen' });
  const project = unwrapProject(deleteElement(house, { kind: 'wall', id: 'wall-0' }));
  const moved = unwrapProject(
    moveElementToFloor(project, { kind: 'room', id: project.rooms[0].id }, GROUND_FLOOR_ID),
  );
  expect(moved.detachedRooms).toMatchObject([{ name: 'Kitchen' }]);
});

it('rejects a room whose stair would be left outdoors', () => {
  const project = buildHall({ stairs: [buildStair()] });
  expect(
    moveElementToFloor(project, { kind: 'room', id: project.rooms[0].id }, UPPER_FLOOR_ID),
  ).toMatchObject({ error: { code: 'roomHasCirculation' } });
});
