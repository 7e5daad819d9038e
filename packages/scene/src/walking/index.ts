export type { WalkLocation } from './walkLocation';
export * from './walkStart';
export * from './walkWorld';
