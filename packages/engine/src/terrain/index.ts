export * from './earthworks';
export * from './featureSurface';
export * from './terrainCommands';
export * from './terrainContours';
export * from './terrainFeatureSchema';
export * from './terrainHeight';
export { getTerrainMaterialId, TERRAIN_KIND_TRAITS } from './terrainKinds';
export * from './terrainSolid';
