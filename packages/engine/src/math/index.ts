export * from './point';
export * from './scalar';
export * from './vector';
