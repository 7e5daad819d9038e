import { buildRectangleProject, buildWall } from '@test/builders/projects';

import { createRectangle, getPolygonEdges } from '../../foundation/math/polygon';
import { rotatePoint } from '../../foundation/math/vector';
import { detectRooms } from './detectRooms';
import { createWallAxis, mapWallAxis, toWallCoordinates } from './wallAxis';

const { walls } = buildRectangleProject({ width: 4, depth: 3 });

function buildAxes(lines: number[][]) {
  return lines.map(([x1, y1, x2, y2]) => ({ x1, y1, x2, y2 }));
}

const stub = buildWall([2, 0], [2, 1]);
const pillar = buildWall([1.8, 1.5], [2.2, 1.5]);

// prettier-ignore
const CASES = [
  { name: 'between center lines', lines: [[1.5, 0, 1.5, 3]], areas: [3.92, 6.72], vertexCounts: [4, 4] },
  { name: 'between faces', lines: [[1.5, 0.1, 1.5, 2.9]], areas: [3.92, 6.72], vertexCounts: [4, 4] },
  { name: 'through the walls', lines: [[1.5, -1, 1.5, 4]], areas: [3.92, 6.72], vertexCounts: [4, 4] },
  { name: 'drawn twice', lines: [[1.5, 0, 1.5, 3], [1.5, 3, 1.5, 0]], areas: [3.92, 6.72], vertexCounts: [4, 4] },
  { name: 'around a corner', lines: [[2, 0, 2, 1], [2, 1, 0, 1]], areas: [1.71, 8.93], vertexCounts: [4, 6] },
  { name: 'in a T', lines: [[2, 0, 2, 3], [2, 1, 0, 1]], areas: [1.71, 3.61, 5.32], vertexCounts: [4, 4, 4] },
  { name: 'that stop 3 mm short', lines: [[1.5, 0, 1.5, 2.897]], areas: [10.64], vertexCounts: [4] },
  { name: 'along a face', lines: [[0, 0.1, 4, 0.1]], areas: [10.64], vertexCounts: [4] },
  { name: 'with a loose end', lines: [[1.5, 0, 1.5, 3], [3, 0, 3, 1]], areas: [3.92, 6.72], vertexCounts: [4, 4] },
  { name: 'from the face of a stub', extraWalls: [stub], lines: [[1.9, 1, 1.9, 3]], areas: [5.04, 5.42], vertexCounts: [4, 6] },
  { name: 'to a pillar', extraWalls: [pillar], lines: [[1.5, 0, 1.5, 3], [2, 0, 2, 1.5]], areas: [3.92, 6.64], vertexCounts: [4, 4] },
  { name: 'around a porch', lines: [[1, 0, 1, -2], [1, -2, 3, -2], [3, -2, 3, 0]], areas: [3.8, 10.64], vertexCounts: [4, 4] },
];

describe('detectRooms with dividers', () => {
  it.each(CASES)('finds the rooms of dividers $name at every rotation', (testCase) => {
    for (let degrees = 0; degrees < 360; degrees += 7.3) {
      const rotateAxis = (axis) => mapWallAxis(axis, (point) => rotatePoint(point, degrees));
      const rooms = detectRooms(
        [...walls, ...(testCase.extraWalls ?? [])].map(rotateAxis),
        buildAxes(testCase.lines).map(rotateAxis),
      ).sort((a, b) => a.area - b.area);
      expect(rooms.map(({ area }) => area)).toEqual(testCase.areas.map((area) => expect.closeTo(area, 2)));
      expect(rooms.map(({ polygon }) => polygon.length)).toEqual(testCase.vertexCounts);
    }
  });

  it('follows the divider exactly, counter-clockwise from the south-west corner', () => {
    const polygons = detectRooms(walls, buildAxes([[1.5, 0, 1.5, 3]])).map(({ polygon }) => polygon.flat());
    expect(polygons).toContainEqual([0.1, 0.1, 1.5, 0.1, 1.5, 2.9, 0.1, 2.9]);
  });

  it('leaves no gap along an oblique divider', () => {
    const divider = createWallAxis([1, 0], [2.37, 3]);
    const vertices = detectRooms(walls, [divider]).flatMap(({ polygon }) => polygon);
    expect(vertices.filter((point) => Math.abs(toWallCoordinates(divider, point)[1]) < 1e-8)).toHaveLength(4);
  });

  it('cuts a loop of dividers out of the room around it', () => {
    const loop = getPolygonEdges(createRectangle([2, 1.5], 1, 1)).map((edge) => createWallAxis(...edge));
    expect(detectRooms(walls, loop)).toMatchObject([
      { area: 9.64, holes: [expect.any(Array)] },
      { area: 1, holes: [] },
    ]);
  });
});
