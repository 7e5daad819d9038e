import type { Point3 } from '@atrio/engine';
import { Vector3 } from 'three';

/** Converts the engine's `[x, y, elevation]` to three's `(x, elevation, -y)`. */
export function toSceneVector([x, y, elevation]: Point3): Vector3 {
  return new Vector3(x, elevation, -y);
}

export function toEnginePoint(vector: Vector3): Point3 {
  return [vector.x, -vector.z, vector.y];
}
