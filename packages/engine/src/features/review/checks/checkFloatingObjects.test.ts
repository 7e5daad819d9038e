import { addTestObject } from '@test/builders/objects';
import { buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { checkFloatingObjects } from './checkFloatingObjects';

describe('checkFloatingObjects', () => {
  it('reports a picture in the middle of a room', () => {
    const project = addTestObject(buildRectangleProject(), 'picture-landscape', [2, 1.5]);
    expect(checkFloatingObjects(project, GROUND_FLOOR_ID)).toMatchObject([{ code: 'floatingObject' }]);
  });

  it('accepts a picture a few centimeters from its wall', () => {
    const project = addTestObject(buildRectangleProject(), 'picture-landscape', [2, 2.83]);
    expect(checkFloatingObjects(project, GROUND_FLOOR_ID)).toEqual([]);
  });
});
