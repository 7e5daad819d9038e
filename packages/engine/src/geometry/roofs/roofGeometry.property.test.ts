import fc from 'fast-check';

import { outlineArbitrary } from '@test/builders/outlines';

import { offsetShapes, subtractShapes } from '../../foundation/math/clipping';
import { getOutlineDistance, getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { ROOF_TYPES } from '../../model/schemas/roofSchema';
import { computeRoofGeometry } from './roofGeometry';
import { getPlaneRise } from './roofPlanes';

const RUN_OPTIONS = { seed: 4, numRuns: Number(process.env.ROOF_OUTLINE_COUNT ?? 25) };
const AREA_TOLERANCE = 0.03;
const CONTACT_DISTANCE = 0.001;
const MAX_HEIGHT_GAP = 0.01;

describe.each(ROOF_TYPES)('a %s roof on a random outline', (type) => {
  const roofArbitrary = fc.record({
    type: fc.constant(type),
    outline: outlineArbitrary,
    pitch: fc.integer({ min: 0, max: 60 }),
    overhang: fc.constantFrom(0, 0.3, 0.5, 0.6),
  });

  it('covers the outline and its overhang exactly once', () => {
    const property = fc.property(roofArbitrary, (roof) => {
      const expectedRegions = offsetShapes([roof.outline], roof.overhang);
      const regions = computeRoofGeometry(roof).planes.map((plane) => plane.region);

      const areaDifference = sumBy(regions, getRegionArea) - sumBy(expectedRegions, getRegionArea);
      expect(Math.abs(areaDifference)).toBeLessThan(AREA_TOLERANCE);
      expect(sumBy(subtractShapes(expectedRegions, regions), getRegionArea)).toBeLessThan(AREA_TOLERANCE);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('has planes that meet at equal heights', () => {
    const property = fc.property(roofArbitrary, (roof) => {
      const { planes } = computeRoofGeometry(roof);

      const gaps = planes.flatMap((plane) =>
        plane.region.polygon.flatMap((vertex) =>
          planes
            .filter((other) => getOutlineDistance(vertex, other.region.polygon) < CONTACT_DISTANCE)
            .map((other) => Math.abs(getPlaneRise(other, vertex) - getPlaneRise(plane, vertex))),
        ),
      );
      expect(Math.max(...gaps)).toBeLessThan(MAX_HEIGHT_GAP);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
