import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getPolygonDistance } from '../../foundation/math/polygon';
import { getDotProduct, getUnitVector, offsetPoint, roundPoint } from '../../foundation/math/vector';
import { getFeatureSurface } from '../../geometry/terrain/featureSurface';
import { getRampDestinations } from '../../geometry/terrain/rampDestinations';
import { TERRAIN_KIND_TRAITS } from '../../geometry/terrain/terrainKinds';
import { getTerrainSite } from '../../geometry/terrain/terrainSite';
import { findEntity, type EntityChanges } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import {
  MAX_TERRAIN_CORNER_COUNT,
  type TerrainFeature,
  type TerrainKind,
} from '../../model/schemas/terrainFeatureSchema';
import { rejectCommand } from '../entities/editResult';
import { addEntity, updateEntity } from '../entities/entityWriters';
import { rejectInvalidOutline } from '../entities/outlineValidation';
import { defineCommand, type CommandResult } from '../synchronization/defineCommand';

/** The gradient of an access ramp that a car climbs with ease. */
export const COMFORTABLE_GRADIENT_PERCENT = 20;

export type TerrainFeatureChanges = Omit<EntityChanges<'terrainFeatures'>, 'projectId'>;
export type TerrainFeatureInput = Pick<TerrainFeature, 'kind' | 'polygon'> & TerrainFeatureChanges;

function getDefaultDepthOrHeight(project: Project, kind: TerrainKind, polygon: Point[]): number {
  const { defaultDepthOrHeight } = TERRAIN_KIND_TRAITS[kind];
  if (kind !== 'accessRamp' && kind !== 'basement') return defaultDepthOrHeight;
  const features = kind === 'accessRamp' ? project.terrainFeatures : [];
  const nearestDestination = findMinimum(
    getRampDestinations(features, getTerrainSite(project)),
    (destination) => Math.min(...polygon.map((point) => getPolygonDistance(point, destination.polygon))),
  );
  return nearestDestination?.depth ?? defaultDepthOrHeight;
}

/** Adds a terrain feature. The depth of an access ramp or basement defaults to that of the nearest basement. */
export const addTerrainFeature = defineCommand((project: Project, input: TerrainFeatureInput) => {
  return (
    rejectInvalidOutline(input.polygon, MAX_TERRAIN_CORNER_COUNT) ??
    addEntity(project, 'terrainFeatures', {
      ...input,
      projectId: project.id,
      depthOrHeight: input.depthOrHeight ?? getDefaultDepthOrHeight(project, input.kind, input.polygon),
    })
  );
});

export const updateTerrainFeature = defineCommand(
  (project: Project, featureId: string, changes: TerrainFeatureChanges) => {
    const rejection = changes.polygon && rejectInvalidOutline(changes.polygon, MAX_TERRAIN_CORNER_COUNT);
    return rejection ?? updateEntity(project, 'terrainFeatures', featureId, changes);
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
