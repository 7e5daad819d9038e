import { getPolygonCentroid } from '../../foundation/math/polygon';
import { roundCoordinate } from '../../foundation/math/scalar';
import {
  getDotProduct,
  getLeftNormal,
  offsetPoint,
  roundPoint,
  subtractVectors,
} from '../../foundation/math/vector';
import { getDownhillVector } from '../../geometry/terrain/featureAxis';
import { getFeatureSurface } from '../../geometry/terrain/featureSurface';
import { createSlopeDatum, getSlopeSize, type SlopeSize } from '../../geometry/terrain/slopeGeometry';
import { findEntity } from '../../model/queries/entities';
import { MAX_HEIGHT } from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import { rejectCommand } from '../entities/editResult';
import type { CommandResult } from '../synchronization/defineCommand';
import { updateTerrainFeature } from './terrainCommands';

const MAX_GRADIENT_PERCENT = 300;

export function setSlopeGradient(project: Project, slopeId: string, gradientPercent: number): CommandResult {
  const slope = findEntity(project, 'terrainFeatures', slopeId);
  if (!slope) return rejectCommand('elementNotFound');
  const { length } = getSlopeSize(slope);
  const max = Math.min(MAX_GRADIENT_PERCENT, Math.floor((100 * MAX_HEIGHT) / length));
  if (!(gradientPercent >= 0 && gradientPercent <= max))
    return rejectCommand('valueOutOfRange', { field: 'gradientPercent', min: 0, max });
  const sign = slope.depthOrHeight < 0 ? -1 : 1;
  return updateTerrainFeature(project, slopeId, {
    depthOrHeight: roundCoordinate((sign * length * gradientPercent) / 100),
  });
}

/** Stretches a slope around its center. It keeps its direction and its gradient. */
export function resizeSlope(project: Project, slopeId: string, changes: Partial<SlopeSize>): CommandResult {
  const slope = findEntity(project, 'terrainFeatures', slopeId);
  if (!slope) return rejectCommand('elementNotFound');
  const size = getSlopeSize(slope);
  const { length, width } = { ...size, ...changes };
  if (!(length > 0 && width > 0)) return rejectCommand('outlineTooSmall');
  const center = getPolygonCentroid(slope.polygon);
  const downhill = getDownhillVector(slope);
  const across = getLeftNormal(downhill);
  const polygon = slope.polygon.map((point) => {
    const offset = subtractVectors(point, center);
    const axisPoint = offsetPoint(center, downhill, (getDotProduct(offset, downhill) * length) / size.length);
    return roundPoint(offsetPoint(axisPoint, across, (getDotProduct(offset, across) * width) / size.width));
  });
  return updateTerrainFeature(project, slopeId, {
    polygon,
    direction: getFeatureSurface(project, slope).direction,
    depthOrHeight: roundCoordinate((slope.depthOrHeight * length) / size.length),
  });
}

/** Raises or lowers a slope until it is `height` above the ground floor at the building. */
export function setSlopeHeightAtBuilding(project: Project, slopeId: string, height: number): CommandResult {
  const slope = findEntity(project, 'terrainFeatures', slopeId);
  if (!slope) return rejectCommand('elementNotFound');
  const { position, elevation } = createSlopeDatum(project, slope.polygon);
  return updateTerrainFeature(project, slopeId, {
    datum: { position, elevation: roundCoordinate(elevation + height) },
    depthOrHeight: Math.abs(slope.depthOrHeight),
  });
}
