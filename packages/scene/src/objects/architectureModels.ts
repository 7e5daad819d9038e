import type { Project } from '@atrio/engine';

import type { AssetCache } from '../assets/assetCache';
import type { ModelPrimitive } from './model';
import { getKnownObjects } from './objectPlacement';

/** The models of the architecture pieces that stop the walker, by catalog id. */
export type ArchitectureModels = ReadonlyMap<string, ModelPrimitive[]>;

/** The walker passes a lowered portcullis as it does a closed door. */
const PASSABLE_KIND = 'castle-entrance';

export async function loadArchitectureModels(
  project: Project,
  assets: AssetCache,
): Promise<ArchitectureModels> {
  const models = new Map<string, ModelPrimitive[]>();
  for (const { item } of getKnownObjects(project.objects)) {
    if (item.category === 'architecture' && item.kind !== PASSABLE_KIND)
      models.set(item.id, await assets.getModel(item.id));
  }
  return models;
}
