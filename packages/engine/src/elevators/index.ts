export * from './elevatorCommands';
export { type ElevatorGeometry, getElevatorGeometry, getElevatorOutline } from './elevatorGeometry';
export * from './elevatorSchema';
export * from './elevatorSolids';
