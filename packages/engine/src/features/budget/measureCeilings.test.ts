import { buildAtticHouse } from '@test/builders/attics';
import { getBomLine } from '@test/builders/budgets';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { updateRoom } from '../../commands/rooms/roomCommands';
import { getRegionArea } from '../../foundation/math/polygon';
import { getCeilingFinishSolids } from '../../geometry/ceilings/ceilingFinishes';
import type { Project } from '../../model/schemas/projectSchema';
import type { Room } from '../../model/schemas/roomSchema';

const PAINT_ID = 'paint-sky';
const SQUARE_METERS_PER_LITER = 5;

function paintCeiling(project: Project, room: Room = project.rooms[0]): Project {
  return unwrapProject(updateRoom(project, room.id, { ceilingMaterialId: PAINT_ID }));
}

test.each([1, 2])('a ceiling takes the paint for its room in a house of %i floors', (floorCount) => {
  const project = paintCeiling(buildRectangleProject({ floorCount }));
  expect(getBomLine(project, PAINT_ID).quantity).toBeCloseTo((3.8 * 2.8) / SQUARE_METERS_PER_LITER);
});

test('the ceiling of an attic is measured along the roof', () => {
  const house = buildAtticHouse();
  const attic = house.rooms[house.rooms.length - 1];
  expect(getBomLine(paintCeiling(house, attic), PAINT_ID).quantity).toBeCloseTo(
    (getRegionArea(attic) * Math.SQRT2) / SQUARE_METERS_PER_LITER,
  );
});

test('the finish of a ceiling lies just under the slab above', () => {
  const [{ faces }] = getCeilingFinishSolids(
    paintCeiling(buildRectangleProject({ floorCount: 2 })),
    GROUND_FLOOR_ID,
  );
  expect(faces.map(({ vertices }) => vertices[0][2])).toEqual([expect.closeTo(2.49)]);
});
