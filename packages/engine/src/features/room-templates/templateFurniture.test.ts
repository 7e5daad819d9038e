import { addTestObject } from '@test/builders/objects';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { deleteElement } from '../../commands/elements/elementCommands';
import { getRoomObjects } from '../../geometry/objects/objectQueries';
import { isOutdoorType } from '../../model/queries/roomUsage';
import { ROOM_TYPES } from '../../model/schemas/roomSchema';
import { reviewProject } from '../review/reviewProject';
import { addRoomTemplate } from './addRoomTemplate';
import { ROOM_TEMPLATES } from './roomTemplates';
import { resizeRoom } from './templateFurniture';

function addRoom(project, roomType, minX = 0) {
  const { width, depth } = ROOM_TEMPLATES[roomType];
  const outline = buildRectangleOutline(minX, 0, minX + width + 0.2, depth + 0.2);
  return unwrapProject(addRoomTemplate(project, { floorId: GROUND_FLOOR_ID, outline, roomType }));
}

const countDoorsAt = ({ openings, walls }, x) =>
  openings.filter(
    ({ kind, wallId }) =>
      kind === 'door' &&
      walls.some(({ id, x1, x2 }) => id === wallId && Math.abs(x1 - x) + Math.abs(x2 - x) < 0.01),
  ).length;

it.each(ROOM_TYPES.filter((type) => !isOutdoorType(type)))(
  'furnishes a %s without a review issue',
  (roomType) => {
    const project = addRoom(buildEmptyProject(), roomType);
    expect(project.objects.length).toBeGreaterThan(3);
    expect(reviewProject(project)).toEqual([]);
  },
);

it.each([
  { side: 'west', minX: -4.2, sharedX: 0 },
  { side: 'east', minX: 3.7, sharedX: 3.7 },
])('rearranges an unedited kitchen around the door of a room to its $side', ({ minX, sharedX }) => {
  const project = addRoom(addRoom(buildEmptyProject(), 'kitchen'), 'diningRoom', minX);
  expect(countDoorsAt(project, sharedX)).toBe(1);
  expect(reviewProject(project)).toEqual([]);
});

it('keeps the furniture of an edited neighbor', () => {
  const kitchen = addTestObject(addRoom(buildEmptyProject(), 'kitchen'), 'stool', [2, 1.5]);
  expect(addRoom(kitchen, 'diningRoom', 3.7).objects).toEqual(expect.arrayContaining(kitchen.objects));
});

it('puts the door beside a wardrobe that stands in the middle of the shared wall', () => {
  const neighbor = addTestObject(buildRectangleProject({ width: 4, depth: 3.7 }), 'wardrobe', [3.6, 1.85], {
    snapTolerance: 0.3,
  });
  const project = addRoom(neighbor, 'bedroom', 4);
  expect(countDoorsAt(project, 4)).toBe(1);
  expect(reviewProject(project).map(({ code }) => code)).not.toContain('blockedDoor');
});

describe('resizeRoom', () => {
  const kitchen = addRoom(buildEmptyProject(), 'kitchen');
  const shortenEdge = (project) => unwrapProject(resizeRoom(project, project.rooms[0].id, 0, 2.5));

  it('rearranges unedited furniture to fit a smaller room', () => {
    const project = shortenEdge(kitchen);
    expect(getRoomObjects(project, project.rooms[0])).toContainEqual(
      expect.objectContaining({ catalogId: 'kitchen-sink' }),
    );
    expect(reviewProject(project)).toEqual([]);
  });

  it('keeps every object of an edited room', () => {
    const edited = addTestObject(kitchen, 'stool', [2, 1.5]);
    expect(shortenEdge(edited).objects.map(({ id }) => id)).toEqual(edited.objects.map(({ id }) => id));
  });
});

it('deletes the furniture with its room', () => {
  const project = addRoom(buildEmptyProject(), 'bedroom');
  expect(unwrapProject(deleteElement(project, { kind: 'room', id: project.rooms[0].id })).objects).toEqual(
    [],
  );
});
