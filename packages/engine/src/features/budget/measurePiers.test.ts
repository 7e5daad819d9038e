import { getBomLine } from '@test/builders/budgets';
import { buildRectangleProject, FLOOR_HEIGHT } from '@test/builders/projects';
import { buildRoomWithPier } from '@test/builders/wallShapes';

import { sumBy } from '../../foundation/math/scalar';
import type { Project } from '../../model/schemas/projectSchema';

function getPaintedArea(project: Project): number {
  const measurements = getBomLine(project, 'paint-white').measurements.filter(
    ({ element }) => element.kind === 'wall',
  );
  return sumBy(
    measurements,
    ({ terms: [{ operands }], sideCount = 1 }) => operands[0] * operands[1] * sideCount,
  );
}

test.each([
  { position: 'along a wall', cornerDistance: 2, addedLength: 0.8 },
  { position: 'in a corner', cornerDistance: 0, addedLength: 0.4 },
])('a pier $position adds only the paint of its free ends', ({ cornerDistance, addedLength }) => {
  const areaWithoutPier = getPaintedArea(buildRectangleProject({ width: 6, depth: 4 }));
  expect(getPaintedArea(buildRoomWithPier(cornerDistance)) - areaWithoutPier).toBeCloseTo(
    addedLength * FLOOR_HEIGHT,
  );
});
