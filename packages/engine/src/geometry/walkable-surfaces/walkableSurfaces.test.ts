import { buildRectangleOutline } from '@test/builders/outlines';
import { buildRoofedHouse } from '@test/builders/sites';
import { buildElevator, buildHall, buildRamp } from '@test/builders/structures';

import { getRegionArea, isPointInRegion } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { ROOF_TYPES } from '../../model/schemas/roofSchema';
import { getWalkableSurfaces } from './walkableSurfaces';

function getElevationsAt(project, point) {
  return getWalkableSurfaces(project)
    .filter(({ region }) => isPointInRegion(point, region))
    .map(({ getElevation }) => getElevation(...point));
}

describe('getWalkableSurfaces', () => {
  const rampHall = buildHall({ ramps: [buildRamp({ slope: 10, width: 1.5 })] });

  it('follows the slope of a ramp', () => {
    expect(getElevationsAt(rampHall, [12.3, 5.2])).toEqual([expect.closeTo(0.73)]);
  });

  it('covers the area of a ramp once', () => {
    expect(sumBy(getWalkableSurfaces(rampHall), ({ region }) => getRegionArea(region))).toBeCloseTo(15);
  });

  it('has a surface at each stop of an elevator', () => {
    const project = buildHall({ elevators: [buildElevator({ floorIds: ['floor-0', 'floor-2'] })] });

    expect(getElevationsAt(project, [10, 10])).toEqual([0, 5.4]);
  });

  it('includes only flat roofs', () => {
    const walkableTypes = ROOF_TYPES.filter(
      (type) => getWalkableSurfaces(buildRoofedHouse(buildRectangleOutline(0, 0, 8, 6), { type })).length > 0,
    );

    expect(walkableTypes).toEqual(['flat']);
  });
});
