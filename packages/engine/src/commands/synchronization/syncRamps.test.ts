import { buildEmptyProject, GROUND_FLOOR_ID, unwrapProject, UPPER_FLOOR_ID } from '@test/builders/projects';
import { buildRamp } from '@test/builders/structures';

import type { Project } from '../../model/schemas/projectSchema';
import { deleteFloor, updateFloor } from '../floors/floorCommands';

/** The ramp is 30 m long, so a `slope` of 9% reaches the upper floor. */
function buildRampProject(slope: number): Project {
  return {
    ...buildEmptyProject(2),
    ramps: [
      buildRamp({
        path: [
          [0, 0],
          [30, 0],
        ],
        slope,
      }),
    ],
  };
}

describe('syncRamps', () => {
  it('keeps a ramp on the floor that it reaches when the floor height changes', () => {
    const { ramps } = unwrapProject(updateFloor(buildRampProject(9), GROUND_FLOOR_ID, { height: 3 }));
    expect(ramps[0].slope).toBeCloseTo(10);
  });

  it('deletes a ramp with the floor that it reaches', () => {
    expect(unwrapProject(deleteFloor(buildRampProject(9), UPPER_FLOOR_ID)).ramps).toEqual([]);
  });

  it('leaves a ramp that reaches no floor unchanged', () => {
    const project = buildRampProject(2);
    expect(unwrapProject(deleteFloor(project, UPPER_FLOOR_ID)).ramps).toBe(project.ramps);
  });
});
