import { clampValue, roundCoordinate, TOLERANCE } from '../../foundation/math/scalar';
import { getBaseHeight } from '../../geometry/object-placement/baseHeight';
import { getRestingHeight, RESTING_TOLERANCE } from '../../geometry/object-placement/objectSupport';
import { findCarryingRoof, findRoofMount } from '../../geometry/object-placement/roofMounting';
import { findEntity } from '../../model/queries/entities';
import { MAX_COORDINATE } from '../../model/schemas/limits';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { getAffectedObjects, MAX_STACK_LEVEL_COUNT } from './affectedObjects';

/** Computes the `z` that an object has in `project`. */
type HeightRule = (project: Project, object: PlacedObject) => number;

export function getHeightRule(previousProject: Project, { id, z }: PlacedObject): HeightRule {
  const previousObject = findEntity(previousProject, 'objects', id);
  if (previousObject?.z !== z) return () => z;
  if (Math.abs(z - getRestingHeight(previousProject, previousObject)) < RESTING_TOLERANCE)
    return getRestingHeight;
  const roofMount = findCarryingRoof(previousProject, previousObject);
  if (roofMount) {
    return (project, object) =>
      roundCoordinate(
        getRestingHeight(project, object) + (findRoofMount(project, object) ? z - roofMount.height : 0),
      );
  }
  const heightAboveBase = z - getBaseHeight(previousProject, previousObject);
  return (project, object) => roundCoordinate(getBaseHeight(project, object) + heightAboveBase);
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
 * Updates the heights of the objects after an edit of `previousProject`. An object that was at its
 * resting height stays there, and any other keeps its height above the roof, slab or terrain. A `z` that the edit set is kept.
 */
export function syncObjectHeights(previousProject: Project, editedProject: Project): Project {
  const rulesById = new Map(
    getAffectedObjects(previousProject, editedProject).map((object) => [
      object.id,
      getHeightRule(previousProject, object),
    ]),
  );
  if (rulesById.size === 0) return editedProject;

  let project = editedProject;
  // Each pass updates one level of a stack.
  for (let passIndex = 0; passIndex < MAX_STACK_LEVEL_COUNT; passIndex++) {
    const nextProject = applyHeightRules(project, rulesById);
    if (nextProject === project) break;
    project = nextProject;
  }
  return project;
}
