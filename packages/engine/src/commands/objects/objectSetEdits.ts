import { transformPose, type PlanTransform } from '../../foundation/math/transform';
import { getCarriedObjects } from '../../geometry/object-placement/carriedObjects';
import { mapEntityIds, type IdMap } from '../../model/relations/idMap';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import { chainCommands, type EditResult } from '../entities/editResult';
import { transformEntity } from '../entities/entityTransforms';
import { insertEntities, updateEntities } from '../entities/entityWriters';
import { getHeightRule } from '../synchronization/syncObjectHeights';

/** Moves `objects` with what stands on their tabletops. */
export function transformObjects(
  project: Project,
  objects: PlacedObject[],
  transform: PlanTransform,
): EditResult {
  const movedObjects = objects.flatMap((object) => [object, ...getCarriedObjects(project, object)]);
  return updateEntities(
    project,
    'objects',
    new Map(movedObjects.map((object) => [object.id, transformEntity('objects', object, transform)])),
  );
}

/** Adds copies of `objects`. The copy of one that rests on something rests on what is under the copy. */
export function copyObjects(
  project: Project,
  objects: PlacedObject[],
  transform: PlanTransform,
  idMap: IdMap,
): EditResult {
  const copies = objects.map((object) => ({
    ...mapEntityIds('objects', object, idMap),
    ...transformPose(object, transform),
  }));
  return chainCommands(insertEntities(project, 'objects', copies), (next) => {
    const heights = copies.map(
      (copy, index) => [copy.id, { z: getHeightRule(project, objects[index])(next, copy) }] as const,
    );
    return updateEntities(next, 'objects', new Map(heights));
  });
}
