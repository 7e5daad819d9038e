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

/** Returns a faultless 10 × 8 m house. Each floor has a hall between x = 4 and x = 6.5, with the stair on its west side. */
export function buildHallwayHouse(fields: Partial<Project> = {}): Project {
  const floorIds = [GROUND_FLOOR_ID, UPPER_FLOOR_ID];
  const partitions = floorIds.flatMap((floorId, index) => [
    buildWall([4, 0], [4, 8], { id: `west-partition-${index}`, floorId }),
    buildWall([6.5, 8], [6.5, 0], { id: `east-partition-${index}`, floorId }),
  ]);
  const shell = appendWalls(buildRectangleProject({ width: 10, depth: 8, floorCount: 2 }), ...partitions);
  return {
    ...floorIds.reduce((project, floorId) => updateRoomAt(project, [5, 4], { floorId, name: 'Hall' }), shell),
    openings: [
      buildDoor({ id: 'front-door', offset: 5.2 }),
      ...partitions.map(({ id }) => buildDoor({ id: `${id}-door`, wallId: id, offset: 0.5 })),
    ],
    stairs: [buildStair({ x: 4.6, y: 2.2 })],
    ...fields,
  };
}
