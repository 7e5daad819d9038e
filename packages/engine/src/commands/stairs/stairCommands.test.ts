import {
  buildEmptyProject,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildStair } from '@test/builders/structures';

import { getStairCenter } from '../../geometry/stairs/stairGeometry';
import { addStair, reshapeStair, updateStair } from './stairCommands';

const input = { floorId: GROUND_FLOOR_ID, shape: 'L', x: 1, y: 2 };
const project = { ...buildEmptyProject(2), stairs: [buildStair({ shape: 'L' })] };

it('adds a stair that leads to the floor above', () => {
  expect(unwrapProject(addStair(buildEmptyProject(3), input)).stairs).toMatchObject([
    { ...input, toFloorId: UPPER_FLOOR_ID },
  ]);
});

it('rejects a stair on the top floor', () => {
  expect(addStair(buildEmptyProject(1), input).error.code).toBe('noFloorAbove');
});

it('rejects a stair that leads to its own floor', () => {
  expect(updateStair(project, 'stair', { toFloorId: GROUND_FLOOR_ID }).error.field).toBe('toFloorId');
});

it('rejects a riser of 0 with the allowed range', () => {
  expect(updateStair(project, 'stair', { riser: 0 }).error).toEqual({
    code: 'valueOutOfRange',
    field: 'riser',
    min: 0.05,
    max: 0.5,
  });
});

it.each([{ shape: 'spiral' }, { turn: 'right' }, { rotation: 45 }])(
  'keeps the center in place for the change %j',
  (changes) => {
    const [stair] = unwrapProject(reshapeStair(project, 'stair', changes)).stairs;
    expect(stair).toMatchObject(changes);
    expect(getStairCenter(project, stair)).toEqual(
      getStairCenter(project, project.stairs[0]).map((value) => expect.closeTo(value, 6)),
    );
  },
);

it('turns away from the wall when a straight stair along it becomes an L', () => {
  const stairs = [buildStair({ shape: 'straight', turn: 'left', width: 1, x: 0.6, y: 2, rotation: 0 })];
  const house = { ...buildRectangleProject({ width: 6, depth: 8, floorCount: 2 }), stairs };

  expect(unwrapProject(reshapeStair(house, 'stair', { shape: 'L' })).stairs).toMatchObject([
    { turn: 'right', x: 0.6, y: 2 },
  ]);
});
