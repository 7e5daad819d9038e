import type { Project } from '@atrio/engine';

import { buildDoor, buildRectangleProject, buildWindow, GROUND_FLOOR_ID } from './projects';
import { buildElevator, buildStair } from './structures';

/** Returns a 7 × 11 m house of two floors whose front door, stair and elevator are in one line along x = 2. */
export function buildTownHouse(): Project {
  const project = buildRectangleProject({ width: 7, depth: 11, floorCount: 2 });
  const windows = project.walls.map(({ id }) =>
    buildWindow({ id: `window-in-${id}`, wallId: id, offset: 4, width: 2 }),
  );
  return {
    ...project,
    name: 'Town house',
    openings: [buildDoor({ offset: 1.5, width: 1 }), ...windows],
    rooms: project.rooms.map((room) => ({
      ...room,
      name: room.floorId === GROUND_FLOOR_ID ? 'Hall' : 'Studio',
    })),
    stairs: [buildStair({ x: 2, y: 2.5 })],
    elevators: [buildElevator({ x: 2, y: 9.6 })],
  };
}
