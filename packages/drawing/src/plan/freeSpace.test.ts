import { doBoundsIntersect, expandBounds, getBoundsCorners, isPointInBounds } from '@atrio/engine';
import fc from 'fast-check';

import { subtractObstacles } from './freeSpace';

const ROOM = { minX: 0, minY: 0, maxX: 12, maxY: 12 };

const boxArbitrary = fc
  .record({
    x: fc.nat(9),
    y: fc.nat(9),
    width: fc.integer({ min: 1, max: 3 }),
    height: fc.integer({ min: 1, max: 3 }),
  })
  .map(({ x, y, width, height }) => ({ minX: x, minY: y, maxX: x + width, maxY: y + height }));

it('has a space that contains a box if and only if the box overlaps no obstacle', () => {
  fc.assert(
    fc.property(fc.array(boxArbitrary, { maxLength: 15 }), boxArbitrary, (obstacles, box) => {
      const isFree = !obstacles.some((obstacle) => doBoundsIntersect(obstacle, expandBounds(box, -0.1)));
      const size = { width: box.maxX - box.minX, height: box.maxY - box.minY };
      const isInSpace = subtractObstacles([ROOM], obstacles, size).some((space) =>
        getBoundsCorners(box).every((corner) => isPointInBounds(corner, space)),
      );

      expect(isInSpace).toBe(isFree);
    }),
    { seed: 1, numRuns: 500 },
  );
});
