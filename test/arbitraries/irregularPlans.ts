import { getWallLength, type Point, type Project, rotatePoint, STAIR_SHAPES } from '@atrio/engine';
import fc from 'fast-check';

import { buildDoor, buildProjectWithWalls, buildWall } from '../builders/projects';
import { buildStair } from '../builders/structures';

const NODE_COUNT = 4;
const CELL_SIZE = 3.6;
const NODES = Array.from({ length: NODE_COUNT ** 2 }, (_, index): Point => [
  index % NODE_COUNT,
  Math.floor(index / NODE_COUNT),
]);
/** Pairs of indices of adjacent `NODES`. */
const EDGES = NODES.flatMap(([column, row], index) => [
  ...(column < NODE_COUNT - 1 ? [{ ends: [index, index + 1], isOuter: row % (NODE_COUNT - 1) === 0 }] : []),
  ...(row < NODE_COUNT - 1
    ? [{ ends: [index, index + NODE_COUNT], isOuter: column % (NODE_COUNT - 1) === 0 }]
    : []),
]);

function createLength(minMillimeters: number, maxMillimeters: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min: minMillimeters, max: maxMillimeters })).map((value) => value / 1000);
}

function createList<Item>(item: fc.Arbitrary<Item>, length: number): fc.Arbitrary<Item[]> {
  return fc.array(item, { minLength: length, maxLength: length });
}

const nodeShift = fc.oneof(
  { arbitrary: fc.constant(0), weight: 5 },
  { arbitrary: createLength(150, 900), weight: 1 },
);
const edge = fc.record({
  isBuilt: fc.constantFrom(true, true, false),
  thickness: fc.constantFrom(0.075, 0.1, 0.1, 0.2),
  doorRatio: fc.option(createLength(250, 500), { freq: 2 }),
});

/** A rotated grid of rooms with moved corners, missing partitions, walls of several thicknesses, doors and a stair. */
export const irregularPlan: fc.Arbitrary<Project> = fc
  .record({
    shifts: createList(fc.tuple(nodeShift, nodeShift), NODES.length),
    edges: createList(edge, EDGES.length),
    degrees: fc.constantFrom(0, 0, 17, 120),
    stairShape: fc.constantFrom(...STAIR_SHAPES),
    stairRotation: fc.constantFrom(0, 90, 30),
  })
  .map(({ shifts, edges, degrees, stairShape, stairRotation }) => {
    const corners = NODES.map(([column, row], index) =>
      rotatePoint([column * CELL_SIZE + shifts[index][0], row * CELL_SIZE + shifts[index][1]], degrees),
    );
    const parts = EDGES.flatMap(({ ends, isOuter }, index) => {
      const { isBuilt, thickness, doorRatio } = edges[index];
      const wall = buildWall(corners[ends[0]], corners[ends[1]], {
        id: `wall-${index}`,
        thickness: isOuter ? 0.3 : thickness,
      });
      const doors = doorRatio
        ? [buildDoor({ id: `door-${index}`, wallId: wall.id, offset: doorRatio * getWallLength(wall) })]
        : [];
      return isOuter || isBuilt ? [{ wall, doors }] : [];
    });
    const [x, y] = rotatePoint([1.5 * CELL_SIZE, 1.35 * CELL_SIZE], degrees);
    return {
      ...buildProjectWithWalls(
        parts.map(({ wall }) => wall),
        2,
      ),
      openings: parts.flatMap(({ doors }) => doors),
      stairs: [buildStair({ x, y, shape: stairShape, rotation: degrees + stairRotation })],
    };
  });
