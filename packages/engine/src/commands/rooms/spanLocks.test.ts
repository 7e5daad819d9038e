import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  unwrapProject,
} from '@test/builders/projects';

import type { Point } from '../../foundation/math/point';
import { rotatePoint } from '../../foundation/math/vector';
import { getRoomEdges, getRoomSpans } from '../../geometry/rooms/roomEdges';
import type { Project } from '../../model/schemas/projectSchema';
import { deleteElement } from '../elements/elementCommands';
import { setWallRadius } from '../walls/curveCommands';
import { addPier } from '../walls/stretchCommands';
import { updateWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { releaseLengthLocks, setRoomEdgeLength } from './setRoomEdgeLength';

// prettier-ignore
const BAY_OUTLINE: Point[] = [[0, 0], [4, 0], [4, 1], [4.7, 1.7], [4.7, 2.7], [4, 3.4], [4, 4.4], [0, 4.4]];
// prettier-ignore
const L_OUTLINE: Point[] = [[0, 0], [6, 0], [6, 3], [3, 3], [3, 5], [0, 5]];
const SOUTH_WALL = { kind: 'wall', id: 'wall-0' } as const;
const BAY_FRONT_ID = 'wall-3';
const PIER = { side: 'left', width: 1.2, depth: 0.4, cornerDistance: 1 } as const;

function typeLength(project: Project, index: number, length: number): Project {
  return unwrapProject(setRoomEdgeLength(project, project.rooms[0].id, index, length));
}

function getSpanIndex(project: Project): number {
  return getRoomSpans(project, project.rooms[0])[0].index;
}

function buildTypedBayRoom(length: number, degrees = 0): Project {
  const project = buildProjectWithWalls(
    buildWallLoop(BAY_OUTLINE.map((point) => rotatePoint(point, degrees))),
  );
  return typeLength(project, getSpanIndex(project), length);
}

function buildTypedLRoom(): Project {
  return typeLength(buildProjectWithWalls(buildWallLoop(L_OUTLINE)), 0, 5.5);
}

function getLockedLengths(project: Project): number[] {
  const [room] = project.rooms;
  return [...getRoomSpans(project, room), ...getRoomEdges(project, room)]
    .filter(({ isLocked }) => isLocked)
    .map(({ length }) => Number(length.toFixed(3)));
}

function getBayLengths(project: Project): string[] {
  return getRoomEdges(project, project.rooms[0])
    .slice(2, 5)
    .map((edge) => edge.length.toFixed(3));
}

test('a rectangle has no span besides its edges', () => {
  const project = buildRectangleProject();
  expect(getRoomSpans(project, project.rooms[0])).toEqual([]);
});

describe('the width into a bay', () => {
  test.each([0, 17, 90, 215])('takes a typed length in a room at %d°', (degrees) => {
    expect(getLockedLengths(buildTypedBayRoom(4.94, degrees))).toEqual([4.94]);
  });

  test.each([3, 4.2, 6])('leaves the shape of the bay unchanged at %d m', (length) => {
    expect(getBayLengths(buildTypedBayRoom(length))).toEqual(getBayLengths(buildTypedBayRoom(4.5)));
  });

  test('holds through a change of thickness', () => {
    const project = unwrapProject(updateWall(buildTypedBayRoom(4.94), BAY_FRONT_ID, { thickness: 0.4 }));
    expect(getLockedLengths(project)).toEqual([4.94]);
  });

  test('holds when an edge along it is typed', () => {
    expect(getLockedLengths(typeLength(buildTypedBayRoom(4.94), 0, 4.1))).toEqual([4.94, 4.1]);
  });

  test('is released by a drag that changes it', () => {
    expect(getLockedLengths(unwrapProject(moveWall(buildTypedBayRoom(4.94), 'wall-7', [-1, 0])))).toEqual([]);
  });

  test('is released on request', () => {
    const project = buildTypedBayRoom(4.94);
    const lock = { roomId: project.rooms[0].id, edgeIndex: getSpanIndex(project) };
    expect(getLockedLengths(unwrapProject(releaseLengthLocks(project, [lock])))).toEqual([]);
  });
});

describe('the locked width of an L-shaped room', () => {
  const buildRoomWithPier = () => unwrapProject(addPier(buildTypedLRoom(), SOUTH_WALL, PIER));

  test('stays locked when a pier interrupts its edge', () => {
    expect(getLockedLengths(buildRoomWithPier())).toEqual([5.5]);
  });

  test('stays locked when its wall is curved', () => {
    expect(getLockedLengths(unwrapProject(setWallRadius(buildTypedLRoom(), SOUTH_WALL, 5)))).toEqual([5.5]);
  });

  test('returns to its edge when the pier is deleted', () => {
    const project = buildRoomWithPier();
    const { rooms } = unwrapProject(deleteElement(project, { kind: 'wall', id: project.walls.at(-1)!.id }));
    expect(rooms).toMatchObject([{ lockedEdgeIndices: [0], lockedSpanLengths: [] }]);
  });

  test('is reported when the edges opposite the pier contradict it', () => {
    const sketch = buildRoomWithPier();
    const [firstEdge, secondEdge] = getRoomEdges(sketch, sketch.rooms[0]).filter(
      ({ start, end }) => end[0] < start[0],
    );
    const project = typeLength(sketch, firstEdge.index, firstEdge.length);
    expect(
      setRoomEdgeLength(project, project.rooms[0].id, secondEdge.index, secondEdge.length + 0.1),
    ).toMatchObject({
      error: {
        code: 'lockConflict',
        conflicts: [{ edgeIndex: getSpanIndex(project), disagreement: expect.closeTo(0.1) }],
      },
    });
  });
});

test.each([
  [1, 1.4],
  [5, 0.6],
  [7, 4.9],
  [7, 3.9],
])('typing edge %d of a room with a bay as %d m leaves the shape of the bay unchanged', (index, length) => {
  const sketch = buildProjectWithWalls(buildWallLoop(BAY_OUTLINE));
  expect(getBayLengths(typeLength(sketch, index, length))).toEqual(getBayLengths(sketch));
});

test('a bay stays symmetric when the typed lengths around it change its width', () => {
  const sketch = buildProjectWithWalls(buildWallLoop(BAY_OUTLINE));
  const project = typeLength(typeLength(typeLength(sketch, 7, 4.5), 1, 0.8), 5, 0.7);
  const [firstSideLength, , secondSideLength] = getBayLengths(project);
  expect(firstSideLength).toBe(secondSideLength);
});

test('the front of a corner pier takes a typed length', () => {
  const sketch = unwrapProject(addPier(buildTypedLRoom(), SOUTH_WALL, { ...PIER, cornerDistance: 0 }));
  const front = getRoomEdges(sketch, sketch.rooms[0]).find(({ length }) => length.toFixed(2) === '1.20')!;
  expect(getLockedLengths(typeLength(sketch, front.index, 0.9))).toEqual([5.5, 0.9]);
});
