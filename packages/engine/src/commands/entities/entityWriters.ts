import { isDeepEqual } from '../../foundation/caches/equality';
import {
  findEntity,
  type CollectionName,
  type Entity,
  type EntityChanges,
  type EntityInput,
} from '../../model/queries/entities';
import { findDanglingReference } from '../../model/relations/relations';
import { createId } from '../../model/schemas/ids';
import type { Project } from '../../model/schemas/projectSchema';
import { acceptEdit, rejectCommand, type EditResult } from './editResult';
import { getEntitySchema, rejectExcessCount, rejectInvalidField } from './validation';

/** Appends entities that have unused ids, after checking their schema, references and count limit. */
export function insertEntities<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  candidates: readonly (Entity<Name> | (EntityInput<Name> & { id: string }))[],
): EditResult {
  if (candidates.length === 0) return acceptEdit(project);
  const entities: object[] = [...project[collectionName]];
  const rejection = rejectExcessCount(collectionName, entities.length + candidates.length);
  if (rejection) return rejection;

  const schema = getEntitySchema(collectionName);
  for (const candidate of candidates) {
    const { data, error } = schema.safeParse(candidate);
    if (error) return rejectInvalidField(schema, error);
    if (findDanglingReference(project, collectionName, data)) return rejectCommand('elementNotFound');
    entities.push(data);
  }
  return acceptEdit(
    { ...project, [collectionName]: entities },
    candidates.map(({ id }) => id),
  );
}

/** Like `insertEntities`, with new ids. */
export function addEntities<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  inputs: readonly EntityInput<Name>[],
): EditResult {
  return insertEntities(
    project,
    collectionName,
    inputs.map((input) => ({ ...input, id: createId() })),
  );
}

export function addEntity<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  input: EntityInput<Name>,
): EditResult {
  return addEntities(project, collectionName, [input]);
}

/** Applies validated changes to several entities. Returns the same project if no value differs. */
export function updateEntities<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  changesById: ReadonlyMap<string, EntityChanges<Name>>,
): EditResult {
  const schema = getEntitySchema(collectionName);
  const replacements = new Map<object, object>();
  for (const [id, changes] of changesById) {
    const entity = findEntity(project, collectionName, id);
    if (!entity) return rejectCommand('elementNotFound');
    const { data, error } = schema.safeParse({ ...entity, ...changes, id });
    if (error) return rejectInvalidField(schema, error);
    if (findDanglingReference(project, collectionName, data)) return rejectCommand('elementNotFound');
    if (!isDeepEqual(entity, data)) replacements.set(entity, data);
  }
  if (replacements.size === 0) return acceptEdit(project);
  const entities = project[collectionName].map((entity) => replacements.get(entity) ?? entity);
  return acceptEdit({ ...project, [collectionName]: entities });
}

export function updateEntity<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  id: string,
  changes: EntityChanges<Name>,
): EditResult {
  return updateEntities(project, collectionName, new Map([[id, changes]]));
}
