import fc from 'fast-check';

import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildEmptyProject,
  buildProjectWithWalls,
  buildWall,
  buildWallLoop,
  GROUND_FLOOR_ID,
  unwrapProject,
} from '@test/builders/projects';
import { addOneTapRoof, addRoofs } from '@test/builders/sites';

import { deleteElement } from '../../commands/elements/elementCommands';
import { subtractShapes } from '../../foundation/math/clipping';
import { createRectangle, getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { ROOF_TYPES } from '../../model/schemas/roofSchema';
import { getRoofGeometry } from './placedRoof';
import { computeRoofGeometry } from './roofGeometry';
import { getRoofQuantities } from './roofQuantities';
import { getRoofSolids } from './roofSolids';

const MAIN_OUTLINE = buildRectangleOutline(0, 0, 14, 8);
const MAIN_ROOF = { type: 'gable', outline: MAIN_OUTLINE };
const WING_ROOF = { type: 'gable', outline: buildRectangleOutline(4, -5, 10, 4) };
const DORMER_ROOF = {
  type: 'gable',
  outline: buildRectangleOutline(5, 1, 7, 4),
  overhang: 0.2,
  baseHeight: 4.2,
};

/** Returns a 14 × 8 m room with a 6 × 5 m room on its south side. */
function buildTeeHouse() {
  const wingWalls = [buildWall([4, 0], [4, -5]), buildWall([4, -5], [10, -5]), buildWall([10, -5], [10, 0])];
  return buildProjectWithWalls([...buildWallLoop(MAIN_OUTLINE), ...wingWalls]);
}

function sumQuantities(project, getValue) {
  return sumBy(project.roofs, (roof) => getValue(getRoofQuantities(project, roof)));
}

function getGeometries(project) {
  return project.roofs.map((roof) => getRoofGeometry(project, roof));
}

describe('a wing roof that runs into the main roof', () => {
  const project = addRoofs(buildTeeHouse(), MAIN_ROOF, WING_ROOF);
  const singleRoofProject = addOneTapRoof(buildTeeHouse(), { type: 'gable' });

  it.each([
    ['area', ({ area }) => area],
    ['gutter length', ({ gutterLength }) => gutterLength],
    ['gable wall area', ({ gableWalls }) => sumBy(gableWalls, ({ area }) => area)],
  ])('gives the %s of one roof over both', (_, getValue) => {
    expect(sumQuantities(project, getValue)).toBeCloseTo(sumQuantities(singleRoofProject, getValue));
  });

  it('forms two valleys', () => {
    const lines = getGeometries(project).flatMap((geometry) => geometry.lines);
    expect(lines.filter(({ kind }) => kind === 'valley')).toHaveLength(2);
  });

  it('leaves the main roof whole when it is deleted', () => {
    const nextProject = unwrapProject(deleteElement(project, { kind: 'roof', id: project.roofs[1].id }));
    expect(getGeometries(nextProject)).toEqual(getGeometries(addRoofs(buildTeeHouse(), MAIN_ROOF)));
  });

  it('has closed solids', () => {
    expect(findSolidDefects(getRoofSolids(project, GROUND_FLOOR_ID))).toEqual([]);
  });
});

describe('two identical roofs', () => {
  const project = addRoofs(buildEmptyProject(), MAIN_ROOF, MAIN_ROOF);

  it('are priced once', () => {
    const expectedArea = computeRoofGeometry(project.roofs[0]).area;
    expect(getGeometries(project).map(({ area }) => area)).toEqual([expectedArea, 0]);
  });

  it('both keep their outline in the plan', () => {
    const [first, second] = getGeometries(project);
    expect(second.regions).toEqual(first.regions);
  });
});

it('prices two gables in line as one long gable', () => {
  const extension = { type: 'gable', outline: buildRectangleOutline(14, 0, 24, 8) };
  const longRoof = { type: 'gable', outline: buildRectangleOutline(0, 0, 24, 8) };
  const getArea = (...roofs) => sumQuantities(addRoofs(buildEmptyProject(), ...roofs), ({ area }) => area);
  expect(getArea(MAIN_ROOF, extension)).toBeCloseTo(getArea(longRoof));
});

it('does not trim a roof under a canopy that clears it', () => {
  const project = addRoofs(buildEmptyProject(), MAIN_ROOF, { ...DORMER_ROOF, baseHeight: 7 });
  expect(getGeometries(project)[0].area).toBe(computeRoofGeometry(project.roofs[0]).area);
});

it('closes the front of a dormer', () => {
  const solids = getRoofSolids(addRoofs(buildEmptyProject(), MAIN_ROOF, DORMER_ROOF), GROUND_FLOOR_ID);
  const frontSolids = solids.filter((solid) =>
    getSolidVertices([solid]).every(([, y]) => Math.abs(y - 1) < 0.03),
  );
  const positions = getSolidVertices(frontSolids).map(([x]) => x);
  expect([Math.min(...positions), Math.max(...positions)]).toEqual([5, 7]);
});

it('leaves no hole between random overlapping roofs', () => {
  const coordinate = fc.integer({ min: -3, max: 3 });
  const side = fc.integer({ min: 3, max: 12 });
  const roofArbitrary = fc.record({
    type: fc.constantFrom(...ROOF_TYPES),
    pitch: fc.constantFrom(0, 2, 30, 45),
    overhang: fc.constantFrom(0, 0.5),
    outline: fc
      .tuple(fc.tuple(coordinate, coordinate), side, side, fc.constantFrom(0, 30, 90))
      .map((parameters) => createRectangle(...parameters)),
  });
  const property = fc.property(fc.array(roofArbitrary, { minLength: 2, maxLength: 3 }), (roofs) => {
    const project = addRoofs(buildEmptyProject(), ...roofs);
    const expectedRegions = project.roofs.flatMap((roof) => computeRoofGeometry(roof).regions);
    const regions = getGeometries(project).flatMap(({ planes }) => planes.map((plane) => plane.region));
    expect(sumBy(subtractShapes(expectedRegions, regions), getRegionArea)).toBeLessThan(0.03);
  });
  fc.assert(property, { seed: 7, numRuns: 50 });
});
