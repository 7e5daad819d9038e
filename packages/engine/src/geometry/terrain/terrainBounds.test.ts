import { buildProjectWithWalls, buildWallLoop } from '@test/builders/projects';

import { createRectangle } from '../../foundation/math/polygon';
import { getTerrainBounds } from './terrainBounds';

it('does not extend the site of a distant building to the origin', () => {
  const project = buildProjectWithWalls(buildWallLoop(createRectangle([4000, 4000], 10, 8)));
  expect(getTerrainBounds(project)).toEqual({ minX: 3984, minY: 3984, maxX: 4016, maxY: 4016 });
});
