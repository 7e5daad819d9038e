import type { Point, Project } from '@atrio/engine';
import {
  CameraRig,
  pickSurface,
  type CameraMode,
  type EditableSurface,
  type FrameSize,
  type ProjectScene,
} from '@atrio/scene';
import { shallow } from 'zustand/shallow';

import { getEnvironment } from './environmentSettings';
import { FrameRenderer, type RenderSurface, type ViewerContent } from './frameRenderer';
import type { ViewerState, ViewerStore } from './viewerStore';

/** Returns the part of `state` that lighting and visibility depend on. */
function getSceneSettings({
  sheet,
  sheetInsets,
  walkLocation,
  uploadProgress,
  ...settings
}: ViewerState): object {
  return settings;
}

/** Returns the face of the rooms that X-ray, a section or the floor selection removes. */
function getOpenFace({ isXray, section, floorId }: ViewerState): 'top' | 'side' | null {
  if (isXray || floorId !== null || section?.type === 'horizontal') return 'top';
  return section ? 'side' : null;
}

/**
 * Connects the viewer's store, scene and camera outside React, so that a frame causes no React render and
 * the camera survives a new GL context.
 */
export class ViewerRuntime {
  readonly frames: FrameRenderer;
  private content: ViewerContent | null = null;
  private onSurfaceChange: (() => void) | null = null;

  constructor(readonly store: ViewerStore) {
    this.frames = new FrameRenderer(store);
    store.subscribe((state, previousState) => this.applyStateChange(state, previousState));
  }

  /** Takes ownership of `scene`, and frames it for a view of `aspect`. */
  setScene(scene: ProjectScene, aspect: number): void {
    this.content = { scene, rig: new CameraRig(scene, aspect, this.store.getState().mode) };
    this.configureScene();
  }

  /** Displays an edited `project`. It rejects as `ProjectScene.updateProject` does. */
  async updateProject(project: Project, signal?: AbortSignal): Promise<void> {
    await this.content?.scene.updateProject(project, signal);
    this.frames.invalidateScreen();
  }

  getScene(): ProjectScene | null {
    return this.content?.scene ?? null;
  }

  /** Draws on `surface` until the returned function is called. */
  attachSurface(surface: RenderSurface): () => void {
    this.frames.attachSurface(surface);
    this.onSurfaceChange?.();
    return () => this.frames.detachSurface(surface);
  }

  /** Resolves when a surface is attached or the runtime is disposed. */
  waitForSurfaceChange(): Promise<void> {
    return new Promise((resolve) => (this.onSurfaceChange = resolve));
  }

  /** Applies `changeCamera` and draws the result. Does nothing before the first scene. */
  controlCamera(changeCamera: (rig: CameraRig) => void): void {
    if (this.content) changeCamera(this.content.rig);
    this.frames.requestFrame();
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

  drawFrame(size: FrameSize): void {
    if (this.content) this.frames.drawFrame(this.content, size);
  }

  /** Applies the store's settings to the scene, as they look in `mode`. */
  configureScene(mode: CameraMode = this.store.getState().mode): void {
    const state = this.store.getState();
    const { floorId, isXray, section, backdrop } = state;
    this.content?.scene.configureView(
      { floorId, isXray, section, backdrop, isInterior: mode === 'walk' },
      getEnvironment(state),
    );
    this.frames.invalidateScreen();
  }

  dispose(): void {
    this.content?.scene.dispose();
    this.content = null;
    this.onSurfaceChange?.();
  }

  private applyStateChange(state: ViewerState, previousState: ViewerState): void {
    if (state.floorId !== previousState.floorId) this.resetView();
    if (state.mode !== previousState.mode) this.content?.rig.setMode(state.mode);
    const openFace = getOpenFace(state);
    if (openFace && openFace !== getOpenFace(previousState)) this.content?.rig.lookIntoRooms(openFace);
    if (!shallow(getSceneSettings(state), getSceneSettings(previousState))) this.configureScene();
    if (state.sheetInsets !== previousState.sheetInsets) this.frames.requestFrame();
  }
}
