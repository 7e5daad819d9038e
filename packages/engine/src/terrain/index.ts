export * from './terrainFeatureSchema';
