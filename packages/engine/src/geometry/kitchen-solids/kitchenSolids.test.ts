import { findSolidDefects, getSolidVertices } from '@test/assertions/solids';
import { buildFittedKitchen } from '@test/builders/kitchens';
import { GROUND_FLOOR_ID } from '@test/builders/projects';

import { getBounds } from '../../foundation/math/bounds';
import { generateKitchenSolids } from './kitchenSolids';

const [solids] = generateKitchenSolids(buildFittedKitchen(), GROUND_FLOOR_ID);

it('builds closed solids that face outwards', () => {
  expect(findSolidDefects(solids)).toEqual([]);
});

it('builds everything between the walls and the end of the run', () => {
  expect(getBounds(getSolidVertices(solids))).toEqual({
    minX: expect.closeTo(0.1),
    maxX: expect.closeTo(4.3),
    minY: expect.closeTo(1),
    maxY: expect.closeTo(3.7),
  });
});
