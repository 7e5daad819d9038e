import { offsetPoint3, toRadians, type Point3 } from '@atrio/engine';
import { Vector3, type Box3 } from 'three';

import { toEnginePoint, toSceneVector } from '../coordinates';
import { getViewDirection, type CameraPose, type ViewAngles } from '../display/cameraPose';
import { getBoxCorners } from '../meshes/geometryBounds';

/** A camera that looks at `target` from `distance` meters. */
export interface Orbit extends ViewAngles {
  target: Point3;
  distance: number;
  fieldOfView: number;
}

export interface FramingOptions extends ViewAngles {
  fieldOfView: number;
  /** The fraction of the view's width or height that the bounds fill. */
  fillRatio: number;
}

/** From the south-south-east, low enough for a portrait view to include the horizon. */
export const DEFAULT_FRAMING: FramingOptions = { heading: 118, pitch: -13, fieldOfView: 56, fillRatio: 0.94 };
const NEAR_DISTANCE_RATIO = 0.08;

/** Returns the closest orbit from which all of `bounds` is in view. */
export function frameBounds(bounds: Box3, aspect: number, options: Partial<FramingOptions> = {}): Orbit {
  const { heading, pitch, fieldOfView, fillRatio } = { ...DEFAULT_FRAMING, ...options };
  const center = bounds.getCenter(new Vector3());
  const forward = toSceneVector(getViewDirection({ heading, pitch }));
  const right = toSceneVector(getViewDirection({ heading: heading - 90, pitch: 0 }));
  const up = right.clone().cross(forward);
  const verticalSlope = Math.tan(toRadians(fieldOfView / 2)) * fillRatio;
  const distances = getBoxCorners(bounds).map((corner) => {
    const offset = corner.sub(center);
    const halfHeight = Math.max(Math.abs(offset.dot(up)), Math.abs(offset.dot(right)) / aspect);
    return halfHeight / verticalSlope - offset.dot(forward);
  });
  return { target: toEnginePoint(center), distance: Math.max(...distances), heading, pitch, fieldOfView };
}

export function getOrbitPose(orbit: Orbit): CameraPose {
  const { target, distance, heading, pitch, fieldOfView } = orbit;
  const position = offsetPoint3(target, getViewDirection(orbit), -distance);
  return { position, heading, pitch, fieldOfView, near: distance * NEAR_DISTANCE_RATIO };
}
