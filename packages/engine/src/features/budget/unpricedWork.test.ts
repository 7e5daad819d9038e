import { LOCATION_NAMES } from '@test/builders/budgets';
import { GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { applyCommands, buildExistingFlat, buildFlat, removePartition } from '@test/builders/renovations';
import { buildTownHouse } from '@test/builders/townHouse';

import * as engine from '../..';
import { getUnpricedWork } from './unpricedWork';

function getNames(home: engine.Project, ...commands: engine.Command[]) {
  return getUnpricedWork(applyCommands(home, engine.captureExistingState, ...commands)).map(({ en }) => en);
}

describe('the unpriced work of a renovation', () => {
  it('is empty for new finishes', () => {
    expect(
      getNames(buildFlat(), (home) => engine.updateRoom(home, 'west', { floorMaterialId: 'slate' })),
    ).toEqual([]);
  });

  it('comes first among what the total does not include', () => {
    const project = buildExistingFlat(removePartition);

    const [omission] = engine.getBudgetOmissions(
      project,
      engine.computeBudget(project),
      'en',
      LOCATION_NAMES,
    );

    expect(omission.names.slice(0, 2)).toEqual(['beams and props', 'tax']);
  });

  it('has the slab and foundations of a part that is taken down', () => {
    expect(getNames(buildFlat(), (home) => engine.moveWall(home, 'east-wall', [-1, 0]))).toEqual([
      'beams and props',
      'removing slabs',
      'removing foundations',
    ]);
  });

  it('has the slab and railing of a removed floor', () => {
    expect(getNames(buildTownHouse(), (home) => engine.deleteFloor(home, UPPER_FLOOR_ID))).toEqual([
      'beams and props',
      'removing slabs',
      'removing railings',
    ]);
  });

  it('has the slab that a new stair cuts through', () => {
    const { stairs, ...house } = buildTownHouse();

    expect(
      getNames({ ...house, stairs: [] }, (home) =>
        engine.addStair(home, { ...stairs[0], floorId: GROUND_FLOOR_ID }),
      ),
    ).toEqual(['removing slabs']);
  });

  it('has the pit of a removed basement', () => {
    const house = applyCommands(buildFlat(), (home) =>
      engine.addFloor(home, { position: 'basement', copiesOuterWalls: true }),
    );
    const [basement] = engine.getSortedFloors(house);

    expect(getNames(house, (home) => engine.deleteFloor(home, basement.id))).toContain('filling pits');
  });
});
