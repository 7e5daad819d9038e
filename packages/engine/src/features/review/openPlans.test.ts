import {
  addDividerPath,
  addPorch,
  buildOpenPlan,
  EAST_POINT,
  getRoomAt,
  WEST_POINT,
} from '@test/builders/openPlans';
import {
  buildDoor,
  buildProjectWithWalls,
  buildRectangleProject,
  buildWall,
  buildWindow,
  GROUND_FLOOR_ID,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { updateRoomAt } from '@test/builders/reviewCases';

import { reviewProject } from './reviewProject';

function getIssueIds(project, code) {
  return reviewProject(project)
    .filter((issue) => issue.code === code)
    .map(({ elementId }) => elementId);
}

describe('the review of a plan with dividers', () => {
  const kitchenPlan = updateRoomAt(buildOpenPlan(), WEST_POINT, { templateType: 'kitchen' });

  it('reaches a room across a divider', () => {
    expect(getIssueIds({ ...kitchenPlan, openings: [buildDoor()] }, 'roomWithoutAccess')).toEqual([]);
  });

  it('reports an open plan without a door once', () => {
    expect(getIssueIds(kitchenPlan, 'roomWithoutAccess')).toHaveLength(1);
  });

  it('reaches a front door through a porch', () => {
    const project = { ...addPorch(kitchenPlan), openings: [buildDoor({ offset: 5 })] };
    expect(getIssueIds(project, 'roomWithoutAccess')).toEqual([]);
  });

  it('does not reach an upper floor through its balcony', () => {
    const project = {
      ...addPorch(buildOpenPlan(2), UPPER_FLOOR_ID),
      openings: [buildDoor({ wallId: 'wall-4', offset: 5 })],
    };
    expect(getIssueIds(project, 'floorWithoutAccess')).toContain(
      getRoomAt(project, EAST_POINT, UPPER_FLOOR_ID).id,
    );
  });

  it('reports a kitchen in an open plan without windows', () => {
    expect(getIssueIds(kitchenPlan, 'missingWindow')).toEqual([getRoomAt(kitchenPlan, WEST_POINT).id]);
  });

  it('reports two rooms once if one window would light both', () => {
    const project = updateRoomAt(kitchenPlan, EAST_POINT, { templateType: 'livingRoom' });
    expect(getIssueIds(project, 'missingWindow')).toHaveLength(1);
  });

  it('accepts the window of the room behind a divider', () => {
    expect(getIssueIds({ ...kitchenPlan, openings: [buildWindow({ offset: 5 })] }, 'missingWindow')).toEqual(
      [],
    );
  });

  it.each([
    ['kitchen', 1],
    ['garage', 0],
  ])('gives a %s with a divider as its outside wall %i issues', (templateType, expectedCount) => {
    const shell = buildProjectWithWalls(buildRectangleProject().walls.slice(1));
    const project = updateRoomAt(addDividerPath(shell, GROUND_FLOOR_ID, [0, 0], [4, 0]), WEST_POINT, {
      templateType,
      isOutdoor: false,
    });
    expect(getIssueIds(project, 'roomOpenToOutside')).toHaveLength(expectedCount);
  });

  it('accepts a gap between two walls that a divider closes', () => {
    const project = buildProjectWithWalls([...buildRectangleProject().walls, buildWall([2, 0], [2, 2.7])]);
    expect(getIssueIds(project, 'wallGap')).toEqual(['wall-4']);
    expect(getIssueIds(addDividerPath(project, GROUND_FLOOR_ID, [2, 2.7], [2, 3]), 'wallGap')).toEqual([]);
  });
});
