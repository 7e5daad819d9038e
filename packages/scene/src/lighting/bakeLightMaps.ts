import { type CompleteStep, getSortedFloors, type Project } from '@atrio/engine';
import type { Box3 } from 'three';

import { isOutdoorObject } from '../objects/objectPlacement';
import { createFloorLightMap } from './floorLightMap';
import { getWindowLights } from './lightSources';
import { createEmptyPlanMap } from './planGrid';
import type { PlanMap } from './planMap';
import { createSiteMap } from './siteMap';

/** The baked maps that light the parts of one floor. */
export interface LightMaps {
  site: PlanMap;
  floor: PlanMap;
  lowerFloor: PlanMap;
}

/** `bounds` are those of everything but the terrain. */
export async function bakeLightMaps(
  project: Project,
  bounds: Box3,
  completeStep: CompleteStep,
): Promise<{ terrainMaps: LightMaps; mapsByFloorId: Map<string | null, LightMaps> }> {
  const windowLights = getWindowLights(project);
  const outdoorObjects = project.objects.filter((object) => isOutdoorObject(project, object));
  const site = createSiteMap(project, { bounds, outdoorObjects, windowLights });
  const emptyMap = createEmptyPlanMap();
  const mapsByFloorId = new Map<string | null, LightMaps>();
  let lowerFloor = emptyMap;
  for (const floor of getSortedFloors(project)) {
    await completeStep(mapsByFloorId.size / project.floors.length);
    const floorMap = createFloorLightMap(project, floor, windowLights);
    mapsByFloorId.set(floor.id, { site, floor: floorMap, lowerFloor });
    lowerFloor = floorMap;
  }
  return { terrainMaps: { site, floor: emptyMap, lowerFloor: emptyMap }, mapsByFloorId };
}
