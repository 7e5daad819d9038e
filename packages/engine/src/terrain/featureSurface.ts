import { subtractShapes } from '../math/clipping';
import { findMinimum } from '../math/collections';
import type { Point, Region } from '../math/point';
import { getLabelPosition, getRegionArea } from '../math/polygon';
import { normalizeDegrees, roundCoordinate } from '../math/scalar';
import { getVectorAngle } from '../math/vector';
import type { Project } from '../project/projectSchema';
import { memoizeByReference } from '../project/referenceCache';
import { createFeatureAxis, getDownhillVector } from './featureAxis';
import type { TerrainFeature } from './terrainFeatureSchema';
import { getTerrainModel, type TerrainModel } from './terrainModel';

/** A terrain feature as it is built. */
export interface FeatureSurface {
  /** The parts that no building or other cut replaces. */
  regions: Region[];
  /** A point well inside the largest region. */
  center: Point;
  /** Downhill direction of a slope or access ramp, in degrees from +x. */
  direction: number;
  /** Steepness of a slope or access ramp. */
  gradientPercent: number;
}

const computeFeatureSurface = memoizeByReference(
  ({ cuts }: TerrainModel, feature: TerrainFeature): FeatureSurface => {
    const cut = cuts.find(({ source }) => source.type === 'feature' && source.feature.id === feature.id);
    const regions =
      cut?.regions ??
      subtractShapes(
        [feature.polygon],
        cuts.flatMap((other) => other.regions),
      );
    const largestRegion = findMinimum(regions, (region) => -getRegionArea(region));
    const downhill = cut?.downhill ?? getDownhillVector(feature);
    const corners = cut ? regions.flatMap((region) => region.polygon) : feature.polygon;
    const heights = cut ? corners.map(cut.getHeight) : [0, feature.depthOrHeight];
    const fall = Math.max(...heights) - Math.min(...heights);
    return {
      regions,
      center: getLabelPosition(largestRegion ?? { polygon: feature.polygon, holes: [] }),
      direction: normalizeDegrees(roundCoordinate(getVectorAngle(downhill))),
      gradientPercent: (100 * fall) / createFeatureAxis(corners, downhill).length,
    };
  },
);

export function getFeatureSurface(project: Project, feature: TerrainFeature): FeatureSurface {
  return computeFeatureSurface(getTerrainModel(project), feature);
}
