import {
  addVectors,
  clampValue,
  getTerrainHeight,
  getVectorLength,
  toPlanPoint,
  toPoint3,
  type Point,
  type Point3,
  type Project,
} from '@atrio/engine';
import type { Box3 } from 'three';

import { toEnginePoint, toSceneVector } from '../coordinates';
import { getViewDirection, type CameraPose, type ViewAngles } from '../display/cameraPose';
import { getJoystickDisplacement, turnView, type MovementInput } from './firstPerson';
import { MIN_GROUND_CLEARANCE } from './orbitController';

const FIELD_OF_VIEW = 72;
/** Meters a second. */
const BASE_SPEED = 3;
/** Added speed for each meter of the scene's diagonal, and for each meter of distance from the scene. */
const SPEED_GAIN = { size: 0.05, distance: 0.4 };
/** The camera stays within this many scene diagonals of the scene. */
const RANGE_RATIO = 8;
const MIN_NEAR = 0.2;
const NEAR_DISTANCE_RATIO = 0.2;

export class FlyController {
  private position: Point3;
  private angles: ViewAngles;

  constructor({ position, heading, pitch }: Pick<CameraPose, 'position' | 'heading' | 'pitch'>) {
    this.position = position;
    this.angles = { heading, pitch };
  }

  rotateView(drag: Point): void {
    this.angles = turnView(this.angles, drag);
  }

  /** Flies along the view direction, and returns true while `input` asks for movement. */
  advanceTime(
    seconds: number,
    { joystick, lift }: MovementInput,
    project: Project,
    sceneBounds: Box3,
  ): boolean {
    if (getVectorLength(joystick) === 0 && lift === 0) return false;
    const sceneSize = sceneBounds.min.distanceTo(sceneBounds.max);
    const sceneDistance = sceneBounds.distanceToPoint(toSceneVector(this.position));
    const distance =
      (BASE_SPEED + SPEED_GAIN.size * sceneSize + SPEED_GAIN.distance * sceneDistance) * seconds;
    const [levelRatio, , climbRatio] = getViewDirection({ heading: 0, pitch: this.angles.pitch });
    const displacement = getJoystickDisplacement(
      [joystick[0], joystick[1] * levelRatio],
      this.angles.heading,
      distance,
    );
    const target = toPoint3(
      addVectors(toPlanPoint(this.position), displacement),
      this.position[2] + (lift + joystick[1] * climbRatio) * distance,
    );

    const range = sceneBounds.clone().expandByScalar(RANGE_RATIO * sceneSize);
    const [x, y, elevation] = toEnginePoint(toSceneVector(target).clamp(range.min, range.max));
    this.position = [x, y, Math.max(elevation, getTerrainHeight(project, [x, y]) + MIN_GROUND_CLEARANCE)];
    return true;
  }

  getPose(project: Project, sceneBounds: Box3): CameraPose {
    const { position } = this;
    const groundClearance = position[2] - getTerrainHeight(project, toPlanPoint(position));
    const sceneDistance = sceneBounds.distanceToPoint(toSceneVector(position));
    const near = clampValue(
      NEAR_DISTANCE_RATIO * sceneDistance,
      MIN_NEAR,
      Math.max(groundClearance, MIN_NEAR),
    );
    return { ...this.angles, position, fieldOfView: FIELD_OF_VIEW, near };
  }
}
