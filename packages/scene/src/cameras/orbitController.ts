import {
  clampValue,
  getTerrainHeight,
  getVectorLength,
  offsetPoint3,
  type Point,
  type Project,
  scaleVector,
  subtractVectors3,
  toDegrees,
  toPlanPoint,
  toRadians,
} from '@atrio/engine';
import type { Box3 } from 'three';

import { toEnginePoint, toSceneVector } from '../coordinates';
import { getViewDirection, type CameraPose } from '../display/cameraPose';
import { getOrbitPose, type Orbit } from './orbit';

export const MIN_GROUND_CLEARANCE = 0.5;
const DEGREES_PER_VIEW_HEIGHT = { heading: 300, pitch: 160 };
const MIN_PITCH = -89;
const MAX_PITCH = -1;
const MIN_DISTANCE = 1.5;
/** The maximum distance as a multiple of the scene's diagonal. */
const MAX_DISTANCE_RATIO = 8;
/** Rate at which the rotation's velocity decays after a drag, in 1/s. */
const INERTIA_DAMPING = 4.5;
/** In view heights a second. */
const MIN_INERTIA_SPEED = 0.02;

/** Drags and velocities are `[right, down]` in view heights. */
export class OrbitController {
  private velocity: Point = [0, 0];

  constructor(private orbit: Orbit) {}

  getOrbit(): Orbit {
    return this.orbit;
  }

  setPitch(pitch: number): void {
    this.orbit = { ...this.orbit, pitch: clampValue(pitch, MIN_PITCH, MAX_PITCH) };
  }

  rotateView(drag: Point): void {
    this.orbit = { ...this.orbit, heading: this.orbit.heading - drag[0] * DEGREES_PER_VIEW_HEIGHT.heading };
    this.setPitch(this.orbit.pitch - drag[1] * DEGREES_PER_VIEW_HEIGHT.pitch);
  }

  /** Moves the target with the fingers, within `sceneBounds`. */
  panView(drag: Point, sceneBounds: Box3): void {
    const { target, distance, heading, pitch, fieldOfView } = this.orbit;
    const viewHeight = 2 * distance * Math.tan(toRadians(fieldOfView / 2));
    const left = getViewDirection({ heading: heading + 90, pitch: 0 });
    const up = getViewDirection({ heading, pitch: pitch + 90 });
    const movedTarget = toSceneVector(
      offsetPoint3(offsetPoint3(target, left, drag[0] * viewHeight), up, drag[1] * viewHeight),
    );
    this.orbit = {
      ...this.orbit,
      target: toEnginePoint(movedTarget.clamp(sceneBounds.min, sceneBounds.max)),
    };
  }

  zoomView(scale: number, sceneBounds: Box3): void {
    const maxDistance = MAX_DISTANCE_RATIO * sceneBounds.min.distanceTo(sceneBounds.max);
    this.orbit = {
      ...this.orbit,
      distance: clampValue(this.orbit.distance / scale, MIN_DISTANCE, maxDistance),
    };
  }

  /** Follows a change of the framed orbit from `previous` to `next`, and keeps the angles, pan and zoom relative to it. */
  moveFraming(previous: Orbit, next: Orbit): void {
    const { target, distance } = this.orbit;
    this.orbit = {
      ...this.orbit,
      target: offsetPoint3(target, subtractVectors3(next.target, previous.target), 1),
      distance: (distance * next.distance) / previous.distance,
    };
  }

  setVelocity(velocity: Point): void {
    this.velocity = velocity;
  }

  /** Returns true while inertia still rotates the view. */
  advanceTime(seconds: number): boolean {
    if (getVectorLength(this.velocity) < MIN_INERTIA_SPEED) return false;
    const decay = Math.exp(-INERTIA_DAMPING * seconds);
    this.rotateView(scaleVector(this.velocity, (1 - decay) / INERTIA_DAMPING));
    this.velocity = scaleVector(this.velocity, decay);
    return true;
  }

  /** Returns the pose, lifted above the terrain of `project` if the orbit passes below it. */
  getPose(project: Project): CameraPose {
    const pose = getOrbitPose(this.orbit);
    const [x, y, orbitElevation] = pose.position;
    const groundElevation = getTerrainHeight(project, toPlanPoint(pose.position));
    const elevation = Math.max(orbitElevation, groundElevation + MIN_GROUND_CLEARANCE);
    const planDistance = this.orbit.distance * Math.cos(toRadians(pose.pitch));
    return {
      ...pose,
      position: [x, y, elevation],
      pitch: toDegrees(Math.atan2(this.orbit.target[2] - elevation, planDistance)),
      // A near plane beyond the clearance would cut into the ground.
      near: Math.min(pose.near, elevation - groundElevation),
    };
  }
}
