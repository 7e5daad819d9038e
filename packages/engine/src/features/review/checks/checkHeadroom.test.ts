import { buildAtticHouse, getAtticId, getAtticRoom, getAtticWall, setPitch } from '@test/builders/attics';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { addObject } from '../../../commands/objects/objectCommands';
import { addOpening } from '../../../commands/openings/openingCommands';
import { updateRoom } from '../../../commands/rooms/roomCommands';
import { addStair } from '../../../commands/stairs/stairCommands';
import { addWall } from '../../../commands/walls/wallCommands';
import { toRadians } from '../../../foundation/math/scalar';
import { runTask } from '../../../foundation/tasks/task';
import type { Project } from '../../../model/schemas/projectSchema';
import { furnishRoom } from '../../furnishing/furnishRoom';
import { fixAllReviewIssues } from '../fixAllReviewIssues';
import { reviewProject } from '../reviewProject';
import { checkHeadroom } from './checkHeadroom';

describe('checkHeadroom', () => {
  const house = buildAtticHouse();
  const floorId = getAtticId(house);
  const addCabinet = (y: number): Project =>
    unwrapProject(
      addObject(house, { floorId, catalogId: 'linen-tower', x: 5, y, size: { depth: 0.4, height: 2 } }),
    );

  it('accepts a cabinet where the roof is higher', () => {
    expect(checkHeadroom(addCabinet(1.2), floorId)).toEqual([]);
  });

  it('reports that cabinet under a lower pitch', () => {
    expect(checkHeadroom(setPitch(addCabinet(1.2), 30), floorId)).toMatchObject([
      { code: 'objectThroughRoof', measurement: expect.closeTo(1 - Math.tan(toRadians(30)), 3) },
    ]);
  });

  it('reports a door that opens towards the eaves', () => {
    const divided = unwrapProject(addWall(house, { floorId, start: [0, 1.25], end: [10, 1.25] }));
    const project = unwrapProject(
      addOpening(divided, { wallId: getAtticWall(divided, [5, 1.25]).id, kind: 'door', offset: 4 }),
    );
    expect(checkHeadroom(project, floorId)).toMatchObject([
      { code: 'lowDoor', measurement: expect.closeTo(1.75, 3) },
    ]);
  });

  it('reports a bedroom without standing height', () => {
    const project = unwrapProject(
      updateRoom(setPitch(house, 10), getAtticRoom(house).id, { templateType: 'bedroom' }),
    );
    expect(checkHeadroom(project, floorId)).toMatchObject([{ code: 'lowRoom' }]);
  });

  it.each(['bedroom', 'office', 'bathroom', 'livingRoom'] as const)('accepts a furnished %s', (type) => {
    const project = unwrapProject(furnishRoom(house, getAtticRoom(house).id, { type }));
    expect(checkHeadroom(project, floorId)).toEqual([]);
  });
});

it('reports a stair that arrives under the eaves', () => {
  const project = unwrapProject(
    addStair(buildAtticHouse(), { floorId: GROUND_FLOOR_ID, shape: 'straight', x: 2, y: 0.7, rotation: -90 }),
  );
  expect(reviewProject(project)).toContainEqual(
    expect.objectContaining({ code: 'insufficientHeadroom', measurement: expect.closeTo(1.7, 3) }),
  );
});

it('fixes an attic with a stair, a door and a window that all fit under the roof', () => {
  const house = buildAtticHouse();
  const divided = unwrapProject(addWall(house, { floorId: getAtticId(house), start: [4, 0], end: [4, 8] }));
  const project = unwrapProject(updateRoom(divided, getAtticRoom(divided).id, { templateType: 'bedroom' }));
  expect(reviewProject(runTask(fixAllReviewIssues(project)))).toEqual([]);
});
