import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleOutline } from '@test/builders/outlines';
import {
  buildDoor,
  buildRectangleProject,
  buildWallLoop,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { appendWalls, fixFirstIssue, getIssues } from '@test/builders/reviewCases';

import { addTerrainFeature } from '../../../commands/terrain/terrainCommands';
import { getFeatureSurface } from '../../../geometry/terrain/featureSurface';
import { findReviewFix } from '../fixReviewIssue';

/** Returns a house with a garage door in the south wall of its basement, 2.7 m below the ground. */
function buildBasementGarage() {
  const house = buildRectangleProject({ width: 6, depth: 6, floorCount: 2 });
  const floors = house.floors.map((floor) => ({
    ...floor,
    index: floor.index - 1,
    elevation: floor.elevation - 2.7,
  }));
  return { ...house, floors, openings: [buildDoor({ styleId: 'door-garage', width: 2.6 })] };
}

function getRampGradient(project) {
  return getFeatureSurface(project, project.terrainFeatures.at(-1)).gradientPercent;
}

describe('a door below the ground', () => {
  it('is reported', () => {
    expect(getIssues(buildBasementGarage(), 'blockedDoor')).toMatchObject([
      { messageKey: 'doorBlockedByGround', elementId: 'door' },
    ]);
  });

  it('makes its floor reachable once it is fixed', () => {
    expect(getIssues(fixFirstIssue(buildBasementGarage(), 'blockedDoor'), 'floorWithoutAccess')).toEqual([]);
  });

  it('gets a ramp of 20%', () => {
    expect(getRampGradient(fixFirstIssue(buildBasementGarage(), 'blockedDoor'))).toBeCloseTo(20, 0);
  });

  it('gets a ramp of at most 20% where the ground rises away from it', () => {
    const slope = {
      kind: 'slope',
      polygon: buildRectangleOutline(-10, -30, 16, 0),
      direction: 90,
      datum: null,
    };
    const project = unwrapProject(addTerrainFeature(buildBasementGarage(), slope));
    expect(getRampGradient(fixFirstIssue(project, 'blockedDoor'))).toBeLessThanOrEqual(20);
  });

  const pool = buildPlacedObject('pool-rectangular', { floorId: UPPER_FLOOR_ID, x: 2, y: -7 });
  const crossingRamp = { kind: 'accessRamp', polygon: buildRectangleOutline(-6, -9, 8, -6), direction: 0 };

  it.each([
    ['a building', appendWalls(buildBasementGarage(), ...buildWallLoop(buildRectangleOutline(0, -9, 6, -5)))],
    ['a pool', { ...buildBasementGarage(), objects: [pool] }],
    ['another ramp', unwrapProject(addTerrainFeature(buildBasementGarage(), crossingRamp))],
  ])('has no fix if the ramp would cross %s', (_, project) => {
    expect(findReviewFix(project, getIssues(project, 'blockedDoor')[0])).toBeNull();
  });
});
