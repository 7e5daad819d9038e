import { buildDoor, buildRectangleProject, buildWall, UPPER_FLOOR_ID } from '@test/builders/projects';
import { appendWalls, getIssues } from '@test/builders/reviewCases';
import { addOneTapRoof } from '@test/builders/sites';
import { buildHall, buildStair } from '@test/builders/structures';

import { STAIR_SHAPES } from '../../../model/schemas/stairSchema';
import { reviewProject } from '../reviewProject';

const hall = buildHall({ stairs: [buildStair()] });

describe('risers', () => {
  it('reports the built riser above 0.2 m', () => {
    expect(
      getIssues(buildHall({ stairs: [buildStair({ riser: 0.23 })] }), 'riserExceedsLimit'),
    ).toMatchObject([{ elementId: 'stair', measurement: expect.closeTo(2.7 / 12, 4) }]);
  });

  it('accepts a riser above 0.2 m that is built lower', () => {
    expect(getIssues(buildHall({ stairs: [buildStair({ riser: 0.205 })] }), 'riserExceedsLimit')).toEqual([]);
  });
});

describe('headroom', () => {
  it('reports a low roof above the last step', () => {
    const attic = addOneTapRoof(buildRectangleProject({ width: 20, depth: 20, floorCount: 2 }), {
      floorId: UPPER_FLOOR_ID,
      type: 'flat',
      pitch: 0,
      baseHeight: 1.6,
    });
    expect(getIssues({ ...attic, stairs: hall.stairs }, 'insufficientHeadroom')).toMatchObject([
      { measurement: expect.closeTo(1.6) },
    ]);
  });

  it('reports a low slab above the last step', () => {
    const floors = hall.floors.map((floor) => (floor.index === 2 ? { ...floor, elevation: 4.7 } : floor));
    expect(getIssues({ ...hall, floors }, 'insufficientHeadroom')).toMatchObject([
      { measurement: expect.closeTo(1.8) },
    ]);
  });

  it('reports an upper wall that spans the stairwell', () => {
    const project = appendWalls(hall, buildWall([8, 11.5], [12, 11.5], { floorId: UPPER_FLOOR_ID }));
    expect(getIssues(project, 'insufficientHeadroom')).toMatchObject([{ position: [10, 11.5] }]);
  });

  it.each(STAIR_SHAPES)('accepts two %s stairs above each other', (shape) => {
    const stairs = [
      buildStair({ shape }),
      buildStair({ id: 'upper', shape, floorId: 'floor-1', toFloorId: 'floor-2' }),
    ];
    expect(reviewProject(buildHall({ stairs, openings: [buildDoor()] }))).toEqual([]);
  });
});

describe('blocked stairs', () => {
  it.each([
    ['blockedStair', buildWall([8, 12], [12, 12])],
    ['blockedStairBottom', buildWall([8, 9.7], [12, 9.7])],
    ['blockedStairTop', buildWall([8, 14.3], [12, 14.3], { floorId: UPPER_FLOOR_ID })],
  ])('reports %s', (messageKey, wall) => {
    expect(getIssues(appendWalls(hall, wall), 'blockedStair')).toMatchObject([{ messageKey }]);
  });

  it('accepts a low wall under the steps', () => {
    expect(
      getIssues(appendWalls(hall, buildWall([8, 13], [12, 13], { height: 1.5 })), 'blockedStair'),
    ).toEqual([]);
  });
});

it('reports a stair that runs along the inside of a wall', () => {
  const project = appendWalls(buildHall({ stairs: [buildStair()] }), buildWall([10.2, 11], [10.2, 13]));
  expect(getIssues(project, 'blockedStair')).toMatchObject([{ messageKey: 'blockedStair' }]);
});

it('reports a stair that stands outside the building', () => {
  expect(getIssues(buildHall({ stairs: [buildStair({ x: -5 })] }), 'stairWithoutLanding')).toHaveLength(1);
});
