import { buildDoor, buildTwoRoomProject, buildWindow } from '@test/builders/projects';
import { getIssues, updateRoomAt } from '@test/builders/reviewCases';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';

import type { RoomProperties } from '../../../commands/rooms/roomCommands';
import type { Opening } from '../../../model/schemas/openingSchema';

function getWestRoomIssues(changes: Partial<RoomProperties>, openings: Opening[] = []) {
  return getIssues({ ...updateRoomAt(buildTwoRoomProject(), [1, 1], changes), openings }, 'missingWindow');
}

it.each([
  'Bedroom #2',
  'LIVING ROOM',
  'Kitchen/pantry',
  'Home office',
  'Dining hall',
  'Salón',
  'HABITACION 1',
  'Dormitorio con baño',
  'Sala de estar',
])('reports a windowless room named %s', (name) => {
  expect(getWestRoomIssues({ name })).toMatchObject([{ severity: 'warning', elementId: 'west' }]);
});

it.each([
  '',
  'Bathroom',
  'Garage',
  'Bedroom closet',
  'Baño del dormitorio',
  'Sala de máquinas',
  'Restaurante',
])('does not report a room named "%s"', (name) => {
  expect(getWestRoomIssues({ name })).toEqual([]);
});

it('recognizes a habitable room by its templateType', () => {
  expect(getWestRoomIssues({ name: 'Ana', templateType: 'bedroom' })).toHaveLength(1);
});

it('does not report an outdoor kitchen', () => {
  expect(getWestRoomIssues({ name: 'Kitchen', isOutdoor: true })).toEqual([]);
});

it.each([
  ['a window', buildWindow()],
  ['a glazed outside door', buildDoor({ styleId: 'door-french' })],
])('accepts %s', (_, opening) => {
  expect(getWestRoomIssues({ name: 'Bedroom' }, [opening])).toEqual([]);
});

it.each([
  ['a window of the next room in the same wall', buildWindow({ offset: 5 })],
  ['a solid outside door', buildDoor()],
  ['a glazed inside door', buildDoor({ wallId: 'wall-4', styleId: 'door-french' })],
])('does not accept %s', (_, opening) => {
  expect(getWestRoomIssues({ name: 'Bedroom' }, [opening])).toHaveLength(1);
});

it('reports a room whose only window faces another room', () => {
  expect(getWestRoomIssues({ name: 'Kitchen' }, [buildWindow({ wallId: 'wall-4' })])).toMatchObject([
    { messageKey: 'roomWithoutDaylight' },
  ]);
});

it('reports a room whose only window is underground', () => {
  const house = updateRoomAt(buildBasementHouse(), [1, 1], { floorId: BASEMENT_FLOOR_ID, name: 'Bedroom' });
  const wall = house.walls.find(({ floorId }) => floorId === BASEMENT_FLOOR_ID);
  expect(
    getIssues({ ...house, openings: [buildWindow({ wallId: wall.id })] }, 'missingWindow'),
  ).toMatchObject([{ messageKey: 'roomWithoutDaylight' }]);
});

it('reports an underground window of a room that needs no daylight', () => {
  const house = buildBasementHouse();
  const wall = house.walls.find(({ floorId }) => floorId === BASEMENT_FLOOR_ID);
  expect(getIssues({ ...house, openings: [buildWindow({ wallId: wall.id })] }, 'buriedWindow')).toHaveLength(
    1,
  );
});
