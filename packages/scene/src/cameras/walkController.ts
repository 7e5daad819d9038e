import {
  clampValue,
  type Elevator,
  type Floor,
  getDirection,
  getElevatorGeometry,
  getStopElevation,
  getVectorAngle,
  getVectorLength,
  interpolateValue,
  memoizeByReference,
  type Point,
  type Point3,
  TOLERANCE,
  toPlanPoint,
} from '@atrio/engine';

import type { CameraPose, ViewAngles } from '../display/cameraPose';
import type { SceneModel } from '../project-scene/sceneModel';
import type { WalkStart } from '../walking/walkStart';
import { EYE_HEIGHT, WalkWorld } from '../walking/walkWorld';
import { getJoystickDisplacement, type MovementInput, turnView } from './firstPerson';

const FIELD_OF_VIEW = 88;
/** The corners of the near plane stay inside the walker's radius. */
const NEAR = 0.15;
const START_PITCH = -5;
/** Meters a second. */
const WALK_SPEED = 1.9;
/** Rate at which the eye follows a step, in 1/s. */
const STEP_SMOOTHING = 12;
const MAX_EYE_LAG = 0.3;

export interface WalkerEye extends ViewAngles {
  position: Point3;
}

export const getWalkWorld = memoizeByReference(
  ({ project, architectureModels }: SceneModel) => new WalkWorld(project, architectureModels),
);

export class WalkController {
  private feetPosition: Point3;
  /** The low-pass filtered elevation of the feet, which is continuous across steps. */
  private smoothedElevation: number;
  private angles: ViewAngles;

  constructor(
    readonly world: WalkWorld,
    { position, heading }: WalkStart,
  ) {
    this.feetPosition = position;
    this.smoothedElevation = position[2];
    this.angles = { heading, pitch: START_PITCH };
  }

  /** Returns null if the position under `eye` is not free. */
  static createAtEye(
    world: WalkWorld,
    { position: eyePosition, heading, pitch }: WalkerEye,
  ): WalkController | null {
    const position = world.findFreePosition(toPlanPoint(eyePosition), eyePosition[2] - EYE_HEIGHT);
    if (!position) return null;
    const controller = new WalkController(world, { position, heading });
    controller.angles = { heading, pitch };
    return controller;
  }

  rotateView(drag: Point): void {
    this.angles = turnView(this.angles, drag);
  }

  /** Returns true while `input` asks for movement or the eye is settling after a step. */
  advanceTime(seconds: number, { joystick }: MovementInput): boolean {
    const displacement = getJoystickDisplacement(joystick, this.angles.heading, WALK_SPEED * seconds);
    this.feetPosition = this.world.moveWalker(this.feetPosition, displacement);

    const elevation = this.feetPosition[2];
    const laggingElevation = interpolateValue(
      elevation,
      this.smoothedElevation,
      Math.exp(-STEP_SMOOTHING * seconds),
    );
    const isSettled = Math.abs(laggingElevation - elevation) < TOLERANCE;
    this.smoothedElevation = isSettled
      ? elevation
      : clampValue(laggingElevation, elevation - MAX_EYE_LAG, elevation + MAX_EYE_LAG);
    return !isSettled || getVectorLength(joystick) > 0;
  }

  /** Puts the walker in the middle of the cabin on `floor`, facing its door. */
  rideElevator(elevator: Elevator, floor: Floor): void {
    const { entry } = getElevatorGeometry(this.world.project, elevator);
    const elevation = getStopElevation(this.world.project, elevator, floor);
    this.feetPosition = [elevator.x, elevator.y, elevation];
    this.smoothedElevation = elevation;
    this.angles = {
      heading: getVectorAngle(getDirection([elevator.x, elevator.y], entry)),
      pitch: START_PITCH,
    };
  }

  getFeetPosition(): Point3 {
    return this.feetPosition;
  }

  getPose(): CameraPose {
    const [x, y] = this.feetPosition;
    return {
      ...this.angles,
      position: [x, y, this.smoothedElevation + EYE_HEIGHT],
      fieldOfView: FIELD_OF_VIEW,
      near: NEAR,
    };
  }
}
