import { clampValue, rotatePoint, scaleVector, type Point } from '@atrio/engine';

import type { ViewAngles } from '../display/cameraPose';

/** The state of the movement controls. All values are from -1 to 1. */
export interface MovementInput {
  /** `[right, forward]`. */
  joystick: Point;
  /** Positive to rise. */
  lift: number;
}

export const NO_MOVEMENT: MovementInput = { joystick: [0, 0], lift: 0 };

const LOOK_DEGREES_PER_VIEW_HEIGHT = 170;
const MAX_LOOK_PITCH = 85;

/** Turns the view towards `drag`, which is `[right, down]` in view heights. */
export function turnView({ heading, pitch }: ViewAngles, drag: Point): ViewAngles {
  return {
    heading: heading - drag[0] * LOOK_DEGREES_PER_VIEW_HEIGHT,
    pitch: clampValue(pitch - drag[1] * LOOK_DEGREES_PER_VIEW_HEIGHT, -MAX_LOOK_PITCH, MAX_LOOK_PITCH),
  };
}

/** Returns the plan displacement for `joystick`, whose full deflection moves by `distance`. */
export function getJoystickDisplacement(joystick: Point, heading: number, distance: number): Point {
  return scaleVector(rotatePoint(joystick, heading - 90), distance);
}
