import { findCatalogItem } from '@atrio/catalog';

import { getGroundFloor } from '../floors/floorQueries';
import { getBounds, isPointInBounds } from '../math/bounds';
import { clampValue, roundCoordinate, TOLERANCE } from '../math/scalar';
import type { CommandResult } from '../project/commandResult';
import { type CollectionName, findEntity } from '../project/entities';
import { MAX_COORDINATE } from '../project/limits';
import type { Project } from '../project/projectSchema';
import { getMountingType, getObjectOutline } from './objectGeometry';
import { getBaseHeight, getRestingHeight, RESTING_TOLERANCE } from './objectSupport';
import type { PlacedObject } from './placedObjectSchema';

/** Computes the `z` that an object has in `project`. */
type HeightRule = (project: Project, object: PlacedObject) => number;

/** Each pass updates one level of a stack, such as a deck, a table on it and a lamp on the table. */
const MAX_PASS_COUNT = 5;

export function getHeightRule(previousProject: Project, { id, z }: PlacedObject): HeightRule {
  const previousObject = findEntity(previousProject, 'objects', id);
  if (previousObject?.z !== z) return () => z;
  if (Math.abs(z - getRestingHeight(previousProject, previousObject)) < RESTING_TOLERANCE)
    return getRestingHeight;
  const heightAboveBase = z - getBaseHeight(previousProject, previousObject);
  return (project, object) => roundCoordinate(getBaseHeight(project, object) + heightAboveBase);
}

function isHanging({ catalogId }: PlacedObject): boolean {
  const mountingType = getMountingType(catalogId);
  return mountingType === 'wall' || mountingType === 'ceiling';
}

function isLevelSite(project: Project): boolean {
  return project.terrainFeatures.length === 0 && getGroundFloor(project).elevation === 0;
}

/** Returns the previous and the new version of each object that the edit added, removed or changed. */
function getEditedObjects(previousProject: Project, project: Project): PlacedObject[] {
  if (previousProject.objects === project.objects) return [];
  const previousObjects = new Set(previousProject.objects);
  const objects = new Set(project.objects);
  return [
    ...previousProject.objects.filter((object) => !objects.has(object)),
    ...project.objects.filter((object) => !previousObjects.has(object)),
  ];
}

/** Returns the `objects` whose centers are within the bounds of `baseObjects` or of a stack on them. */
function findStackedObjects(objects: PlacedObject[], baseObjects: PlacedObject[]): Set<PlacedObject> {
  const stack = new Set(baseObjects);
  for (let level = 0, previousSize = 0; level < MAX_PASS_COUNT && stack.size > previousSize; level++) {
    previousSize = stack.size;
    const bounds = getBounds([...stack].flatMap(getObjectOutline));
    for (const object of objects) {
      if (isPointInBounds([object.x, object.y], bounds)) stack.add(object);
    }
  }
  return stack;
}

/** Omits the objects whose height the edit cannot have changed. */
function getAffectedObjects(previousProject: Project, project: Project): PlacedObject[] {
  const hasChanged = (name: CollectionName): boolean => project[name] !== previousProject[name];
  const editedObjects = getEditedObjects(previousProject, project);
  const hasBuildingChanged = hasChanged('walls') || hasChanged('floors') || hasChanged('rooms');
  const hasSiteChanged =
    hasBuildingChanged ||
    hasChanged('terrainFeatures') ||
    editedObjects.some(({ catalogId }) => findCatalogItem(catalogId)?.groundCut);
  const regradedObjects =
    hasSiteChanged && !(isLevelSite(previousProject) && isLevelSite(project))
      ? project.objects.filter(
          (object) => getBaseHeight(previousProject, object) !== getBaseHeight(project, object),
        )
      : [];
  const stackedObjects = findStackedObjects(project.objects, [...editedObjects, ...regradedObjects]);
  return project.objects.filter(
    (object) => stackedObjects.has(object) || (hasBuildingChanged && isHanging(object)),
  );
}

function applyHeightRules(project: Project, rulesById: Map<string, HeightRule>): Project {
  const objects = project.objects.map((object) => {
    const z = rulesById.get(object.id)?.(project, object) ?? object.z;
    return Math.abs(z - object.z) < TOLERANCE
      ? object
      : { ...object, z: clampValue(z, -MAX_COORDINATE, MAX_COORDINATE) };
  });
  return objects.some((object, index) => object !== project.objects[index])
    ? { ...project, objects }
    : project;
}

/**
 * Updates the heights of the objects in the `result` of an edit to `previousProject`. An object that was at its
 * resting height stays there, and any other keeps its height above the slab or terrain. A `z` that the edit set is kept.
 */
export function syncObjects(previousProject: Project, result: CommandResult): CommandResult {
  if (!result.ok || result.project === previousProject) return result;
  const rulesById = new Map(
    getAffectedObjects(previousProject, result.project).map((object) => [
      object.id,
      getHeightRule(previousProject, object),
    ]),
  );
  let { project } = result;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const nextProject = applyHeightRules(project, rulesById);
    if (nextProject === project) break;
    project = nextProject;
  }
  return { ...result, project };
}
