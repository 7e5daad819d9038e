import type { Floor, Point } from '@atrio/engine';
import { MathUtils } from 'three';

import { type CameraPose, interpolatePose } from '../display/cameraPose';
import type { ProjectScene } from '../project-scene/projectScene';
import { getWalkLocation, type WalkLocation } from '../walking/walkLocation';
import { getWalkStart } from '../walking/walkStart';
import { WalkWorld } from '../walking/walkWorld';
import { getBuildingAngles, OPEN_ROOMS_PITCH } from './buildingViews';
import { type MovementInput, NO_MOVEMENT } from './firstPerson';
import { FlyController } from './flyController';
import { DEFAULT_FRAMING, frameBounds } from './orbit';
import { OrbitController } from './orbitController';
import { WalkController } from './walkController';

export const CAMERA_MODES = ['orbit', 'fly', 'walk'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

const SINGLE_FLOOR_FRAMING = { heading: 104, pitch: -56, fieldOfView: 45 };
const TRANSITION_SECONDS = 0.6;
const ELEVATOR_RIDE_SECONDS = 1.6;

interface Transition {
  startPose: CameraPose;
  duration: number;
  elapsedTime: number;
  isElevatorRide: boolean;
}

function replaceElevation(pose: CameraPose, elevation: number): CameraPose {
  const [x, y] = pose.position;
  return { ...pose, position: [x, y, elevation] };
}

/**
 * Routes input to the controller of the active mode and animates changes of view. Drags and velocities
 * are `[right, down]` in view heights.
 */
export class CameraRig {
  private orbitController: OrbitController;
  /** Null in orbit mode. */
  private firstPersonController: FlyController | WalkController | null = null;
  private input = NO_MOVEMENT;
  private transition: Transition | null = null;

  constructor(
    private scene: ProjectScene,
    private readonly aspect: number,
    mode: CameraMode = 'orbit',
  ) {
    this.orbitController = this.createOrbitController(null);
    if (mode !== 'orbit') this.setMode(mode);
  }

  /** Keeps the view after the project was edited. */
  setScene(scene: ProjectScene): void {
    this.scene = scene;
    if (this.firstPersonController instanceof WalkController) {
      this.firstPersonController = this.createWalkController(this.firstPersonController);
    }
  }

  setMode(mode: CameraMode): void {
    const pose = this.getPose();
    this.startTransition(TRANSITION_SECONDS);
    this.input = NO_MOVEMENT;
    this.orbitController.setVelocity([0, 0]);
    if (mode === 'orbit') this.firstPersonController = null;
    if (mode === 'fly') this.firstPersonController = new FlyController(pose);
    if (mode === 'walk') this.firstPersonController = this.createWalkController(null);
  }

  /** Frames one floor from above, or the whole building for `null`. */
  frameFloor(floorId: string | null): void {
    this.startTransition(TRANSITION_SECONDS);
    this.orbitController = this.createOrbitController(floorId);
  }

  /** Tilts an orbit to where it can see into rooms that are open at their `top` or `side`, unless it already can. */
  lookIntoRooms(openFace: 'top' | 'side'): void {
    const pitch = this.orbitController.getPitch();
    const targetPitch =
      openFace === 'top' ? Math.min(pitch, OPEN_ROOMS_PITCH) : Math.max(pitch, DEFAULT_FRAMING.pitch);
    if (this.firstPersonController || targetPitch === pitch) return;
    this.startTransition(TRANSITION_SECONDS);
    this.orbitController.setPitch(targetPitch);
  }

  rotateView(drag: Point): void {
    (this.firstPersonController ?? this.orbitController).rotateView(drag);
  }

  panView(drag: Point): void {
    if (!this.firstPersonController) this.orbitController.panView(drag, this.scene.contents.bounds);
  }

  zoomView(scale: number): void {
    if (!this.firstPersonController) this.orbitController.zoomView(scale, this.scene.contents.bounds);
  }

  setRotationVelocity(velocity: Point): void {
    if (!this.firstPersonController) this.orbitController.setVelocity(velocity);
  }

  setInput(changes: Partial<MovementInput>): void {
    this.input = { ...this.input, ...changes };
  }

  /** Does nothing unless the walker stands in an elevator. */
  rideElevator(floor: Floor): void {
    const elevator = this.getWalkLocation()?.elevator;
    if (!elevator || !(this.firstPersonController instanceof WalkController)) return;
    this.startTransition(ELEVATOR_RIDE_SECONDS, { isElevatorRide: true });
    this.firstPersonController.rideElevator(elevator, floor);
  }

  isRidingElevator(): boolean {
    return this.transition?.isElevatorRide ?? false;
  }

  /** Returns true while the camera moves and needs another frame. */
  advanceTime(seconds: number): boolean {
    if (this.transition) {
      this.transition.elapsedTime += seconds;
      if (this.transition.elapsedTime >= this.transition.duration) this.transition = null;
      return true;
    }
    const { project, bounds } = this.scene.contents;
    return (this.firstPersonController ?? this.orbitController).advanceTime(
      seconds,
      this.input,
      project,
      bounds,
    );
  }

  getPose(): CameraPose {
    const { project, bounds } = this.scene.contents;
    const pose = (this.firstPersonController ?? this.orbitController).getPose(project, bounds);
    if (!this.transition) return pose;
    const { startPose, elapsedTime, duration, isElevatorRide } = this.transition;
    // Each floor has an identical cabin. The camera stays in the first one until the ride ends.
    const endPose = isElevatorRide ? replaceElevation(pose, startPose.position[2]) : pose;
    return interpolatePose(startPose, endPose, MathUtils.smoothstep(elapsedTime, 0, duration));
  }

  /** Returns null outside walk mode. */
  getWalkLocation(): WalkLocation | null {
    const controller = this.firstPersonController;
    if (!(controller instanceof WalkController)) return null;
    return getWalkLocation(this.scene.contents.project, controller.getFeetPosition());
  }

  private startTransition(duration: number, { isElevatorRide = false } = {}): void {
    this.transition = { startPose: this.getPose(), duration, elapsedTime: 0, isElevatorRide };
  }

  private createOrbitController(floorId: string | null): OrbitController {
    const framing = floorId === null ? getBuildingAngles(this.scene.contents.project) : SINGLE_FLOOR_FRAMING;
    return new OrbitController(frameBounds(this.scene.getFocusBounds(floorId), this.aspect, framing));
  }

  private createWalkController(previousController: WalkController | null): WalkController {
    const { project, architectureModels, buildingBounds } = this.scene.contents;
    const world = new WalkWorld(project, architectureModels);
    return (
      previousController?.transferToWorld(world) ??
      new WalkController(world, getWalkStart(world, buildingBounds))
    );
  }
}
