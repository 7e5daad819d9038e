export * from './blockedStairEnd';
export * from './formatStepLength';
export * from './slabVoids';
export * from './stairCommands';
export {
  getStairCenter,
  getStairGeometry,
  getStairOutline,
  MAX_COMFORTABLE_RISER,
  type StairGeometry,
} from './stairGeometry';
export { getSampleTreads, SPIRAL_COLUMN_RADIUS } from './stairLayout';
export * from './stairSchema';
export * from './stairSolids';
export type { StairTread } from './stairTread';
