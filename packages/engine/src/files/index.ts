export * from './assignProjectId';
export * from './backupFiles';
export * from './fileName';
export { assignNewImageIds, type ProjectBundle, serializeProjectBundle } from './projectBundle';
export * from './projectFile';
export * from './projectFileError';
