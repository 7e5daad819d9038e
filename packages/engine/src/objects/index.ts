export { findCarrier } from './carriedObjects';
export * from './ceilingHeight';
export * from './objectCommands';
export * from './objectGeometry';
export * from './objectQueries';
export * from './objectSnapping';
export { getBaseHeight, getRestingHeight, RESTING_TOLERANCE } from './objectSupport';
export * from './placedObjectSchema';
