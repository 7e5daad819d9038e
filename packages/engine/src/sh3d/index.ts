export type { ReportedItem, SkippedItem } from './importReport';
export { assertSh3dFileSize, parseSh3dFile, parseSh3dFileInSteps, type Sh3dImport } from './parseSh3dFile';
export { Sh3dFileError } from './sh3dFileError';
