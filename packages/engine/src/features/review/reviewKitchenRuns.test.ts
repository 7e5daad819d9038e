import { addTestKitchen, buildFittedKitchen, buildKitchenRoom } from '@test/builders/kitchens';
import { addTestObject, buildPlacedObject } from '@test/builders/objects';
import { buildHallwayHouse, fixFirstIssue, getIssues } from '@test/builders/reviewCases';

import { reviewProject } from './reviewProject';

const addRun = (project, start, end) => addTestKitchen(project, [start, end]);

it('reports nothing about a kitchen run with a kettle and a socket', () => {
  const project = addTestObject(
    addTestObject(buildFittedKitchen(), 'kettle', [4, 2.5]),
    'socket-worktop',
    [3.2, 3.6],
    { snapTolerance: 0.3 },
  );
  expect(reviewProject(project)).toEqual(reviewProject({ ...project, kitchenRuns: [], objects: [] }));
});

it('reports a kitchen run in the swing of a door', () => {
  const project = addRun(buildKitchenRoom(), [0.5, 0.82], [2.5, 0.82]);
  expect(getIssues(project, 'blockedDoor')).toMatchObject([
    { elementKind: 'kitchenRun', elementId: project.kitchenRuns[0].id },
  ]);
});

it('accepts a kitchen run that continues on both sides of a door', () => {
  expect(reviewProject(addRun(buildKitchenRoom(), [0.1, 0.1], [4.3, 0.1]))).toEqual([]);
});

it('reports a kitchen run through a stair once', () => {
  expect(reviewProject(addRun(buildHallwayHouse(), [4.1, 5], [4.1, 2]))).toMatchObject([
    { code: 'objectOnStair', elementKind: 'kitchenRun', relatedElementId: 'stair' },
  ]);
});

it('reports an armchair inside a kitchen run', () => {
  const objects = [buildPlacedObject('armchair', { x: 3.85, y: 2 })];
  expect(getIssues({ ...buildFittedKitchen(), objects }, 'overlappingObjects')).toMatchObject([
    { elementId: objects[0].id },
  ]);
});

it('adds a missing stair clear of a kitchen run', () => {
  const house = addRun(addRun(buildHallwayHouse({ stairs: [] }), [4.1, 5], [4.1, 3]), [6.4, 3], [6.4, 5]);
  expect(reviewProject(fixFirstIssue(house, 'floorWithoutAccess'))).toEqual([]);
});
