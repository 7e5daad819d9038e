export * from './floorSchema';
