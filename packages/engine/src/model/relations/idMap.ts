import type { CollectionName, Entity } from '../queries/entities';
import { createId } from '../schemas/ids';
import type { Project } from '../schemas/projectSchema';
import { COLLECTION_NAMES, getReferencedIds, getRelations, setReferencedIds } from './relations';

/** The id of each entity's copy, by the id of the original. */
export type IdMap = ReadonlyMap<string, string>;

/** Assigns new ids to `entities` and to the entities that cannot exist without them. */
export function createIdMap(project: Project, entities: readonly { id: string }[]): IdMap {
  const idMap = new Map(entities.map(({ id }) => [id, createId()]));
  for (const collectionName of COLLECTION_NAMES) {
    const ownerRelations = getRelations(collectionName).filter(({ onDelete }) => onDelete === 'cascade');
    for (const entity of project[collectionName]) {
      const hasCopiedOwner = ownerRelations.some((relation) =>
        getReferencedIds(entity, relation).some((id) => idMap.has(id)),
      );
      if (hasCopiedOwner) idMap.set(entity.id, createId());
    }
  }
  return idMap;
}

/** Returns `entity` with its own id and its references replaced according to `idMap`. Other ids stay. */
export function mapEntityIds<Name extends CollectionName>(
  collectionName: Name,
  entity: Entity<Name>,
  idMap: IdMap,
): Entity<Name> {
  const mapId = (id: string): string => idMap.get(id) ?? id;
  return getRelations(collectionName).reduce<Entity<Name>>(
    (copy, relation) => setReferencedIds(copy, relation, getReferencedIds(entity, relation).map(mapId)),
    { ...entity, id: mapId(entity.id) },
  );
}
