export * from './wallSchema';
