import { AssetCache } from '@atrio/scene';
// On a phone this import patches TextureLoader to produce images that expo-gl can upload.
import '@react-three/fiber/native';
import { TextureLoader } from 'three';

import { textureAssets } from '@/assets/textures';

import { createExportLoaders } from '../export/exportLoaders';
import type { AssetReader } from '../services/assetReader';

/** Returns a cache that reads the app's bundled textures and models on demand. */
export function createSceneAssets(assetReader: AssetReader): AssetCache {
  return new AssetCache({
    async loadTexture(materialId, kind) {
      const assetModule = textureAssets.get(materialId)?.[kind];
      return assetModule === undefined
        ? null
        : new TextureLoader().loadAsync(await assetReader.getAssetUri(assetModule));
    },
    loadModel: createExportLoaders(assetReader).loadModel,
  });
}
