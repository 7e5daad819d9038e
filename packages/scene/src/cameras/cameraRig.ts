import { type Floor, getVectorLength, type Point, scaleVector } from '@atrio/engine';
import { MathUtils } from 'three';

import { type CameraPose, interpolatePose } from '../display/cameraPose';
import type { ProjectScene } from '../project-scene/projectScene';
import { getWalkLocation, type WalkLocation } from '../walking/walkLocation';
import { getWalkStart } from '../walking/walkStart';
import { OPEN_ROOMS_PITCH } from './buildingViews';
import { type MovementInput, NO_MOVEMENT } from './firstPerson';
import { FlyController } from './flyController';
import { getFramedOrbit, isNearFraming } from './framedOrbit';
import { DEFAULT_FRAMING, type Orbit } from './orbit';
import { OrbitController } from './orbitController';
import { findMainRoomEye } from './roomViews';
import type { CameraMode, Viewpoint } from './viewpoint';
import { getWalkWorld, WalkController, type WalkerEye } from './walkController';
import { cropFieldOfView, getCropRatio } from './wideView';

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
  private framedFloorId: string | null = null;
  /** The orbit before any input of the user. */
  private framedOrbit: Orbit;
  /** Null in orbit mode. */
  private firstPersonController: FlyController | WalkController | null = null;
  private input = NO_MOVEMENT;
  private transition: Transition | null = null;

  constructor(
    private readonly scene: ProjectScene,
    private aspect: number,
    mode: CameraMode = 'orbit',
  ) {
    this.framedOrbit = getFramedOrbit(scene, null, aspect);
    this.orbitController = new OrbitController(this.framedOrbit);
    if (mode !== 'orbit') this.setMode(mode);
  }

  /** During a change of view, it returns the view at its end. */
  getViewpoint(): Viewpoint {
    const { firstPersonController: controller, framedFloorId: floorId, framedOrbit } = this;
    if (!controller) return { mode: 'orbit', floorId, orbit: this.orbitController.getOrbit(), framedOrbit };
    const { project, bounds } = this.scene.contents;
    const { position, heading, pitch } = controller.getPose(project, bounds);
    return { mode: controller instanceof WalkController ? 'walk' : 'fly', position, heading, pitch };
  }

  setViewpoint(viewpoint: Viewpoint): void {
    this.startTransition(TRANSITION_SECONDS);
    this.input = NO_MOVEMENT;
    if (viewpoint.mode !== 'orbit') {
      this.firstPersonController =
        viewpoint.mode === 'fly' ? new FlyController(viewpoint) : this.createWalkController(viewpoint);
      return;
    }
    this.firstPersonController = null;
    this.framedFloorId = viewpoint.floorId;
    this.framedOrbit = viewpoint.framedOrbit ?? getFramedOrbit(this.scene, viewpoint.floorId, this.aspect);
    this.orbitController = new OrbitController(viewpoint.orbit);
    this.updateFraming();
  }

  skipTransition(): void {
    this.transition = null;
  }

  getAspect(): number {
    return this.aspect;
  }

  /** Keeps the view after a rotation of the screen. */
  setAspect(aspect: number): void {
    if (aspect === this.aspect) return;
    this.aspect = aspect;
    this.updateFraming();
  }

  /** Moves the orbit so that the building fills as much of the view as it did when it was last framed. */
  updateFraming(): void {
    const framedOrbit = getFramedOrbit(this.scene, this.framedFloorId, this.aspect, this.framedOrbit.heading);
    this.orbitController.moveFraming(this.framedOrbit, framedOrbit);
    this.framedOrbit = framedOrbit;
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
    this.framedFloorId = floorId;
    this.framedOrbit = getFramedOrbit(this.scene, floorId, this.aspect);
    this.orbitController = new OrbitController(this.framedOrbit);
  }

  /** Tilts an orbit to where it can see into rooms that are open at their `top` or `side`, unless it already can. */
  lookIntoRooms(openFace: 'top' | 'side'): void {
    const { pitch } = this.orbitController.getOrbit();
    const targetPitch =
      openFace === 'top' ? Math.min(pitch, OPEN_ROOMS_PITCH) : Math.max(pitch, DEFAULT_FRAMING.pitch);
    if (this.firstPersonController || targetPitch === pitch) return;
    this.startTransition(TRANSITION_SECONDS);
    this.orbitController.setPitch(targetPitch);
  }

  rotateView(drag: Point): void {
    (this.firstPersonController ?? this.orbitController).rotateView(this.cropDrag(drag));
  }

  panView(drag: Point): void {
    if (!this.firstPersonController)
      this.orbitController.panView(this.cropDrag(drag), this.scene.contents.bounds);
  }

  zoomView(scale: number): void {
    if (!this.firstPersonController) this.orbitController.zoomView(scale, this.scene.contents.bounds);
  }

  setRotationVelocity(velocity: Point): void {
    if (!this.firstPersonController) this.orbitController.setVelocity(this.cropDrag(velocity));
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
    this.updateWalkWorld();
    const { project, bounds } = this.scene.contents;
    return (this.firstPersonController ?? this.orbitController).advanceTime(
      seconds,
      this.input,
      project,
      bounds,
    );
  }

  getPose(): CameraPose {
    const pose = this.getUncroppedPose();
    const isOverview =
      !this.firstPersonController && isNearFraming(this.orbitController.getOrbit(), this.framedOrbit);
    return { ...pose, fieldOfView: cropFieldOfView(pose.fieldOfView, this.aspect), isOverview };
  }

  /** Returns null outside walk mode. */
  getWalkLocation(): WalkLocation | null {
    const controller = this.firstPersonController;
    if (!(controller instanceof WalkController)) return null;
    return getWalkLocation(this.scene.contents.project, controller.getFeetPosition());
  }

  private getUncroppedPose(): CameraPose {
    const { project, bounds } = this.scene.contents;
    const pose = (this.firstPersonController ?? this.orbitController).getPose(project, bounds);
    if (!this.transition) return pose;
    const { startPose, elapsedTime, duration, isElevatorRide } = this.transition;
    // Each floor has an identical cabin. The camera stays in the first one until the ride ends.
    const endPose = isElevatorRide ? replaceElevation(pose, startPose.position[2]) : pose;
    return interpolatePose(startPose, endPose, MathUtils.smoothstep(elapsedTime, 0, duration));
  }

  private startTransition(duration: number, { isElevatorRide = false } = {}): void {
    this.transition = { startPose: this.getUncroppedPose(), duration, elapsedTime: 0, isElevatorRide };
  }

  /** Converts `drag` from heights of the view to heights of the uncropped image. */
  private cropDrag(drag: Point): Point {
    return scaleVector(drag, getCropRatio(this.aspect));
  }

  /** Rebuilds the collision model at the first step after an edit, which keeps that cost out of the edit. */
  private updateWalkWorld(): void {
    const controller = this.firstPersonController;
    if (!(controller instanceof WalkController) || getVectorLength(this.input.joystick) === 0) return;
    if (controller.world.project !== this.scene.contents.project)
      this.firstPersonController = this.createWalkController(controller.getPose());
  }

  /** Starts at the entrance if `eye` is null or its position is not free. */
  private createWalkController(requestedEye: WalkerEye | null): WalkController {
    const world = getWalkWorld(this.scene.contents);
    const eye = requestedEye ?? (world.project.isPartOfBuilding ? findMainRoomEye(world) : undefined);
    return (
      (eye && WalkController.createAtEye(world, eye)) ??
      new WalkController(world, getWalkStart(world, this.scene.contents.buildingBounds))
    );
  }
}
