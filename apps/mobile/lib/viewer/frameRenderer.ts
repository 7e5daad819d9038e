import { clampValue } from '@atrio/engine';
import type { CameraRig, CameraSample, FrameSize, FrameView, ProjectScene } from '@atrio/scene';
import type { WebGLRenderer } from 'three';
import { shallow } from 'zustand/shallow';

import { NO_SHEET_INSETS } from '../layout/sheetPlacement';
import { getRevealShift, getSheetFraming } from './sheetFraming';
import type { ViewerStore } from './viewerStore';

/** A GL view that is allowed to draw. */
export interface RenderSurface {
  renderer: WebGLRenderer;
  requestFrame: () => void;
}

export interface ViewerContent {
  scene: ProjectScene;
  rig: CameraRig;
}

/** The duration assumed for the first frame after an idle period. */
const FIRST_FRAME_SECONDS = 1 / 60;
const MAX_FRAME_SECONDS = 0.25;
/** Speed at which the image follows the edge of a sheet, in points a second. */
const SHEET_SPEED = 2000;

/** Returns true if a door moved. */
export function advanceDoors(scene: ProjectScene, sample: CameraSample, seconds: number): boolean {
  const canOpenDoors = sample.mode !== 'orbit' && !sample.isRidingElevator;
  return scene.advanceDoors(canOpenDoors ? sample.pose.position : null, seconds);
}

/** Advances the viewer's animations and draws them on the screen, on demand. */
export class FrameRenderer {
  /** While true, the scene is in use off screen and the screen keeps its last frame. */
  isSuspended = false;
  /** Receives the camera of each frame. Frames continue while it is set. */
  onCameraSample: ((sample: CameraSample) => void) | null = null;
  /** The last one is in use. When a GL context is replaced, its surface is detached after the new one is attached. */
  private surfaces: RenderSurface[] = [];
  private readonly startTimestamp = performance.now();
  private previousFrameTime: number | null = null;
  /** Stands still between frames, so that water does not jump after an idle period. */
  private animationTime = 0;
  /** The animated value of the store's `sheetInsets`. */
  private sheetInsets = NO_SHEET_INSETS;
  /** Identifies the view on the screen, or is null if the screen is out of date. */
  private displayedViewKey: string | null = null;

  constructor(private readonly store: ViewerStore) {}

  attachSurface(surface: RenderSurface): void {
    this.surfaces.push(surface);
    this.previousFrameTime = null;
    this.invalidateScreen();
  }

  /** Drawing pauses when the last surface is detached. */
  detachSurface(surface: RenderSurface): void {
    this.surfaces = this.surfaces.filter((candidate) => candidate !== surface);
    this.invalidateScreen();
  }

  getSurface(): RenderSurface | null {
    return this.surfaces.at(-1) ?? null;
  }

  requestFrame(): void {
    this.getSurface()?.requestFrame();
  }

  invalidateScreen(): void {
    this.displayedViewKey = null;
    this.requestFrame();
  }

  sampleCamera(rig: CameraRig): CameraSample {
    return {
      time: this.getTime(),
      pose: rig.getPose(),
      mode: this.store.getState().mode,
      isRidingElevator: rig.isRidingElevator(),
    };
  }

  /** Draws a frame of `size` points unless the screen already shows it, and requests another if something moves. */
  drawFrame({ scene, rig }: ViewerContent, size: FrameSize): void {
    const surface = this.getSurface();
    if (!surface || this.isSuspended || size.width * size.height === 0) return;
    const uploadProgress = scene.runUploadStep(surface.renderer);
    if (uploadProgress !== this.store.getState().uploadProgress) this.store.setState({ uploadProgress });
    if (uploadProgress !== null) return surface.requestFrame();
    const time = this.getTime();
    const seconds = Math.min(
      time - (this.previousFrameTime ?? time - FIRST_FRAME_SECONDS),
      MAX_FRAME_SECONDS,
    );

    this.animationTime += seconds;
    const aspect = size.width / size.height;
    // A video keeps the shape that its recording started with.
    if (!this.onCameraSample) rig.setAspect(aspect);
    const isCameraMoving = rig.advanceTime(seconds);
    const sample = this.sampleCamera(rig);
    const hasDoorMoved = advanceDoors(scene, sample, seconds);
    const isSheetMoving = this.advanceSheetInsets(seconds);
    const view = this.getFrameView(scene, sample, size);
    const viewKey = JSON.stringify([view, size]);
    if (viewKey !== this.displayedViewKey || hasDoorMoved || scene.isAnimated()) {
      scene.renderFrame(surface.renderer, { ...view, time: this.animationTime });
      this.displayedViewKey = viewKey;
    }
    this.onCameraSample?.(sample);

    const walkLocation = rig.getWalkLocation();
    if (!shallow(walkLocation, this.store.getState().walkLocation)) this.store.setState({ walkLocation });

    const needsFrame =
      isCameraMoving || hasDoorMoved || isSheetMoving || scene.isAnimated() || this.onCameraSample !== null;
    this.previousFrameTime = needsFrame ? time : null;
    if (needsFrame) surface.requestFrame();
  }

  /** Returns the view that keeps the building and the selection clear of the open sheet. */
  private getFrameView(scene: ProjectScene, { pose, mode }: CameraSample, size: FrameSize): FrameView {
    const view = { pose, aspect: size.width / size.height, ...getSheetFraming(size, this.sheetInsets, mode) };
    const selectionPoint = shallow(this.sheetInsets, NO_SHEET_INSETS) ? null : scene.projectSelection(view);
    if (!selectionPoint) return view;
    const [shiftX, shiftY] = getRevealShift(size, this.sheetInsets, selectionPoint);
    return {
      ...view,
      horizontalShift: view.horizontalShift + shiftX,
      verticalShift: view.verticalShift + shiftY,
    };
  }

  private getTime(): number {
    return (performance.now() - this.startTimestamp) / 1000;
  }

  /** Returns true until `sheetInsets` has reached that of the store. */
  private advanceSheetInsets(seconds: number): boolean {
    const targetInsets = this.store.getState().sheetInsets;
    const maxChange = SHEET_SPEED * seconds;
    const { right, bottom } = this.sheetInsets;
    this.sheetInsets = {
      right: clampValue(targetInsets.right, right - maxChange, right + maxChange),
      bottom: clampValue(targetInsets.bottom, bottom - maxChange, bottom + maxChange),
    };
    return !shallow(this.sheetInsets, targetInsets);
  }
}
