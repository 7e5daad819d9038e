import {
  getBuiltWallHeight,
  getCrossProduct,
  getFloor,
  getFloorGeometry,
  getUnitVector,
  offsetPoint,
  type Point,
  type Project,
  toPlanPoint,
  toRadians,
  toWallCoordinates,
  type WallGeometry,
  type WallSpan,
} from '@atrio/engine';

import type { CameraPose } from './cameraPose';

/** The height above a floor, in meters, at which its view is aimed. */
export const FOCUS_HEIGHT = 0.9;
/** A wall faces the camera if the sine of its angle to the heading is larger. */
const MIN_FACING_SINE = 0.42;
/** Below this pitch, in degrees, the camera looks over all walls. */
const OVERHEAD_PITCH = -80;
/** A lower wall, such as a counter, hides little. */
const MIN_DROPPED_HEIGHT = 1.3;

function getFocusPoint({ position, heading, pitch }: CameraPose, floorElevation: number): Point {
  const distance = (position[2] - floorElevation - FOCUS_HEIGHT) / Math.tan(toRadians(Math.max(-pitch, 1)));
  return offsetPoint(toPlanPoint(position), getUnitVector(heading), distance);
}

function bordersRoom(spans: WallSpan[]): boolean {
  return spans.some(({ roomId }) => roomId !== null);
}

/**
 * Returns the walls of a floor that face the camera and hide a room from it. In a closer view than an overview, a
 * partition behind the center stays, because it is the back wall of the room that the user is looking at.
 */
export function getDroppedWalls(project: Project, floorId: string, pose: CameraPose): WallGeometry[] {
  if (pose.pitch < OVERHEAD_PITCH) return [];
  const viewDirection = getUnitVector(pose.heading);
  const cameraPoint = toPlanPoint(pose.position);
  const focusPoint = getFocusPoint(pose, getFloor(project, floorId).elevation);
  return getFloorGeometry(project, floorId).walls.filter(({ wall, direction, left, right }) => {
    const isFacing = Math.abs(getCrossProduct(direction, viewDirection)) > MIN_FACING_SINE;
    if (!isFacing || getBuiltWallHeight(project, wall) < MIN_DROPPED_HEIGHT) return false;
    const isCameraOnLeft = toWallCoordinates(wall, cameraPoint)[1] > 0;
    const isFocusOnLeft = toWallCoordinates(wall, focusPoint)[1] > 0;
    if (!bordersRoom(isCameraOnLeft ? right : left)) return false;
    return pose.isOverview || isFocusOnLeft !== isCameraOnLeft || !bordersRoom(isCameraOnLeft ? left : right);
  });
}
