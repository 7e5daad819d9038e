import {
  interpolateValue,
  normalizeDegrees,
  offsetPoint3,
  subtractVectors3,
  toRadians,
  type Point3,
} from '@atrio/engine';
import type { PerspectiveCamera } from 'three';

import { toSceneVector } from '../coordinates';
import { HORIZON_DISTANCE } from '../meshes/groundMeshes';

export interface ViewAngles {
  /** Plan direction of the view, in degrees counter-clockwise from +x. */
  heading: number;
  /** Degrees above the horizontal; negative when looking down. */
  pitch: number;
}

/** A camera in the engine's axes. It is plain data, so it outlives the GL context and can be recorded. */
export interface CameraPose extends ViewAngles {
  position: Point3;
  /** Vertical field of view in degrees. */
  fieldOfView: number;
  /** Distance to the near plane. Keep it large, because Android may have a 16-bit depth buffer. */
  near: number;
  /** True for an orbit that has been neither zoomed in nor moved to a part of the building. */
  isOverview?: boolean;
}

export function getViewDirection({ heading, pitch }: ViewAngles): Point3 {
  const horizontalLength = Math.cos(toRadians(pitch));
  return [
    Math.cos(toRadians(heading)) * horizontalLength,
    Math.sin(toRadians(heading)) * horizontalLength,
    Math.sin(toRadians(pitch)),
  ];
}

/** `aspect` is the width of the view divided by its height. */
export function applyCameraPose(camera: PerspectiveCamera, pose: CameraPose, aspect: number): void {
  camera.position.copy(toSceneVector(pose.position));
  // An unrotated camera looks along plan +y, which is a heading of 90°.
  camera.rotation.set(toRadians(pose.pitch), toRadians(pose.heading - 90), 0, 'YXZ');
  camera.fov = pose.fieldOfView;
  camera.aspect = aspect;
  camera.near = pose.near;
  camera.far = 4 * HORIZON_DISTANCE;
  camera.updateProjectionMatrix();
  camera.updateMatrixWorld();
}

/** Interpolates all fields; the heading turns the shorter way. */
export function interpolatePose(start: CameraPose, end: CameraPose, ratio: number): CameraPose {
  const headingChange = normalizeDegrees(end.heading - start.heading + 180) - 180;
  return {
    position: offsetPoint3(start.position, subtractVectors3(end.position, start.position), ratio),
    heading: start.heading + headingChange * ratio,
    pitch: interpolateValue(start.pitch, end.pitch, ratio),
    fieldOfView: interpolateValue(start.fieldOfView, end.fieldOfView, ratio),
    near: interpolateValue(start.near, end.near, ratio),
    isOverview: end.isOverview,
  };
}
