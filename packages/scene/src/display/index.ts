export { DEFAULT_DISPLAY_OPTIONS, type DisplayOptions, type Section } from './displayOptions';
export * from './surfacePicking';
