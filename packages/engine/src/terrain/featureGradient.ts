import { getVectorAngle } from '../math/vector';
import { normalizeDegrees, roundCoordinate } from '../math/scalar';
import type { Project } from '../project/projectSchema';
import { createFeatureAxis, getDownhillVector } from './featureAxis';
import { getRampDestinations } from './rampDestinations';
import type { TerrainFeature } from './terrainFeatureSchema';
import { getTerrainModel } from './terrainModel';
import { getTerrainSite } from './terrainSite';

export interface FeatureGradient {
  /** Downhill direction in degrees from +x. */
  direction: number;
  percent: number;
}

/** Returns the direction and steepness of a slope or access ramp, as built. */
export function getFeatureGradient(project: Project, feature: TerrainFeature): FeatureGradient {
  const destinations = getRampDestinations(project.terrainFeatures, getTerrainSite(project));
  const downhill = getDownhillVector(
    feature,
    destinations.map(({ polygon }) => polygon),
  );
  const cut = getTerrainModel(project).cuts.find(
    ({ source }) => source.type === 'feature' && source.feature.id === feature.id,
  );
  const corners = cut?.regions.flatMap((region) => region.polygon) ?? feature.polygon;
  const heights = cut ? corners.map(cut.getHeight) : [0, feature.depthOrHeight];
  return {
    direction: normalizeDegrees(roundCoordinate(getVectorAngle(downhill))),
    percent:
      (100 * (Math.max(...heights) - Math.min(...heights))) / createFeatureAxis(corners, downhill).length,
  };
}
