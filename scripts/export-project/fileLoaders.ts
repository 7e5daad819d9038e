import { readFile } from 'node:fs/promises';

import type { ExportLoaders } from '@atrio/scene';

async function readAsset(relativePath: string): Promise<ArrayBuffer> {
  return new Uint8Array(await readFile(`apps/mobile/assets/${relativePath}`)).buffer;
}

/** Reads the app's bundled files. The working directory must be the repository's root. */
export const fileLoaders: ExportLoaders = {
  loadModel: (catalogId) => readAsset(`models/${catalogId}.glb`),
  loadTextureImage: (materialId) => readAsset(`textures/${materialId}.jpg`),
};
