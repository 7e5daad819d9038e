import {
  expandBounds,
  getBoundsCorners,
  isPointInBounds,
  doBoundsIntersect,
} from '../../foundation/math/bounds';
import { applyOffsets, subtractShapes } from '../../foundation/math/clipping';
import type { Bounds, Point, Region } from '../../foundation/math/point';
import { getRegionDistance } from '../../foundation/math/polygon';
import { createGroundMesh, SAMPLE_CLEARANCE_RATIO, type GroundMesh } from './groundMesh';
import type { HeightField } from './relief';
import { getGridPoints, type SampleGrid } from './sampleGrid';
import type { TerrainCut } from './terrainCuts';

/** Cuts that are less than twice this far apart merge, so that no blade of earth stands between them. */
const CUT_MERGE_DISTANCE = 0.005;
/** The lawn overlaps each cut by this much, which separates the rings of cuts that touch at a point. */
const LAWN_OVERLAP = 0.001;

function getLawnRegions(bounds: Bounds, cuts: TerrainCut[]): Region[] {
  const mergedCuts = applyOffsets(
    cuts.flatMap((cut) => cut.regions),
    [CUT_MERGE_DISTANCE, -CUT_MERGE_DISTANCE - LAWN_OVERLAP],
  );
  return subtractShapes([getBoundsCorners(bounds)], mergedCuts);
}

function getLawnPoints(grid: SampleGrid, siteBounds: Bounds, cuts: TerrainCut[]): Point[] {
  const clearance = grid.step * SAMPLE_CLEARANCE_RATIO;
  const interiorBounds = expandBounds(siteBounds, -1);
  const nearbyCuts = cuts
    .filter((cut) => doBoundsIntersect(cut.bounds, expandBounds(grid.bounds, 2 * grid.step)))
    .map(({ bounds, regions }) => ({ bounds: expandBounds(bounds, clearance), regions }));
  return getGridPoints(grid).filter(
    (point) =>
      isPointInBounds(point, interiorBounds) &&
      !nearbyCuts.some(
        ({ bounds, regions }) =>
          isPointInBounds(point, bounds) &&
          regions.some((region) => getRegionDistance(point, region) < clearance),
      ),
  );
}

/** Returns the triangulated ground outside all cuts. */
export function createLawnMesh(
  bounds: Bounds,
  grids: SampleGrid[],
  cuts: TerrainCut[],
  getHeight: HeightField,
): GroundMesh {
  return createGroundMesh(getLawnRegions(bounds, cuts), grids, getHeight, (grid) =>
    getLawnPoints(grid, bounds, cuts),
  );
}
