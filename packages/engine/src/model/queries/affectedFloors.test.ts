import { buildRectangleProject } from '@test/builders/projects';

import { getAffectedFloors } from './affectedFloors';

const project = buildRectangleProject();

it.each([
  { collection: 'rooms', changes: { wallPaintId: 'paint-navy' }, expected: 0 },
  { collection: 'rooms', changes: { isOutdoor: true }, expected: 1 },
  { collection: 'walls', changes: { leftFinishId: 'paint-navy' }, expected: 0 },
  { collection: 'walls', changes: { height: 3.5 }, expected: 1 },
])('finds $expected affected floors after $changes in $collection', ({ collection, changes, expected }) => {
  const editedProject = {
    ...project,
    [collection]: project[collection].map((entity) => ({ ...entity, ...changes })),
  };

  expect(getAffectedFloors(project, editedProject)).toHaveLength(expected);
});
