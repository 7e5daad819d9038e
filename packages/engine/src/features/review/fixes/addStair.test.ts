import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, buildWindow, GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildHallwayHouse, fixFirstIssue, getIssues } from '@test/builders/reviewCases';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';

import { getOutlineDistance } from '../../../foundation/math/polygon';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { getStairGeometry } from '../../../geometry/stairs/stairGeometry';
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

it('puts the treads against a wall although every wall has a window', () => {
  const windows = [0, 1, 2, 3].map((index) =>
    buildWindow({ id: `window-${index}`, wallId: `wall-${index}`, offset: 3 }),
  );
  const project = addMissingStair({ ...buildTower(7), openings: [buildDoor(), ...windows] });
  const { outline } = getStairGeometry(project, project.stairs[0]);
  const wallDistances = outline.map((point) => getOutlineDistance(point, project.rooms[0].polygon));
  expect(Math.min(...wallDistances)).toBeCloseTo(0.01);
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
