import { addTestObject, buildPlacedObject } from '@test/builders/objects';
import {
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { BASEMENT_FLOOR_ID, buildBasementHouse } from '@test/builders/sites';
import { buildHall } from '@test/builders/structures';

import { updateWall } from '../../../commands/walls/wallCommands';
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

  it('reports a picture above the top of a lowered wall', () => {
    const room = addTestObject(buildRectangleProject(), 'picture-landscape', [2, 2.83]);
    const project = unwrapProject(updateWall(room, 'wall-2', { height: 0.9 }));
    expect(checkFloatingObjects(project, GROUND_FLOOR_ID)).toMatchObject([{ code: 'floatingObject' }]);
  });

  it('reports the furniture beside an upper floor once', () => {
    const objects = [-3, -6].map((x) =>
      buildPlacedObject('armchair', { id: `at ${x}`, floorId: UPPER_FLOOR_ID, x }),
    );
    expect(checkFloatingObjects(buildHall({ objects }), UPPER_FLOOR_ID)).toMatchObject([
      { code: 'objectWithoutFloor' },
    ]);
  });

  it('reports an armchair in the soil beside a basement', () => {
    const objects = [buildPlacedObject('armchair', { floorId: BASEMENT_FLOOR_ID, x: -5 })];
    expect(checkFloatingObjects({ ...buildBasementHouse(), objects }, BASEMENT_FLOOR_ID)).toMatchObject([
      { code: 'buriedObject' },
    ]);
  });

  it('reports a ceiling lamp in the garden', () => {
    const project = addTestObject(buildRectangleProject(), 'pendant-dome', [-5, 0]);
    expect(checkFloatingObjects(project, GROUND_FLOOR_ID)).toMatchObject([{ code: 'objectWithoutCeiling' }]);
  });
});
