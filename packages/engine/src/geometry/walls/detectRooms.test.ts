import { buildRectangleProject, buildWall, buildWallLoop } from '@test/builders/projects';
import roomVectors from '@test/vectors/rooms.json';

import { SHAPE_POLYGONS } from '../../features/room-templates/roomTemplates';
import { createRectangle } from '../../foundation/math/polygon';
import { rotatePoint } from '../../foundation/math/vector';
import { detectRooms } from './detectRooms';
import { mapWallAxis } from './wallAxis';

const rectangleWalls = buildRectangleProject({ width: 4, depth: 3 }).walls;

describe('detectRooms', () => {
  it.each(roomVectors)('returns the areas of: $name', ({ walls, expected }) => {
    const rooms = detectRooms(walls.map((wall) => buildWall([wall.x1, wall.y1], [wall.x2, wall.y2], wall)));
    expect(rooms.map(({ area }) => area).sort((a, b) => a - b)).toEqual(
      expected.roomAreas.map((area) => expect.closeTo(area, 2)),
    );
  });

  it('follows the inner faces exactly, counter-clockwise from the south-west corner', () => {
    expect(detectRooms(rectangleWalls)[0].polygon.flat()).toEqual([0.1, 0.1, 3.9, 0.1, 3.9, 2.9, 0.1, 2.9]);
  });

  it.each([
    { gap: 0.001, roomCount: 2 },
    { gap: 0.003, roomCount: 1 },
  ])('finds $roomCount rooms when a partition ends $gap m before a face', ({ gap, roomCount }) => {
    expect(detectRooms([...rectangleWalls, buildWall([2, 0], [2, 2.9 - gap])])).toHaveLength(roomCount);
  });

  it('closes a room with two partitions whose sides touch', () => {
    expect(
      detectRooms([...rectangleWalls, buildWall([2, 0], [2, 2]), buildWall([2.2, 1], [2.2, 3])]),
    ).toHaveLength(2);
  });

  it('ignores an enclosure under 0.25 m²', () => {
    expect(detectRooms(buildWallLoop(createRectangle([0, 0], 0.65, 0.65)))).toEqual([]);
  });

  it('subtracts a freestanding wall as a hole', () => {
    const [room] = detectRooms([...rectangleWalls, buildWall([1, 1.5], [3, 1.5])]);
    expect(room).toMatchObject({ area: 10.24, holes: [expect.any(Array)] });
  });

  it.each([0.05, 0.2, 0.4, 1])(
    'has one vertex at each corner of an L-shaped room with a %d m wall',
    (thickness) => {
      const walls = buildWallLoop(SHAPE_POLYGONS.L).map((wall, index) => ({
        ...wall,
        thickness: index === 2 ? thickness : 0.2,
      }));
      for (let degrees = 0; degrees < 90; degrees += 3.7) {
        const rotatedWalls = walls.map((wall) => mapWallAxis(wall, (point) => rotatePoint(point, degrees)));
        expect(detectRooms(rotatedWalls)[0].polygon).toHaveLength(6);
      }
    },
  );

  it('finds two four-sided rooms at every rotation of a partition that ends on the faces', () => {
    const walls = [...rectangleWalls, buildWall([2, 0.1], [2, 2.9])];
    for (let degrees = 0; degrees < 360; degrees += 3.7) {
      const rotatedWalls = walls.map((wall) => mapWallAxis(wall, (point) => rotatePoint(point, degrees)));
      expect(detectRooms(rotatedWalls).map(({ polygon }) => polygon.length)).toEqual([4, 4]);
    }
  });
});
