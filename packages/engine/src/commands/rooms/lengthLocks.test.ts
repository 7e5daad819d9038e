import {
  DEPTH_EDGE,
  getLockedLengths,
  typeLength,
  typeLengths,
  WIDTH_EDGE,
} from '@test/builders/lockedLengths';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';

import { parseProjectFile, serializeProject } from '../../features/project-files/projectFile';
import { rotatePoint } from '../../foundation/math/vector';
import { METERS_PER_FOOT, METERS_PER_INCH } from '../../foundation/units/conversions';
import { getObjectSize } from '../../geometry/objects/objectGeometry';
import { getRoomEdges } from '../../geometry/rooms/roomEdges';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { getWallLength } from '../../geometry/walls/wallAxis';
import { addDivider } from '../dividers/dividerCommands';
import { deleteElement, duplicateElements, moveElement, rotateElement } from '../elements/elementCommands';
import { addObject, updateObject } from '../objects/objectCommands';
import { addWall, splitWall, updateWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { updateRoom } from './roomCommands';
import { releaseLengthLocks } from './setRoomEdgeLength';

const floorId = GROUND_FLOOR_ID;
const PARTITION_ID = 'wall-4';

function nameRooms(plan, pointsByName) {
  return Object.entries(pointsByName).reduce(
    (project, [name, point]) =>
      unwrapProject(updateRoom(project, findRoomAt(project, floorId, point).id, { name })),
    plan,
  );
}

describe(`a sketch of 29' 6" × 20' with three partitions`, () => {
  const toMeters = (feet) => feet * METERS_PER_FOOT;
  const buildPartition = (start, end) => buildWall(start.map(toMeters), end.map(toMeters));
  const getLockedFeet = (project, roomName) =>
    getLockedLengths(project, roomName).map((length) => Number((length / METERS_PER_FOOT).toFixed(3)));

  const sketch = nameRooms(
    buildProjectWithWalls([
      ...buildRectangleProject({ width: toMeters(29.5), depth: toMeters(20) }).walls,
      buildPartition([17, 0], [17, 20]),
      buildPartition([0, 13], [17, 13]),
      buildPartition([17, 11], [29.5, 11]),
    ]),
    { Living: [1, 1], Bedroom: [7, 1] },
  );
  const measured = typeLengths(
    sketch,
    ['Living', WIDTH_EDGE, toMeters(15.5)],
    ['Living', DEPTH_EDGE, toMeters(12)],
    ['Bedroom', WIDTH_EDGE, toMeters(11)],
  );

  it.each([
    [`after the bedroom is typed as 11'`, measured],
    [
      'after the partition becomes 4 1/2"',
      unwrapProject(updateWall(measured, PARTITION_ID, { thickness: 4.5 * METERS_PER_INCH })),
    ],
    ['after a round trip through a file', parseProjectFile(serializeProject(measured))[0]],
  ])('has every typed length %s', (_, project) => {
    expect([getLockedFeet(project, 'Living'), getLockedFeet(project, 'Bedroom')]).toEqual([
      [15.5, 12, 15.5, 12],
      [11, 11],
    ]);
  });
});

describe('a typed length', () => {
  it('replaces the lock on the opposite edge of a rectangle', () => {
    const project = typeLengths(buildTwoRoomProject(), ['West', 0, 3], ['West', 2, 3.5]);
    expect(getLockedLengths(project, 'West')).toEqual([3.5, 3.5]);
  });

  it('locks an edge that has that length already, without moving a wall', () => {
    const original = buildTwoRoomProject();
    const project = typeLengths(original, ['West', WIDTH_EDGE, 2.8]);
    expect([project.walls, getLockedLengths(project, 'West')]).toEqual([original.walls, [2.8, 2.8]]);
  });

  it('leaves an opening in place on a wall that gets longer', () => {
    const original = { ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-0', offset: 4 })] };
    const { walls, openings } = typeLengths(original, ['East', WIDTH_EDGE, 4.8], ['West', WIDTH_EDGE, 3.8]);
    expect([walls[0].x1, openings[0].offset]).toEqual([-1, 5]);
  });

  it('takes along the furniture against a wall that moves', () => {
    const added = addObject(buildTwoRoomProject(), { floorId, catalogId: 'hall-bench', x: 5, y: 3 });
    const y = 5.9 - getObjectSize(added.project.objects[0]).depth / 2;
    const furnished = unwrapProject(updateObject(added.project, added.createdId, { y }));
    expect(typeLengths(furnished, ['West', DEPTH_EDGE, 6.8]).objects[0].y).toBeCloseTo(y + 1);
  });

  it('keeps a diagonal wall in the corner that it ends in', () => {
    const walls = [...buildRectangleProject({ width: 8, depth: 6 }).walls, buildWall([2, 0], [8, 6])];
    const project = typeLengths(nameRooms(buildProjectWithWalls(walls), { East: [7, 1] }), ['East', 0, 5]);
    expect(project.walls[4]).toMatchObject({ x2: project.walls[1].x2, y2: project.walls[1].y2 });
  });

  it('can end at the step between a thick wall and a thin one', () => {
    const walls = [
      ...buildRectangleProject({ width: 8, depth: 6 }).walls,
      buildWall([3, 3], [3, 0]),
      buildWall([0, 3], [3, 3], { thickness: 0.1 }),
      buildWall([3, 3], [8, 3], { thickness: 0.3 }),
    ];
    const project = typeLengths(nameRooms(buildProjectWithWalls(walls), { North: [4, 5] }), [
      'North',
      0,
      3.5,
    ]);
    expect(getLockedLengths(project, 'North')).toEqual([3.5]);
  });

  it('takes along a stray wall that lies almost parallel inside one that moves', () => {
    const walls = [...buildRectangleProject().walls, buildWall([1, 2.98], [2, 3.02], { thickness: 0.05 })];
    const sketch = nameRooms(
      buildProjectWithWalls([...walls, buildWall([1, -0.02], [2, 0.02], { thickness: 0.05 })]),
      { Hall: [2, 1] },
    );
    expect(
      typeLengths(sketch, ['Hall', DEPTH_EDGE, 3.3])
        .walls.slice(4)
        .map(({ x1 }) => Math.round(x1)),
    ).toEqual([1, 1]);
  });

  it.each([NaN, Infinity, 1e9])('of %d is rejected', (length) => {
    expect(typeLength(buildTwoRoomProject(), ['West', WIDTH_EDGE, length]).error.code).toBe(
      'valueOutOfRange',
    );
  });
});

describe('a length that ends at a divider', () => {
  const divideAt = (project, start, end) =>
    nameRooms(unwrapProject(addDivider(project, { floorId, start, end })), {
      Kitchen: [1, 1],
      Living: [7, 1],
    });
  const openPlan = divideAt(buildRectangleProject({ width: 8, depth: 6 }), [3, 0.1], [3, 5.9]);

  it('moves the divider and no wall', () => {
    const { walls, dividers } = typeLengths(openPlan, ['Kitchen', WIDTH_EDGE, 3.4]);
    expect([walls, dividers]).toMatchObject([openPlan.walls, [{ x1: 3.5, x2: 3.5 }]]);
  });

  it('holds when the room on the other side is typed', () => {
    const project = typeLengths(
      openPlan,
      ['Kitchen', WIDTH_EDGE, 3.4],
      ['Kitchen', DEPTH_EDGE, 7],
      ['Living', WIDTH_EDGE, 6],
    );
    expect(getLockedLengths(project, 'Kitchen')).toEqual([3.4, 7, 3.4, 7]);
  });

  it('moves the end of the wall that the divider continues', () => {
    const walls = [...buildRectangleProject({ width: 8, depth: 6 }).walls, buildWall([3, 0], [3, 2])];
    const project = typeLengths(
      divideAt(buildProjectWithWalls(walls), [3, 2], [3, 6]),
      ['Kitchen', 0, 3.3],
      ['Kitchen', 1, 1.4],
    );
    expect([project.walls[4], project.dividers[0]]).toMatchObject([
      { x2: 3.5, y2: 1.5 },
      { x1: 3.5, y1: 1.5 },
    ]);
  });
});

describe('a room with a pier', () => {
  const walls = [
    ...buildRectangleProject({ width: 6, depth: 4 }).walls,
    buildWall([2, 3.7], [3, 3.7], { thickness: 0.4 }),
  ];
  const sketch = nameRooms(buildProjectWithWalls(walls), { Living: [1, 1] });
  const project = typeLengths(sketch, ['Living', 2, 2], ['Living', 0, 7], ['Living', 1, 4.5]);

  it('keeps the width of the pier when the length beside it is typed', () => {
    expect(getWallLength(project.walls[4])).toBeCloseTo(1, 6);
  });

  it('keeps its locks when the wall behind the pier gets thicker', () => {
    const thickened = unwrapProject(updateWall(project, 'wall-2', { thickness: 0.35 }));
    expect(getLockedLengths(thickened, 'Living')).toEqual([7, 4.5, 2]);
  });
});

describe('a room with a rounded corner', () => {
  const curve = Array.from({ length: 13 }, (_, index) => rotatePoint([6, 3], 7.5 * index, [4, 3]));
  const sketch = nameRooms(
    buildProjectWithWalls(
      buildWallLoop([[0, 5], [0, 0], [6, 0], ...curve]).map((wall, index) =>
        index >= 3 && index < 15 ? { ...wall, arcId: 'curve' } : wall,
      ),
    ),
    { Living: [1, 1] },
  );
  const getCurveLengths = ({ walls }) =>
    walls.filter(({ arcId }) => arcId).map((wall) => getWallLength(wall).toFixed(4));

  it('keeps the shape of the curve when its straight edges are typed', () => {
    expect(getCurveLengths(typeLengths(sketch, ['Living', 0, 7], ['Living', 1, 4]))).toEqual(
      getCurveLengths(sketch),
    );
  });

  it('takes a typed length beside chords that are separate walls', () => {
    const walls = sketch.walls.map((wall) => ({ ...wall, arcId: undefined }));
    expect(getLockedLengths(typeLengths({ ...sketch, walls }, ['Living', 1, 4]), 'Living')).toEqual([
      expect.closeTo(4, 2),
    ]);
  });

  it('offers only its straight edges for typing', () => {
    expect(getRoomEdges(sketch, sketch.rooms[0]).filter(({ isEditable }) => isEditable)).toHaveLength(4);
  });
});

describe('a length that contradicts a lock', () => {
  const project = typeLengths(buildTwoRoomProject(), ['West', DEPTH_EDGE, 5]);
  const { error } = typeLength(project, ['East', DEPTH_EDGE, 5.04]);

  it('is rejected with the lock and the disagreement', () => {
    expect(error).toEqual({
      code: 'lockConflict',
      conflicts: [1, 3].map((edgeIndex) => ({
        roomId: 'west',
        edgeIndex,
        disagreement: expect.closeTo(0.04, 6),
      })),
    });
  });

  it('holds after that lock is released', () => {
    const released = unwrapProject(releaseLengthLocks(project, error.conflicts));
    expect(getLockedLengths(typeLengths(released, ['East', DEPTH_EDGE, 5.04]), 'East')).toEqual([5.04, 5.04]);
  });
});

describe('the locks of a room of 3 × 5 m', () => {
  const project = typeLengths(buildTwoRoomProject(), ['West', WIDTH_EDGE, 3], ['West', DEPTH_EDGE, 5]);
  const west = { kind: 'room', id: 'west' };

  it('lose only the length that a dragged wall changes', () => {
    expect(getLockedLengths(unwrapProject(moveWall(project, PARTITION_ID, [0.5, 0])), 'West')).toEqual([
      5, 5,
    ]);
  });

  it('stay when a wall is split', () => {
    expect(getLockedLengths(unwrapProject(splitWall(project, PARTITION_ID)), 'West')).toEqual([3, 5, 3, 5]);
  });

  it('stay when half of a wall gets thinner', () => {
    const split = unwrapProject(splitWall(project, PARTITION_ID));
    const thinned = unwrapProject(updateWall(split, PARTITION_ID, { thickness: 0.1 }));
    expect(getLockedLengths(thinned, 'West')).toEqual([3, 5, 3, 5]);
  });

  it('move with the room', () => {
    expect(getLockedLengths(unwrapProject(moveElement(project, west, [-6, 2])), 'West')).toEqual([
      3, 5, 3, 5,
    ]);
  });

  it('turn with the room', () => {
    const widthOnly = unwrapProject(releaseLengthLocks(project, [{ roomId: 'west', edgeIndex: DEPTH_EDGE }]));
    const moved = unwrapProject(moveElement(widthOnly, west, [-8, 0]));
    expect(getLockedLengths(unwrapProject(rotateElement(moved, west, 90)), 'West')).toEqual([3, 3]);
  });

  it('are copied with the room', () => {
    expect(unwrapProject(duplicateElements(project, [west])).rooms.at(-1).lockedEdgeIndices).toEqual([
      0, 1, 2, 3,
    ]);
  });

  it('keep the width in both parts when a new wall divides the room', () => {
    const divided = unwrapProject(addWall(project, { floorId, start: [0, 2], end: [3.2, 2] }));
    const named = nameRooms(divided, { South: [1, 1] });
    expect(['West', 'South'].flatMap((name) => getLockedLengths(named, name))).toEqual([3, 3, 3, 3]);
  });

  it('keep the depth when the room merges into a larger one', () => {
    const merged = unwrapProject(deleteElement(project, { kind: 'wall', id: PARTITION_ID }));
    expect(getLockedLengths(merged, 'East')).toEqual([5, 5]);
  });
});
