import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createRegionFace,
  findFloorAbove,
  getCeilingFinishSolids,
  getFloorExtent,
  getRoofCuts,
  getRoomCeilings,
  reverseFace,
  subtractShapes,
  toPoint3,
  type Floor,
  type Project,
  type Solid,
  getRegionsClearOfRoof,
} from '@atrio/engine';

import { BuildCache } from '../buildCache';

/** Returns the parts of the ceilings that have no floor or light well above and no roof below. */
function createPlainCeilings(project: Project, floor: Floor): Solid[] {
  const upperFloor = findFloorAbove(project, floor.id);
  const upperExtent = upperFloor ? getFloorExtent(project, upperFloor.id) : [];
  const openRegions = [...upperExtent, ...getRoofCuts(project, floor.id).map(({ hole }) => hole)];
  return getRoomCeilings(project, floor).map(({ room, elevation }) => ({
    elementId: room.id,
    layer: 'rooms',
    faces: subtractShapes(getRegionsClearOfRoof(project, room, elevation - floor.elevation), openRegions).map(
      (region) =>
        reverseFace(
          createRegionFace(region, FIXTURE_APPEARANCES.ceiling.id, (point) => toPoint3(point, elevation)),
        ),
    ),
  }));
}

/** Returns the ceilings of a floor and their finishes. They are invisible from above. */
export function createCeilingSolids(project: Project, floor: Floor, cache = new BuildCache()): Solid[] {
  const plainCeilings = cache.getValue(`plainCeilings/${floor.id}`, cache.getStructureRevision(project), () =>
    createPlainCeilings(project, floor),
  );
  return plainCeilings.concat(getCeilingFinishSolids(project, floor.id));
}
