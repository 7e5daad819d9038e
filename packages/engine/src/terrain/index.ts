export * from './earthworks';
export * from './featureSurface';
export * from './terrainBounds';
export * from './terrainCommands';
export * from './terrainContours';
export * from './terrainFeatureSchema';
export { getTerrainHeight } from './terrainHeight';
export { getTerrainMaterialId, LAWN_MATERIAL_ID, TERRAIN_KIND_TRAITS } from './terrainKinds';
export * from './terrainSolid';
