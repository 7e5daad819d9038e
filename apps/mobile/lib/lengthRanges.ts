import {
  MAX_COORDINATE,
  MAX_SETBACK,
  MAX_KNEE_WALL_HEIGHT,
  MAX_ROOM_LEVEL,
  MAX_WALL_THICKNESS,
  MIN_FLOOR_HEIGHT,
  MIN_KNEE_WALL_HEIGHT,
  MAX_ROOF_OPENING_SIZE,
  MIN_ROOF_OPENING_SIZE,
  MIN_WALL_LENGTH,
  MIN_WALL_THICKNESS,
  SLAB_THICKNESS,
  roundCoordinate,
  type LengthRange,
} from '@atrio/engine';

const MAX_CEILING_HEIGHT = 25;

/** The range of each kind of length field. It holds every template's values and the faults that Review reports. */
export const LENGTH_RANGES = {
  coordinate: { min: -MAX_COORDINATE, max: MAX_COORDINATE, typical: [-250, 250] },
  distance: { min: 0, max: 500, typical: [0.05, 25] },
  wallLength: { min: MIN_WALL_LENGTH, max: 500, typical: [0.1, 25] },
  wallThickness: { min: MIN_WALL_THICKNESS, max: MAX_WALL_THICKNESS, typical: [0.05, 0.9] },
  wallHeight: { min: 0.05, max: 50, typical: [0.3, 7] },
  floorElevation: { min: -100, max: 500, typical: [-10, 20] },
  floorHeight: { min: MIN_FLOOR_HEIGHT, max: MAX_CEILING_HEIGHT + SLAB_THICKNESS, typical: [1.5, 8] },
  ceilingHeight: {
    min: roundCoordinate(MIN_FLOOR_HEIGHT - SLAB_THICKNESS),
    max: MAX_CEILING_HEIGHT,
    typical: [1.2, 8],
  },
  wainscotHeight: { min: 0.1, max: MAX_CEILING_HEIGHT, typical: [0.3, 2.5] },
  skirtingHeight: { min: 0.02, max: 0.5, typical: [0.04, 0.3] },
  kneeWallHeight: { min: MIN_KNEE_WALL_HEIGHT, max: MAX_KNEE_WALL_HEIGHT, typical: [0.1, 2] },
  roomLevel: { min: -MAX_ROOM_LEVEL, max: MAX_ROOM_LEVEL, typical: [-1.5, 1.5] },
  photoSize: { min: 0.01, max: 50, typical: [0.05, 4] },
  doorWidth: { min: 0.2, max: 30, typical: [0.45, 5.5] },
  windowWidth: { min: 0.1, max: 30, typical: [0.3, 5.5] },
  openingHeight: { min: 0.1, max: 20, typical: [0.3, 4] },
  doorThreshold: { min: 0, max: 20, typical: [0, 1.5] },
  windowSill: { min: 0, max: 20, typical: [0.2, 2.5] },
  stairWidth: { min: 0.5, max: 10, typical: [0.5, 4] },
  stairRiser: { min: 0.05, max: 0.5, typical: [0.1, 0.3] },
  stairTread: { min: 0.1, max: 2, typical: [0.15, 0.5] },
  rampWidth: { min: 0.5, max: 30, typical: [0.5, 8] },
  rampRise: { min: 0, max: 50, typical: [0.02, 3.5] },
  roofOverhang: { min: 0, max: 10, typical: [0.05, 1.5] },
  roofOpeningSize: { min: MIN_ROOF_OPENING_SIZE, max: MAX_ROOF_OPENING_SIZE, typical: [0.5, 6] },
  roofBaseHeight: { min: 0.1, max: 50, typical: [0.3, 7] },
  terrainHeight: { min: -100, max: 100, typical: [-9, 9] },
  slopeFall: { min: 0, max: 200, typical: [0.1, 30] },
  setback: { min: 0, max: MAX_SETBACK, typical: [0.5, 25] },
  siteLength: { min: 0.5, max: 2000, typical: [2, 190] },
  objectElevation: { min: -100, max: 200, typical: [-4, 4] },
  calibrationDistance: { min: 0.01, max: 1000, typical: [0.5, 50] },
} satisfies Record<string, LengthRange>;

const TYPICAL_RESIZE_FACTOR = 3;

/** Objects range from a rug's thickness to a stadium's stand, so a typical size is one near `currentSize`. */
export function getObjectSizeRange(currentSize: number): LengthRange {
  return {
    min: 0.001,
    max: 500,
    typical: [currentSize / TYPICAL_RESIZE_FACTOR, currentSize * TYPICAL_RESIZE_FACTOR],
  };
}
