import { createRectangle, findRoomAt, type Point, runTask, setRoomType } from '@atrio/engine';
import {
  buildDoor,
  buildProjectWithWalls,
  buildWall,
  buildWallLoop,
  buildWindow,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { buildFlat } from '@test/builders/renovations';
import { buildTracedProject } from '@test/builders/tracedProjects';

import { completeFloor } from './completeFloor';
import { guessRoomTypes } from './guessRoomTypes';

/** A corridor along the south side, with a door to each of four rooms and none to a duct at the east end. */
const flat = buildTracedProject({
  ...buildProjectWithWalls([
    ...buildWallLoop(createRectangle([8, 2.5], 16, 5, 0)),
    buildWall([0, 1], [16, 1]),
    ...[6, 10.8, 13.5, 15.4].map((x) => buildWall([x, 1], [x, 5])),
  ]),
  openings: [2, 8, 11.5, 14].map((offset) => buildDoor({ id: `door-${offset}`, wallId: 'wall-4', offset })),
});
const guessed = unwrapProject(guessRoomTypes(flat, GROUND_FLOOR_ID));

it.each<[Point, object]>([
  [[3, 3], { templateType: 'livingRoom' }],
  [[8, 3], { templateType: 'bedroom' }],
  [[12, 3], { templateType: 'kitchen' }],
  [[14.5, 3], { templateType: 'bathroom' }],
  [[8, 0.5], { templateType: 'hall' }],
  [[15.7, 3], { isVoid: true }],
])('guesses that the room at %j is %j', (point, expectedFields) => {
  expect(findRoomAt(guessed, GROUND_FLOOR_ID, point)).toMatchObject(expectedFields);
});

describe('a landing with a window and three square rooms', () => {
  const project = {
    ...buildProjectWithWalls([
      ...buildWallLoop(createRectangle([5.5, 2.75], 11, 5.5, 0)),
      buildWall([0, 2.4], [11, 2.4]),
      ...[4.5, 8].map((x) => buildWall([x, 2.4], [x, 5.5])),
    ]),
    openings: [
      buildWindow({ wallId: 'wall-0' }),
      ...[2, 6, 9].map((offset) => buildDoor({ id: `door-${offset}`, wallId: 'wall-4', offset })),
    ],
  };

  it.each<[Point, string]>([
    [[5, 1], 'hall'],
    [[9.5, 4], 'bedroom'],
  ])('has the room at %j as a %s', (point, templateType) => {
    const result = unwrapProject(guessRoomTypes(project, GROUND_FLOOR_ID));

    expect(findRoomAt(result, GROUND_FLOOR_ID, point)).toMatchObject({ templateType });
  });
});

it('keeps a type that the user chose', () => {
  const project = unwrapProject(setRoomType(guessed, guessed.rooms[0].id, 'garage'));

  expect(unwrapProject(guessRoomTypes(project, GROUND_FLOOR_ID))).toBe(project);
});

it.each([true, false])(
  'with furnishesRooms %s, completing the floor furnishes the guessed rooms or none',
  (furnishesRooms) => {
    const { objects } = unwrapProject(runTask(completeFloor(guessed, GROUND_FLOOR_ID, { furnishesRooms })));

    expect(objects.some(({ catalogId }) => catalogId.includes('bed'))).toBe(furnishesRooms);
  },
);

it('includes the furniture in the home as it is today', () => {
  const options = { furnishesRooms: true, isExistingHome: true };
  const project = unwrapProject(setRoomType(buildTracedProject(buildFlat()), 'west', 'bedroom'));

  const { existingState } = unwrapProject(runTask(completeFloor(project, GROUND_FLOOR_ID, options)));

  expect(existingState?.objects.length).toBeGreaterThan(0);
});
