import { getBounds } from '../../foundation/math/bounds';
import type { Bounds } from '../../foundation/math/point';
import type { RoofShape } from '../../model/schemas/roofSchema';
import { computeRoofCoverage, type RoofCoverage, type RoofObstacles } from './roofCoverage';
import { computeRoofPlanes, type RoofPlane } from './roofPlanes';

/** The planes of one roof before other roofs hide any part of them. */
export interface RoofSurface {
  coverage: RoofCoverage;
  planes: RoofPlane[];
  bounds: Bounds;
}

export function computeRoofSurface(roof: RoofShape, obstacles: RoofObstacles): RoofSurface {
  const coverage = computeRoofCoverage(roof, obstacles);
  return {
    coverage,
    planes: computeRoofPlanes(roof, coverage),
    bounds: getBounds(coverage.regions.flatMap((region) => region.polygon)),
  };
}
