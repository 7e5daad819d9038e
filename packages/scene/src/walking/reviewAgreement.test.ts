import { buildPlacedObject } from '@test/builders/objects';
import { buildDoor, buildRectangleProject, FLOOR_HEIGHT, UPPER_FLOOR_ID } from '@test/builders/projects';
import { getIssues } from '@test/builders/reviewCases';
import { addOneTapRoof, buildWingedHouse } from '@test/builders/sites';
import { buildElevator, buildStair } from '@test/builders/structures';

import { WalkWorld } from './walkWorld';

function hasDeadEndDoor(project) {
  return getIssues(project, 'roomWithoutAccess').some(
    ({ messageKey }) => messageKey === 'roomWithDeadEndDoor',
  );
}

describe.each([
  { elevation: 0.5, isPassable: true },
  { elevation: 0.51, isPassable: false },
])('a door $elevation m above the ground', ({ elevation, isPassable }) => {
  const house = buildRectangleProject();
  const project = { ...house, floors: [{ ...house.floors[0], elevation }], openings: [buildDoor()] };

  it(`is passable in the review: ${isPassable}`, () => {
    expect(hasDeadEndDoor(project)).toBe(!isPassable);
  });

  it(`is passable in a walk: ${isPassable}`, () => {
    const [, y] = new WalkWorld(project).moveWalker([1.45, -1, 0], [0, 2]);

    expect(y > 0).toBe(isPassable);
  });
});

describe.each([
  { type: 'flat', pitch: 2, isPassable: true },
  { type: 'gable', pitch: 5, isPassable: false },
])('a door onto a $type roof', ({ type, pitch, isPassable }) => {
  const house = addOneTapRoof(buildWingedHouse(), { type, pitch });
  const eastWall = house.walls.filter(({ floorId }) => floorId === UPPER_FLOOR_ID)[1];
  const project = {
    ...house,
    openings: [buildDoor({ id: 'front-door' }), buildDoor({ wallId: eastWall.id })],
    stairs: [buildStair({ x: 3, y: 2 })],
  };

  it(`is passable in the review: ${isPassable}`, () => {
    expect(getIssues(project, 'doorAboveDrop')).toHaveLength(isPassable ? 0 : 1);
  });

  it(`is passable in a walk: ${isPassable}`, () => {
    const [x] = new WalkWorld(project).moveWalker([7, 1.45, FLOOR_HEIGHT], [3, 0]);

    expect(x > 9).toBe(isPassable);
  });
});

it('walks from an outdoor elevator onto a deck at its door', () => {
  const project = {
    ...buildRectangleProject({ floorCount: 2 }),
    elevators: [buildElevator()],
    objects: [buildPlacedObject('deck-rectangular', { floorId: UPPER_FLOOR_ID, x: 10, y: 7.61, z: -0.18 })],
  };

  expect(new WalkWorld(project).moveWalker([10, 10, FLOOR_HEIGHT], [0, -2])[1]).toBeCloseTo(8);
});
