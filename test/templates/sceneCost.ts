import type { TemplateCategory } from '@atrio/catalog';
import type { Project } from '@atrio/engine';
import { buildProjectScene, frameBounds, getOrbitPose, type ProjectScene } from '@atrio/scene';

import { createFakeRenderer } from '../fakes/fakeWebGl';
import { createFileSceneAssets } from '../fakes/fileSceneAssets';

const HOUSE_SIZED_CATEGORIES: TemplateCategory[] = ['houses', 'apartments', 'cabins'];

const assets = createFileSceneAssets();
const { renderer } = createFakeRenderer();

export function isHouseSized(category: TemplateCategory) {
  return HOUSE_SIZED_CATEGORIES.includes(category);
}

export function getSceneLimits(category: TemplateCategory) {
  return isHouseSized(category)
    ? { drawCallCount: 150, triangleCount: 300_000 }
    : { drawCallCount: 300, triangleCount: 800_000 };
}

/** Returns the cost of the main pass with all of `scene` in view. */
export function getMainPassCost(scene: ProjectScene) {
  const view = { pose: getOrbitPose(frameBounds(scene.contents.bounds, 1)), aspect: 1 };
  // The first frame also draws the shadow map.
  scene.renderFrame(renderer, view);
  scene.renderFrame(renderer, view);
  const { calls, triangles } = renderer.info.render;
  return { drawCallCount: calls, triangleCount: triangles };
}

export async function measureSceneCost(project: Project) {
  const scene = await buildProjectScene(project, assets);
  const cost = getMainPassCost(scene);
  scene.dispose();
  return cost;
}
