export * from './slabVoids';
export * from './stairCommands';
export {
  getStairGeometry,
  getStairOutline,
  MAX_COMFORTABLE_RISER,
  type StairGeometry,
} from './stairGeometry';
export { SPIRAL_COLUMN_RADIUS } from './stairLayout';
export * from './stairSchema';
export * from './stairSolids';
export * from './stairTread';
