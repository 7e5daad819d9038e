import { clampValue, type Point } from '@atrio/engine';
import {
  CameraRig,
  getCoverPose,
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

import { getEnvironment, getInitialSettings } from './environmentSettings';
import { getSheetFraming } from './sheetFraming';
import type { ViewerState, ViewerStore } from './viewerStore';

/** A GL view that is allowed to draw. */
interface RenderSurface {
  renderer: WebGLRenderer;
  requestFrame: () => void;
}

/** The duration assumed for the first frame after an idle period. */
const FIRST_FRAME_SECONDS = 1 / 60;
const MAX_FRAME_SECONDS = 0.25;
/** Speed at which the image follows the edge of a sheet, in points a second. */
const SHEET_SPEED = 2000;

/** Returns the part of `state` that lighting and visibility depend on. */
function getSceneSettings({ sheet, sheetHeight, walkLocation, ...settings }: ViewerState): object {
  return settings;
}

/** Returns the face of the rooms that X-ray, a section or the floor selection removes. */
function getOpenFace({ isXray, section, floorId }: ViewerState): 'top' | 'side' | null {
  if (isXray || floorId !== null || section?.type === 'horizontal') return 'top';
  return section ? 'side' : null;
}

function advanceDoors(scene: ProjectScene, sample: CameraSample, seconds: number): boolean {
  const canOpenDoors = sample.mode !== 'orbit' && !sample.isRidingElevator;
  return scene.advanceDoors(canOpenDoors ? sample.pose.position : null, seconds);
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
  /** The animated value of the store's `sheetHeight`. */
  private sheetHeight = 0;
  /** Identifies the view on the screen, or is null if the screen is out of date. */
  private displayedViewKey: string | null = null;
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
  }

  /** `null` pauses all drawing. */
  setSurface(surface: RenderSurface | null): void {
    this.surface = surface;
    this.previousFrameTime = null;
    this.invalidateScreen();
    this.resumeVideo?.();
  }

  /** Applies `changeCamera` and draws the result. Does nothing before the first scene. */
  controlCamera(changeCamera: (rig: CameraRig) => void): void {
    if (this.content) changeCamera(this.content.rig);
    this.surface?.requestFrame();
  }

  /** Frames the displayed floor or the whole building. */
  resetView(): void {
    const state = this.store.getState();
    const openFace = getOpenFace(state);
    this.controlCamera((rig) => {
      rig.frameFloor(state.floorId);
      if (openFace) rig.lookIntoRooms(openFace);
    });
  }

  stopInertia(): void {
    this.content?.rig.setRotationVelocity([0, 0]);
  }

  getCameraHeading(): number {
    return this.content?.rig.getPose().heading ?? 0;
  }

  pickSurface(viewPoint: Point): EditableSurface | null {
    return this.content && pickSurface(this.content.scene, viewPoint);
  }

  /** Draws a frame of `size` points unless the screen already shows it, and requests another if something moves. */
  drawFrame(size: FrameSize): void {
    const { content, surface } = this;
    if (!content || !surface || this.isRenderingVideo) return;
    const { scene, rig } = content;
    if (scene.compileSectionStep(surface.renderer)) return surface.requestFrame();
    const time = this.getTime();
    const seconds = Math.min(
      time - (this.previousFrameTime ?? time - FIRST_FRAME_SECONDS),
      MAX_FRAME_SECONDS,
    );

    this.animationTime += seconds;
    const isCameraMoving = rig.advanceTime(seconds);
    const sample = this.sampleCamera(rig);
    const hasDoorMoved = advanceDoors(scene, sample, seconds);
    const isSheetMoving = this.advanceSheetHeight(seconds);
    const view = { pose: sample.pose, ...getSheetFraming(size, this.sheetHeight, sample.mode) };
    const viewKey = JSON.stringify([view, size]);
    if (viewKey !== this.displayedViewKey || hasDoorMoved || scene.isAnimated()) {
      scene.renderFrame(surface.renderer, {
        ...view,
        time: this.animationTime,
        aspect: size.width / size.height,
      });
      this.displayedViewKey = viewKey;
      this.disposeReplacedScenes();
    }
    this.recording?.push(sample);

    const walkLocation = rig.getWalkLocation();
    if (!shallow(walkLocation, this.store.getState().walkLocation)) this.store.setState({ walkLocation });

    const needsFrame =
      isCameraMoving || hasDoorMoved || isSheetMoving || scene.isAnimated() || this.recording !== null;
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
    }
  }

  /**
   * Renders the whole building by day off screen, whatever the screen shows, and resolves to the result of
   * `captureFrame`. Resolves to null while drawing is paused or a video is being rendered.
   */
  async captureCover(
    size: FrameSize,
    captureFrame: (frame: RenderedFrame) => Promise<string>,
  ): Promise<string | null> {
    if (!this.content || !this.surface || this.isRenderingVideo) return null;
    const target = new OffscreenTarget(size);
    try {
      return await captureFrame(this.renderCover(this.content.scene, this.surface.renderer, target));
    } finally {
      target.dispose();
    }
  }

  dispose(): void {
    this.disposeReplacedScenes();
    this.content?.scene.dispose();
    this.content = null;
    this.resumeVideo?.();
  }

  private renderCover(scene: ProjectScene, renderer: WebGLRenderer, target: OffscreenTarget): RenderedFrame {
    const { project, buildingBounds } = scene.contents;
    const { date, mode } = this.store.getState();
    scene.configureView({}, getEnvironment(getInitialSettings(project, date.year)));
    try {
      return target.renderFrame(renderer, scene, {
        pose: getCoverPose(project, buildingBounds, target.aspect),
      });
    } finally {
      this.configureScene(mode);
    }
  }

  private getTime(): number {
    return (performance.now() - this.startTimestamp) / 1000;
  }

  private sampleCamera(rig: CameraRig): CameraSample {
    return {
      time: this.getTime(),
      pose: rig.getPose(),
      mode: this.store.getState().mode,
      isRidingElevator: rig.isRidingElevator(),
    };
  }

  private applyStateChange(state: ViewerState, previousState: ViewerState): void {
    if (state.floorId !== previousState.floorId) this.resetView();
    if (state.mode !== previousState.mode) this.content?.rig.setMode(state.mode);
    const openFace = getOpenFace(state);
    if (openFace && openFace !== getOpenFace(previousState)) this.content?.rig.lookIntoRooms(openFace);
    if (!shallow(getSceneSettings(state), getSceneSettings(previousState))) this.configureScene(state.mode);
    if (state.sheetHeight !== previousState.sheetHeight) this.surface?.requestFrame();
  }

  private configureScene(mode: CameraMode): void {
    const state = this.store.getState();
    const { floorId, isXray, section } = state;
    this.content?.scene.configureView(
      { floorId, isXray, section, isInterior: mode === 'walk' },
      getEnvironment(state),
    );
    this.invalidateScreen();
  }

  private invalidateScreen(): void {
    this.displayedViewKey = null;
    this.surface?.requestFrame();
  }

  /** Returns true until `sheetHeight` has reached that of the store. */
  private advanceSheetHeight(seconds: number): boolean {
    const targetHeight = this.store.getState().sheetHeight;
    const maxChange = SHEET_SPEED * seconds;
    this.sheetHeight = clampValue(targetHeight, this.sheetHeight - maxChange, this.sheetHeight + maxChange);
    return this.sheetHeight !== targetHeight;
  }

  private disposeReplacedScenes(): void {
    for (const scene of this.replacedScenes) scene.dispose();
    this.replacedScenes = [];
  }
}
