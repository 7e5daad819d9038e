export type { DisplayOptions, Section } from './displayOptions';
export * from './surfacePicking';
