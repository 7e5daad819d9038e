import { clampValue, toRadians } from '@atrio/engine';

import type { SimulatedPhonePose } from '../deviceState';

const STEP_METERS = 0.25;
const TURN_DEGREES = 3;
const MAX_PITCH = 90;

function stepForward(pose: SimulatedPhonePose, distance: number): SimulatedPhonePose {
  const yaw = toRadians(pose.yaw);
  return { ...pose, x: pose.x - Math.sin(yaw) * distance, z: pose.z - Math.cos(yaw) * distance };
}

function tiltPhone(pose: SimulatedPhonePose, degrees: number): SimulatedPhonePose {
  return { ...pose, pitch: clampValue(pose.pitch + degrees, -MAX_PITCH, MAX_PITCH) };
}

const KEY_ACTIONS = new Map<string, (pose: SimulatedPhonePose) => SimulatedPhonePose>([
  ['KeyW', (pose) => stepForward(pose, STEP_METERS)],
  ['KeyS', (pose) => stepForward(pose, -STEP_METERS)],
  ['ArrowLeft', (pose) => ({ ...pose, yaw: pose.yaw + TURN_DEGREES })],
  ['ArrowRight', (pose) => ({ ...pose, yaw: pose.yaw - TURN_DEGREES })],
  ['ArrowUp', (pose) => tiltPhone(pose, TURN_DEGREES)],
  ['ArrowDown', (pose) => tiltPhone(pose, -TURN_DEGREES)],
]);

/** W and S walk, and the arrow keys turn and tilt the simulated phone. */
export function applyKeyPress(pose: SimulatedPhonePose, keyCode: string): SimulatedPhonePose {
  return KEY_ACTIONS.get(keyCode)?.(pose) ?? pose;
}
