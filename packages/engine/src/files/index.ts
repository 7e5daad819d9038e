export * from './assignProjectId';
export * from './backupFiles';
export * from './fileName';
export * from './projectFile';
export * from './projectFileError';
