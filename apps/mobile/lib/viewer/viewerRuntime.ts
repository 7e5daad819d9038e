import { findEntity, type Point, type Project, type Room } from '@atrio/engine';
import {
  CameraRig,
  getRoomViewpoint,
  pickScene,
  type CameraMode,
  type FrameSize,
  type ProjectScene,
  type RoomViewType,
  type SceneHit,
  type Viewpoint,
} from '@atrio/scene';
import { shallow } from 'zustand/shallow';

import type { DragSettings } from './editing/objectDrag';
import { SelectionController } from './editing/selectionController';
import { getEnvironment } from './environmentSettings';
import { FrameRenderer, type RenderSurface, type ViewerContent } from './frameRenderer';
import type { ViewerState, ViewerStore } from './viewerStore';

export type InitialView = Viewpoint | { roomId: string };

function resolveInitialView(
  view: InitialView,
  { contents }: ProjectScene,
  aspect: number,
): Viewpoint | undefined {
  if (!('roomId' in view)) return view;
  const room = findEntity(contents.project, 'rooms', view.roomId);
  return room && getRoomViewpoint(contents, room, 'inside', aspect);
}

/** Returns the part of `state` that lighting and visibility depend on. */
function getSceneSettings({
  sheet,
  sheetInsets,
  catalogFilter,
  roomViewType,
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

function getVisibleExtent({ mode, floorId }: ViewerState): DragSettings['extent'] {
  if (mode === 'walk') return 'room';
  return floorId === null ? 'site' : 'floor';
}

/**
 * Connects the viewer's store, scene and camera outside React, so that a frame causes no React render and
 * the camera survives a new GL context.
 */
export class ViewerRuntime {
  readonly frames: FrameRenderer;
  readonly selection: SelectionController;
  private content: ViewerContent | null = null;
  private onSurfaceChange: (() => void) | null = null;

  /** `initialView` replaces the default view of the store's mode and floor. */
  constructor(
    readonly store: ViewerStore,
    private initialView: InitialView | null = null,
  ) {
    this.frames = new FrameRenderer(store);
    this.selection = new SelectionController(
      () => this.getScene(),
      () => store.getState().selection?.id ?? null,
      () => this.frames.invalidateScreen(),
    );
    store.subscribe((state, previousState) => this.applyStateChange(state, previousState));
  }

  /** Takes ownership of `scene`, and frames it for a view of `aspect`. */
  setScene(scene: ProjectScene, aspect: number): void {
    const { mode, floorId } = this.store.getState();
    const rig = new CameraRig(scene, aspect, mode);
    this.content = { scene, rig };
    const viewpoint = this.initialView && resolveInitialView(this.initialView, scene, aspect);
    if (viewpoint) this.showViewpoint(viewpoint);
    else if (floorId !== null) this.resetView();
    if (viewpoint || floorId !== null) rig.skipTransition();
    this.configureScene();
  }

  /** Displays an edited `project`. It rejects as `ProjectScene.updateProject` does. */
  async updateProject(project: Project, signal?: AbortSignal): Promise<void> {
    const scene = this.getScene();
    if (!scene) return;
    const previousFloors = scene.contents.project.floors;
    await scene.updateProject(project, signal);
    this.selection.cancelDrag();
    const { floorId } = this.store.getState();
    if (floorId !== null && !previousFloors.some(({ id }) => id === floorId)) this.resetView();
    this.frames.invalidateScreen();
  }

  /** Returns the view that a later runtime can start with. It outlasts `dispose`. */
  getCurrentView(): InitialView | null {
    return this.content?.rig.getViewpoint() ?? this.initialView;
  }

  showViewpoint(viewpoint: Viewpoint): void {
    const floorId = viewpoint.mode === 'orbit' ? viewpoint.floorId : null;
    this.store.setState({ mode: viewpoint.mode, floorId, sheet: null });
    this.controlCamera((rig) => rig.setViewpoint(viewpoint));
  }

  showRoom(room: Room, type: RoomViewType): void {
    if (!this.content) return;
    const { scene, rig } = this.content;
    this.store.setState({ isXray: false, section: null });
    this.showViewpoint(getRoomViewpoint(scene.contents, room, type, rig.getAspect()));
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

  pickScene(viewPoint: Point): SceneHit | null {
    return this.content && pickScene(this.content.scene, viewPoint);
  }

  /** Does nothing unless `downPoint` is on the selected object. `selection` handles the rest of the drag. */
  startObjectDrag(downPoint: Point, settings: Omit<DragSettings, 'extent'>): void {
    this.selection.startDrag(downPoint, { ...settings, extent: getVisibleExtent(this.store.getState()) });
  }

  drawFrame(size: FrameSize): void {
    if (!this.content) return;
    this.frames.drawFrame(this.content, size);
    this.selection.updateMarks();
  }

  /** Applies the store's settings to the scene, as they look in `mode`. */
  configureScene(mode: CameraMode = this.store.getState().mode): void {
    const state = this.store.getState();
    const { floorId, isXray, section, backdrop, selection, showsChanges } = state;
    this.content?.scene.configureView(
      { floorId, isXray, section, backdrop, isInterior: mode === 'walk', selection, showsChanges },
      getEnvironment(state),
    );
    this.frames.invalidateScreen();
  }

  dispose(): void {
    this.initialView = this.getCurrentView();
    this.content?.scene.dispose();
    this.content = null;
    this.onSurfaceChange?.();
  }

  private applyStateChange(state: ViewerState, previousState: ViewerState): void {
    if (state.floorId !== previousState.floorId) this.resetView();
    if (state.mode !== previousState.mode) this.content?.rig.setMode(state.mode);
    if (state.selection !== previousState.selection) this.selection.cancelDrag();
    const openFace = getOpenFace(state);
    if (openFace && openFace !== getOpenFace(previousState)) this.content?.rig.lookIntoRooms(openFace);
    if (!shallow(getSceneSettings(state), getSceneSettings(previousState))) this.configureScene();
    if (state.sheetInsets !== previousState.sheetInsets) this.frames.requestFrame();
  }
}
