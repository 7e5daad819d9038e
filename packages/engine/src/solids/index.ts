export * from './faces';
export * from './primitives';
export * from './solid';
