import { TOLERANCE } from '../../foundation/math/scalar';

/** The largest rise or drop in meters that a person takes in one step. It includes the tallest riser of a stair. */
export const MAX_STEP_HEIGHT = 0.5 + TOLERANCE;

export function isWithinStep(elevationA: number, elevationB: number): boolean {
  return Math.abs(elevationA - elevationB) <= MAX_STEP_HEIGHT;
}
