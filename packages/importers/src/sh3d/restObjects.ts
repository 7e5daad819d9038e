import { findCatalogItem } from '@atrio/catalog';
import { flatMapInSteps, getRestingHeight, type PlacedObject, type Project, type Task } from '@atrio/engine';

/** The top of a catalog model differs from that of the original piece by up to this many meters. */
const MAX_RESTING_GAP = 0.03;

/** Returns the objects of `project` with each small item exactly on the top that it is near, which then carries it. */
export function restObjects(project: Project): Task<PlacedObject[]> {
  return flatMapInSteps(project.objects, (object) => {
    if (findCatalogItem(object.catalogId)?.mounting.type !== 'surface') return [object];
    const z = getRestingHeight(project, object);
    return [Math.abs(z - object.z) < MAX_RESTING_GAP ? { ...object, z } : object];
  });
}
