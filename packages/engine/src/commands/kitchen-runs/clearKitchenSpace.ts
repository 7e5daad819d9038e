import { findCatalogItem } from '@atrio/catalog';

import { WALL_UNIT_HEIGHTS } from '../../geometry/kitchen-runs/kitchenLayout';
import { getCarriedPoses } from '../../geometry/object-placement/carriedObjects';
import { findFreePlacement } from '../../geometry/object-placement/findPlacement';
import { getKitchenVolumes } from '../../geometry/object-placement/placementObstacles';
import { getMountingType, getObjectSize } from '../../geometry/objects/objectGeometry';
import { getObjectVolume, overlapsAny } from '../../geometry/objects/volume';
import { getFloorEntities } from '../../model/queries/entities';
import { removeEntities } from '../../model/relations/removeEntities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, chainCommands, type Edit, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';

/** Returns true for a cabinet, cooker or hood that a run replaces. A run has no tall units, so a fridge is none. */
function isReplacedByRun(object: PlacedObject): boolean {
  const category = findCatalogItem(object.catalogId)?.category;
  const isKitchenItem =
    category === 'kitchen' ||
    (category === 'appliances' && getObjectSize(object).height < WALL_UNIT_HEIGHTS.start);
  return isKitchenItem && !object.isCustomized && getMountingType(object.catalogId) !== 'surface';
}

/** Removes the unchanged kitchen units that the runs of a floor overlap, and moves other objects out of their way. */
export function clearKitchenSpace(project: Project, floorId: string): EditResult {
  const objects = getFloorEntities(project.objects, floorId).filter((object) =>
    overlapsAny(getObjectVolume(object), getKitchenVolumes(project, object)),
  );
  const remainder = removeEntities(project, objects.filter(isReplacedByRun));
  const moves = objects
    .filter((object) => !isReplacedByRun(object))
    .map((object): Edit => (next) => {
      const pose = findFreePlacement(next, object) ?? object;
      return updateEntities(
        next,
        'objects',
        new Map([[object.id, pose], ...getCarriedPoses(next, object, pose)]),
      );
    });
  return chainCommands(acceptEdit(remainder), ...moves);
}
