import {
  getUnitVector,
  getWallLength,
  getWallOpenings,
  isPointInPolygon,
  scaleVector,
  STAIR_SHAPES,
  getSlabVoids,
  getStairGeometry,
  toWallCoordinates,
} from '@atrio/engine';
import { buildGridProject } from '@test/builders/grids';
import {
  buildGardenHouse,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWallLoop,
  FLOOR_HEIGHT,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildElevator, buildStair } from '@test/builders/structures';
import fc from 'fast-check';

import { WALKER_RADIUS, WalkWorld } from './walkWorld';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 8 };

function createMoveArbitrary(maxCentimeters, moveCount) {
  const move = fc
    .tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 1, max: maxCentimeters }))
    .map(([angle, centimeters]) => scaleVector(getUnitVector(angle), centimeters / 100));
  return fc.noShrink(fc.noBias(fc.array(move, { minLength: moveCount, maxLength: moveCount })));
}

function tracePositions(world, start, moves) {
  let position = start;
  return [start, ...moves.map((move) => (position = world.moveWalker(position, move)))];
}

/** Returns the distance to the rectangles between the doors of `wall`, without the collision model's code. */
function getWallDistance(project, wall, point) {
  const [along, across] = toWallCoordinates(wall, point);
  const doorEdges = getWallOpenings(project, wall.id)
    .filter((opening) => opening.kind === 'door')
    .flatMap(({ offset, width }) => [offset, offset + width]);
  const edges = [0, ...doorEdges, getWallLength(wall)];
  const isBesidePier = edges.filter((edge) => edge <= along).length % 2 === 1;
  const alongDistance = isBesidePier ? 0 : Math.min(...edges.map((edge) => Math.abs(edge - along)));
  return Math.hypot(alongDistance, Math.max(Math.abs(across) - wall.thickness / 2, 0));
}

describe('random walks', () => {
  it.each([
    { name: 'the garden house', project: buildGardenHouse() },
    { name: 'a grid of rooms', project: buildGridProject(60) },
    {
      name: 'a room with thin walls and an acute corner',
      project: buildProjectWithWalls(
        buildWallLoop(
          [
            [0, 0],
            [12, 1],
            [0, 4],
          ],
          { thickness: 0.05 },
        ),
      ),
    },
  ])('never come within 0.25 m of a wall in $name', ({ project }) => {
    const world = new WalkWorld(project);
    const property = fc.property(createMoveArbitrary(500, 80), (moves) => {
      const distances = tracePositions(world, [2, 2, 0], moves).map((position) =>
        Math.min(...project.walls.map((wall) => getWallDistance(project, wall, position))),
      );
      expect(Math.min(...distances)).toBeGreaterThan(WALKER_RADIUS - 0.001);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never tunnel out of a closed room, even with 100 m moves', () => {
    const outline = [
      [0, 0],
      [6, 1],
      [1, 5],
    ];
    const world = new WalkWorld(buildProjectWithWalls(buildWallLoop(outline, { thickness: 0.05 })));
    const property = fc.property(createMoveArbitrary(10_000, 5), (moves) => {
      expect(
        tracePositions(world, [2, 2, 0], moves).filter((position) => !isPointInPolygon(position, outline)),
      ).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(STAIR_SHAPES)('leave the upper floor only step by step, over a %s stair', (shape) => {
    const stair = buildStair({ shape, x: 4, y: 2 });
    const project = {
      ...buildRectangleProject({ width: 8, depth: 8, floorCount: 2 }),
      stairs: [stair],
      elevators: [buildElevator({ x: 6.8, y: 6.8 })],
    };
    const world = new WalkWorld(project);
    const voids = getSlabVoids(project, UPPER_FLOOR_ID);

    function isFall(previous, next) {
      const hasLeftFloor = previous[2] >= FLOOR_HEIGHT && next[2] < FLOOR_HEIGHT;
      return (
        previous[2] - next[2] > 0.55 ||
        (hasLeftFloor && !voids.some((polygon) => isPointInPolygon(next, polygon)))
      );
    }

    const property = fc.property(createMoveArbitrary(10, 40), (moves) => {
      const frameMoves = moves.flatMap((move) => Array(20).fill(move));
      const positions = tracePositions(world, getStairGeometry(project, stair).walkLine.at(-2), frameMoves);
      expect(positions.slice(1).filter((position, index) => isFall(positions[index], position))).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
