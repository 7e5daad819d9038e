import {
  furnishRoom,
  isPointInPolygon,
  type Opening,
  type Point,
  type Project,
  type RoomType,
  type Wall,
} from '@atrio/engine';

import {
  buildDoor,
  buildProjectWithWalls,
  buildWall,
  buildWallLoop,
  buildWindow,
  unwrapProject,
} from '../builders/projects';

const EXTERIOR = { thickness: 0.3 };
const PARTITION = { thickness: 0.12 };
const DOOR_WIDTH = 0.8;

function buildHome(walls: Wall[], doors: Partial<Opening>[], windows: Partial<Opening>[]): Project {
  const openings = [
    ...doors.map((door, index) => buildDoor({ id: `door-${index}`, width: DOOR_WIDTH, ...door })),
    ...windows.map((window, index) => buildWindow({ id: `window-${index}`, ...window })),
  ];
  return { ...buildProjectWithWalls(walls), openings };
}

/** Returns a 10 × 7 m apartment with four rooms, a door for each hinge and swing side, and four windows. */
export function buildApartment(): Project {
  const outline: Point[] = [
    [0, 0],
    [10, 0],
    [10, 7],
    [0, 7],
  ];
  return buildHome(
    [
      ...buildWallLoop(outline, EXTERIOR),
      buildWall([6, 0], [6, 7], PARTITION),
      buildWall([6, 3], [10, 3], PARTITION),
      buildWall([0, 4.4], [6, 4.4], PARTITION),
    ],
    [
      { wallId: 'wall-0', offset: 4, hingeSide: 'start', swingSide: 'left' },
      { wallId: 'wall-4', offset: 1.6, hingeSide: 'end', swingSide: 'right' },
      { wallId: 'wall-4', offset: 3.3, hingeSide: 'start', swingSide: 'right' },
      { wallId: 'wall-6', offset: 4.6, hingeSide: 'end', swingSide: 'left' },
    ],
    [
      { wallId: 'wall-0', offset: 1, width: 1.8 },
      { wallId: 'wall-1', offset: 1, width: 0.8 },
      { wallId: 'wall-2', offset: 1.2, width: 1.6 },
      { wallId: 'wall-2', offset: 6.5, width: 1.2 },
    ],
  );
}

const APARTMENT_ROOMS: { type: RoomType; position: Point }[] = [
  { type: 'livingRoom', position: [3, 2] },
  { type: 'kitchen', position: [3, 6] },
  { type: 'bathroom', position: [8, 1] },
  { type: 'bedroom', position: [8, 5] },
];

export function buildFurnishedApartment(): Project {
  return APARTMENT_ROOMS.reduce((project, { type, position }) => {
    const room = project.rooms.find(({ polygon }) => isPointInPolygon(position, polygon))!;
    return unwrapProject(furnishRoom(project, room.id, { type }));
  }, buildApartment());
}

/** Returns two rooms: one with a bay of three windows and a chimney breast, and one with a corner cut at 45°. */
export function buildBayHouse(): Project {
  const outline: Point[] = [
    [0, 0],
    [1, 0],
    [2, -1],
    [4, -1],
    [5, 0],
    [10, 0],
    [10, 3],
    [8, 5],
    [0, 5],
  ];
  return buildHome(
    [
      ...buildWallLoop(outline, EXTERIOR),
      buildWall([6.2, 0], [6.2, 5], PARTITION),
      buildWall([0.35, 1.8], [0.35, 3.2], { thickness: 0.4 }),
    ],
    [
      { wallId: 'wall-7', offset: 3 },
      { wallId: 'wall-9', offset: 3.5, swingSide: 'right' },
      { wallId: 'wall-4', offset: 2.4, width: 1.5, styleId: 'door-double' },
    ],
    [
      { wallId: 'wall-1', offset: 0.35, width: 0.7 },
      { wallId: 'wall-2', offset: 0.4, width: 1.2 },
      { wallId: 'wall-3', offset: 0.35, width: 0.7 },
      { wallId: 'wall-6', offset: 0.8, width: 1.2 },
    ],
  );
}
