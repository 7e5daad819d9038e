import { getAppearance } from '@atrio/catalog';
import { BufferAttribute, type BufferGeometry } from 'three';

import { MODEL_FINISHES } from '../materials/surfaceStyle';
import type { Surface } from '../meshes/meshPart';
import { getPhotoUvMatrix } from '../meshes/textureScale';
import type { ExportLoaders } from './exportLoaders';

export interface ExportMaterial {
  name: string;
  /** sRGB hex color, which multiplies `image` or the vertex colors. */
  color: string;
  roughness: number;
  metalness: number;
  opacity: number;
  isDoubleSided?: boolean;
  /** The base-color JPEG file. */
  image: Uint8Array | null;
}

const WHITE = '#FFFFFF';

/** Returns a name that contains no text of the project: an unknown material id gets the placeholder's. */
export function getMaterialName(surface: Surface): string {
  return surface.type === 'model' ? `object-${surface.id}` : getAppearance(surface.id).id;
}

export async function loadExportMaterial(surface: Surface, loaders: ExportLoaders): Promise<ExportMaterial> {
  const name = getMaterialName(surface);
  if (surface.type === 'model') {
    const { features, ...finish } = MODEL_FINISHES[surface.id];
    return {
      ...finish,
      name,
      color: WHITE,
      image: null,
      isDoubleSided: features.includes('SURFACE_FOLIAGE'),
    };
  }
  const appearance = getAppearance(surface.id);
  const file = appearance.texture ? await loaders.loadTextureImage(appearance.id) : null;
  return { ...appearance, name, color: file ? WHITE : appearance.color, image: file && new Uint8Array(file) };
}

/** Applies the texture transform of a photo to the UVs of `geometry`, because not every format can store it. */
export function bakePhotoUvs(geometry: BufferGeometry, surface: Surface): void {
  const photo = getAppearance(surface.id).texture?.photo;
  const { uv } = geometry.attributes;
  if (photo && uv instanceof BufferAttribute) uv.applyMatrix3(getPhotoUvMatrix(photo));
}
