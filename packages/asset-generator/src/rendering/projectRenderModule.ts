// Runs in the browser; see openRenderPage.
import {
  AssetCache,
  buildProjectScene,
  frameBounds,
  getOrbitPose,
  RENDERER_PARAMETERS,
  type ProjectScene,
} from '@atrio/scene';
import { TextureLoader, WebGLRenderer } from 'three';

import type { ProjectView } from './projectView';

const renderer = new WebGLRenderer({ ...RENDERER_PARAMETERS, alpha: true });
const assets = new AssetCache({
  loadTexture: (materialId, kind) =>
    new TextureLoader().loadAsync(`textures/${materialId}${kind === 'normal' ? '-normal' : ''}.jpg`),
  loadModel: async (catalogId) => (await fetch(`models/${catalogId}.glb`)).arrayBuffer(),
});
let previousScene: ProjectScene | undefined;

export async function renderImage(view: ProjectView): Promise<string> {
  const scene = await buildProjectScene(view.project, assets);
  scene.configureView(view.display, view.environment);
  if (view.isTransparent) scene.root.background = null;

  const aspect = view.width / view.height;
  const pose =
    view.pose ?? getOrbitPose(frameBounds(scene.getFocusBounds(view.display?.floorId), aspect, view.framing));
  renderer.setSize(view.width, view.height);
  scene.renderFrame(renderer, { pose, aspect });
  // Disposing of a scene only after the next one has rendered keeps their shared shader programs compiled.
  previousScene?.dispose();
  previousScene = scene;
  return renderer.domElement.toDataURL();
}
