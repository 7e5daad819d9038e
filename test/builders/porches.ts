import {
  addRoomTemplate,
  coverFloor,
  getAttachedOutline,
  getSortedFloors,
  type Point,
  type Project,
} from '@atrio/engine';

import {
  buildProjectWithWalls,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from './projects';

// prettier-ignore
export const RECTANGLE_OUTLINE: Point[] = [[0, 0], [10, 0], [10, 8], [0, 8]];
/** Its inner corner is at (6, 0). */
// prettier-ignore
export const L_OUTLINE: Point[] = [[0, 0], [6, 0], [6, -5], [11, -5], [11, 6], [0, 6]];

/** Returns a house with a gable roof and walls that are 0.2 m thick. */
export function buildRoofedHouse(outline = RECTANGLE_OUTLINE, floorCount = 1): Project {
  const walls = [GROUND_FLOOR_ID, UPPER_FLOOR_ID]
    .slice(0, floorCount)
    .flatMap((floorId) =>
      buildWallLoop(outline, { floorId }).map((wall, index) => ({ ...wall, id: `${floorId}-wall-${index}` })),
    );
  const project = buildProjectWithWalls(walls, floorCount);
  return unwrapProject(coverFloor(project, { floorId: getSortedFloors(project).at(-1)!.id, type: 'gable' }));
}

function attachRoom(
  project: Project,
  floorId: string,
  roomType: 'porch' | 'balcony',
  points: Point[],
): Project {
  const outline = getAttachedOutline(project, { floorId, roomType, points, gridSize: 0.1 })!;
  return unwrapProject(addRoomTemplate(project, { floorId, outline, roomType }));
}

/** Adds a porch to the ground floor, with a tap at one point or a drag between two. */
export function attachPorch(project: Project, ...points: Point[]): Project {
  return attachRoom(project, GROUND_FLOOR_ID, 'porch', points);
}

/** Like `attachPorch`, for a balcony of the upper floor. */
export function attachBalcony(project: Project, ...points: Point[]): Project {
  return attachRoom(project, UPPER_FLOOR_ID, 'balcony', points);
}
