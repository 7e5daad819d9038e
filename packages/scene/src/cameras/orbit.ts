import {
  getDotProduct3,
  getValueRange,
  offsetPoint3,
  toRadians,
  type Point,
  type Point3,
} from '@atrio/engine';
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

/**
 * Returns the closest orbit that shows all `points` centered, with its target at `targetElevation`. It is tighter
 * than `frameBounds`, because perspective moves the center of the image away from the center of the points.
 */
export function framePoints(
  points: Point3[],
  targetElevation: number,
  { heading, pitch, fieldOfView }: Omit<FramingOptions, 'fillRatio'>,
  /** The width and height to fill, both in heights of the view. */
  fillSize: Point,
): Orbit {
  const forward = getViewDirection({ heading, pitch });
  const axes = [
    getViewDirection({ heading: heading - 90, pitch: 0 }),
    getViewDirection({ heading, pitch: pitch + 90 }),
  ];
  // On each axis, the camera stands where the two side planes of its frustum meet once both touch the points.
  const [right, up] = axes.map((axis, index) => {
    const slope = Math.tan(toRadians(fieldOfView / 2)) * fillSize[index];
    const [lowerLimit, upperLimit] = [1, -1].map(
      (sign) =>
        getValueRange(
          points.map((point) => slope * getDotProduct3(point, forward) + sign * getDotProduct3(point, axis)),
        ).start,
    );
    return { offset: (lowerLimit - upperLimit) / 2, depth: (lowerLimit + upperLimit) / (2 * slope) };
  });
  const axisPoint = offsetPoint3(offsetPoint3([0, 0, 0], axes[0], right.offset), axes[1], up.offset);
  const position = offsetPoint3(axisPoint, forward, Math.min(right.depth, up.depth));
  const distance = (targetElevation - position[2]) / forward[2];
  return { target: offsetPoint3(position, forward, distance), distance, heading, pitch, fieldOfView };
}
