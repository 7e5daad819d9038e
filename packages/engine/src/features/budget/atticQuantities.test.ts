import { buildAtticHouse, getAtticId, getAtticRoom, getAtticWall, setPitch } from '@test/builders/attics';
import { buildRectangleProject, unwrapProject } from '@test/builders/projects';

import { updateRoom } from '../../commands/rooms/roomCommands';
import { addWall } from '../../commands/walls/wallCommands';
import { sumBy, toRadians } from '../../foundation/math/scalar';
import { getBuiltWallArea } from '../../geometry/openings/openingHost';
import type { Project } from '../../model/schemas/projectSchema';
import { computeBom } from './computeBom';

const TILE_ID = 'porcelain-tile';

function getQuantity(project: Project, itemId: string): number {
  return sumBy(
    computeBom(project, getAtticId(project)).filter(
      (line) => line.itemId === itemId && line.groupId !== 'ceilings',
    ),
    ({ quantity }) => quantity,
  );
}

describe('the quantities of an attic', () => {
  const house = buildAtticHouse();
  const divided = unwrapProject(addWall(house, { floorId: getAtticId(house), start: [4, 0], end: [4, 8] }));
  const slope = Math.tan(toRadians(20));

  it.each([
    [45, 'brick', 36 + 8 * 2.7 - 1.7 ** 2],
    [45, 'gable-walls', 2 * 16 + 2.3 ** 2],
    [45, 'paint-white', ((36 + 8 * 2.7 - 1.7 ** 2) * 2 * 2) / 10],
    [20, 'brick', 36 + 8 + 16 * slope],
    [20, 'gable-walls', 2 * 16 * slope],
  ])('follow a pitch of %d° for %s', (pitch, itemId, expectedQuantity) => {
    expect(getQuantity(setPitch(divided, pitch), itemId)).toBeCloseTo(expectedQuantity, 1);
  });

  it('measure tiles on the inner faces of the knee walls and gables', () => {
    const project = unwrapProject(updateRoom(house, getAtticRoom(house).id, { wallPaintId: TILE_ID }));
    expect(getQuantity(project, TILE_ID)).toBeCloseTo(2 * 9.8 + 2 * (7.8 * 1.1 + 3.9 ** 2), 1);
  });

  it('include the gable in the area of a wall', () => {
    expect(getBuiltWallArea(house, getAtticWall(house, [0, 4]))).toBeCloseTo(8 + 16, 6);
  });
});

it.each([0.4, -0.4])('measures tiles from the floor of a room at a level of %d m', (level) => {
  const house = buildRectangleProject();
  const project = unwrapProject(updateRoom(house, house.rooms[0].id, { wallPaintId: TILE_ID, level }));
  expect(getQuantity(project, TILE_ID)).toBeCloseTo(13.2 * (2.5 - level), 2);
});
