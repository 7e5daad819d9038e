import { getRoomAreasByName } from '@test/assertions/plans';
import {
  buildDoor,
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildTwoRoomProject,
  buildWall,
  buildWindow,
  unwrapProject,
} from '@test/builders/projects';

import { rotatePoint } from '../../foundation/math/vector';
import { getWallLength, mapWallAxis } from '../../geometry/walls/wallAxis';
import type { Opening } from '../../model/schemas/openingSchema';
import { splitWall } from './wallCommands';
import { moveCorner, moveWall, setWallLength } from './wallMoveCommands';

function buildSingleWallProject(openings: Opening[] = []) {
  return { ...buildProjectWithWalls([buildWall([0, 0], [4, 0])]), openings };
}

describe('setWallLength', () => {
  it.each([0, 17])('keeps a rectangle at %d° a rectangle', (degrees) => {
    const walls = buildRectangleProject().walls.map((wall) =>
      mapWallAxis(wall, (point) => rotatePoint(point, degrees)),
    );
    const project = unwrapProject(setWallLength(buildProjectWithWalls(walls), 'wall-0', 5));
    expect(project.walls.map(getWallLength)).toEqual([5, 3, 5, 3].map((length) => expect.closeTo(length, 6)));
  });

  it('keeps the rooms and their names', () => {
    expect(getRoomAreasByName(unwrapProject(setWallLength(buildTwoRoomProject(), 'wall-0', 9)))).toEqual({
      West: 16.24,
      East: 33.64,
    });
  });

  it('moves a free start instead of a joined end', () => {
    const project = buildProjectWithWalls([buildWall([0, 0], [4, 0]), buildWall([4, 0], [4, 3])]);
    expect(unwrapProject(setWallLength(project, 'wall-0', 3.333)).walls[0]).toMatchObject({
      x1: 0.667,
      x2: 4,
    });
  });

  it('lengthens a step that is shorter than the thickness of its neighbors', () => {
    const walls = [buildWall([2, 0], [2, 0.1]), buildWall([0, 0], [2, 0]), buildWall([2, 0.1], [4, 0.1])];
    expect(
      unwrapProject(setWallLength(buildProjectWithWalls(walls), 'wall-0', 1)).walls.map(getWallLength),
    ).toEqual([1, 2, 2]);
  });

  it.each([0.05, -2])('rejects a length of %d m', (length) => {
    expect(setWallLength(buildRectangleProject(), 'wall-0', length)).toMatchObject({
      error: { code: 'wallTooShort' },
    });
  });

  it('slides openings without overlap to stay on a shorter wall', () => {
    const project = buildSingleWallProject([buildDoor({ offset: 1.5 }), buildWindow({ offset: 2.7 })]);
    expect(unwrapProject(setWallLength(project, 'wall-0', 3)).openings.map(({ offset }) => offset)).toEqual([
      0.9, 1.8,
    ]);
  });

  it('keeps an opening that no longer fits', () => {
    const project = buildSingleWallProject([buildWindow()]);
    expect(unwrapProject(setWallLength(project, 'wall-0', 1)).openings).toMatchObject([
      { offset: 0, width: 1.2 },
    ]);
  });
});

describe('moveWall', () => {
  it('moves a free wall in any direction', () => {
    expect(unwrapProject(moveWall(buildSingleWallProject(), 'wall-0', [1, 2])).walls[0]).toMatchObject({
      x1: 1,
      y1: 2,
      x2: 5,
      y2: 2,
    });
  });

  it('moves a joined wall only sideways and stretches its neighbors', () => {
    expect(
      unwrapProject(moveWall(buildRectangleProject(), 'wall-1', [1, 0.4])).walls.map(getWallLength),
    ).toEqual([5, 3, 5, 3]);
  });

  it('stretches the partitions that end in the wall', () => {
    const { walls } = unwrapProject(moveWall(buildGardenHouse(), 'wall-1', [1, 0]));
    expect(walls.slice(5)).toMatchObject([
      { x2: 11, y2: 3 },
      { x2: 11, y2: 4.8 },
    ]);
  });

  it('keeps a partition on the face of the wall', () => {
    const project = buildProjectWithWalls([...buildRectangleProject().walls, buildWall([2, 0.1], [2, 2.9])]);
    expect(unwrapProject(moveWall(project, 'wall-0', [0, -1])).walls[4]).toMatchObject({ x1: 2, y1: -0.9 });
  });

  it('keeps a corner closed whose endpoints miss each other by 2 cm', () => {
    const [southWall, , ...otherWalls] = buildRectangleProject().walls;
    const project = buildProjectWithWalls([southWall, buildWall([4, 0.02], [4, 3]), ...otherWalls]);
    expect(getRoomAreasByName(unwrapProject(moveWall(project, 'wall-1', [1, 0])))).toEqual({ '': 13.44 });
  });

  it('brings along a slightly rotated wall that lies inside it', () => {
    const project = buildProjectWithWalls([
      ...buildRectangleProject().walls,
      buildWall([1, -0.03], [2, 0.02]),
    ]);
    expect(unwrapProject(moveWall(project, 'wall-0', [0, -1])).walls[4]).toMatchObject({
      x1: 1,
      y1: -1.03,
      x2: 2,
    });
  });

  it('moves the collinear parts of a split wall together', () => {
    const project = unwrapProject(splitWall(buildRectangleProject(), 'wall-0'));
    expect(unwrapProject(moveWall(project, 'wall-0', [0, -1])).walls[4]).toMatchObject({ y1: -1, y2: -1 });
  });

  it('leaves the openings of a stretched wall at their position in the plan', () => {
    const project = { ...buildRectangleProject(), openings: [buildDoor({ offset: 1 })] };
    expect(unwrapProject(moveWall(project, 'wall-3', [-2, 0])).openings[0].offset).toBe(3);
  });

  it('rejects a move past the opposite wall', () => {
    expect(moveWall(buildRectangleProject(), 'wall-1', [-6, 0])).toMatchObject({
      error: { code: 'wallTooShort' },
    });
  });

  it('returns the same project for a move along a joined wall', () => {
    const project = buildRectangleProject();
    expect(unwrapProject(moveWall(project, 'wall-0', [1, 0]))).toBe(project);
  });
});

describe('moveCorner', () => {
  it('moves both walls of the corner', () => {
    const { walls } = unwrapProject(moveCorner(buildRectangleProject(), 'wall-0', 'end', [5, -1]));
    expect(walls.slice(0, 2)).toMatchObject([
      { x2: 5, y2: -1 },
      { x1: 5, y1: -1 },
    ]);
  });

  it('extends a partition along its own direction to the turned wall', () => {
    const { walls } = unwrapProject(moveCorner(buildTwoRoomProject(4), 'wall-0', 'end', [8, -2]));
    expect(walls[4]).toMatchObject({ x1: 4, y1: -1 });
  });
});
