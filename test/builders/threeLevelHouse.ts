import { type Opening, type Project, setWallMaterial, syncRooms } from '@atrio/engine';

import { buildRectangleOutline } from './outlines';
import {
  buildDoor,
  buildEmptyProject,
  buildWall,
  buildWallLoop,
  buildWindow,
  FLOOR_HEIGHT,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from './projects';
import { addOneTapRoof, BASEMENT_FLOOR_ID, buildHillsideHouse } from './sites';
import { buildStair } from './structures';

const WALL_NAMES = ['south', 'east', 'north', 'west', 'partition'];
const ROOM_NAMES = new Map([
  [BASEMENT_FLOOR_ID, { west: 'Garage', east: 'Cellar' }],
  [GROUND_FLOOR_ID, { west: 'Living room', east: 'Hall' }],
  [UPPER_FLOOR_ID, { west: 'Bedroom', east: 'Landing' }],
]);

function buildFloorOpenings(floorId: string): Opening[] {
  const getWallId = (name: string) => `${floorId}-${name}`;
  const innerDoor = buildDoor({ wallId: getWallId('partition'), offset: 1 });
  if (floorId === BASEMENT_FLOOR_ID) {
    return [
      innerDoor,
      buildDoor({ wallId: getWallId('south'), styleId: 'door-garage', offset: 1, width: 3 }),
    ];
  }
  const buildHallOpening = floorId === GROUND_FLOOR_ID ? buildDoor : buildWindow;
  return [
    innerDoor,
    buildHallOpening({ wallId: getWallId('south'), offset: 7.4 }),
    buildWindow({ wallId: getWallId('south'), offset: 1.3, width: 2.4 }),
    buildWindow({ wallId: getWallId('east'), offset: 1.2 }),
    buildWindow({ wallId: getWallId('north'), offset: 6.4 }),
    buildWindow({ wallId: getWallId('west'), offset: 3.4 }),
  ];
}

/** Returns a 10 × 8 m brick house of three floors, with two U-shaped stairs and a gable roof, on the hillside site. */
export function buildThreeLevelHouse(): Project {
  const emptyProject = buildEmptyProject(2);
  const basement = { ...emptyProject.floors[0], id: BASEMENT_FLOOR_ID, index: -1, elevation: -FLOOR_HEIGHT };
  const floorIds = [...ROOM_NAMES.keys()];
  const floorWalls = [
    ...buildWallLoop(buildRectangleOutline(0, 0, 10, 8)),
    buildWall([6, 0], [6, 8], { thickness: 0.12 }),
  ];
  const stairPose = { shape: 'U', x: 8.8, y: 4 } as const;
  const project = syncRooms({
    ...emptyProject,
    name: 'Hillside house',
    floors: [...emptyProject.floors, basement],
    walls: floorIds.flatMap((floorId) =>
      floorWalls.map((wall, index) => ({ ...wall, floorId, id: `${floorId}-${WALL_NAMES[index]}` })),
    ),
    openings: floorIds
      .flatMap(buildFloorOpenings)
      .map((opening, index) => ({ ...opening, id: `opening-${index}` })),
    stairs: [
      buildStair({ ...stairPose, id: 'lower-stair', floorId: BASEMENT_FLOOR_ID, toFloorId: GROUND_FLOOR_ID }),
      buildStair(stairPose),
    ],
    terrainFeatures: buildHillsideHouse().terrainFeatures,
  });
  const rooms = project.rooms.map((room) => {
    const side = room.polygon.every(([x]) => x < 6) ? 'west' : 'east';
    return { ...room, name: ROOM_NAMES.get(room.floorId)![side] };
  });
  const brickHouse = project.walls
    .filter(({ id }) => !id.endsWith('partition'))
    .reduce((current, { id }) => unwrapProject(setWallMaterial(current, { wallId: id }, 'brick')), {
      ...project,
      rooms,
    });
  return addOneTapRoof(brickHouse, { floorId: UPPER_FLOOR_ID, type: 'gable' });
}
