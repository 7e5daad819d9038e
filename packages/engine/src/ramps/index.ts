export * from './rampCommands';
export { getRampGeometry, getRampOutline, type RampGeometry } from './rampGeometry';
export * from './rampSchema';
export * from './rampSolids';
export { getRampSections } from './rampSections';
