import {
  findRoomAt,
  fixReviewIssue,
  type Point,
  type Project,
  type ReviewCode,
  type ReviewIssue,
  reviewProject,
  type RoomProperties,
  syncRooms,
  updateRoom,
  type Wall,
} from '@atrio/engine';

import { buildPlacedObject } from './objects';
import {
  buildDoor,
  buildRectangleProject,
  buildWall,
  buildWindow,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from './projects';
import { buildStair } from './structures';

export function getIssues(project: Project, code: ReviewCode): ReviewIssue[] {
  return reviewProject(project).filter((issue) => issue.code === code);
}

/** Fixes the first issue with `code`. Throws if it has no fix. */
export function fixFirstIssue(project: Project, code: ReviewCode): Project {
  const fixedProject = fixReviewIssue(project, getIssues(project, code)[0]);
  if (!fixedProject) throw new Error(`the first issue with code ${code} has no fix`);
  return fixedProject;
}

export function appendWalls(project: Project, ...walls: Wall[]): Project {
  return syncRooms({ ...project, walls: [...project.walls, ...walls] });
}

export function updateRoomAt(
  project: Project,
  point: Point,
  { floorId = GROUND_FLOOR_ID, ...changes }: Partial<RoomProperties> & { floorId?: string },
): Project {
  return unwrapProject(updateRoom(project, findRoomAt(project, floorId, point)?.id ?? '', changes));
}

/** Returns a 10 × 7 m house with a doorless pantry, a steep stair, a blocked door and a windowless bedroom. */
export function buildFaultyHouse(): Project {
  const shell = appendWalls(
    buildRectangleProject({ width: 10, depth: 7, floorCount: 2 }),
    buildWall([6, 0], [6, 7], { id: 'kitchen-wall' }),
    buildWall([6, 4.8], [10, 4.8], { id: 'pantry-wall' }),
    buildWall([6, 0], [6, 7], { id: 'bedroom-wall', floorId: UPPER_FLOOR_ID }),
  );
  const rooms: { point: Point; name: string; floorId?: string }[] = [
    { point: [3, 3], name: 'Living room' },
    { point: [8, 2], name: 'Kitchen' },
    { point: [8, 6], name: 'Pantry' },
    { point: [3, 3], name: 'Landing', floorId: UPPER_FLOOR_ID },
    { point: [8, 3], name: 'Bedroom', floorId: UPPER_FLOOR_ID },
  ];
  return {
    ...rooms.reduce((project, { point, ...changes }) => updateRoomAt(project, point, changes), shell),
    name: 'Faulty house',
    openings: [
      buildDoor({ id: 'front-door', offset: 4.5 }),
      buildDoor({ id: 'kitchen-door', wallId: 'kitchen-wall', offset: 2, swingSide: 'right' }),
      buildDoor({ id: 'bedroom-door', wallId: 'bedroom-wall', offset: 1, swingSide: 'right' }),
      buildWindow({ id: 'living-room-window', offset: 2 }),
      buildWindow({ id: 'kitchen-window', offset: 7.4 }),
    ],
    stairs: [buildStair({ x: 0.6, y: 1.5, riser: 0.23 })],
    objects: [
      buildPlacedObject('sofa-three-seat', { x: 3.8, y: 6.4 }),
      buildPlacedObject('bed-double', { floorId: UPPER_FLOOR_ID, x: 8, y: 5.85 }),
      buildPlacedObject('wardrobe', { floorId: UPPER_FLOOR_ID, x: 6.45, y: 1.8, rotation: 90 }),
    ],
  };
}
