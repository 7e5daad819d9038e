export * from './floorSchema';
export * from './floorQueries';
