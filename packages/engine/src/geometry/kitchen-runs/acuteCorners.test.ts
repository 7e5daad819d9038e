import { getSolidVertices } from '@test/assertions/solids';
import { addTestKitchen } from '@test/builders/kitchens';
import { buildProjectWithWalls, buildWallLoop, buildWindow, GROUND_FLOOR_ID } from '@test/builders/projects';

import type { Point } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { toRadians } from '../../foundation/math/scalar';
import { getUnitVector, offsetPoint } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import { generateKitchenSolids } from '../kitchen-solids/kitchenSolids';
import { getKitchenLayout } from './kitchenLayout';

function getMaxProtrusion(project: Project): number {
  const [solids] = generateKitchenSolids(project, GROUND_FLOOR_ID);
  return Math.max(...getSolidVertices(solids).map(([x, y]) => getRegionDistance([x, y], project.rooms[0])));
}

describe.each([89.5, 80, 60])('in a corner of %d°', (degrees) => {
  const direction = getUnitVector(degrees);
  const walls = buildWallLoop([[0, 0], [6, 0], [6, 4], offsetPoint([0, 0], direction, 4)]);
  const room = buildProjectWithWalls(walls);
  const corner: Point = [0.1 / Math.tan(toRadians(degrees / 2)), 0.1];
  const path: Point[] = [offsetPoint(corner, direction, 3), corner, [4, 0.1]];

  it('an L has a corner unit', () => {
    const project = addTestKitchen(room, path);
    const { units } = getKitchenLayout(project, project.kitchenRuns[0]);
    expect(units.filter(({ kind }) => kind === 'corner')).toMatchObject([{ legIndex: 0 }, { legIndex: 1 }]);
  });

  it('the handles and the cornice of a straight run stay in the room', () => {
    expect(getMaxProtrusion(addTestKitchen(room, path.slice(1)))).toBeLessThan(0.001);
  });

  it('a wall unit stays in the room when a window removes its neighbor', () => {
    const openings = [buildWindow({ wallId: walls[0].id, offset: 0.7, width: 1, sill: 1.1, height: 1 })];
    expect(getMaxProtrusion(addTestKitchen({ ...room, openings }, path))).toBeLessThan(0.001);
  });
});
