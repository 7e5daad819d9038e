import { memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point, Region } from '../../foundation/math/point';
import { findLargestRegion, getLabelPosition } from '../../foundation/math/polygon';
import { normalizeDegrees, roundCoordinate } from '../../foundation/math/scalar';
import { getVectorAngle } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { createFeatureAxis, getDownhillVector } from './featureAxis';
import { getFreeArea } from './terrainCuts';
import { getTerrainModel, type TerrainModel } from './terrainModel';

/** A terrain feature as it is built. */
interface FeatureSurface {
  /** The parts that no building or other cut replaces. */
  regions: Region[];
  /** Set for an excavation or basement, whose bottom is level. */
  elevation?: number;
  /** Downhill direction of a slope or access ramp, in degrees from +x. */
  direction: number;
  /** Steepness of a slope or access ramp. */
  gradientPercent: number;
}

const computeFeatureSurface = memoizeByReference(
  ({ cuts }: TerrainModel, feature: TerrainFeature): FeatureSurface => {
    const cut = cuts.find(({ source }) => source.type === 'feature' && source.feature.id === feature.id);
    const { regions } = cut ?? getFreeArea(feature.polygon, cuts);
    const downhill = cut?.downhill ?? getDownhillVector(feature);
    const corners = cut ? regions.flatMap((region) => region.polygon) : feature.polygon;
    const heights = cut ? corners.map(cut.getHeight) : [0, feature.depthOrHeight];
    const fall = Math.max(...heights) - Math.min(...heights);
    return {
      regions,
      elevation: cut && !cut.downhill && !cut.mesh ? heights[0] : undefined,
      direction: normalizeDegrees(roundCoordinate(getVectorAngle(downhill))),
      gradientPercent: (100 * fall) / createFeatureAxis(corners, downhill).length,
    };
  },
);

export function getFeatureSurface(project: Project, feature: TerrainFeature): FeatureSurface {
  return computeFeatureSurface(getTerrainModel(project), feature);
}

const computeFeatureCenter = memoizeByReference((regions: Region[], polygon: Point[]) =>
  getLabelPosition(findLargestRegion(regions) ?? { polygon, holes: [] }),
);

/** Returns a point well inside the largest region of the surface of `feature`. */
export function getFeatureCenter(project: Project, feature: TerrainFeature): Point {
  return computeFeatureCenter(getFeatureSurface(project, feature).regions, feature.polygon);
}
