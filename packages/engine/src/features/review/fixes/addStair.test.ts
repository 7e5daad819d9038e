import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildHallwayHouse, fixFirstIssue, getIssues } from '@test/builders/reviewCases';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';

import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { fixReviewIssue } from '../fixReviewIssue';
import { reviewProject } from '../reviewProject';

const addMissingStair = (project) => fixFirstIssue(project, 'floorWithoutAccess');

function buildTower(size) {
  return { ...buildRectangleProject({ width: size, depth: size, floorCount: 2 }), openings: [buildDoor()] };
}

it('clears the review of a house without a stair', () => {
  expect(reviewProject(addMissingStair(buildHallwayHouse({ stairs: [] })))).toEqual([]);
});

it('prefers the hall to a larger room', () => {
  const project = addMissingStair(buildHallwayHouse({ stairs: [] }));
  const [{ x, y }] = project.stairs;
  expect(findRoomAt(project, GROUND_FLOOR_ID, [x, y]).name).toBe('Hall');
});

it('keeps clear of furniture', () => {
  const objects = [4.6, 5.9].map((x) => buildPlacedObject('armchair', { id: `armchair-${x}`, x, y: 4 }));
  const project = addMissingStair(buildHallwayHouse({ stairs: [], objects }));
  const [{ x, y }] = project.stairs;
  expect(findRoomAt(project, GROUND_FLOOR_ID, [x, y]).name).not.toBe('Hall');
});

it('turns the stair in a room that is too short for a straight one', () => {
  expect(addMissingStair(buildTower(5.5)).stairs).toMatchObject([{ shape: 'L' }]);
});

it('connects a basement to the floor above it', () => {
  expect(addMissingStair(buildBasementHouse()).stairs).toMatchObject([
    { floorId: BASEMENT_FLOOR_ID, toFloorId: GROUND_FLOOR_ID },
  ]);
});

it('has no fix where no stair fits', () => {
  const project = buildTower(2.5);
  expect(fixReviewIssue(project, getIssues(project, 'floorWithoutAccess')[0])).toBeNull();
});
