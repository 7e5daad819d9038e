export * from './elementOutline';
export { getElementFloorId, getFloorElements, resolveElement } from './elementQueries';
export * from './hitTesting';
export * from './elementCommands';
