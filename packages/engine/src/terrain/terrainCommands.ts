import { findMinimum } from '../math/collections';
import type { Point } from '../math/point';
import { getPolygonDistance } from '../math/polygon';
import { syncObjects } from '../objects/syncObjects';
import type { CommandResult } from '../project/commandResult';
import type { EntityChanges } from '../project/entities';
import { addEntity, updateEntity } from '../project/entityCommands';
import { rejectInvalidOutline } from '../project/outlineValidation';
import type { Project } from '../project/projectSchema';
import { getRampDestinations } from './rampDestinations';
import { MAX_TERRAIN_CORNER_COUNT, type TerrainFeature, type TerrainKind } from './terrainFeatureSchema';
import { TERRAIN_KIND_TRAITS } from './terrainKinds';
import { getTerrainSite } from './terrainSite';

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
export function addTerrainFeature(project: Project, input: TerrainFeatureInput): CommandResult {
  return (
    rejectInvalidOutline(input.polygon, MAX_TERRAIN_CORNER_COUNT) ??
    syncObjects(
      project,
      addEntity(project, 'terrainFeatures', {
        ...input,
        projectId: project.id,
        depthOrHeight: input.depthOrHeight ?? getDefaultDepthOrHeight(project, input.kind, input.polygon),
      }),
    )
  );
}

export function updateTerrainFeature(
  project: Project,
  featureId: string,
  changes: TerrainFeatureChanges,
): CommandResult {
  const rejection = changes.polygon && rejectInvalidOutline(changes.polygon, MAX_TERRAIN_CORNER_COUNT);
  return rejection ?? syncObjects(project, updateEntity(project, 'terrainFeatures', featureId, changes));
}
