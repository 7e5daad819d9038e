export type { DisplayOptions, Section } from './displayOptions';
export * from '../project-scene/surfacePicking';
