import { readFileSync } from 'node:fs';

import { AssetCache } from '@atrio/scene';
import { DataTexture } from 'three';

/** Returns the app's real models, read relative to the repository's root, and one blank texel for each texture. */
export function createFileSceneAssets(): AssetCache {
  return new AssetCache({
    loadTexture: async () => Object.assign(new DataTexture(new Uint8Array(4)), { needsUpdate: true }),
    // A synchronous read also completes under Jest's fake timers.
    loadModel: async (catalogId) =>
      new Uint8Array(readFileSync(`apps/mobile/assets/models/${catalogId}.glb`)).buffer,
  });
}
