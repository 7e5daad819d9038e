export { getEntranceHeading } from './entrances';
export type { WalkLocation } from './walkLocation';
export * from './walkStart';
export * from './walkWorld';
