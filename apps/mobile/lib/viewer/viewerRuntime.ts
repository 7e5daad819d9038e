import { clampValue, type Point } from '@atrio/engine';
import {
  CameraRig,
  OffscreenTarget,
  pickSurface,
  resampleRecording,
  VIDEO_FRAMES_PER_SECOND,
  type CameraMode,
  type CameraSample,
  type EditableSurface,
  type FrameSize,
  type ProjectScene,
  type RenderedFrame,
} from '@atrio/scene';
import type { WebGLRenderer } from 'three';
import { shallow } from 'zustand/shallow';

import { getEnvironment } from './environmentSettings';
import type { ViewerState, ViewerStore } from './viewerStore';

/** A GL view that is allowed to draw. */
interface RenderSurface {
  renderer: WebGLRenderer;
  requestFrame: () => void;
}

/** The duration assumed for the first frame after an idle period. */
const FIRST_FRAME_SECONDS = 1 / 60;
const MAX_FRAME_SECONDS = 0.25;
/** Speed at which the image moves clear of a sheet, in view heights a second. */
const SHIFT_SPEED = 1;
/** The fraction of a sheet's height that the image moves by. At a half, the sky would leave the view. */
const SHIFT_RATIO = 0.3;
/** Minimum distance from the center of the image to a sheet, in view heights. */
const MIN_SHEET_CLEARANCE = 0.16;

/** Returns the part of `state` that lighting and visibility depend on. */
function getSceneSettings({ sheet, sheetHeight, walkLocation, ...settings }: ViewerState): object {
  return settings;
}

function advanceDoors(scene: ProjectScene, { mode, pose }: CameraSample, seconds: number): boolean {
  return scene.advanceDoors(mode === 'orbit' ? null : pose.position, seconds);
}

/**
 * Connects the viewer's store, scene and camera outside React, so that a frame causes no React render and
 * the camera survives a new GL context.
 */
export class ViewerRuntime {
  private content: { scene: ProjectScene; rig: CameraRig } | null = null;
  /** Disposed after the next frame, so that the scene that replaces them reuses their shader programs. */
  private replacedScenes: ProjectScene[] = [];
  private surface: RenderSurface | null = null;
  private resumeVideo: (() => void) | null = null;
  private readonly startTimestamp = performance.now();
  private previousFrameTime: number | null = null;
  /** Stands still between frames, so that water does not jump after an idle period. */
  private animationTime = 0;
  private verticalShift = 0;
  private recording: CameraSample[] | null = null;
  private isRenderingVideo = false;

  constructor(private readonly store: ViewerStore) {
    store.subscribe((state, previousState) => this.applyStateChange(state, previousState));
  }

  /** Takes ownership of `scene`. `aspect` frames the first scene; later ones keep the camera. */
  setScene(scene: ProjectScene, aspect: number): void {
    const { mode } = this.store.getState();
    if (this.content) this.replacedScenes.push(this.content.scene);
    this.content?.rig.setScene(scene);
    this.content = { scene, rig: this.content?.rig ?? new CameraRig(scene, aspect, mode) };
    this.configureScene(mode);
    this.surface?.requestFrame();
  }

  /** `null` pauses all drawing. */
  setSurface(surface: RenderSurface | null): void {
    this.surface = surface;
    this.previousFrameTime = null;
    surface?.requestFrame();
    this.resumeVideo?.();
  }

  /** Applies `changeCamera` and draws the result. Does nothing before the first scene. */
  controlCamera(changeCamera: (rig: CameraRig) => void): void {
    if (this.content) changeCamera(this.content.rig);
    this.surface?.requestFrame();
  }

  stopInertia(): void {
    this.content?.rig.setRotationVelocity([0, 0]);
  }

  getCameraHeading(): number {
    return this.content?.rig.getPose().heading ?? 0;
  }

  /** Returns true if the latest frame shows the whole building from the outside, clear of any sheet. */
  isShowingExterior(): boolean {
    const { mode, floorId, isXray, section, sheet } = this.store.getState();
    const hasFrame = this.surface !== null && this.surface.renderer.info.render.frame > 0;
    return hasFrame && mode === 'orbit' && floorId === null && !isXray && !section && !sheet;
  }

  pickSurface(viewPoint: Point): EditableSurface | null {
    return this.content && pickSurface(this.content.scene, viewPoint);
  }

  /** Draws one frame of `size` points, and requests another only if something still moves. */
  drawFrame(size: FrameSize): void {
    const { content, surface } = this;
    if (!content || !surface || this.isRenderingVideo) return;
    const { scene, rig } = content;
    const time = this.getTime();
    const seconds = Math.min(
      time - (this.previousFrameTime ?? time - FIRST_FRAME_SECONDS),
      MAX_FRAME_SECONDS,
    );

    this.animationTime += seconds;
    const isCameraMoving = rig.advanceTime(seconds);
    const sample = this.sampleCamera(rig);
    const hasDoorMoved = advanceDoors(scene, sample, seconds);
    const isShifting = this.advanceShift(size, seconds);
    scene.renderFrame(surface.renderer, {
      pose: sample.pose,
      time: this.animationTime,
      aspect: size.width / size.height,
      verticalShift: this.verticalShift,
    });
    this.disposeReplacedScenes();
    this.recording?.push(sample);

    const walkLocation = rig.getWalkLocation();
    if (!shallow(walkLocation, this.store.getState().walkLocation)) this.store.setState({ walkLocation });

    const needsFrame =
      isCameraMoving || hasDoorMoved || isShifting || scene.isAnimated() || this.recording !== null;
    this.previousFrameTime = needsFrame ? time : null;
    if (needsFrame) surface.requestFrame();
  }

  startRecording(): void {
    this.controlCamera((rig) => (this.recording = [this.sampleCamera(rig)]));
  }

  /** Returns one camera sample for each video frame. */
  stopRecording(): CameraSample[] {
    const { content, recording } = this;
    this.recording = null;
    return content && recording ? resampleRecording([...recording, this.sampleCamera(content.rig)]) : [];
  }

  /** Renders `samples` off screen. It waits while drawing is paused, and ends if the viewer closes. */
  async *renderVideoFrames(samples: CameraSample[], size: FrameSize): AsyncGenerator<RenderedFrame> {
    const target = new OffscreenTarget(size);
    this.isRenderingVideo = true;
    try {
      for (const [index, sample] of samples.entries()) {
        while (this.content && !this.surface)
          await new Promise<void>((resolve) => (this.resumeVideo = resolve));
        if (!this.content || !this.surface) return;
        if (sample.mode !== samples[index - 1]?.mode) this.configureScene(sample.mode);
        advanceDoors(this.content.scene, sample, index === 0 ? Infinity : 1 / VIDEO_FRAMES_PER_SECOND);
        yield target.renderFrame(this.surface.renderer, this.content.scene, sample);
      }
    } finally {
      target.dispose();
      this.isRenderingVideo = false;
      this.configureScene(this.store.getState().mode);
      this.surface?.requestFrame();
    }
  }

  dispose(): void {
    this.disposeReplacedScenes();
    this.content?.scene.dispose();
    this.content = null;
    this.resumeVideo?.();
  }

  private getTime(): number {
    return (performance.now() - this.startTimestamp) / 1000;
  }

  private sampleCamera(rig: CameraRig): CameraSample {
    return { time: this.getTime(), pose: rig.getPose(), mode: this.store.getState().mode };
  }

  private applyStateChange(state: ViewerState, previousState: ViewerState): void {
    if (state.floorId !== previousState.floorId) this.content?.rig.frameFloor(state.floorId);
    if (state.mode !== previousState.mode) this.content?.rig.setMode(state.mode);
    if (!shallow(getSceneSettings(state), getSceneSettings(previousState))) this.configureScene(state.mode);
    this.surface?.requestFrame();
  }

  private configureScene(mode: CameraMode): void {
    const state = this.store.getState();
    const { floorId, isXray, section } = state;
    this.content?.scene.configureView(
      { floorId, isXray, section, isInterior: mode === 'walk' },
      getEnvironment(state),
    );
  }

  /** Moves the image into the area above the sheet. Returns true until it is there. */
  private advanceShift(size: FrameSize, seconds: number): boolean {
    const coveredRatio = this.store.getState().sheetHeight / size.height;
    const targetShift = Math.max(SHIFT_RATIO * coveredRatio, coveredRatio + MIN_SHEET_CLEARANCE - 0.5);
    const maxChange = SHIFT_SPEED * seconds;
    this.verticalShift = clampValue(
      targetShift,
      this.verticalShift - maxChange,
      this.verticalShift + maxChange,
    );
    return this.verticalShift !== targetShift;
  }

  private disposeReplacedScenes(): void {
    for (const scene of this.replacedScenes) scene.dispose();
    this.replacedScenes = [];
  }
}
