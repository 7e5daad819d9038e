import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { expandBounds } from '../../foundation/math/bounds';
import { getFloorEntities } from '../../model/queries/entities';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getMountingType, getObjectBounds, getObjectSize } from '../objects/objectGeometry';
import { getWallBounds } from '../walls/wallAxis';
import { getFloorWallGraph } from '../walls/wallGraph';
import { isAgainstWall } from './carriedObjects';
import { RESTING_TOLERANCE, type ObjectDraft } from './objectSupport';

const getHalfDepths = memoizeByReference((objects: PlacedObject[]) =>
  objects.map((object) => getObjectSize(object).depth / 2),
);

export function findObjectsAgainstWall(project: Project, wall: Wall): PlacedObject[] {
  const objects = getFloorEntities(project.objects, wall.floorId);
  const halfDepths = getHalfDepths(objects);
  const { minX, minY, maxX, maxY } = expandBounds(getWallBounds(wall), wall.thickness + RESTING_TOLERANCE);
  return objects.filter((object, index) => {
    const { x, y } = object;
    const reach = halfDepths[index];
    const isNearWall = x + reach >= minX && x - reach <= maxX && y + reach >= minY && y - reach <= maxY;
    return isNearWall && isAgainstWall(object, wall);
  });
}

/** Returns the objects that hang on either face of `wall`. */
export function getMountedObjects(project: Project, wall: Wall): PlacedObject[] {
  return findObjectsAgainstWall(project, wall).filter(
    ({ catalogId }) => getMountingType(catalogId) === 'wall',
  );
}

/** Returns the wall that the back of `object` touches. */
export function findHostWall(project: Project, object: ObjectDraft): Wall | undefined {
  return getFloorWallGraph(project, object.floorId)
    .index.search(expandBounds(getObjectBounds(object), RESTING_TOLERANCE))
    .find(({ wall }) => isAgainstWall(object, wall))?.wall;
}
