import {
  addRoomTemplate,
  type Bounds,
  findRoomAt,
  getBoundsCenter,
  getBoundsCorners,
  type Point,
  type Project,
  rotatePoint,
  updateRoom,
  type Wall,
} from '@atrio/engine';
import fc from 'fast-check';

import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '../builders/projects';

interface Proportions {
  width: number;
  depth: number;
  /** The position of each partition in the space that it divides. */
  ratios: number[];
}

interface Construction {
  degrees: number;
  outerThickness: number;
  partitionThickness: number;
  /** True if the partitions stop at the faces of the walls that they meet. */
  endsAtFaces: boolean;
}

/** Returns the center lines of a home with three rooms in the west, three in the south and one beside them. */
function getLayout({ width, depth, ratios }: Proportions) {
  const spineX = 0.7 * ratios[0] * width;
  const hallY = 0.7 * ratios[1] * depth;
  const divideInThree = (min: number, max: number, first: number, second: number): number[] =>
    [0, 0.66 * first, 1 - 0.66 * second, 1].map((ratio) => min + ratio * (max - min));
  const westYs = divideInThree(0, depth, ratios[2], ratios[3]);
  const southXs = divideInThree(spineX, width, ratios[4], ratios[5]);
  const cells = [0, 1, 2].flatMap((index): Bounds[] => [
    { minX: 0, maxX: spineX, minY: westYs[index], maxY: westYs[index + 1] },
    { minX: southXs[index], maxX: southXs[index + 1], minY: 0, maxY: hallY },
  ]);
  const [notchX, notchY] = [spineX + ratios[6] * (width - spineX), hallY + ratios[7] * (depth - hallY)];
  cells.push({ minX: spineX, maxX: notchX, minY: hallY, maxY: notchY });
  return { spineX, hallY, westYs, southXs, notchX, notchY, cells };
}

/** An L-shaped outline with an angled corner, and partitions that leave one room L-shaped. */
function buildOutlinedHome(proportions: Proportions, construction: Construction): Project {
  const { width, depth, ratios } = proportions;
  const { degrees, outerThickness, partitionThickness, endsAtFaces } = construction;
  const { spineX, hallY, westYs, southXs, notchX, notchY, cells } = getLayout(proportions);
  const toPlan = (x: number, y: number): Point => rotatePoint([x, y], degrees);
  const buildPartition = (start: Point, end: Point): Wall =>
    buildWall(start, end, { thickness: partitionThickness });
  const [outerGap, innerGap] = endsAtFaces ? [outerThickness / 2, partitionThickness / 2] : [0, 0];
  const outline = [
    toPlan(2 * ratios[8], 0),
    toPlan(width, 0),
    toPlan(width, notchY),
    toPlan(notchX, notchY),
    toPlan(notchX, depth),
    toPlan(0, depth),
    toPlan(0, depth / 2),
    toPlan(0, 1.5 * ratios[8]),
  ];
  const home = buildProjectWithWalls([
    ...buildWallLoop(outline, { thickness: outerThickness }),
    buildPartition(toPlan(spineX, outerGap), toPlan(spineX, depth - outerGap)),
    buildPartition(toPlan(width - outerGap, hallY), toPlan(spineX + innerGap, hallY)),
    ...westYs.slice(1, 3).map((y) => buildPartition(toPlan(outerGap, y), toPlan(spineX - innerGap, y))),
    ...southXs.slice(1, 3).map((x) => buildPartition(toPlan(x, hallY - innerGap), toPlan(x, outerGap))),
  ]);
  return cells.reduce((project, cell, index) => {
    const room = findRoomAt(project, GROUND_FLOOR_ID, toPlan(...getBoundsCenter(cell)));
    return unwrapProject(updateRoom(project, room?.id ?? '', { name: `Room ${index}` }));
  }, home);
}

/** Rectangles that are drawn one against another, so that each line consists of several walls. */
function buildRoomByRoomHome(proportions: Proportions): Project {
  return getLayout(proportions).cells.reduce((project, cell, index) => {
    const input = { floorId: GROUND_FLOOR_ID, outline: getBoundsCorners(cell), name: `Room ${index}` };
    return unwrapProject(addRoomTemplate(project, input));
  }, buildEmptyProject());
}

function createHundredths(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min, max })).map((value) => value / 100);
}

const proportions = fc.record({
  width: createHundredths(1000, 1600),
  depth: createHundredths(800, 1300),
  ratios: fc.array(createHundredths(40, 60), { minLength: 9, maxLength: 9 }),
});

const construction = fc.record({
  degrees: fc.constantFrom(0, 17, 45, 120),
  outerThickness: createHundredths(20, 40),
  partitionThickness: createHundredths(7, 20),
  endsAtFaces: fc.boolean(),
});

/** A home, and a sketch of it that has the same rooms and directions but none of its lengths. */
export const outlinedHomeWithSketch = fc
  .tuple(proportions, proportions, construction)
  .map(([measured, sketched, walls]) => ({
    home: buildOutlinedHome(measured, walls),
    sketch: buildOutlinedHome(sketched, walls),
  }));

export const roomByRoomHomeWithSketch = fc.tuple(proportions, proportions).map(([measured, sketched]) => ({
  home: buildRoomByRoomHome(measured),
  sketch: buildRoomByRoomHome(sketched),
}));
