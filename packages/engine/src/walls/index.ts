export * from './wallSchema';
export * from './wallAxis';
export * from './wallGeometry';
export { getSpanAt, type WallSpan } from './wallSpans';
export * from './wallSolids';
