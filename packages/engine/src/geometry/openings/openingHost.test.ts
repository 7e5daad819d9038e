import { buildAtticHouse, getAtticWall, setPitch } from '@test/builders/attics';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { addOpening } from '../../commands/openings/openingCommands';
import { coverFloor } from '../../commands/roofs/roofCommands';
import { computeBom } from '../../features/budget/computeBom';
import { fixReviewIssue } from '../../features/review/fixReviewIssue';
import { reviewProject } from '../../features/review/reviewProject';
import { toRadians } from '../../foundation/math/scalar';
import { getOpeningSolids } from '../opening-models/openingSolids';
import { placeOpening } from './openingPlacement';

const DOOR_SIZE = { width: 0.9, height: 2.1, sill: 0 };

describe('openings in a gable', () => {
  const house = buildAtticHouse();
  const wallId = getAtticWall(house, [0, 4]).id;
  const withDoor = unwrapProject(addOpening(house, { wallId, kind: 'door', offset: 1.5, ...DOOR_SIZE }));

  it('rejects a door whose corner passes the roof', () => {
    expect(addOpening(house, { wallId, kind: 'door', offset: 1, ...DOOR_SIZE })).toMatchObject({
      error: { code: 'openingDoesNotFit' },
    });
  });

  it('slides a door to the nearest position under the roof', () => {
    const { position } = placeOpening(house, wallId, 0.6, DOOR_SIZE)!;
    const [door] = unwrapProject(addOpening(house, { kind: 'door', ...position })).openings;
    expect(door.offset).toBeCloseTo(1.1, 2);
  });

  it('keeps the size of a new window that is higher than the knee wall', () => {
    const size = { width: 1.2, height: 1.2, sill: 0.9 };
    expect(placeOpening(house, wallId, 4, { ...size, allowsShrinking: true })).toMatchObject({
      fits: true,
      position: size,
    });
  });

  it('has no position for a door in a knee wall', () => {
    expect(placeOpening(house, getAtticWall(house, [5, 0]).id, 5, DOOR_SIZE)?.fits).toBe(false);
  });

  it('builds a window in the gable of a house without an attic', () => {
    const bungalow = unwrapProject(
      coverFloor(buildRectangleProject({ width: 10, depth: 8 }), { floorId: GROUND_FLOOR_ID, type: 'gable' }),
    );
    const project = unwrapProject(
      addOpening(bungalow, {
        wallId: 'wall-1',
        kind: 'window',
        offset: 3.6,
        width: 0.8,
        sill: 3.2,
        height: 0.8,
      }),
    );
    expect(getOpeningSolids(project, GROUND_FLOOR_ID).length).toBeGreaterThan(0);
  });

  it('subtracts the part of a door above the knee wall from the gable walls', () => {
    const line = computeBom(withDoor).find(({ key }) => key.includes('gable-walls'));
    expect(line?.quantity).toBeCloseTo(2 * 16 - 0.9 * 1.1, 2);
  });

  it('reports a door that a lower pitch cuts', () => {
    expect(reviewProject(setPitch(withDoor, 25))).toContainEqual(
      expect.objectContaining({
        messageKey: 'openingExceedsWallHeight',
        measurement: expect.closeTo(1.1 - 1.5 * Math.tan(toRadians(25)), 3),
      }),
    );
  });

  it('moves such a door towards the ridge to fix it', () => {
    const project = setPitch(withDoor, 25);
    const issue = reviewProject(project).find(({ code }) => code === 'openingExceedsWallLength')!;
    expect(fixReviewIssue(project, issue)?.openings[0].offset).toBeCloseTo(1.1 / Math.tan(toRadians(25)), 2);
  });
});
