import { buildGalleryHouse, getAtticId, getAtticWall } from '@test/builders/attics';
import { buildDoor, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { addDivider } from '../../../commands/dividers/dividerCommands';
import { addObject } from '../../../commands/objects/objectCommands';
import { addOpening } from '../../../commands/openings/openingCommands';
import { addStair } from '../../../commands/stairs/stairCommands';
import type { CommandResult } from '../../../commands/synchronization/defineCommand';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { reviewProject } from '../reviewProject';

describe('the review of a gallery', () => {
  const house = { ...buildGalleryHouse(), openings: [buildDoor()] };
  const floorId = getAtticId(house);
  const getMessageKeys = (result: CommandResult): string[] =>
    reviewProject(unwrapProject(result)).map(({ messageKey }) => messageKey);
  const addFlight = (x: number): CommandResult =>
    addStair(house, { floorId: GROUND_FLOOR_ID, shape: 'straight', x, y: 4, tread: 0.28, rotation: -90 });

  it.each([1.8, 2.5])('accepts a stair from x = %d that reaches the gallery', (x) => {
    expect(getMessageKeys(addFlight(x))).toEqual([]);
  });

  it('reports a stair that ends short of the gallery', () => {
    expect(getMessageKeys(addFlight(1))).toContain('stairEndsInVoid');
  });

  it('finds no way across the void to a second gallery', () => {
    const project = unwrapProject(
      addDivider(unwrapProject(addFlight(1.8)), { floorId, start: [1, 0], end: [1, 8] }),
    );
    expect(reviewProject(project)).toMatchObject([
      { code: 'roomWithoutAccess', elementId: findRoomAt(project, floorId, [0.5, 4])?.id },
    ]);
  });

  it('reports a door into the void', () => {
    expect(
      getMessageKeys(
        addOpening(house, { wallId: getAtticWall(house, [0, 4]).id, kind: 'door', offset: 3.5 }),
      ),
    ).toContain('doorAboveVoid');
  });

  it('reports furniture in the void', () => {
    expect(getMessageKeys(addObject(house, { floorId, catalogId: 'linen-tower', x: 2, y: 4 }))).toContain(
      'objectAboveVoid',
    );
  });
});
