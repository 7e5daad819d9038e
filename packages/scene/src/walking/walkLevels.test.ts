import { chainCommands, updateRoom } from '@atrio/engine';

import { buildAtticHouse, buildGalleryHouse, getAtticRoom } from '@test/builders/attics';
import { EAST_POINT, getRoomAt, WEST_POINT } from '@test/builders/openPlans';
import { buildDoor, buildTwoRoomProject, unwrapProject } from '@test/builders/projects';

import { WalkWorld } from './walkWorld';

describe('walking in an attic', () => {
  it('stops before the head meets the roof', () => {
    const [, y] = new WalkWorld(buildAtticHouse()).moveWalker([5, 4, 2.7], [0, -4]);
    const roofHeight = 1 + y;
    expect(roofHeight).toBeGreaterThan(1.7);
    expect(roofHeight).toBeLessThan(2);
  });

  it('stops at a gable above a knee wall that is lower than a step', () => {
    const [x] = new WalkWorld(buildAtticHouse(0.3)).moveWalker([5, 4, 2.7], [8, 0]);
    expect(x).toBeCloseTo(9.65, 2);
  });

  it('stays on a gallery without a railing', () => {
    const house = buildGalleryHouse();
    const project = unwrapProject(updateRoom(house, getAtticRoom(house).id, { railing: 'none' }));
    const [x] = new WalkWorld(project).moveWalker([8, 4, 2.7], [-5, 0]);
    expect(x).toBeGreaterThanOrEqual(6);
  });
});

it.each([
  [0, 0.55],
  [0, -1.2],
  [-0.9, -0.9],
  [-0.9, 0.3],
])('walks through a door from a level of %d m to one of %d m', (westLevel, eastLevel) => {
  const house = { ...buildTwoRoomProject(), openings: [buildDoor({ wallId: 'wall-4', offset: 2 })] };
  const project = unwrapProject(
    chainCommands(updateRoom(house, getRoomAt(house, WEST_POINT).id, { level: westLevel }), (next) =>
      updateRoom(next, getRoomAt(house, EAST_POINT).id, { level: eastLevel }),
    ),
  );
  expect(new WalkWorld(project).moveWalker([0.5, 2.45, westLevel], [6, 0])).toEqual(
    [6.5, 2.45, eastLevel].map((value) => expect.closeTo(value, 3)),
  );
});
