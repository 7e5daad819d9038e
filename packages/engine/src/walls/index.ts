export * from './wallSchema';
export * from './wallAxis';
