import { getAppearance, type ModelMaterialName } from '@atrio/catalog';
import { LAWN_MATERIAL_ID } from '@atrio/engine';
import type { Texture } from 'three';

import type { AssetCache } from '../assets/assetCache';
import type { Surface } from '../meshes/meshPart';
import type { SurfaceFeature } from './surfaceShader';

interface SurfaceFinish {
  roughness: number;
  metalness: number;
  opacity: number;
  features: SurfaceFeature[];
}

export interface SurfaceStyle extends SurfaceFinish {
  /** sRGB hex color that multiplies the texture or the vertex colors. */
  color: string;
  colorMap: Texture | null;
  normalMap: Texture | null;
}

const WHITE = '#FFFFFF';
const MATTE: SurfaceFinish = { roughness: 0.9, metalness: 0, opacity: 1, features: [] };

export const MODEL_FINISHES: Record<ModelMaterialName, SurfaceFinish> = {
  primary: { ...MATTE, roughness: 0.75 },
  matte: MATTE,
  gloss: { ...MATTE, roughness: 0.22, metalness: 0.2 },
  glass: { ...MATTE, roughness: 0.08, opacity: 0.45, features: ['SURFACE_GLASS'] },
  water: { ...MATTE, roughness: 0.05, opacity: 0.8, features: ['SURFACE_WATER'] },
  emissive: MATTE,
  evergreen: { ...MATTE, features: ['SURFACE_FOLIAGE'] },
  deciduous: { ...MATTE, features: ['SURFACE_FOLIAGE'] },
};

export async function loadSurfaceStyle(surface: Surface, assets: AssetCache): Promise<SurfaceStyle> {
  if (surface.type === 'model') {
    return { ...MODEL_FINISHES[surface.id], color: WHITE, colorMap: null, normalMap: null };
  }
  const { id, color, roughness, metalness, opacity, texture } = getAppearance(surface.id);
  const [colorMap, normalMap] = await Promise.all([
    texture ? assets.getTexture(id, 'color') : null,
    texture?.hasNormalMap ? assets.getTexture(id, 'normal') : null,
  ]);
  const features: SurfaceFeature[] = [];
  if (id === LAWN_MATERIAL_ID) features.push('SURFACE_GRASS');
  if (opacity < 1) features.push('SURFACE_GLASS');
  return { color: colorMap ? WHITE : color, colorMap, normalMap, roughness, metalness, opacity, features };
}
