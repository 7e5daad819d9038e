import { readFile } from 'node:fs/promises';

import { parseCustomMaterialId } from '@atrio/catalog';
import type { StoredImage } from '@atrio/engine';
import type { ExportLoaders } from '@atrio/scene';

import { loadPhotoBytes } from '@/lib/photos/storedPhotos';

async function readAsset(relativePath: string): Promise<ArrayBuffer> {
  return new Uint8Array(await readFile(`apps/mobile/assets/${relativePath}`)).buffer;
}

/** Reads the app's bundled files, and photos from `images`. The working directory must be the repository's root. */
export function createFileLoaders(images: StoredImage[]): ExportLoaders {
  const imageSource = {
    loadImage: async (id: string): Promise<StoredImage | null> =>
      images.find((image) => image.id === id) ?? null,
  };
  return {
    loadModel: (catalogId) => readAsset(`models/${catalogId}.glb`),
    loadTextureImage(materialId) {
      const photo = parseCustomMaterialId(materialId)?.photo;
      return photo ? loadPhotoBytes(imageSource, photo) : readAsset(`textures/${materialId}.jpg`);
    },
  };
}

export const fileLoaders = createFileLoaders([]);
