export * from './cameraPose';
export * from './orbit';
