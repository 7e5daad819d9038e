import { toRadians } from '@atrio/engine';
import type { ArCamera } from '@atrio/scene';
import { Euler, Vector3 } from 'three';

import type { SimulatedPhonePose } from '../deviceState';

export function getSimulatedCamera({ x, height, z, yaw, pitch }: SimulatedPhonePose): ArCamera {
  const rotation = new Euler(toRadians(pitch), toRadians(yaw), 0, 'YXZ');
  return {
    position: [x, height, z],
    forward: new Vector3(0, 0, -1).applyEuler(rotation).toArray(),
    up: new Vector3(0, 1, 0).applyEuler(rotation).toArray(),
  };
}
