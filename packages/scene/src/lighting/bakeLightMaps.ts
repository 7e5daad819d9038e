import { type CompleteStep, getSortedFloors, type Project } from '@atrio/engine';
import type { Box3, Uniform } from 'three';

import type { BuildCache } from '../buildCache';
import { isOutdoorObject } from '../objects/objectPlacement';
import { createFloorLightMap } from './floorLightMap';
import { getWindowLights } from './lightSources';
import { createEmptyPlanMap } from './planGrid';
import { getPlanMapUniforms, type PlanMap } from './planMap';
import { createSiteMap } from './siteMap';

/** The baked maps that light the parts of one floor. */
export interface LightMaps {
  site: PlanMap;
  floor: PlanMap;
  lowerFloor: PlanMap;
}

export function getLightMapUniforms({ site, floor, lowerFloor }: LightMaps): Record<string, Uniform> {
  return {
    ...getPlanMapUniforms('site', site),
    ...getPlanMapUniforms('floor', floor),
    ...getPlanMapUniforms('lowerFloor', lowerFloor),
  };
}

/** Resolves to the maps by floor id, with those of the terrain at `null`. `bounds` are those of everything but the terrain. */
export async function bakeLightMaps(
  project: Project,
  bounds: Box3,
  completeStep: CompleteStep,
  cache: BuildCache,
): Promise<Map<string | null, LightMaps>> {
  const windowLights = cache.getValue('windowLights', cache.getBuildingRevision(project), () =>
    getWindowLights(project),
  );
  const outdoorObjects = project.objects.filter((object) => isOutdoorObject(project, object));
  const site = createSiteMap(project, { bounds, outdoorObjects, windowLights }, cache);
  const emptyMap = createEmptyPlanMap();
  const mapsByFloorId = new Map<string | null, LightMaps>();
  let lowerFloor = emptyMap;
  for (const floor of getSortedFloors(project)) {
    await completeStep(mapsByFloorId.size / project.floors.length);
    const floorMap = createFloorLightMap(project, floor, windowLights, cache);
    mapsByFloorId.set(floor.id, { site, floor: floorMap, lowerFloor });
    lowerFloor = floorMap;
  }
  return mapsByFloorId.set(null, { site, floor: emptyMap, lowerFloor: emptyMap });
}
