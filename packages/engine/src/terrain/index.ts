export * from './terrainFeatureSchema';
export * from './terrainHeight';
export * from './terrainSolid';
