export * from './wallSchema';
export * from './wallAxis';
export * from './wallGeometry';
export { getSpanAt, type WallSpan } from './wallSpans';
export * from './wallSolids';
export * from './wallCommands';
export * from './wallFinishCommands';
export { moveCorner, moveWall, previewCornerMove, previewWallMove, setWallLength } from './wallMoveCommands';
export { findWallAt } from './wallQueries';
