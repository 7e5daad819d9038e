import { getRegionArea } from '../../foundation/math/polygon';
import { visitQuadraturePoints } from '../../foundation/math/quadrature';
import { roundToStep, sumBy, toDegrees, TOLERANCE, toRadians } from '../../foundation/math/scalar';
import { getLeftNormal, offsetPoint } from '../../foundation/math/vector';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { getOutlineAxis } from './featureAxis';
import { getFeatureSurface } from './featureSurface';
import { getTerrainModel } from './terrainModel';

interface PavingSlope {
  /** The degrees at which one plane would have the same `area`. */
  pitch: number;
  /** Measured along the ground, in m². */
  area: number;
  maxGradientPercent: number;
}

const SAMPLE_COUNT = 211;
const PITCH_STEP = 0.1;

export function getPavingSlope(project: Project, paving: TerrainFeature): PavingSlope {
  const { getGroundHeight } = getTerrainModel(project);
  const { regions } = getFeatureSurface(project, paving);
  const planArea = sumBy(regions, getRegionArea);
  const axis = getOutlineAxis(paving.polygon);
  const grid = { axis, maxSpacing: Math.sqrt(planArea / SAMPLE_COUNT), refinementLevel: 0 };
  let areaRatio = 1;
  let maxGradient = 0;
  visitQuadraturePoints(regions, grid, (point, area) => {
    const height = getGroundHeight(point);
    const rises = [axis, getLeftNormal(axis)].map(
      (direction) => getGroundHeight(offsetPoint(point, direction, TOLERANCE)) - height,
    );
    const gradient = Math.hypot(...rises) / TOLERANCE;
    areaRatio += ((Math.hypot(1, gradient) - 1) * area) / planArea;
    maxGradient = Math.max(maxGradient, gradient);
  });
  const pitch = roundToStep(toDegrees(Math.acos(1 / areaRatio)), PITCH_STEP);
  return { pitch, area: planArea / Math.cos(toRadians(pitch)), maxGradientPercent: 100 * maxGradient };
}
