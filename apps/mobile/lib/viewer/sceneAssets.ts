import { type MaterialPhoto, parseCustomMaterialId } from '@atrio/catalog';
import { AssetCache } from '@atrio/scene';
// On a phone this import patches TextureLoader to produce images that expo-gl can upload.
import '@react-three/fiber/native';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter, TextureLoader } from 'three';

import { textureAssets } from '@/assets/textures';

import { type AssetServices, createExportLoaders } from '../export/exportLoaders';
import { decodePhoto } from '../photos/photoImages';
import { type ImageSource, loadPhotoBase64 } from '../photos/storedPhotos';

/** Uploads pixels, because expo-gl reads an encoded image only from a file and a photo is in the database. */
async function loadPhotoTexture(images: ImageSource, photo: MaterialPhoto): Promise<DataTexture | null> {
  const base64 = await loadPhotoBase64(images, photo);
  const image = base64 && decodePhoto(base64);
  if (!image) return null;
  return Object.assign(new DataTexture(image.data, image.width, image.height), {
    flipY: true,
    generateMipmaps: true,
    minFilter: LinearMipmapLinearFilter,
    magFilter: LinearFilter,
    needsUpdate: true,
  });
}

/** Returns a cache that reads the app's bundled textures and models, and the user's photos, on demand. */
export function createSceneAssets(services: AssetServices): AssetCache {
  const { assetReader, projectRepository } = services;
  return new AssetCache({
    async loadTexture(materialId, kind) {
      const photo = parseCustomMaterialId(materialId)?.photo;
      if (photo) return loadPhotoTexture(projectRepository, photo);
      const assetModule = textureAssets.get(materialId)?.[kind];
      return assetModule === undefined
        ? null
        : new TextureLoader().loadAsync(await assetReader.getAssetUri(assetModule));
    },
    loadModel: createExportLoaders(services).loadModel,
  });
}
