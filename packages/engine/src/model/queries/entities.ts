import type { z } from 'zod';

import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import { groupItems } from '../../foundation/math/collections';
import type { CollectionName, Project, projectSchema } from '../schemas/projectSchema';

export type { CollectionName };

export type Entity<Name extends CollectionName> = Project[Name][number];

/** The fields of a new entity. Fields with a schema default are optional. */
export type EntityInput<Name extends CollectionName> = Omit<
  NonNullable<z.input<typeof projectSchema>[Name]>[number],
  'id'
>;

export type EntityChanges<Name extends CollectionName> = Partial<Omit<Entity<Name>, 'id'>>;

const indexById = memoizeByReference((entities: readonly { id: string }[]) => {
  const indices = new Map<string, number>();
  entities.forEach((entity, index) => indices.set(entity.id, index));
  return indices;
});

export function findEntity<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  id: string,
): Entity<Name> | undefined {
  const index = indexById(project[collectionName]).get(id);
  return index === undefined ? undefined : project[collectionName][index];
}

const groupByFloor = memoizeByReference((entities: readonly { floorId: string }[]) => {
  const groups = groupItems(entities, (entity) => entity.floorId);
  groups.forEach((group, floorId) => groups.set(floorId, internArray(group)));
  return groups;
});

/** Returns the `entities` of one floor. The array keeps its identity while other floors are edited. */
export function getFloorEntities<Item extends { floorId: string }>(
  entities: readonly Item[],
  floorId: string,
): Item[] {
  return (groupByFloor(entities).get(floorId) ?? internArray([])) as Item[];
}
