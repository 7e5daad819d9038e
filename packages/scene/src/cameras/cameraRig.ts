import { type Floor, getVectorLength, type Point, scaleVector } from '@atrio/engine';
import { MathUtils } from 'three';

import { type CameraPose, interpolatePose } from '../display/cameraPose';
import type { ProjectScene } from '../project-scene/projectScene';
import { getWalkLocation, type WalkLocation } from '../walking/walkLocation';
import { getWalkStart } from '../walking/walkStart';
import { WalkWorld } from '../walking/walkWorld';
import { getBuildingAngles, OPEN_ROOMS_PITCH } from './buildingViews';
import { type MovementInput, NO_MOVEMENT } from './firstPerson';
import { FlyController } from './flyController';
import { DEFAULT_FRAMING, frameBounds, type Orbit } from './orbit';
import { OrbitController } from './orbitController';
import { WalkController } from './walkController';
import { cropFieldOfView, getCropRatio } from './wideView';

export const CAMERA_MODES = ['orbit', 'fly', 'walk'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

const SINGLE_FLOOR_FRAMING = { heading: 104, pitch: -56, fieldOfView: 45 };
/** In landscape the height limits the building, and the top bar covers a part of it. */
const LANDSCAPE_FILL_RATIO = 0.88;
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
    this.framedOrbit = this.computeFramedOrbit();
    this.orbitController = new OrbitController(this.framedOrbit);
    if (mode !== 'orbit') this.setMode(mode);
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
    const framedOrbit = this.computeFramedOrbit();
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
    this.framedOrbit = this.computeFramedOrbit();
    this.orbitController = new OrbitController(this.framedOrbit);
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
    return { ...pose, fieldOfView: cropFieldOfView(pose.fieldOfView, this.aspect) };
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

  private computeFramedOrbit(): Orbit {
    const { scene, aspect, framedFloorId } = this;
    const angles = framedFloorId === null ? getBuildingAngles(scene.contents.project) : SINGLE_FLOOR_FRAMING;
    const { heading, pitch, fieldOfView, fillRatio } = { ...DEFAULT_FRAMING, ...angles };
    const orbit = frameBounds(scene.getFocusBounds(framedFloorId), aspect, {
      heading,
      pitch,
      fieldOfView: cropFieldOfView(fieldOfView, aspect),
      fillRatio: aspect > 1 ? LANDSCAPE_FILL_RATIO : fillRatio,
    });
    return { ...orbit, fieldOfView };
  }

  /** Rebuilds the collision model at the first step after an edit, which keeps that cost out of the edit. */
  private updateWalkWorld(): void {
    const controller = this.firstPersonController;
    if (!(controller instanceof WalkController) || getVectorLength(this.input.joystick) === 0) return;
    if (controller.world.project !== this.scene.contents.project)
      this.firstPersonController = this.createWalkController(controller);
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
