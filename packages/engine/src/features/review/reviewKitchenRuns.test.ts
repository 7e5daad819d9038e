import { buildFittedKitchen } from '@test/builders/kitchens';
import { addTestObject } from '@test/builders/objects';

import { reviewProject } from './reviewProject';

it('reports nothing about a kitchen run with a kettle and a socket', () => {
  const project = addTestObject(
    addTestObject(buildFittedKitchen(), 'kettle', [4, 2.5]),
    'socket-worktop',
    [3.2, 3.6],
    { snapTolerance: 0.3 },
  );
  expect(reviewProject(project)).toEqual(reviewProject({ ...project, kitchenRuns: [], objects: [] }));
});
