export * from './exportGlb';
export type { ExportLoaders } from './exportLoaders';
export { EmptyModelError } from './exportModel';
export * from './exportObj';
export * from './exportStl';
export * from './sceneSolids';
