import {
  addDivider,
  addElevator,
  addFloor,
  addRoomTemplate,
  bendWall,
  chainCommands,
  coverFloor,
  findWallAt,
  type Point,
  type Project,
  type RoomType,
} from '@atrio/engine';

import { typeLengths, WIDTH_EDGE } from './lockedLengths';
import { buildRectangleOutline } from './outlines';
import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject, UPPER_FLOOR_ID } from './projects';
import { buildRamp, buildStair } from './structures';

type RoomPlan = [name: string, roomType: RoomType, floorId: string, outline: Point[]];

// prettier-ignore
const ROOM_PLANS: Record<string, RoomPlan[]> = {
  stepped: [
    ['Living room', 'livingRoom', GROUND_FLOOR_ID, [[0, 0], [7, 0], [7, 4], [4, 4], [4, 7], [0, 7]]],
    ['Kitchen', 'kitchen', GROUND_FLOOR_ID, buildRectangleOutline(4, 4, 7, 8)],
    ['Garage', 'garage', GROUND_FLOOR_ID, buildRectangleOutline(7, -1, 10.6, 5)],
    ['Landing', 'hall', UPPER_FLOOR_ID, buildRectangleOutline(0, 0, 2.6, 7)],
    ['Bedroom', 'bedroom', UPPER_FLOOR_ID, buildRectangleOutline(2.6, 0, 7, 4)],
  ],
  oblique: [
    ['Hall', 'hall', GROUND_FLOOR_ID, buildRectangleOutline(0, 0, 2.6, 7)],
    ['Living room', 'livingRoom', GROUND_FLOOR_ID, [[2.6, 0], [7.5, 0], [9, 1.5], [9, 4], [2.6, 4]]],
    ['Bathroom', 'bathroom', GROUND_FLOOR_ID, [[2.6, 4], [5.8, 4], [5.1, 7], [2.6, 7]]],
    ['Landing', 'hall', UPPER_FLOOR_ID, buildRectangleOutline(0, 0, 2.6, 7)],
    ['Bedroom', 'bedroom', UPPER_FLOOR_ID, buildRectangleOutline(2.6, 0, 7, 4)],
  ],
  openPlan: [
    ['Hall', 'hall', GROUND_FLOOR_ID, buildRectangleOutline(0, 0, 2.6, 7)],
    ['Living room', 'livingRoom', GROUND_FLOOR_ID, [[2.6, 0], [10, 0], [10, 5], [8, 5], [8, 9], [2.6, 9]]],
    ['Landing', 'hall', UPPER_FLOOR_ID, buildRectangleOutline(0, 0, 2.6, 7)],
    ['Bedroom', 'bedroom', UPPER_FLOOR_ID, buildRectangleOutline(2.6, 0, 7, 4)],
    ['Study', 'office', UPPER_FLOOR_ID, buildRectangleOutline(2.6, 4, 6, 9)],
  ],
};

export const IRREGULAR_HOME_NAMES = Object.keys(ROOM_PLANS);

/** Adds a dining area behind a divider, a curved wall, an elevator and a basement. */
function openUpHome(home: Project): Project {
  const eastWall = findWallAt(home, GROUND_FLOOR_ID, [10, 2.5], 0)!;
  return unwrapProject(
    chainCommands(
      addDivider(home, { floorId: GROUND_FLOOR_ID, start: [2.6, 5], end: [8, 5] }),
      (next) => bendWall(next, { kind: 'wall', id: eastWall.id }, 1),
      (next) => addElevator(next, { x: 3.6, y: 8 }),
      (next) => addFloor(next, { position: 'basement', copiesOuterWalls: true }),
    ),
  );
}

/** Returns a furnished home of two floors with a stair, a ramp, a roof and a bedroom of locked width. */
export function buildIrregularHome(homeName: string): Project {
  const site = {
    ...buildEmptyProject(2),
    stairs: [buildStair({ x: 0.7, y: 1.4 })],
    ramps: [
      buildRamp({
        path: [
          [-1, -20],
          [-1, 7],
        ],
        slope: 10,
      }),
    ],
  };
  const home = ROOM_PLANS[homeName].reduce(
    (project, [name, roomType, floorId, outline]) =>
      unwrapProject(addRoomTemplate(project, { name, roomType, floorId, outline })),
    site,
  );
  const lockedHome = typeLengths(homeName === 'openPlan' ? openUpHome(home) : home, [
    'Bedroom',
    WIDTH_EDGE,
    4.2,
  ]);
  return unwrapProject(coverFloor(lockedHome, { floorId: UPPER_FLOOR_ID, type: 'hip' }));
}
