export * from './roomSchema';
export { detectRooms } from './detectRooms';
export * from './syncRooms';
export * from './roomCommands';
export * from './roomEdges';
export * from './roomQueries';
