import { buildProjectScene, type CameraMode, type Viewpoint } from '@atrio/scene';

import { getInitialSettings } from '@/lib/viewer/environmentSettings';
import { ViewerRuntime } from '@/lib/viewer/viewerRuntime';
import { createViewerStore } from '@/lib/viewer/viewerStore';

import { createFakeRenderer } from '../fakes/fakeWebGl';
import { createFileSceneAssets } from '../fakes/fileSceneAssets';
import { buildGardenHouse } from './projects';

export const VIEW_SIZE = { width: 390, height: 844 };

export function createSurface() {
  return { renderer: createFakeRenderer().renderer, requestFrame: jest.fn() };
}

/** Returns a runtime with the scene of `project`, and a surface that has its programs and textures. */
export async function createRuntime({ project = buildGardenHouse(), mode = 'orbit' as CameraMode } = {}) {
  const store = createViewerStore(getInitialSettings(project, 2027), mode);
  const runtime = new ViewerRuntime(store);
  const surface = createSurface();
  const scene = await buildProjectScene(project, createFileSceneAssets());
  runtime.setScene(scene, 0.5);
  const detachSurface = runtime.attachSurface(surface);
  while (scene.runUploadStep(surface.renderer) !== null);
  return { store, runtime, surface, detachSurface, scene };
}

/** Draws `viewpoint`, or else the end of the current change of view, without a transition. */
export function jumpToViewpoint(runtime: ViewerRuntime, viewpoint?: Viewpoint) {
  if (viewpoint) runtime.showViewpoint(viewpoint);
  runtime.controlCamera((rig) => rig.skipTransition());
  runtime.drawFrame(VIEW_SIZE);
}
