import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { fixFirstIssue, getIssues, updateRoomAt } from '@test/builders/reviewCases';
import { buildRoundedHouse } from '@test/builders/wallShapes';

import { addCurvedWall } from '../../commands/walls/curveCommands';
import type { Point } from '../../foundation/math/point';
import type { Project } from '../../model/schemas/projectSchema';
import { reviewProject } from './reviewProject';

function buildRoundBedroom(radius: number): Project {
  const addSemicircle = (project: Project, start: Point, end: Point) =>
    unwrapProject(addCurvedWall(project, { floorId: GROUND_FLOOR_ID, start, end }, Math.PI));
  const project = addSemicircle(buildEmptyProject(), [-radius, 0], [radius, 0]);
  return updateRoomAt(addSemicircle(project, [radius, 0], [-radius, 0]), [0, 0], { templateType: 'bedroom' });
}

test('a curved wall with openings under a one-tap roof has no issue', () => {
  expect(reviewProject(buildRoundedHouse())).toEqual([]);
});

describe.each([1.5, 3, 8])('a round room with a radius of %d m', (radius) => {
  test('gets a door as the fix for its missing access', () => {
    const project = fixFirstIssue(buildRoundBedroom(radius), 'roomWithoutAccess');
    expect(project.openings).toMatchObject([{ kind: 'door', width: 0.9 }]);
    expect(getIssues(project, 'roomWithoutAccess')).toEqual([]);
  });

  test('gets a window as the fix for its missing daylight', () => {
    const project = fixFirstIssue(buildRoundBedroom(radius), 'missingWindow');
    expect(project.openings).toMatchObject([{ kind: 'window', width: 1.2 }]);
    expect(getIssues(project, 'missingWindow')).toEqual([]);
  });
});
