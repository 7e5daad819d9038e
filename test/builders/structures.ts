import {
  DEFAULT_RAMP_SIZE,
  DEFAULT_STAIR_SIZE,
  type Elevator,
  elevatorSchema,
  type Project,
  type Ramp,
  rampSchema,
  type Stair,
  stairSchema,
} from '@atrio/engine';

import { buildRectangleProject, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from './projects';

/** Returns a straight stair from the ground floor that starts at (10, 10) and climbs north. */
export function buildStair(fields: Partial<Stair> = {}): Stair {
  const floors = { floorId: GROUND_FLOOR_ID, toFloorId: UPPER_FLOOR_ID };
  return stairSchema.parse({
    id: 'stair',
    shape: 'straight',
    x: 10,
    y: 10,
    rotation: 0,
    ...floors,
    ...DEFAULT_STAIR_SIZE,
    ...fields,
  });
}

/** Returns a 10 m ramp on the ground floor that starts at (5, 5) and rises east. */
export function buildRamp(fields: Partial<Ramp> = {}): Ramp {
  const path = [
    [5, 5],
    [15, 5],
  ];
  return rampSchema.parse({ id: 'ramp', floorId: GROUND_FLOOR_ID, path, ...DEFAULT_RAMP_SIZE, ...fields });
}

export function buildElevator(fields: Partial<Elevator> = {}): Elevator {
  return elevatorSchema.parse({
    id: 'elevator',
    x: 10,
    y: 10,
    floorIds: [GROUND_FLOOR_ID, UPPER_FLOOR_ID],
    ...fields,
  });
}

/** Returns a 20 × 20 m building of three floors with one room on each. */
export function buildHall(fields: Partial<Project> = {}): Project {
  return { ...buildRectangleProject({ width: 20, depth: 20, floorCount: 3 }), ...fields };
}
