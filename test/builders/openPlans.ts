import {
  addDivider,
  coverFloor,
  findRoomAt,
  furnishRoom,
  updateRoom,
  type Point,
  type Project,
  type Room,
} from '@atrio/engine';

import { buildDoor, buildRectangleProject, buildWindow, GROUND_FLOOR_ID, unwrapProject } from './projects';

/** Adds a divider between each two consecutive points of `path`. */
export function addDividerPath(project: Project, floorId: string, ...path: Point[]): Project {
  return path
    .slice(1)
    .reduce(
      (current, end, index) => unwrapProject(addDivider(current, { floorId, start: path[index], end })),
      project,
    );
}

/** Returns an 8 × 6 m rectangle with a divider at x = 3. */
export function buildOpenPlan(floorCount = 1): Project {
  return addDividerPath(
    buildRectangleProject({ width: 8, depth: 6, floorCount }),
    GROUND_FLOOR_ID,
    [3, 0],
    [3, 6],
  );
}

/** Adds three dividers that close the area from (4, -2) to (7, 0) against the south wall. */
export function addPorch(project: Project, floorId = GROUND_FLOOR_ID): Project {
  return addDividerPath(project, floorId, [4, 0], [4, -2], [7, -2], [7, 0]);
}

export const WEST_POINT: Point = [1, 1];
export const EAST_POINT: Point = [7, 1];
export const PORCH_POINT: Point = [5, -1];

export function getRoomAt(project: Project, point: Point, floorId = GROUND_FLOOR_ID): Room {
  const room = findRoomAt(project, floorId, point);
  if (!room) throw new Error(`floor ${floorId} has no room at (${point.join(', ')})`);
  return room;
}

/** Returns a furnished kitchen and living room on the two sides of a divider, with a balcony and a roof. */
export function buildOpenPlanHouse(): Project {
  const openings = [buildDoor({ offset: 5.8 }), buildWindow({ wallId: 'wall-1', offset: 2, width: 2 })];
  const rooms = [
    {
      point: WEST_POINT,
      templateType: 'kitchen',
      floorMaterialId: 'porcelain-graphite',
      wallPaintId: 'paint-sage',
    },
    { point: EAST_POINT, templateType: 'livingRoom' },
    { point: PORCH_POINT, templateType: 'balcony', floorMaterialId: 'deck-boards' },
  ] as const;
  const furnished = rooms.reduce<Project>(
    (project, { point, ...changes }) => {
      const { id } = getRoomAt(project, point);
      return unwrapProject(furnishRoom(unwrapProject(updateRoom(project, id, changes)), id));
    },
    { ...addPorch(buildOpenPlan()), openings },
  );
  return unwrapProject(coverFloor(furnished, { floorId: GROUND_FLOOR_ID, type: 'gable' }));
}
