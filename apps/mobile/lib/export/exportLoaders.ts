import type { ExportLoaders } from '@atrio/scene';

import { modelAssets } from '@/assets/models';
import { textureAssets } from '@/assets/textures';

import type { AssetReader } from '../services/assetReader';

/** Returns loaders for the app's bundled models and texture files. */
export function createExportLoaders(assetReader: AssetReader): ExportLoaders {
  async function readAsset(assetModule: number | undefined): Promise<ArrayBuffer | null> {
    return assetModule === undefined ? null : assetReader.readAsset(assetModule);
  }
  return {
    loadModel: (catalogId) => readAsset(modelAssets.get(catalogId)?.()),
    loadTextureImage: (materialId) => readAsset(textureAssets.get(materialId)?.color),
  };
}
