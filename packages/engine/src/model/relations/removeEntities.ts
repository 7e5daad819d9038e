import type { Project } from '../schemas/projectSchema';
import {
  COLLECTION_NAMES,
  getReferencedIds,
  getRelations,
  setReferencedIds,
  type Relation,
} from './relations';

/** Returns `entity` without its references to `removedIds`, or null if it cannot exist without them. */
function detachEntity<Item extends object>(
  entity: Item,
  relations: Relation[],
  removedIds: Set<string>,
): Item | null {
  let detachedEntity = entity;
  for (const relation of relations) {
    const ids = getReferencedIds(entity, relation);
    const keptIds = ids.filter((id) => !removedIds.has(id));
    if (keptIds.length === ids.length) continue;
    if (relation.onDelete === 'cascade' || keptIds.length < relation.minCount) return null;
    detachedEntity = setReferencedIds(detachedEntity, relation, keptIds);
  }
  return detachedEntity;
}

/** Removes `entities` and applies the `onDelete` rule of every reference to them. Unchanged arrays keep their identity. */
export function removeEntities(project: Project, entities: readonly { id: string }[]): Project {
  const removedIds = new Set(entities.map(({ id }) => id));
  if (removedIds.size === 0) return project;

  let nextProject = project;
  for (const collectionName of COLLECTION_NAMES) {
    const relations = getRelations(collectionName);
    const keptEntities: object[] = [];
    for (const entity of project[collectionName]) {
      const keptEntity = removedIds.has(entity.id) ? null : detachEntity(entity, relations, removedIds);
      if (keptEntity) keptEntities.push(keptEntity);
      else removedIds.add(entity.id);
    }
    if (project[collectionName].some((entity, index) => entity !== keptEntities[index]))
      nextProject = { ...nextProject, [collectionName]: keptEntities };
  }
  return nextProject;
}
