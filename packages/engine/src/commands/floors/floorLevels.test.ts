import {
  buildEmptyProject,
  buildRectangleProject,
  GROUND_FLOOR_ID,
  unwrapProject,
  UPPER_FLOOR_ID,
} from '@test/builders/projects';
import { buildElevator } from '@test/builders/structures';

import { getSortedFloors } from '../../model/queries/floorQueries';
import { addFloor, updateFloor } from './floorCommands';

describe('a new elevation', () => {
  it('of an upper floor makes the floor below and its walls higher', () => {
    const { floors, walls } = unwrapProject(
      updateFloor(buildRectangleProject({ floorCount: 3 }), UPPER_FLOOR_ID, { elevation: 4 }),
    );
    expect(floors).toMatchObject([{ elevation: 0, height: 4 }, { elevation: 4 }, { elevation: 6.7 }]);
    expect(walls[0].height).toBe(4);
  });

  it('of a basement changes its own height', () => {
    const project = unwrapProject(addFloor(buildEmptyProject(), { position: 'basement' }));
    const { floors } = unwrapProject(updateFloor(project, project.floors[1].id, { elevation: -3 }));
    expect(floors).toMatchObject([{ elevation: 0 }, { elevation: -3, height: 3 }]);
  });

  it('is rejected if the floor below would be too low', () => {
    expect(updateFloor(buildEmptyProject(2), UPPER_FLOOR_ID, { elevation: 0 })).toMatchObject({
      error: { code: 'valueOutOfRange', field: 'elevation', min: 0.5 },
    });
  });
});

describe('an elevator', () => {
  const elevators = [buildElevator({ floorIds: [GROUND_FLOOR_ID, UPPER_FLOOR_ID] })];

  it.each(['above', 'basement'] as const)('stops on a floor that is added at position %s', (position) => {
    const project = unwrapProject(addFloor({ ...buildEmptyProject(2), elevators }, { position }));
    expect(project.elevators[0].floorIds).toEqual(getSortedFloors(project).map(({ id }) => id));
  });

  it('is unchanged if it ends below the adjacent floor', () => {
    expect(
      unwrapProject(addFloor({ ...buildEmptyProject(3), elevators }, { position: 'above' })).elevators,
    ).toBe(elevators);
  });
});
