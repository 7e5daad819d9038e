export * from './elevatorCommands';
export { getElevatorGeometry, getElevatorOutline } from './elevatorGeometry';
export * from './elevatorSchema';
export * from './elevatorSolids';
