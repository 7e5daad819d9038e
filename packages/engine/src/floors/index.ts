export * from './floorSchema';
export * from './floorQueries';
export * from './slabRegions';
export * from './floorCommands';
