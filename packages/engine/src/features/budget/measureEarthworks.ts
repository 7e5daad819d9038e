import { getEarthworks, type Earthwork } from '../../geometry/terrain/earthworks';
import { getFeatureSurface } from '../../geometry/terrain/featureSurface';
import { getPavingSlope } from '../../geometry/terrain/pavingSlope';
import {
  getTerrainMaterialId,
  SOIL_MATERIAL_ID,
  TERRAIN_KIND_TRAITS,
} from '../../geometry/terrain/terrainKinds';
import { getGroundFloor, hasGround } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type { TerrainFeature } from '../../model/schemas/terrainFeatureSchema';
import { getConstructionItem, getMaterialItem } from './budgetItems';
import { createRegionTerms, createTerms, type Measurement } from './measurement';

function measureVolumes(
  { featureId, floorId, cutVolume, fillVolume }: Earthwork,
  groundFloorId: string,
): Measurement[] {
  const source: Omit<Measurement, 'item' | 'terms'> = {
    groupId: 'earthworks',
    element: featureId ? { kind: 'terrainFeature', id: featureId } : null,
    floorId: floorId ?? groundFloorId,
  };
  return [
    { ...source, item: getConstructionItem('earthwork-cut'), terms: createTerms(cutVolume) },
    { ...source, item: getConstructionItem('earthwork-fill'), terms: createTerms(fillVolume) },
  ];
}

function isPaved(feature: TerrainFeature): boolean {
  return TERRAIN_KIND_TRAITS[feature.kind].isCut && getTerrainMaterialId(feature) !== SOIL_MATERIAL_ID;
}

/** Omits the parts of `feature` that a building, a pool or another cut replaces. */
function measurePaving(project: Project, feature: TerrainFeature, floorId: string): Measurement {
  const pitch = feature.kind === 'paving' ? getPavingSlope(project, feature).pitch : 0;
  const terms = getFeatureSurface(project, feature).regions.flatMap(createRegionTerms);
  return {
    groupId: 'earthworks',
    item: getMaterialItem(project, getTerrainMaterialId(feature)),
    element: { kind: 'terrainFeature', id: feature.id },
    floorId,
    terms: pitch > 0 ? terms.map((term) => ({ ...term, pitch })) : terms,
  };
}

/** Measures moved earth and paving. All of it belongs to the ground floor, except the pit of a basement floor. */
export function measureEarthworks(project: Project): Measurement[] {
  if (!hasGround(project)) return [];
  const groundFloorId = getGroundFloor(project).id;
  return [
    ...getEarthworks(project).flatMap((earthwork) => measureVolumes(earthwork, groundFloorId)),
    ...project.terrainFeatures
      .filter(isPaved)
      .map((feature) => measurePaving(project, feature, groundFloorId)),
  ];
}
