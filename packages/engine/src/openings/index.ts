export { isGlazedDoor } from './glazedDoor';
export * from './openingSchema';
export * from './openingQueries';
export * from './openingCommands';
export * from './openingPlacement';
