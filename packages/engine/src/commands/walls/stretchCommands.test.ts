import { getRoomAt } from '@test/builders/openPlans';
import {
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWallLoop,
  buildWindow,
  unwrapProject,
} from '@test/builders/projects';
import { buildFourRoomHouse, buildRoomWithPier } from '@test/builders/wallShapes';

import type { Point } from '../../foundation/math/point';
import { getPolygonEdges, getRegionArea } from '../../foundation/math/polygon';
import { getDistance, rotatePoint } from '../../foundation/math/vector';
import { getWallLength } from '../../geometry/walls/wallAxis';
import { getWallStretches } from '../../geometry/walls/wallStretches';
import type { ElementRef } from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';
import { deleteElement } from '../elements/elementCommands';
import { setRoomEdgeLength } from '../rooms/setRoomEdgeLength';
import { setWallRadius } from './curveCommands';
import {
  addBay,
  addPier,
  getBayInterval,
  openUpStretch,
  separateStretch,
  type PierOptions,
} from './stretchCommands';
import { updateWall } from './wallCommands';
import { moveWall } from './wallMoveCommands';

const WEST_SPINE: ElementRef = { kind: 'wall', id: 'spine', stretchIndex: 0 };
const SOUTHWEST_FACADE: ElementRef = { kind: 'wall', id: 'south', stretchIndex: 0 };
const PIER: PierOptions = { side: 'left', width: 1.5, depth: 0.4, cornerDistance: 1 };

function getAreaAt(project: Project, point: Point) {
  return getRegionArea(getRoomAt(project, point));
}

function getWall(project: Project, wallId: string) {
  return project.walls.find(({ id }) => id === wallId)!;
}

describe('getWallStretches', () => {
  test.each(['spine', 'south'])('divides the %s wall at the partition', (wallId) => {
    const project = buildFourRoomHouse();
    expect(getWallStretches(project, getWall(project, wallId))).toEqual([
      { start: 0, end: 4 },
      { start: 4, end: 8 },
    ]);
  });

  test('divides a wall at the end of a divider', () => {
    const project = unwrapProject(openUpStretch(buildFourRoomHouse(), WEST_SPINE));
    expect(getWallStretches(project, getWall(project, 'west'))).toHaveLength(2);
  });
});

describe('deleting a stretch', () => {
  test('merges only the two rooms beside it', () => {
    expect(unwrapProject(deleteElement(buildFourRoomHouse(), WEST_SPINE)).rooms).toHaveLength(3);
  });

  test('keeps the door of the other stretch at its position', () => {
    const project = unwrapProject(deleteElement(buildFourRoomHouse(), WEST_SPINE));
    expect(getWall(project, 'spine')).toMatchObject({ x1: 4, x2: 8 });
    expect(project.openings).toMatchObject([{ id: 'east-door', wallId: 'spine', offset: 1.5 }]);
  });
});

describe('openUpStretch', () => {
  test('keeps the name and flooring of each room', () => {
    const project = buildFourRoomHouse();
    const expectedRooms = project.rooms.map(({ id, name, floorMaterialId }) => ({
      id,
      name,
      floorMaterialId,
    }));
    expect(unwrapProject(openUpStretch(project, WEST_SPINE)).rooms).toMatchObject(expectedRooms);
  });

  test('gives each room half of the removed thickness', () => {
    const project = unwrapProject(openUpStretch(buildFourRoomHouse(), WEST_SPINE));
    expect(getAreaAt(project, [1, 1])).toBeCloseTo(3.8 * 2.9);
  });

  test('keeps a room whose facade is opened at a corner', () => {
    expect(unwrapProject(openUpStretch(buildFourRoomHouse(), SOUTHWEST_FACADE)).rooms).toHaveLength(4);
  });
});

test('separateStretch leaves the wall id with the stretch', () => {
  const project = unwrapProject(separateStretch(buildFourRoomHouse(), { ...WEST_SPINE, stretchIndex: 1 }));
  expect(getWall(project, 'spine')).toMatchObject({ x1: 4, x2: 8 });
  expect(project.openings).toHaveLength(2);
});

describe('addBay', () => {
  test.each([
    ['bay', -1, 3.8 * 3.8],
    ['recess', 1, 3.8 * 1.8],
  ])('a %s resizes only the room behind the stretch', (_, leftOffset, expectedArea) => {
    const project = unwrapProject(addBay(buildFourRoomHouse(), 'south', { start: 0, end: 4 }, leftOffset));
    expect(getAreaAt(project, [1, 2])).toBeCloseTo(expectedArea);
    expect(getAreaAt(project, [6, 1])).toBeCloseTo(3.8 * 2.8);
  });

  test('a recess at a corner shortens the side wall', () => {
    const project = unwrapProject(addBay(buildFourRoomHouse(), 'south', { start: 0, end: 4 }, 1));
    expect(getWallLength(getWall(project, 'west'))).toBe(5);
  });

  test('a bay in the middle of a wall gets two return walls', () => {
    const project = buildRectangleProject({ width: 6 });
    const result = unwrapProject(addBay(project, project.walls[0].id, { start: 2, end: 4 }, -0.8));
    expect(result.walls).toHaveLength(8);
    expect(getAreaAt(result, [1, 1])).toBeCloseTo(5.8 * 2.8 + 1.8 * 0.8);
  });

  test('the front takes its openings with it', () => {
    const project = unwrapProject(addBay(buildFourRoomHouse(), 'spine', { start: 4, end: 8 }, 1));
    expect(getWall(project, 'spine')).toMatchObject({ x1: 4, y1: 4 });
    expect(project.openings).toContainEqual(
      expect.objectContaining({ id: 'east-door', wallId: 'spine', offset: 1.5 }),
    );
  });

  test('refuses a return wall inside an opening', () => {
    expect(addBay(buildFourRoomHouse(), 'spine', { start: 2, end: 3 }, 1)).toMatchObject({
      error: { code: 'blockedByOpening' },
    });
  });

  test('the bay of a wall without junctions contains its wide window', () => {
    const wall = buildWall([0, 0], [6, 0]);
    const project = {
      ...buildProjectWithWalls([wall]),
      openings: [buildWindow({ wallId: wall.id, offset: 1.5, width: 3 })],
    };
    expect(getBayInterval(project, wall)).toEqual({ start: expect.closeTo(1.3), end: expect.closeTo(4.7) });
  });
});

describe('addPier', () => {
  const buildHouseWithPier = () => unwrapProject(addPier(buildFourRoomHouse(), SOUTHWEST_FACADE, PIER));

  test('measures its position from the inside corner', () => {
    expect(getRoomAt(buildHouseWithPier(), [1, 2]).polygon).toEqual(
      expect.arrayContaining([
        [1.1, 0.5],
        [2.6, 0.5],
      ]),
    );
  });

  test.each([0, 17, 33, 45])('takes its typed size from a room at %d°', (degrees) => {
    const corners: Point[] = [
      [0, 0],
      [4, 0],
      [4, 3],
      [0, 3],
    ];
    const project = buildProjectWithWalls(
      buildWallLoop(corners.map((corner) => rotatePoint(corner, degrees))),
    );
    const [room] = unwrapProject(addPier(project, { kind: 'wall', id: project.walls[0].id }, PIER)).rooms;
    expect(room.polygon).toHaveLength(8);
    expect(getRegionArea(room)).toBeCloseTo(3.8 * 2.8 - 1.5 * 0.4);
  });

  test('follows its wall', () => {
    const project = unwrapProject(moveWall(buildHouseWithPier(), 'south', [0, -1]));
    expect(project.walls.at(-1)).toMatchObject({ x1: 1.1, y1: -0.7 });
  });

  test('stays in position when its wall is stretched', () => {
    const project = unwrapProject(moveWall(buildHouseWithPier(), 'west', [-1, 0]));
    expect(project.walls.at(-1)).toMatchObject({ x1: 1.1, y1: 0.3 });
  });

  test('stays in position when another stretch becomes a bay', () => {
    const project = unwrapProject(addBay(buildHouseWithPier(), 'south', { start: 4, end: 8 }, -1));
    expect(project.walls).toContainEqual(expect.objectContaining({ x1: 1.1, y1: 0.3 }));
  });

  test('stays against its wall when its depth changes', () => {
    const project = buildHouseWithPier();
    const result = unwrapProject(updateWall(project, project.walls.at(-1)!.id, { thickness: 0.2 }));
    expect(result.walls.at(-1)).toMatchObject({ y1: 0.2 });
  });

  test.each([
    { stretchIndex: 0, expectedPierCount: 0 },
    { stretchIndex: 1, expectedPierCount: 1 },
  ])(
    'is deleted only with its own stretch (stretch $stretchIndex)',
    ({ stretchIndex, expectedPierCount }) => {
      const { walls } = unwrapProject(
        deleteElement(buildHouseWithPier(), { ...SOUTHWEST_FACADE, stretchIndex }),
      );
      expect(walls.filter(({ thickness }) => thickness === PIER.depth)).toHaveLength(expectedPierCount);
    },
  );

  test('prevents its stretch from being curved', () => {
    expect(setWallRadius(buildHouseWithPier(), SOUTHWEST_FACADE, 3)).toMatchObject({
      error: { code: 'blockedByPier' },
    });
  });

  test('refuses a pier that passes the next corner', () => {
    expect(addPier(buildFourRoomHouse(), SOUTHWEST_FACADE, { ...PIER, width: 3 })).toMatchObject({
      error: { code: 'pierDoesNotFit' },
    });
  });

  test('refuses a pier in front of a door', () => {
    expect(addPier(buildFourRoomHouse(), WEST_SPINE, PIER)).toMatchObject({
      error: { code: 'blockedByOpening' },
    });
  });
});

describe('a pier in a corner', () => {
  const matchAxis = (x1: number, x2: number, y: number = 0.3) => ({
    x1: expect.closeTo(x1),
    x2: expect.closeTo(x2),
    y1: expect.closeTo(y),
    y2: expect.closeTo(y),
  });

  test.each([-1, 0.5, 2])('keeps its width when the side wall at its start moves by %d m', (distance) => {
    const { walls } = unwrapProject(moveWall(buildRoomWithPier(0), 'wall-3', [distance, 0]));
    expect(walls.at(-1)).toMatchObject(matchAxis(0.1 + distance, 1.3 + distance));
  });

  test('keeps its width when the side wall at its end moves', () => {
    const { walls } = unwrapProject(moveWall(buildRoomWithPier(4.6), 'wall-1', [1, 0]));
    expect(walls.at(-1)).toMatchObject(matchAxis(5.7, 6.9));
  });

  test.each([0.1, 0.4])('keeps its width when the side wall becomes %d m thick', (thickness) => {
    const { walls } = unwrapProject(updateWall(buildRoomWithPier(0), 'wall-3', { thickness }));
    expect(walls.at(-1)).toMatchObject(matchAxis(thickness / 2, thickness / 2 + 1.2));
  });

  test.each([
    { edgeIndex: 2, length: 4.6, thickness: 0.1 },
    { edgeIndex: 2, length: 4.6, thickness: 0.4 },
    { edgeIndex: 4, length: 5.8, thickness: 0.1 },
    { edgeIndex: 4, length: 5.8, thickness: 0.4 },
  ])(
    'keeps its width and a lock of $length m when the side wall becomes $thickness m thick',
    ({ edgeIndex, length, thickness }) => {
      const project = buildRoomWithPier(0);
      const lockedProject = unwrapProject(setRoomEdgeLength(project, project.rooms[0].id, edgeIndex, length));
      const [room] = unwrapProject(updateWall(lockedProject, 'wall-3', { thickness })).rooms;
      const edgeLengths = getPolygonEdges(room.polygon).map((edge) => getDistance(...edge));
      expect([edgeLengths[0], edgeLengths[edgeIndex]]).toEqual([expect.closeTo(1.2), expect.closeTo(length)]);
    },
  );

  test('follows its wall into the room', () => {
    const { walls } = unwrapProject(moveWall(buildRoomWithPier(0), 'wall-0', [0, 1]));
    expect(walls.at(-1)).toMatchObject(matchAxis(0.1, 1.3, 1.3));
  });
});

it('rejects a recess that would remove a side wall with a window', () => {
  const project = { ...buildRectangleProject(), openings: [buildWindow({ wallId: 'wall-1' })] };
  expect(addBay(project, 'wall-0', { start: 2, end: 4 }, 3)).toMatchObject({
    error: { code: 'blockedByOpening' },
  });
});
