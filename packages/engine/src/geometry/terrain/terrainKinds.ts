import type { TerrainFeature, TerrainKind } from '../../model/schemas/terrainFeatureSchema';

export const LAWN_MATERIAL_ID = 'grass';
export const SOIL_MATERIAL_ID = 'soil';
export const CONCRETE_MATERIAL_ID = 'concrete';

interface TerrainKindTraits {
  /** A cut replaces the lawn with its own surface. Any other kind blends into the lawn and has a height. */
  isCut: boolean;
  hasDirection: boolean;
  defaultDepthOrHeight: number;
  defaultMaterialId: string;
}

export const TERRAIN_KIND_TRAITS: Record<TerrainKind, TerrainKindTraits> = {
  slope: { isCut: false, hasDirection: true, defaultDepthOrHeight: 2, defaultMaterialId: LAWN_MATERIAL_ID },
  paving: { isCut: true, hasDirection: false, defaultDepthOrHeight: 0, defaultMaterialId: 'pavers' },
  mound: {
    isCut: false,
    hasDirection: false,
    defaultDepthOrHeight: 1.5,
    defaultMaterialId: LAWN_MATERIAL_ID,
  },
  excavation: {
    isCut: true,
    hasDirection: false,
    defaultDepthOrHeight: 1,
    defaultMaterialId: SOIL_MATERIAL_ID,
  },
  basement: {
    isCut: true,
    hasDirection: false,
    defaultDepthOrHeight: 2.7,
    defaultMaterialId: CONCRETE_MATERIAL_ID,
  },
  accessRamp: { isCut: true, hasDirection: true, defaultDepthOrHeight: 2.7, defaultMaterialId: 'pavers' },
};

export function getTerrainMaterialId({ kind, materialId }: TerrainFeature): string {
  return materialId ?? TERRAIN_KIND_TRAITS[kind].defaultMaterialId;
}
