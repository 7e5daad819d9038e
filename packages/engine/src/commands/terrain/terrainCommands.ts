import { findMinimum } from '../../foundation/math/collections';
import { getPolygonDistance } from '../../foundation/math/polygon';
import { roundCoordinate } from '../../foundation/math/scalar';
import { getDotProduct, getUnitVector, offsetPoint, roundPoint } from '../../foundation/math/vector';
import type { DirectedOutline } from '../../geometry/terrain/featureAxis';
import { getFeatureSurface } from '../../geometry/terrain/featureSurface';
import { getRampDestinations } from '../../geometry/terrain/rampDestinations';
import { createSlopeDatum, getSlopeSize } from '../../geometry/terrain/slopeGeometry';
import { TERRAIN_KIND_TRAITS } from '../../geometry/terrain/terrainKinds';
import { getTerrainSite } from '../../geometry/terrain/terrainSite';
import { findEntity, type EntityChanges } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import { MAX_TERRAIN_CORNER_COUNT, type TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { rejectCommand } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { rejectInvalidOutline } from '../entities/outlineValidation';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

/** The gradient of an access ramp that a car climbs with ease. */
export const COMFORTABLE_GRADIENT_PERCENT = 20;
const MAX_DEFAULT_GRADIENT = 0.2;

export type TerrainFeatureChanges = Omit<EntityChanges<'terrainFeatures'>, 'projectId'>;
export type TerrainFeatureInput = Pick<TerrainFeature, 'kind' | 'polygon'> & TerrainFeatureChanges;

function getDefaultDepthOrHeight(project: Project, outline: DirectedOutline): number {
  const { kind, polygon } = outline;
  const { defaultDepthOrHeight } = TERRAIN_KIND_TRAITS[kind];
  if (kind === 'slope')
    return Math.min(
      defaultDepthOrHeight,
      roundCoordinate(MAX_DEFAULT_GRADIENT * getSlopeSize(outline).length),
    );
  if (kind !== 'accessRamp' && kind !== 'basement') return defaultDepthOrHeight;
  const features = kind === 'accessRamp' ? project.terrainFeatures : [];
  const nearestDestination = findMinimum(
    getRampDestinations(features, getTerrainSite(project)),
    (destination) => Math.min(...polygon.map((point) => getPolygonDistance(point, destination.polygon))),
  );
  return nearestDestination?.depth ?? defaultDepthOrHeight;
}

function getKindDefaults(
  project: Project,
  outline: DirectedOutline,
): Pick<TerrainFeature, 'depthOrHeight' | 'datum'> {
  return {
    depthOrHeight: getDefaultDepthOrHeight(project, outline),
    ...(outline.kind === 'slope' && { datum: createSlopeDatum(project, outline.polygon) }),
  };
}

/**
 * Adds a terrain feature. The depth of an access ramp or basement defaults to that of the nearest basement. A slope
 * passes through the ground floor's level, unless its `datum` is null.
 */
export const addTerrainFeature = defineCommand((project: Project, input: TerrainFeatureInput) => {
  const rejection = rejectInvalidOutline(input.polygon, MAX_TERRAIN_CORNER_COUNT);
  if (rejection) return rejection;
  const defaults = getKindDefaults(project, input);
  return addEntity(project, 'terrainFeatures', {
    ...defaults,
    ...input,
    projectId: project.id,
    depthOrHeight: input.depthOrHeight ?? defaults.depthOrHeight,
  });
});

/** Returns the other fields that follow from `changes`. */
function getImpliedChanges(
  project: Project,
  feature: TerrainFeature,
  changes: TerrainFeatureChanges,
): TerrainFeatureChanges {
  const changedFeature = { ...feature, ...changes };
  if (changedFeature.kind !== feature.kind) {
    const { datum, depthOrHeight } = getKindDefaults(project, changedFeature);
    return [feature.kind, changedFeature.kind].includes('paving') ? { datum, depthOrHeight } : { datum };
  }
  if (!feature.datum) return {};
  const lengthRatio = getSlopeSize(changedFeature).length / getSlopeSize(feature).length;
  return { depthOrHeight: roundCoordinate(feature.depthOrHeight * lengthRatio) };
}

/** A slope with a datum keeps its gradient when its outline or direction changes. */
export const updateTerrainFeature = defineCommand(
  (project: Project, featureId: string, changes: TerrainFeatureChanges) => {
    const feature = findEntity(project, 'terrainFeatures', featureId);
    if (!feature) return rejectCommand('elementNotFound');
    const rejection = changes.polygon && rejectInvalidOutline(changes.polygon, MAX_TERRAIN_CORNER_COUNT);
    return (
      rejection ??
      updateEntity(project, 'terrainFeatures', featureId, {
        ...getImpliedChanges(project, feature, changes),
        ...changes,
      })
    );
  },
);

/** Stretches an access ramp from its low end until it has `gradientPercent`. */
export function setAccessRampGradient(
  project: Project,
  featureId: string,
  gradientPercent: number,
): CommandResult {
  const feature = findEntity(project, 'terrainFeatures', featureId);
  if (!feature) return rejectCommand('elementNotFound');
  const surface = getFeatureSurface(project, feature);
  const downhill = getUnitVector(surface.direction);
  const corners = surface.regions.flatMap((region) => region.polygon);
  const lowEndDistance = Math.max(...corners.map((corner) => getDotProduct(corner, downhill)));
  const stretchRatio = surface.gradientPercent / gradientPercent;
  const polygon = feature.polygon.map((point) => {
    const uphillDistance = Math.max(lowEndDistance - getDotProduct(point, downhill), 0);
    return roundPoint(offsetPoint(point, downhill, uphillDistance * (1 - stretchRatio)));
  });
  return updateTerrainFeature(project, featureId, { polygon });
}
