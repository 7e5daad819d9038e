import { z } from 'zod';

import { findEntity, type CollectionName } from '../../model/queries/entities';
import { COLLECTION_NAMES, findDanglingReference, getRelations } from '../../model/relations/relations';
import { MAX_KITCHEN_RUN_COUNT } from '../../model/schemas/kitchenRunSchema';
import { MAX_CUSTOM_MATERIAL_COUNT } from '../../model/schemas/customMaterialSchema';
import {
  MAX_COORDINATE,
  MAX_DIMENSION_COUNT,
  MAX_DIVIDER_COUNT,
  MAX_FLOOR_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_COUNT,
  MAX_OBJECT_COUNT,
  MAX_ROOF_OPENING_COUNT,
  MAX_WALL_COUNT,
} from '../../model/schemas/limits';
import { MAX_PLOT_COUNT } from '../../model/schemas/plotSchema';
import { projectSchema, type Project } from '../../model/schemas/projectSchema';
import { rejectCommand, type Rejection } from './editResult';

const POSITION_FIELDS = new Set([
  'x',
  'y',
  'x1',
  'y1',
  'x2',
  'y2',
  'polygon',
  'holes',
  'outline',
  'path',
  'position',
  'arrowTip',
  'start',
  'end',
]);

const MAX_COUNTS: Partial<Record<CollectionName, number>> = {
  floors: MAX_FLOOR_COUNT,
  walls: MAX_WALL_COUNT,
  dividers: MAX_DIVIDER_COUNT,
  kitchenRuns: MAX_KITCHEN_RUN_COUNT,
  roofOpenings: MAX_ROOF_OPENING_COUNT,
  objects: MAX_OBJECT_COUNT,
  plots: MAX_PLOT_COUNT,
  notes: MAX_NOTE_COUNT,
  dimensions: MAX_DIMENSION_COUNT,
  customMaterials: MAX_CUSTOM_MATERIAL_COUNT,
};

function getNumberRange(schema: unknown): { min?: number; max?: number } {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodOptional || schema instanceof z.ZodNullable) {
    return getNumberRange(schema.unwrap());
  }
  if (!(schema instanceof z.ZodNumber)) return {};
  const [min, max] = [schema.minValue, schema.maxValue].map((limit) =>
    limit !== null && Number.isFinite(limit) ? limit : undefined,
  );
  return { min, max };
}

/** Converts the first issue that `schema` reported in `error` to a rejected command. */
export function rejectInvalidField(schema: z.ZodObject, error: z.ZodError): Rejection {
  const [issue] = error.issues;
  const field = String(issue.path[0]);
  if (field === 'name') return rejectCommand('invalidName', { field, max: MAX_NAME_LENGTH });
  if (!POSITION_FIELDS.has(field)) {
    return rejectCommand('valueOutOfRange', { field, ...getNumberRange(schema.shape[field]) });
  }
  return issue.code === 'too_small' && issue.origin === 'array'
    ? rejectCommand('outlineTooSmall', { field })
    : rejectCommand('coordinateOutOfRange', { field, min: -MAX_COORDINATE, max: MAX_COORDINATE });
}

export function getEntitySchema(collectionName: CollectionName): z.ZodObject {
  const schema = projectSchema.shape[collectionName];
  return (schema instanceof z.ZodDefault ? schema.unwrap() : schema).element;
}

export function rejectExcessCount(collectionName: CollectionName, count: number): Rejection | null {
  const max = MAX_COUNTS[collectionName] ?? Infinity;
  return count > max ? rejectCommand('countLimitExceeded', { field: collectionName, max }) : null;
}

function hasDanglingReference(project: Project, target: CollectionName): boolean {
  return COLLECTION_NAMES.filter((name) =>
    getRelations(name).some((relation) => relation.target === target),
  ).some((name) => project[name].some((entity) => findDanglingReference(project, name, entity)));
}

/** Returns a rejection if `project` differs from `previousProject` in a way that a project file cannot hold. */
export function rejectInvalidChanges(previousProject: Project, project: Project): Rejection | null {
  for (const collectionName of COLLECTION_NAMES) {
    const [previousEntities, entities] = [previousProject[collectionName], project[collectionName]];
    if (entities === previousEntities) continue;
    const rejection = rejectExcessCount(collectionName, entities.length);
    if (rejection) return rejection;

    const schema = getEntitySchema(collectionName);
    const changedEntities = entities.filter(
      (entity, index) =>
        entity !== previousEntities[index] &&
        entity !== findEntity(previousProject, collectionName, entity.id),
    );
    for (const entity of changedEntities) {
      const { error } = schema.safeParse(entity);
      if (error) return rejectInvalidField(schema, error);
    }

    const mayHaveLostId = previousEntities.some(({ id }, index) => id !== entities[index]?.id);
    if (mayHaveLostId && hasDanglingReference(project, collectionName))
      return rejectCommand('elementNotFound');
  }
  return null;
}
