export * from './rampCommands';
export { getRampGeometry, getRampOutline } from './rampGeometry';
export * from './rampSchema';
export * from './rampSolids';
export { getRampSections } from './rampSections';
