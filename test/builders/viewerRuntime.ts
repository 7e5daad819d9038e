import { buildProjectScene, type CameraMode } from '@atrio/scene';

import { getInitialSettings } from '@/lib/viewer/environmentSettings';
import { ViewerRuntime } from '@/lib/viewer/viewerRuntime';
import { createViewerStore } from '@/lib/viewer/viewerStore';

import { createFakeRenderer } from '../fakes/fakeWebGl';
import { createFileSceneAssets } from '../fakes/fileSceneAssets';
import { buildGardenHouse } from './projects';

export const VIEW_SIZE = { width: 390, height: 844 };

export function buildScene(project = buildGardenHouse()) {
  return buildProjectScene(project, createFileSceneAssets());
}

/** Returns a runtime with the scene of `project` and a surface that draws nothing. */
export async function createRuntime({ project = buildGardenHouse(), mode = 'orbit' as CameraMode } = {}) {
  const store = createViewerStore(getInitialSettings(project, 2027), mode);
  const runtime = new ViewerRuntime(store);
  const surface = { renderer: createFakeRenderer().renderer, requestFrame: jest.fn() };
  const scene = await buildScene(project);
  runtime.setScene(scene, 0.5);
  runtime.setSurface(surface);
  return { store, runtime, surface, scene };
}
