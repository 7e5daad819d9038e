import { AssetCache } from '@atrio/scene';
import { DataTexture } from 'three';

import { fileLoaders } from '../../scripts/export-project/fileLoaders';

/** Returns the app's real models, read relative to the repository's root, and one blank texel for each texture. */
export function createFileSceneAssets(): AssetCache {
  return new AssetCache({
    loadTexture: async () => Object.assign(new DataTexture(new Uint8Array(4)), { needsUpdate: true }),
    loadModel: fileLoaders.loadModel,
  });
}
