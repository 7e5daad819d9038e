import { z } from 'zod';

import { isDeepEqual } from '../../foundation/caches/equality';
import {
  findEntity,
  type CollectionName,
  type EntityChanges,
  type EntityInput,
} from '../../model/queries/entities';
import { createId } from '../../model/schemas/ids';
import { MAX_FLOOR_COUNT, MAX_OBJECT_COUNT, MAX_WALL_COUNT } from '../../model/schemas/limits';
import { projectSchema, type Project } from '../../model/schemas/projectSchema';
import { acceptCommand, rejectCommand, type CommandResult } from './commandResult';
import { rejectInvalidField } from './validation';

const MAX_COUNTS: Partial<Record<CollectionName, number>> = {
  floors: MAX_FLOOR_COUNT,
  walls: MAX_WALL_COUNT,
  objects: MAX_OBJECT_COUNT,
};

const REFERENCE_FIELDS: [field: string, target: CollectionName][] = [
  ['floorId', 'floors'],
  ['toFloorId', 'floors'],
  ['floorIds', 'floors'],
  ['wallId', 'walls'],
];

function getEntitySchema(collectionName: CollectionName): z.ZodObject {
  const schema = projectSchema.shape[collectionName];
  return (schema instanceof z.ZodDefault ? schema.unwrap() : schema).element;
}

function hasDanglingReference(project: Project, entity: Record<string, unknown>): boolean {
  return REFERENCE_FIELDS.some(
    ([field, target]) =>
      field in entity && [entity[field]].flat().some((id) => !findEntity(project, target, String(id))),
  );
}

/** Appends entities after checking their schema, references and count limit. `createdId` is the first one's id. */
export function addEntities<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  inputs: readonly EntityInput<Name>[],
): CommandResult {
  if (inputs.length === 0) return acceptCommand(project);
  const entities: object[] = [...project[collectionName]];
  const max = MAX_COUNTS[collectionName] ?? Infinity;
  if (entities.length + inputs.length > max)
    return rejectCommand('countLimitExceeded', { field: collectionName, max });

  const schema = getEntitySchema(collectionName);
  const candidates = inputs.map((input) => ({ ...input, id: createId() }));
  for (const candidate of candidates) {
    const { data, error } = schema.safeParse(candidate);
    if (error) return rejectInvalidField(schema, error);
    if (hasDanglingReference(project, data)) return rejectCommand('elementNotFound');
    entities.push(data);
  }
  return acceptCommand({ ...project, [collectionName]: entities }, candidates[0].id);
}

export function addEntity<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  input: EntityInput<Name>,
): CommandResult {
  return addEntities(project, collectionName, [input]);
}

/** Applies validated changes to several entities. Returns the same project if no value differs. */
export function updateEntities<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  changesById: ReadonlyMap<string, EntityChanges<Name>>,
): CommandResult {
  const schema = getEntitySchema(collectionName);
  const replacements = new Map<object, object>();
  for (const [id, changes] of changesById) {
    const entity = findEntity(project, collectionName, id);
    if (!entity) return rejectCommand('elementNotFound');
    const { data, error } = schema.safeParse({ ...entity, ...changes, id });
    if (error) return rejectInvalidField(schema, error);
    if (hasDanglingReference(project, data)) return rejectCommand('elementNotFound');
    if (!isDeepEqual(entity, data)) replacements.set(entity, data);
  }
  if (replacements.size === 0) return acceptCommand(project);
  const entities = project[collectionName].map((entity) => replacements.get(entity) ?? entity);
  return acceptCommand({ ...project, [collectionName]: entities });
}

export function updateEntity<Name extends CollectionName>(
  project: Project,
  collectionName: Name,
  id: string,
  changes: EntityChanges<Name>,
): CommandResult {
  return updateEntities(project, collectionName, new Map([[id, changes]]));
}

/** Removes one entity. The caller removes the entities that refer to it. */
export function removeEntity(project: Project, collectionName: CollectionName, id: string): CommandResult {
  if (!findEntity(project, collectionName, id)) return rejectCommand('elementNotFound');
  const entities = project[collectionName].filter((entity) => entity.id !== id);
  return acceptCommand({ ...project, [collectionName]: entities });
}
