import { roofOpeningStyles } from '@atrio/catalog';
import fc from 'fast-check';

import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildAtticHouse, getAtticId, getAtticRoom } from '@test/builders/attics';
import { outlineArbitrary } from '@test/builders/outlines';
import { buildGardenHouse, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { addRoofOpenings, DORMER_ID, ROOF_WINDOW_ID } from '@test/builders/roofOpenings';
import { buildRoofedHouse } from '@test/builders/sites';

import { addRoofOpening, updateRoofOpening } from '../../commands/roofs/roofOpeningCommands';
import { updateRoom } from '../../commands/rooms/roomCommands';
import { computeBom } from '../../features/budget/computeBom';
import { reviewProject } from '../../features/review/reviewProject';
import { isPointInRegion } from '../../foundation/math/polygon';
import { toPlanPoint } from '../../foundation/math/vector3';
import { ROOF_TYPES } from '../../model/schemas/roofSchema';
import { getCeilingParts } from '../ceilings/ceilingFinishes';
import { getRoofHeightAt } from '../headroom/roofUndersides';
import { getRoofSolids } from '../roofs/roofSolids';
import { ROOF_THICKNESS } from '../roofs/roofSupport';
import { getCeilingHeightAt } from '../object-placement/ceilingHeight';
import { findRoomAt } from '../rooms/roomQueries';
import { getRoofCuts } from '../roofs/placedRoof';
import { generateRoofOpeningSolids } from './roofOpeningSolids';

const house = buildAtticHouse();
const atticId = getAtticId(house);

function getQuantity(project, itemId) {
  return computeBom(project).find((line) => line.itemId === itemId)?.quantity;
}

function getOpeningSolids(project) {
  return [...generateRoofOpeningSolids(project, project.roofs[0].floorId)].flat();
}

// At 45°, the dormer's eaves meet the roof 1.32 m behind its front, and its ridge 0.75 × tan 35° further.
describe.each([
  { styleId: ROOF_WINDOW_ID, area: 0.8 * 1.2, quantity: 1 },
  { styleId: DORMER_ID, area: 1.5 * (1.32 + 0.525 / 2) * Math.SQRT2, quantity: 1.5 },
])('a $styleId', ({ styleId, area, quantity }) => {
  const project = addRoofOpenings(house, [styleId, [5, 1]]);

  it('leaves no face of the roof over its middle', () => {
    const regions = getRoofSolids(project, atticId)
      .flatMap(({ faces }) => faces)
      .map(({ vertices, holes = [] }) => ({
        polygon: vertices.map(toPlanPoint),
        holes: holes.map((hole) => hole.map(toPlanPoint)),
      }));

    expect(regions.filter((region) => isPointInRegion([5, 1.4], region))).toEqual([]);
  });

  it('reduces the area of the covering', () => {
    expect(getQuantity(house, 'clay-tile') - getQuantity(project, 'clay-tile')).toBeCloseTo(area, 1);
  });

  it('has a budget line', () => {
    expect(getQuantity(project, styleId)).toBe(quantity);
  });

  it('has no budget line if it exists already', () => {
    const result = updateRoofOpening(project, project.roofOpenings[0].id, { isExisting: true });

    expect(getQuantity(unwrapProject(result), styleId)).toBeUndefined();
  });

  it('gives daylight to the bedroom beneath it', () => {
    const getCodes = (version) =>
      reviewProject(unwrapProject(updateRoom(version, getAtticRoom(version).id, { name: 'Bedroom' }))).map(
        ({ code }) => code,
      );

    expect([house, project].map((version) => getCodes(version).includes('missingWindow'))).toEqual([
      true,
      false,
    ]);
  });
});

it('raises the headroom at the side of a dormer to its height above the covering', () => {
  const project = addRoofOpenings(house, [DORMER_ID, [5, 1]]);

  expect(getRoofHeightAt(project, atticId, [4.255, 1.005])).toBeCloseTo(
    2 + ROOF_THICKNESS * Math.SQRT2 + 1.2,
  );
});

it('keeps the headroom under a roof window', () => {
  expect(getRoofHeightAt(addRoofOpenings(house, [ROOF_WINDOW_ID, [5, 1]]), atticId, [5, 1.5])).toBeCloseTo(
    2.5,
  );
});

it.each([
  { ceiling: 'sloping', project: house },
  { ceiling: 'level', project: buildGardenHouse() },
])('leaves no $ceiling ceiling under a roof window', ({ project }) => {
  const nextProject = addRoofOpenings(project, [ROOF_WINDOW_ID, [4, 2]]);
  const room = findRoomAt(nextProject, project.roofs[0].floorId, [4, 2.4]);

  expect(
    getCeilingParts(nextProject, room).filter(({ region }) => isPointInRegion([4, 2.4], region)),
  ).toEqual([]);
});

it('leads a light well down to a level ceiling', () => {
  const solids = getOpeningSolids(addRoofOpenings(buildGardenHouse(), [ROOF_WINDOW_ID, [4, 2]]));

  expect(Math.min(...getSolidVertices(solids).map((vertex) => vertex[2]))).toBeCloseTo(2.5);
});

it('measures the clear height in a light well up to the roof', () => {
  const project = addRoofOpenings(buildGardenHouse(), [ROOF_WINDOW_ID, [4, 2]]);

  expect(getCeilingHeightAt(project, GROUND_FLOOR_ID, [4, 2.4])).toBeCloseTo(2.7 + 2.4 / Math.sqrt(3));
});

it('builds every accepted opening from closed solids, on a random roof', () => {
  const size = fc.integer({ min: 5, max: 30 }).map((value) => value / 10);
  const coordinate = fc.noBias(fc.integer({ min: -20, max: 60 })).map((value) => value / 4);
  const property = fc.property(
    outlineArbitrary,
    fc.record({ type: fc.constantFrom(...ROOF_TYPES), pitch: fc.constantFrom(0, 20, 35, 45, 60) }),
    fc.record({
      styleId: fc.constantFrom(...roofOpeningStyles.map(({ id }) => id)),
      position: fc.tuple(coordinate, coordinate),
      width: size,
      height: size,
    }),
    (outline, roofFields, input) => {
      const result = addRoofOpening(buildRoofedHouse(outline, roofFields), {
        ...input,
        floorId: GROUND_FLOOR_ID,
      });
      fc.pre(result.ok);

      expect(getRoofCuts(result.project, GROUND_FLOOR_ID)).toHaveLength(1);
      expect(findSolidDefects(getOpeningSolids(result.project))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 5, numRuns: Number(process.env.ROOF_OUTLINE_COUNT ?? 40) });
});
