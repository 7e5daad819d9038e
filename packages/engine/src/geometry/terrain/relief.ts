import type { Interval } from '../../foundation/math/interval';
import type { Bounds, Point } from '../../foundation/math/point';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import type { SampleGrid } from './sampleGrid';

export type HeightField = (point: Point) => number;

/** The continuous height that a slope or mound adds to the ground. It is 0 outside `grid.bounds`. */
export interface Relief {
  feature: TerrainFeature;
  grid: SampleGrid;
  getHeight: HeightField;
  /** Contains every value of `getHeight`. */
  heightRange: Interval;
  /** Returns an upper limit of the absolute height within `bounds`. */
  getMaxHeight: (bounds: Bounds) => number;
}
