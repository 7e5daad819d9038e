import { findCatalogItem } from '@atrio/catalog';

import { toRegion } from '../../foundation/math/clipping';
import { moveIntoRegions } from '../../foundation/math/containment';
import { isPointInRegion } from '../../foundation/math/polygon';
import { normalizeDegrees, roundToStep } from '../../foundation/math/scalar';
import { getVectorAngle } from '../../foundation/math/vector';
import { findCarryingRoof, findRoofMount } from '../../geometry/object-placement/roofMounting';
import { getMountingType, getObjectOutline } from '../../geometry/objects/objectGeometry';
import { haveSameDirection } from '../../geometry/roofs/openingSites';
import { getOutlineRegion } from '../../geometry/roofs/roofCoverage';
import type { RoofSlope } from '../../geometry/roofs/roofLookup';
import { findEntity } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, type EditResult } from '../entities/editResult';
import { updateEntities } from '../entities/entityWriters';
import { followRoofTranslation } from './roofMotion';

/** On a lower roof, an object may face any direction. */
const MIN_ALIGNING_PITCH = 10;
const ROTATION_STEP = 0.1;

/** Moves `object` with its roof, and back inside the outline if that no longer contains it. */
function followRoof(project: Project, object: PlacedObject, previousSlope: RoofSlope): PlacedObject {
  const roof = findEntity(project, 'roofs', previousSlope.roof.roof.id);
  if (!roof) return object;
  const outline = toRegion(getOutlineRegion(roof));
  const position = followRoofTranslation(previousSlope, roof, [object.x, object.y]);
  const nextPosition = isPointInRegion(position, outline)
    ? position
    : moveIntoRegions(position, [outline], ([x, y]) => [getObjectOutline({ ...object, x, y })]);
  return nextPosition ? { ...object, x: nextPosition[0], y: nextPosition[1] } : object;
}

/** Turns `object` downhill when it comes onto a slope of another direction. */
function alignWithSlope(project: Project, object: PlacedObject, previousSlope?: RoofSlope): PlacedObject {
  const mounting = findCatalogItem(object.catalogId)?.mounting;
  const plane = mounting?.type === 'roof' && mounting.facesDownhill && findRoofMount(project, object)?.plane;
  if (
    !plane ||
    plane.pitch < MIN_ALIGNING_PITCH ||
    (previousSlope && haveSameDirection(plane, previousSlope.plane))
  )
    return object;
  return {
    ...object,
    rotation: normalizeDegrees(roundToStep(getVectorAngle(plane.uphill) - 90, ROTATION_STEP)),
  };
}

function syncRoofObject(previousProject: Project, project: Project, object: PlacedObject): PlacedObject {
  const previousObject = findEntity(previousProject, 'objects', object.id);
  const carrier = object === previousObject && findCarryingRoof(previousProject, object);
  return alignWithSlope(
    project,
    carrier ? followRoof(project, object, carrier) : object,
    previousObject && findRoofMount(previousProject, previousObject),
  );
}

/** Updates the plan poses of the objects on roofs. `syncObjectHeights` sets their heights. */
export function syncRoofObjects(previousProject: Project, project: Project): EditResult {
  if (
    project.roofs.length === 0 ||
    (project.roofs === previousProject.roofs && project.objects === previousProject.objects)
  )
    return acceptEdit(project);
  const roofObjects = project.objects.filter(({ catalogId }) => getMountingType(catalogId) === 'roof');
  return updateEntities(
    project,
    'objects',
    new Map(roofObjects.map((object) => [object.id, syncRoofObject(previousProject, project, object)])),
  );
}
