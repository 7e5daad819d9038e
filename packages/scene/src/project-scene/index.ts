export * from './buildProjectScene';
export * from './projectScene';
