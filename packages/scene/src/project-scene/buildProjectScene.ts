import type { Project, TaskOptions } from '@atrio/engine';

import type { AssetCache } from '../assets/assetCache';
import { ProjectScene } from './projectScene';
import { buildSceneModel } from './sceneModel';

/** Builds the scene of `project` in slices. It rejects as `buildSceneModel` does. */
export async function buildProjectScene(
  project: Project,
  assets: AssetCache,
  options: TaskOptions = {},
): Promise<ProjectScene> {
  return new ProjectScene(await buildSceneModel(project, assets, options), assets);
}
