import fc from 'fast-check';

import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { GROUND_FLOOR_ID, unwrapProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildHall, buildRamp } from '@test/builders/structures';

import { addRamp, fitRampToFloor, isRampFolded, updateRamp } from '../../commands/ramps/rampCommands';
import { getBounds } from '../../foundation/math/bounds';
import { getPolygonArea } from '../../foundation/math/polygon';
import { generateRampSolids } from '../circulation-solids/rampSolids';
import { getSlabVoids } from '../slabs/slabVoids';
import { getFaceNormal } from '../solids/faces';
import { getRampGeometry, getRampOutline } from './rampGeometry';

const hall = buildHall();
const BENT_PATH = [
  [5, 5],
  [9, 5],
  [9, 8],
];
const buildProject = (fields) => ({ ...hall, ramps: [buildRamp(fields)] });
const getAllSolids = (project) =>
  project.floors.flatMap((floor) => [...generateRampSolids(project, floor.id)].flat());

describe('geometry', () => {
  it('rises 0.8 m over 10 m at 8%', () => {
    expect(getRampGeometry(hall, buildRamp())).toMatchObject({ length: 10, rise: 0.8, toFloor: null });
  });

  it('miters a bend, so that its area is length × width', () => {
    const outline = getRampOutline(buildRamp({ path: BENT_PATH, width: 1 }));
    expect(outline).toContainEqual([9.5, 4.5]);
    expect(getPolygonArea(outline)).toBeCloseTo(7);
  });

  it('has no cross slope on the run before a bend', () => {
    const [, vertices] = getRampGeometry(hall, buildRamp({ path: BENT_PATH })).surfaces;
    expect(getFaceNormal({ vertices })[1]).toBeCloseTo(0, 9);
  });

  it('reaches a floor that is within one step of its end', () => {
    expect(getRampGeometry(hall, buildRamp({ slope: 26 })).toFloor.id).toBe(UPPER_FLOOR_ID);
  });

  it('cuts no slab that it does not reach', () => {
    expect(hall.floors.flatMap((floor) => getSlabVoids(buildProject(), floor.id))).toEqual([]);
  });

  it('cuts the slab above from the point where headroom falls below 2 m', () => {
    const [slabVoid] = getSlabVoids(buildProject({ slope: 27 }), UPPER_FLOOR_ID);
    expect(getBounds(slabVoid)).toMatchObject({ minX: expect.closeTo(5 + 0.5 / 0.27), maxX: 15 });
  });

  it('cuts its own slab until it has descended far enough for 2 m of headroom', () => {
    const [slabVoid] = getSlabVoids(buildProject({ floorId: UPPER_FLOOR_ID, slope: -27 }), UPPER_FLOOR_ID);
    expect(getBounds(slabVoid)).toMatchObject({ minX: 5, maxX: expect.closeTo(5 + 2.2 / 0.27) });
  });
});

describe('commands', () => {
  it('fits the slope to a floor', () => {
    expect(unwrapProject(fitRampToFloor(buildProject(), 'ramp', UPPER_FLOOR_ID)).ramps[0].slope).toBeCloseTo(
      27,
    );
  });

  it('rejects a floor that needs a slope above 100%', () => {
    const project = buildProject({
      path: [
        [5, 5],
        [7, 5],
      ],
    });
    expect(fitRampToFloor(project, 'ramp', UPPER_FLOOR_ID).error).toMatchObject({ field: 'slope', max: 100 });
  });

  it('rejects a path without length', () => {
    expect(
      addRamp(hall, {
        floorId: GROUND_FLOOR_ID,
        path: [
          [1, 1],
          [1, 1],
        ],
      }).error.code,
    ).toBe('outlineTooSmall');
  });

  it('rejects a path that doubles back on itself', () => {
    expect(
      addRamp(hall, {
        floorId: GROUND_FLOOR_ID,
        path: [
          [1, 1],
          [6, 1],
          [2, 1.1],
        ],
      }).error.code,
    ).toBe('selfIntersectingOutline');
  });

  it('rejects a width that does not fit a bend', () => {
    expect(updateRamp(buildProject({ path: BENT_PATH }), 'ramp', { width: 7 }).error.code).toBe(
      'selfIntersectingOutline',
    );
  });
});

describe('any ramp', () => {
  const coordinates = fc.integer({ min: 5, max: 12 });
  const rampFields = fc.record({
    floorId: fc.constant(UPPER_FLOOR_ID),
    railing: fc.constant('glass'),
    path: fc.array(fc.tuple(coordinates, coordinates), { minLength: 2, maxLength: 4 }),
    slope: fc.oneof(fc.constant(0), fc.integer({ min: -100, max: 100 })),
  });

  it('has finite geometry, even with repeated points and reversals', () => {
    const property = fc.property(rampFields, (fields) => {
      const project = buildProject(fields);
      const voids = project.floors.flatMap((floor) => getSlabVoids(project, floor.id));
      expect([getSolidVertices(getAllSolids(project)), ...voids].flat(2).every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: 5, numRuns: 300 });
  });

  it('consists of closed solids unless it is folded', () => {
    const property = fc.property(rampFields, (fields) => {
      const project = buildProject(fields);
      fc.pre(!isRampFolded(project.ramps[0]));
      expect(findSolidDefects(getAllSolids(project))).toEqual([]);
    });
    fc.assert(property, { seed: 5, numRuns: 100 });
  });
});
