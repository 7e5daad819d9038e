import { parseCustomMaterialId } from '@atrio/catalog';
import type { ExportLoaders } from '@atrio/scene';

import { modelAssets } from '@/assets/models';
import { textureAssets } from '@/assets/textures';

import { type ImageSource, loadPhotoBytes } from '../photos/storedPhotos';
import type { AssetReader } from '../services/assetReader';

export interface AssetServices {
  assetReader: AssetReader;
  projectRepository: ImageSource;
}

/** Returns loaders for the app's bundled models and texture files, and for the user's photos. */
export function createExportLoaders({ assetReader, projectRepository }: AssetServices): ExportLoaders {
  async function readAsset(assetModule: number | undefined): Promise<ArrayBuffer | null> {
    return assetModule === undefined ? null : assetReader.readAsset(assetModule);
  }
  return {
    loadModel: (catalogId) => readAsset(modelAssets.get(catalogId)?.()),
    loadTextureImage(materialId) {
      const photo = parseCustomMaterialId(materialId)?.photo;
      return photo
        ? loadPhotoBytes(projectRepository, photo)
        : readAsset(textureAssets.get(materialId)?.color);
    },
  };
}
