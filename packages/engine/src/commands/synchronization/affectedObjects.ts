import { findCatalogItem } from '@atrio/catalog';

import { getBaseHeightField } from '../../geometry/object-placement/baseHeight';
import { getWorktopObjects } from '../../geometry/object-placement/carriedObjects';
import { findObjectsOver } from '../../geometry/object-placement/objectSupport';
import { getMountingType } from '../../geometry/objects/objectGeometry';
import { hasLeveledRooms } from '../../geometry/rooms/roomLevels';
import { getAffectedFloors } from '../../model/queries/affectedFloors';
import { getFloorEntities, type CollectionName } from '../../model/queries/entities';
import { getGroundFloor } from '../../model/queries/floorQueries';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';

/** A deck, a table on it and a lamp on the table are three levels of a stack. */
export const MAX_STACK_LEVEL_COUNT = 5;
const SITE_COLLECTION_NAMES: CollectionName[] = ['floors', 'walls', 'rooms', 'terrainFeatures'];

function isHanging({ catalogId }: PlacedObject): boolean {
  const mountingType = getMountingType(catalogId);
  return mountingType === 'wall' || mountingType === 'ceiling';
}

function isLevelSite(project: Project): boolean {
  return (
    project.terrainFeatures.length === 0 &&
    getGroundFloor(project).elevation === 0 &&
    !hasLeveledRooms(project)
  );
}

/** Returns the previous and the new version of each object that the edit added, removed or changed. */
function getEditedObjects(previousProject: Project, project: Project): PlacedObject[] {
  const shiftedObjects = project.objects.filter((object, index) => object !== previousProject.objects[index]);
  const replacedObjects = new Set(
    previousProject.objects.filter((object, index) => object !== project.objects[index]),
  );
  const newObjects = shiftedObjects.filter((object) => !replacedObjects.has(object));
  shiftedObjects.forEach((object) => replacedObjects.delete(object));
  return [...replacedObjects, ...newObjects];
}

/** Returns the objects under which the edit raised or lowered the slab or terrain. */
function findRegradedObjects(previousProject: Project, project: Project): PlacedObject[] {
  if (isLevelSite(previousProject) && isLevelSite(project)) return [];
  const getPreviousHeight = getBaseHeightField(previousProject);
  const getHeight = getBaseHeightField(project);
  return project.objects.filter((object) => getPreviousHeight(object) !== getHeight(object));
}

/** Returns `baseObjects` and the `objects` that can be part of a stack on them. */
function findStackedObjects(objects: PlacedObject[], baseObjects: PlacedObject[]): Set<PlacedObject> {
  const stack = new Set(baseObjects);
  let level = baseObjects;
  for (let index = 0; index < MAX_STACK_LEVEL_COUNT && level.length > 0; index++) {
    const floorIds = new Set(level.map(({ floorId }) => floorId));
    level = findObjectsOver(objects, level).filter(
      (object) => floorIds.has(object.floorId) && !stack.has(object),
    );
    level.forEach((object) => stack.add(object));
  }
  return stack;
}

/** Returns the objects of `project` without those whose height the edit to `previousProject` cannot have changed. */
export function getAffectedObjects(previousProject: Project, project: Project): PlacedObject[] {
  const editedObjects = getEditedObjects(previousProject, project);
  const hasSiteChanged =
    SITE_COLLECTION_NAMES.some((name) => project[name] !== previousProject[name]) ||
    editedObjects.some(({ catalogId }) => findCatalogItem(catalogId)?.groundCut);
  const regradedObjects = hasSiteChanged ? findRegradedObjects(previousProject, project) : [];
  const worktopObjects = [previousProject, project].flatMap((version) =>
    version.kitchenRuns.flatMap((run) => getWorktopObjects(version, run)),
  );
  const affectedObjects = findStackedObjects(project.objects, [
    ...editedObjects,
    ...regradedObjects,
    ...worktopObjects,
  ]);
  const affectedFloors = getAffectedFloors(previousProject, project);
  affectedFloors
    .flatMap(({ id }) => getFloorEntities(project.objects, id).filter(isHanging))
    .forEach((object) => affectedObjects.add(object));
  return project.objects.filter(
    (object) =>
      affectedObjects.has(object) ||
      (affectedFloors.length > 0 && getMountingType(object.catalogId) === 'roof'),
  );
}
