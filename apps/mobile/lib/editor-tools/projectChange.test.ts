import { addObject, deleteFloor } from '@atrio/engine';
import { buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { describeProjectChange } from './projectChange';

const house = buildRectangleProject({ floorCount: 2 });
const upperFloorId = house.floors[1].id;

it('finds the floor of an object that was removed upstairs', () => {
  const furnished = unwrapProject(
    addObject(house, { floorId: upperFloorId, catalogId: 'dining-table', x: 2, y: 1 }),
  );

  expect(describeProjectChange(furnished, house, GROUND_FLOOR_ID)).toMatchObject({
    subjects: ['object'],
    floorId: upperFloorId,
  });
});

it('finds a restored floor', () => {
  const bungalow = unwrapProject(deleteFloor(house, upperFloorId));

  expect(describeProjectChange(bungalow, house, GROUND_FLOOR_ID)).toMatchObject({
    subjects: ['floors'],
    floorId: upperFloorId,
  });
});

it('keeps the active floor for a change that no plan displays', () => {
  expect(describeProjectChange(house, { ...house, excludedBomKeys: ['walls'] }, upperFloorId)).toEqual({
    subjects: ['budget'],
    floorId: upperFloorId,
    elementBounds: [],
  });
});
