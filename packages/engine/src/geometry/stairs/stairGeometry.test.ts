import fc from 'fast-check';

import { findSolidDefects } from '@test/assertions/solids';
import { buildEmptyProject, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildHall, buildStair } from '@test/builders/structures';

import { getBounds } from '../../foundation/math/bounds';
import { getPolygonArea, isPointInPolygon, isSelfIntersecting } from '../../foundation/math/polygon';
import { clampValue, interpolateValue } from '../../foundation/math/scalar';
import { getProjectionRatio, getSegmentDistance } from '../../foundation/math/segment';
import { offsetPoint3, subtractVectors3, toPlanPoint } from '../../foundation/math/vector3';
import { RAILING_STYLES } from '../../model/schemas/railingStyle';
import { STAIR_SHAPES } from '../../model/schemas/stairSchema';
import { getRailings } from '../circulation-solids/floorRailings';
import { getStairSolids } from '../circulation-solids/stairSolids';
import { RAILING_HEIGHT } from '../railings/railing';
import { getSlabVoids } from '../slabs/slabVoids';
import { getStairGeometry } from './stairGeometry';

const hall = buildHall();
const SHAPES_AND_TURNS = STAIR_SHAPES.flatMap((shape) => ['left', 'right'].map((turn) => ({ shape, turn })));

function buildProjectWithRise(rise, stair) {
  const floors = hall.floors.map((floor) => ({ ...floor, height: rise, elevation: floor.index * rise }));
  return { ...hall, floors, stairs: [stair] };
}

function sampleLine(points) {
  return points
    .slice(1)
    .flatMap((end, index) =>
      [0, 0.25, 0.5, 0.75, 1].map((ratio) =>
        offsetPoint3(points[index], subtractVectors3(end, points[index]), ratio),
      ),
    );
}

/** Returns the plan distance from a person at `position` to the nearest railing at the height of their body. */
function getRailingClearance(position, railings) {
  const distances = railings.map(({ start, end }) => {
    const ratio = clampValue(getProjectionRatio(position, start, end), 0, 1);
    const baseHeight = interpolateValue(start[2], end[2], ratio) - position[2];
    return baseHeight > -RAILING_HEIGHT && baseHeight < 1.8
      ? getSegmentDistance(position, start, end)
      : Infinity;
  });
  return Math.min(...distances);
}

describe('steps', () => {
  it.each([
    { riser: 0.18, stepCount: 15 },
    { riser: 0.17, stepCount: 16 },
    { riser: 0.25, stepCount: 11 },
  ])('divides 2.7 m into $stepCount equal steps for a riser of $riser m', ({ riser, stepCount }) => {
    const { treads, builtRiser } = getStairGeometry(hall, buildStair({ riser }));
    expect(treads).toHaveLength(stepCount);
    expect(builtRiser).toBeCloseTo(2.7 / stepCount, 9);
  });

  it.each([
    { shape: 'straight', turn: 'left', bounds: [9.5, 10, 10.5, 14.05] },
    { shape: 'L', turn: 'left', bounds: [7.61, 10, 10.5, 12.89] },
    { shape: 'L', turn: 'right', bounds: [9.5, 10, 12.39, 12.89] },
    { shape: 'U', turn: 'left', bounds: [8.5, 10, 10.5, 12.89] },
  ])('gives a $turn-turning $shape stair the bounds $bounds', ({ shape, turn, bounds }) => {
    const { minX, minY, maxX, maxY } = getBounds(getStairGeometry(hall, buildStair({ shape, turn })).outline);
    expect([minX, minY, maxX, maxY]).toEqual(bounds.map((value) => expect.closeTo(value)));
  });

  it('climbs west at a rotation of 90°', () => {
    const { walkLine } = getStairGeometry(hall, buildStair({ rotation: 90 }));
    expect(walkLine.at(-1)).toEqual([expect.closeTo(5.55), expect.closeTo(10), 2.7]);
  });

  it('climbs from toFloorId when that is the lower floor', () => {
    const stair = buildStair({ floorId: UPPER_FLOOR_ID, toFloorId: GROUND_FLOOR_ID });
    expect(getStairGeometry(hall, stair).treads).toEqual(getStairGeometry(hall, buildStair()).treads);
  });

  it('reduces the tread of a spiral that would have no headroom under its own landing', () => {
    const { treads, builtTread } = getStairGeometry(hall, buildStair({ shape: 'spiral', tread: 0.6 }));
    const landing = treads.at(-1);
    const coveredTreads = treads
      .slice(0, -1)
      .filter((tread) => isPointInPolygon(tread.walkPoints[0], landing.polygon));
    expect(builtTread).toBeLessThan(0.6);
    expect(landing.elevation - coveredTreads.at(-1).elevation).toBeGreaterThan(2);
  });
});

describe.each(SHAPES_AND_TURNS)('a default $turn-turning $shape stair', (fields) => {
  const project = { ...hall, stairs: [buildStair({ ...fields, rotation: 30 })] };
  const { walkLine, treads } = getStairGeometry(project, project.stairs[0]);
  const [slabVoid] = getSlabVoids(project, UPPER_FLOOR_ID);
  const guards = getRailings(project, UPPER_FLOOR_ID);

  it('has 2 m of headroom on every tread under the slab', () => {
    const coveredTreads = treads.filter((tread) => !isPointInPolygon(tread.walkPoints[0], slabVoid));
    expect(coveredTreads.filter((tread) => 2.5 - tread.elevation < 2)).toEqual([]);
  });

  it('exits onto the slab', () => {
    expect(isPointInPolygon(toPlanPoint(walkLine.at(-1)), slabVoid)).toBe(false);
  });

  it('keeps its walking line more than 0.25 m from railings and guards', () => {
    const railings = [...getRailings(project, GROUND_FLOOR_ID), ...guards];
    expect(
      Math.min(...sampleLine(walkLine).map((position) => getRailingClearance(position, railings))),
    ).toBeGreaterThan(0.25);
  });

  it('has a guard that stands outside the void', () => {
    expect(
      guards.filter(({ end }) => !isPointInPolygon(toPlanPoint(end), slabVoid)).length,
    ).toBeGreaterThanOrEqual(3);
  });
});

describe('voids and railings', () => {
  it('cuts every slab that the stair crosses, and not the one it stands on', () => {
    const project = { ...hall, stairs: [buildStair({ toFloorId: 'floor-2' })] };
    expect(project.floors.map((floor) => getSlabVoids(project, floor.id).length)).toEqual([0, 1, 1]);
  });

  it('omits the railing on a side that runs along a wall', () => {
    const project = { ...hall, stairs: [buildStair({ x: 0.6 })] };
    expect(getRailings(project, GROUND_FLOOR_ID).map(({ start }) => start[0])).toEqual([
      expect.closeTo(1.065),
    ]);
  });

  it('has no guard on an upper floor without a slab', () => {
    expect(getRailings({ ...buildEmptyProject(2), stairs: [buildStair()] }, UPPER_FLOOR_ID)).toEqual([]);
  });

  it('has no railing solids when railing is none', () => {
    const solids = getStairSolids({ ...hall, stairs: [buildStair({ railing: 'none' })] }, GROUND_FLOOR_ID);
    expect(new Set(solids.map((solid) => solid.layer))).toEqual(new Set(['stairs']));
  });

  it('returns the same solids after an unrelated edit', () => {
    const project = { ...hall, stairs: [buildStair()] };
    expect(getStairSolids({ ...project, name: 'Renamed' }, GROUND_FLOOR_ID)).toBe(
      getStairSolids(project, GROUND_FLOOR_ID),
    );
  });
});

describe('any stair', () => {
  const generateLength = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((centimeters) => centimeters / 100);
  const stairs = fc
    .record({
      shape: fc.constantFrom(...STAIR_SHAPES),
      turn: fc.constantFrom('left', 'right'),
      railing: fc.constantFrom(...RAILING_STYLES),
      rotation: fc.integer({ min: -360, max: 360 }),
      width: generateLength(0.5, 3),
      riser: generateLength(0.1, 0.5),
      tread: generateLength(0.1, 0.6),
    })
    .map(buildStair);
  const projects = fc
    .tuple(generateLength(0.1, 5), stairs)
    .map(([rise, stair]) => buildProjectWithRise(rise, stair));
  const checkProperty = (predicate, numRuns) =>
    fc.assert(fc.property(projects, predicate), { seed: 3, numRuns });

  it('rises in equal steps', () => {
    checkProperty((project) => {
      const { treads, builtRiser } = getStairGeometry(project, project.stairs[0]);
      expect(treads.map((tread) => tread.elevation)).toEqual(
        treads.map((_, index) => expect.closeTo((index + 1) * builtRiser, 9)),
      );
    }, 200);
  });

  it('ends exactly on its upper floor', () => {
    checkProperty((project) => {
      const { treads } = getStairGeometry(project, project.stairs[0]);
      expect(treads.at(-1).elevation).toBe(project.floors[1].elevation);
    }, 200);
  });

  it('cuts a simple polygon from the slab', () => {
    checkProperty((project) => {
      const [slabVoid] = getSlabVoids(project, UPPER_FLOOR_ID);
      expect(getPolygonArea(slabVoid)).toBeGreaterThan(0);
      expect(isSelfIntersecting(slabVoid)).toBe(false);
    }, 300);
  });

  it('consists of closed solids', () => {
    checkProperty((project) => {
      expect(findSolidDefects(project.floors.flatMap((floor) => getStairSolids(project, floor.id)))).toEqual(
        [],
      );
    }, 40);
  });
});
