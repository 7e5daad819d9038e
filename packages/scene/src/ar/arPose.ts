import { getDistance3, normalizeDegrees, offsetPoint3, subtractVectors3, toDegrees } from '@atrio/engine';

import type { ArModelLayout } from './modelLayout';

/** Meters in the right-handed frame that ARKit and ARCore share, with Y up. */
export type WorldVector = readonly [x: number, y: number, z: number];

export interface ArCamera {
  position: WorldVector;
  /** The unit vector through the center of the view. */
  forward: WorldVector;
  /** The unit vector toward the top edge of the view. */
  up: WorldVector;
}

export interface ArPose {
  /** The ground point that the device tracks. A different value creates a new native anchor. */
  anchor: WorldVector;
  /** The position of the model's origin relative to `anchor`. */
  offset: WorldVector;
  /** Degrees about Y, counter-clockwise when seen from above. */
  rotation: number;
  scale: number;
}

/** The denominator of each scale: 50 means 1:50. */
export const AR_SCALE_DENOMINATORS = { fullSize: 1, tabletop: 50 } as const;
export type ArScaleMode = keyof typeof AR_SCALE_DENOMINATORS;

/** Beyond this distance in meters, a small rotation of the phone moves the target by meters. */
const MAX_TARGET_DISTANCE = 30;
/** The height of a phone camera's view, in meters at a distance of 1 m. */
const VIEW_HEIGHT_PER_METER = 1.2;

/** Returns the horizontal unit vectors ahead of the user and to their right, also when the camera points down. */
function getUserAxes({ forward, up }: ArCamera): { ahead: WorldVector; right: WorldVector } {
  const x = forward[0] - up[0] * forward[1];
  const z = forward[2] - up[2] * forward[1];
  const length = Math.hypot(x, z);
  return { ahead: [x / length, 0, z / length], right: [-z / length, 0, x / length] };
}

/** Returns where the center of the view meets the plane at `groundHeight`, or null if that is out of range. */
export function findGroundTarget({ position, forward }: ArCamera, groundHeight: number): WorldVector | null {
  const distance = (groundHeight - position[1]) / forward[1];
  const isInRange = forward[1] < 0 && distance > 0 && distance <= MAX_TARGET_DISTANCE;
  return isInRange ? offsetPoint3(position, forward, distance) : null;
}

/**
 * Returns the pose whose entrance faces the user. At full size, the building starts at `target` with its front door
 * straight ahead. A tabletop model is centered on `target`.
 */
export function createPose(
  target: WorldVector,
  camera: ArCamera,
  { entranceX, frontZ }: ArModelLayout,
  scaleMode: ArScaleMode,
): ArPose {
  const { ahead, right } = getUserAxes(camera);
  const center =
    scaleMode === 'fullSize' ? offsetPoint3(offsetPoint3(target, ahead, frontZ), right, -entranceX) : target;
  return {
    anchor: target,
    offset: subtractVectors3(center, target),
    rotation: normalizeDegrees(toDegrees(Math.atan2(-ahead[0], -ahead[2]))),
    scale: 1 / AR_SCALE_DENOMINATORS[scaleMode],
  };
}

/** Rotates the model about its center, counter-clockwise when seen from above. */
export function rotatePose(pose: ArPose, degrees: number): ArPose {
  return { ...pose, rotation: normalizeDegrees(pose.rotation + degrees) };
}

/** Moves the model along the ground. `deltaX` and `deltaY` are a drag right and down, in heights of the view. */
export function dragPose(pose: ArPose, camera: ArCamera, deltaX: number, deltaY: number): ArPose {
  const { ahead, right } = getUserAxes(camera);
  const viewHeight = getDistance3(camera.position, pose.anchor) * VIEW_HEIGHT_PER_METER;
  const sidewaysOffset = offsetPoint3(pose.offset, right, deltaX * viewHeight);
  return { ...pose, offset: offsetPoint3(sidewaysOffset, ahead, -deltaY * viewHeight) };
}

/** Returns the same position of the model, expressed relative to `anchor`. */
export function rebasePose(pose: ArPose, anchor: WorldVector): ArPose {
  return { ...pose, anchor, offset: offsetPoint3(pose.offset, subtractVectors3(pose.anchor, anchor), 1) };
}
