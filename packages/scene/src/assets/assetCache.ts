import { findCatalogItem, getAppearance, type MaterialPhoto } from '@atrio/catalog';
import type { PlacedObject } from '@atrio/engine';
import { RepeatWrapping, SRGBColorSpace, type Texture } from 'three';

import { getPhotoUvMatrix } from '../meshes/textureScale';
import type { ModelPrimitive } from './model';
import { orientModel } from './orientModel';
import { parseModel } from './parseModel';
import { createPlaceholderModel } from './placeholderModel';

type TextureKind = 'color' | 'normal';

/** Reads bundled files and the user's photos. A loader resolves to `null` for an id that has no file. */
export interface AssetLoaders {
  loadTexture(materialId: string, kind: TextureKind): Promise<Texture | null>;
  /** Resolves to the bytes of the item's GLB file. */
  loadModel(catalogId: string): Promise<ArrayBuffer | null>;
}

const ANISOTROPY = 4;

/** Loads each texture and model once, so that rebuilding a scene after an edit reads no file. */
export class AssetCache {
  private readonly textures = new Map<string, Promise<Texture | null>>();
  private readonly photoTextures = new Map<string, Promise<Texture | null>>();
  private readonly models = new Map<string, Promise<ModelPrimitive[]>>();
  private readonly loadedTextures: Texture[] = [];

  constructor(private readonly loaders: AssetLoaders) {}

  getTexture(materialId: string, kind: TextureKind): Promise<Texture | null> {
    const key = `${kind}/${materialId}`;
    const photo = getAppearance(materialId).texture?.photo;
    const texture =
      this.textures.get(key) ??
      (photo ? this.loadPhoto(materialId, photo) : this.loadTexture(materialId, kind));
    this.textures.set(key, texture);
    return texture;
  }

  /** Resolves to a placeholder for an unknown `catalogId`. */
  getModel(catalogId: string): Promise<ModelPrimitive[]> {
    const model = this.models.get(catalogId) ?? this.loadModel(catalogId);
    this.models.set(catalogId, model);
    return model;
  }

  async getObjectModel(object: PlacedObject): Promise<ModelPrimitive[]> {
    return orientModel(await this.getModel(object.catalogId), object);
  }

  /** Frees the GPU memory of all textures. */
  dispose(): void {
    for (const texture of this.loadedTextures) texture.dispose();
  }

  /** All sizes of one photo share its pixels, also on the GPU. */
  private async loadPhoto(materialId: string, photo: MaterialPhoto): Promise<Texture | null> {
    const original = this.photoTextures.get(photo.imageId) ?? this.loadTexture(materialId, 'color');
    this.photoTextures.set(photo.imageId, original);
    const texture = (await original)?.clone();
    if (!texture) return null;
    texture.matrix = getPhotoUvMatrix(photo);
    texture.matrixAutoUpdate = false;
    this.loadedTextures.push(texture);
    return texture;
  }

  private async loadTexture(materialId: string, kind: TextureKind): Promise<Texture | null> {
    const texture = await this.loaders.loadTexture(materialId, kind);
    if (!texture) return null;
    texture.wrapS = RepeatWrapping;
    texture.wrapT = RepeatWrapping;
    texture.anisotropy = ANISOTROPY;
    if (kind === 'color') texture.colorSpace = SRGBColorSpace;
    this.loadedTextures.push(texture);
    return texture;
  }

  private async loadModel(catalogId: string): Promise<ModelPrimitive[]> {
    const glb = findCatalogItem(catalogId) ? await this.loaders.loadModel(catalogId) : null;
    return glb ? parseModel(glb) : createPlaceholderModel();
  }
}
