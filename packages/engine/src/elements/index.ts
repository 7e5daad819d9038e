export * from './elementOutline';
export { getElementFloorId, getFloorElements, isElementOnFloor, resolveElement } from './elementQueries';
export * from './hitTesting';
export * from './elementCommands';
export * from './moveElementToFloor';
