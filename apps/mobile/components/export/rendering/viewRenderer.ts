import { type CompleteStep, createTaskScheduler, type Project, type TaskOptions } from '@atrio/engine';
import {
  type AssetCache,
  buildProjectScene,
  type FrameSize,
  OffscreenTarget,
  type ProjectScene,
} from '@atrio/scene';
import type { WebGLRenderer } from 'three';

import type { BrochureView } from '@/lib/export/brochureViews';
import type { Services } from '@/lib/services/services';
import { createTaskQueue } from '@/lib/taskQueue';
import { createSceneAssets } from '@/lib/viewer/sceneAssets';
import type { ViewerRuntime } from '@/lib/viewer/viewerRuntime';
import { setUpViewpoint } from '@/lib/viewer/viewpointCapture';

/**
 * Renders views of a project off screen, one at a time, and keeps their JPEG files for the preview and the export.
 * `runtime` supplies the GL surface and the light. It never receives the scene, so it draws nothing on screen.
 */
export class ViewRenderer {
  private readonly enqueueTask = createTaskQueue();
  private readonly imagesByKey = new Map<string, Uint8Array>();
  private assets: AssetCache | null = null;
  private scene: ProjectScene | null = null;
  private surfaceError: unknown = null;

  constructor(
    private readonly project: Project,
    private readonly runtime: ViewerRuntime,
    private readonly services: Services,
  ) {}

  renderView(view: BrochureView, size: FrameSize, { signal }: TaskOptions): Promise<Uint8Array> {
    const key = `${view.key} ${size.width} ${size.height}`;
    return this.enqueueTask(async () => {
      const image = this.imagesByKey.get(key) ?? (await this.captureView(view, size, signal));
      this.imagesByKey.set(key, image);
      return image;
    });
  }

  /** Rejects the renders that wait for a GL surface, until `releaseScene` is called. */
  reportSurfaceError(error: unknown): void {
    this.surfaceError = error;
  }

  /** Frees the scene after the pending renders, whose signals must be aborted. A later render builds it again. */
  releaseScene(): void {
    void this.enqueueTask(async () => {
      this.scene?.dispose();
      this.assets?.dispose();
      this.scene = this.assets = this.surfaceError = null;
    });
  }

  private async captureView(view: BrochureView, size: FrameSize, signal?: AbortSignal): Promise<Uint8Array> {
    const { sceneRecorder, fileStorage } = this.services;
    this.assets ??= createSceneAssets(this.services);
    this.scene ??= await buildProjectScene(this.project, this.assets, { signal });
    const { scene } = this;
    const renderer = await this.uploadScene(scene, createTaskScheduler({ signal }));
    const target = new OffscreenTarget(size);
    try {
      const viewpoint = view.getViewpoint(scene, target.aspect);
      const pose = setUpViewpoint(scene, viewpoint, this.runtime.store.getState(), target.aspect);
      const uri = await sceneRecorder.captureFrame(target.renderFrame(renderer, scene, { pose }));
      return await fileStorage.readBytes(uri).finally(() => fileStorage.deleteFile(uri));
    } finally {
      target.dispose();
    }
  }

  /** Resolves to a renderer that has the programs and textures of `scene`. It waits while the app is in the background. */
  private async uploadScene(scene: ProjectScene, completeStep: CompleteStep): Promise<WebGLRenderer> {
    while (!this.surfaceError) {
      await completeStep(0);
      const surface = this.runtime.frames.getSurface();
      if (surface && scene.runUploadStep(surface.renderer) === null) return surface.renderer;
      await new Promise(requestAnimationFrame);
    }
    throw this.surfaceError;
  }
}
