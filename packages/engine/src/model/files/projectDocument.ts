import { z } from 'zod';

import { runSubtask, type Task } from '../../foundation/tasks/task';
import { MAX_DESIGN_COUNT, MAX_FLOOR_COUNT, MAX_OBJECT_COUNT, MAX_WALL_COUNT } from '../schemas/limits';
import { openingSchema } from '../schemas/openingSchema';
import { placedObjectSchema } from '../schemas/placedObjectSchema';
import {
  buildingSchema,
  designSchema,
  projectSchema,
  SCHEMA_VERSION,
  type Building,
  type Design,
  type Project,
} from '../schemas/projectSchema';
import { roomSchema } from '../schemas/roomSchema';
import { wallSchema } from '../schemas/wallSchema';
import { FIRST_SCHEMA_VERSION, isRawDocument, type RawDocument } from './documentMigrations';
import { ProjectFileError } from './projectFileError';

/** The keys that lead from the root of a file to a value. */
export type DocumentPath = readonly PropertyKey[];

const COUNT_LIMITS = { floors: MAX_FLOOR_COUNT, walls: MAX_WALL_COUNT, objects: MAX_OBJECT_COUNT };
const ENTITIES_PER_STEP = 50;
const PROGRESS_RANGES = {
  walls: [0, 0.3],
  openings: [0.3, 0.5],
  rooms: [0.5, 0.7],
  objects: [0.7, 1],
} as const;

const arraySchema = z.array(z.unknown());
/** Leaves the entities of the arrays that can be long to `parseEntities`. */
const LONG_ARRAY_SCHEMAS = {
  walls: arraySchema,
  openings: arraySchema,
  rooms: arraySchema.default([]),
  objects: arraySchema,
};
const shallowBuildingSchema = buildingSchema.extend(LONG_ARRAY_SCHEMAS);
const rawBuildingSchema = z.looseObject({}).optional();
const shallowProjectSchema = projectSchema.extend({
  ...LONG_ARRAY_SCHEMAS,
  existingState: rawBuildingSchema.nullable(),
  designs: z
    .array(designSchema.extend({ building: rawBuildingSchema }))
    .min(1)
    .max(MAX_DESIGN_COUNT)
    .optional(),
});

type LongArrayName = keyof typeof LONG_ARRAY_SCHEMAS;

export function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte-order mark.
    return JSON.parse(text.trimStart());
  } catch {
    throw new ProjectFileError('invalidJson');
  }
}

export function assertSchemaVersion(
  document: unknown,
  path: DocumentPath,
): asserts document is RawDocument & { schemaVersion: number } {
  const versionPath = [...path, 'schemaVersion'];
  if (!isRawDocument(document) || !('schemaVersion' in document)) {
    throw path.length === 0
      ? new ProjectFileError('notAProject')
      : new ProjectFileError('missingValue', { path: versionPath });
  }
  const version = document.schemaVersion;
  if (typeof version !== 'number') throw new ProjectFileError('wrongType', { path: versionPath });
  if (!Number.isInteger(version) || version < FIRST_SCHEMA_VERSION || version > SCHEMA_VERSION)
    throw new ProjectFileError('unknownVersion', { path: versionPath, value: version });
}

/** Runs before the schema, which validates every element before it checks an array's length. */
function assertEntityCounts(document: RawDocument, path: DocumentPath): void {
  for (const [key, limit] of Object.entries(COUNT_LIMITS)) {
    const entities = document[key];
    if (Array.isArray(entities) && entities.length > limit) {
      throw new ProjectFileError('valueOutOfRange', { path: [...path, key], value: limit });
    }
  }
}

function convertIssue(issue: z.core.$ZodIssue, documentPath: DocumentPath): ProjectFileError {
  const path = [...documentPath, ...issue.path];
  if (issue.input === undefined || issue.input === '') return new ProjectFileError('missingValue', { path });
  switch (issue.code) {
    case 'invalid_type':
      return new ProjectFileError('wrongType', { path });
    case 'too_small':
      return new ProjectFileError('valueOutOfRange', { path, value: issue.minimum });
    case 'too_big':
      return new ProjectFileError('valueOutOfRange', { path, value: issue.maximum });
    default:
      return new ProjectFileError('invalidValue', { path, value: issue.input });
  }
}

export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  document: unknown,
  path: DocumentPath,
): Fields {
  const result = schema.safeParse(document, { reportInput: true });
  if (!result.success) throw convertIssue(result.error.issues[0], path);
  return result.data;
}

function* parseEntities<Entity>(
  schema: z.ZodType<Entity>,
  documents: unknown[],
  path: DocumentPath,
): Task<Entity[]> {
  const entities: Entity[] = [];
  for (let index = 0; index < documents.length; index++) {
    if (index % ENTITIES_PER_STEP === 0) yield index / documents.length;
    entities.push(parseFields(schema, documents[index], [...path, index]));
  }
  return entities;
}

function* parseLongArrays(
  fields: Record<LongArrayName, unknown[]>,
  path: DocumentPath,
): Task<Pick<Building, LongArrayName>> {
  function parseArray<Entity>(key: LongArrayName, schema: z.ZodType<Entity>): Task<Entity[]> {
    const [start, end] = PROGRESS_RANGES[key];
    return runSubtask(parseEntities(schema, fields[key], [...path, key]), start, end);
  }

  return {
    walls: yield* parseArray('walls', wallSchema),
    openings: yield* parseArray('openings', openingSchema),
    rooms: yield* parseArray('rooms', roomSchema),
    objects: yield* parseArray('objects', placedObjectSchema),
  };
}

/** A stored building is parsed after the project's own arrays, so its steps report complete progress. */
function* parseStoredBuilding(document: RawDocument, path: DocumentPath): Task<Building> {
  assertEntityCounts(document, path);
  const fields = parseFields(shallowBuildingSchema, document, path);
  return { ...fields, ...(yield* runSubtask(parseLongArrays(fields, path), 1, 1)) };
}

/** Validates the fields of the project at `path`, fills in defaults and drops unknown keys. */
export function* parseProjectDocument(document: RawDocument, path: DocumentPath): Task<Project> {
  assertEntityCounts(document, path);
  const { existingState, designs = [], ...fields } = parseFields(shallowProjectSchema, document, path);
  const project: Project = { ...fields, ...(yield* parseLongArrays(fields, path)) };
  if (existingState)
    project.existingState = yield* parseStoredBuilding(existingState, [...path, 'existingState']);
  for (const [index, { building, ...designFields }] of designs.entries()) {
    const design: Design = designFields;
    if (building)
      design.building = yield* parseStoredBuilding(building, [...path, 'designs', index, 'building']);
    project.designs = [...(project.designs ?? []), design];
  }
  return project;
}
