import type { Project } from '@atrio/engine';

import type { AssetCache } from '../assets/assetCache';
import type { ModelPrimitive } from '../assets/model';
import { getKnownObjects } from './objectPlacement';

/** The models of the architecture pieces that stop the walker, by catalog id. */
export type ArchitectureModels = ReadonlyMap<string, ModelPrimitive[]>;

export async function loadArchitectureModels(
  project: Project,
  assets: AssetCache,
): Promise<ArchitectureModels> {
  const models = new Map<string, ModelPrimitive[]>();
  for (const { item } of getKnownObjects(project.objects)) {
    if (item.traits.blocksWalker) models.set(item.id, await assets.getModel(item.id));
  }
  return models;
}
