import fc from 'fast-check';

import { buildRoofedHome, roofedHomePlan } from '@test/arbitraries/roofedHomes';
import { unwrapProject } from '@test/builders/projects';

import { transformElements } from '../../commands/elements/elementCommands';
import { sumBy } from '../../foundation/math/scalar';
import { createRotation } from '../../foundation/math/transform';
import { getFloorElements } from '../elements/elementQueries';
import { getRoofQuantities } from './roofQuantities';

const WING = { offset: 0, width: 3.5, depth: 3, skew: 0 };
const MANSARD = { type: 'mansard', overhang: 0.5 };
const HIP = { type: 'hip', overhang: 0.5 };

function rotateHome(project, degrees, center = [0, 0]) {
  const elements = project.floors.flatMap(({ id }) => getFloorElements(project, id));
  return unwrapProject(transformElements(project, elements, createRotation(degrees, center)));
}

function getTotals(project) {
  const quantities = project.roofs.map((roof) => getRoofQuantities(project, roof));
  return {
    area: sumBy(quantities, ({ area }) => area),
    gutterLength: sumBy(quantities, ({ gutterLength }) => gutterLength),
    gableArea: sumBy(
      quantities.flatMap(({ gableWalls }) => gableWalls),
      ({ area }) => area,
    ),
  };
}

describe('a rotated home', () => {
  it('keeps the overhang and gutters of a wing at 15°', () => {
    const plan = { width: 10, depth: 7, setbacks: [0], wings: [{ ...WING, roof: HIP }, null], roof: HIP };
    const project = rotateHome(buildRoofedHome(plan), 15);

    expect(getRoofQuantities(project, project.roofs[0])).toMatchObject({
      area: expect.closeTo(18.19, 1),
      gutterLength: expect.closeTo(11.5),
    });
  });

  it('keeps the 49 m of gutter of two joined mansards at 15°', () => {
    const wing = { ...WING, offset: 1, depth: 5.5, roof: MANSARD };
    const plan = {
      width: 10,
      depth: 7,
      setbacks: [],
      wings: [wing, null],
      roof: MANSARD,
      hasDrawnRoofs: true,
    };

    expect(getTotals(rotateHome(buildRoofedHome(plan), 15)).gutterLength).toBeCloseTo(49);
  });

  it('keeps its roof area, gutter length and gable area at any angle and position', () => {
    const coordinate = fc.integer({ min: -30_000, max: 30_000 }).map((value) => value / 1000);
    const degrees = fc.noBias(fc.integer({ min: 1, max: 3599 })).map((value) => value / 10);
    const property = fc.property(
      roofedHomePlan,
      degrees,
      fc.tuple(coordinate, coordinate),
      (plan, angle, center) => {
        const project = buildRoofedHome(plan);
        const expected = getTotals(project);

        expect(getTotals(rotateHome(project, angle, center))).toEqual({
          area: expect.closeTo(expected.area, 1),
          gutterLength: expect.closeTo(expected.gutterLength, 1),
          gableArea: expect.closeTo(expected.gableArea, 1),
        });
      },
    );
    fc.assert(property, { seed: 3, numRuns: Number(process.env.ROOF_OUTLINE_COUNT ?? 60) });
  });
});
