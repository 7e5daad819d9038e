import {
  getFloor,
  getGroundFloor,
  getUnitVector,
  normalizeDegrees,
  type Project,
  roundToStep,
} from '@atrio/engine';
import type { Section } from '@atrio/scene';
import type { Box3 } from 'three';

/** Plans are cut at this height above the floor, through doors and windows. */
const PLAN_CUT_HEIGHT = 1.4;
const RIGHT_ANGLE = 90;

/** Returns a cut through the displayed floor, or one through the center that opens towards the camera. */
export function createSection(
  type: Section['type'],
  project: Project,
  cameraHeading: number,
  floorId: string | null,
): Section {
  const floor = floorId === null ? getGroundFloor(project) : getFloor(project, floorId);
  if (type === 'horizontal') return { type, elevation: floor.elevation + PLAN_CUT_HEIGHT };
  const direction = normalizeDegrees(roundToStep(cameraHeading + 180, RIGHT_ANGLE));
  return { type, direction, offset: 0, isFlipped: false };
}

/** Returns the largest offset at which a vertical plane along `direction` still touches `bounds`. */
export function getMaxSectionOffset({ min, max }: Box3, direction: number): number {
  const [x, y] = getUnitVector(direction);
  return (Math.abs(x) * (max.x - min.x) + Math.abs(y) * (max.z - min.z)) / 2;
}
