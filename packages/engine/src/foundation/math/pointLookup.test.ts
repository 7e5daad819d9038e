import fc from 'fast-check';

import { getBounds, isPointInBounds } from './bounds';
import { createPointLookup } from './pointLookup';

const pointArbitrary = fc.tuple(fc.integer({ min: -10, max: 10 }), fc.integer({ min: -10, max: 10 }));
const boundsArbitrary = fc.tuple(pointArbitrary, pointArbitrary).map(getBounds);

describe('createPointLookup', () => {
  it('finds all items that contain a point, in their original order', () => {
    fc.assert(
      fc.property(fc.array(boundsArbitrary, { minLength: 5 }), pointArbitrary, (items, point) => {
        const containsPoint = (bounds) => isPointInBounds(point, bounds);
        const findItemsNear = createPointLookup(items, (bounds) => bounds);
        expect(findItemsNear(point).filter(containsPoint)).toEqual(items.filter(containsPoint));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('omits distant items', () => {
    const points = Array.from({ length: 100 }, (_, index) => [index, 0]);
    expect(createPointLookup(points, (point) => getBounds([point]))([50, 0])).toEqual([[50, 0]]);
  });

  it('indexes items that all lie on one point', () => {
    const points = Array.from({ length: 10 }, () => [3, 4]);
    expect(createPointLookup(points, (point) => getBounds([point]))([3, 4])).toHaveLength(10);
  });
});
