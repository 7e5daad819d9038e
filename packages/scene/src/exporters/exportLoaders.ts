import { AssetCache, type AssetLoaders } from '../assets/assetCache';

/** Reads bundled files. A loader resolves to `null` for an id that has no file. */
export interface ExportLoaders extends Pick<AssetLoaders, 'loadModel'> {
  /** Resolves to the bytes of the material's base-color JPEG file. */
  loadTextureImage(materialId: string): Promise<ArrayBuffer | null>;
}

/** Returns a cache of parsed models. Exporters copy image files, so it decodes no texture. */
export function createModelCache({ loadModel }: ExportLoaders): AssetCache {
  return new AssetCache({ loadModel, loadTexture: async () => null });
}
