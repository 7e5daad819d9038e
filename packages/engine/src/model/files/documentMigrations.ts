import { clampValue } from '../../foundation/math/scalar';
import { MAX_COORDINATE } from '../schemas/limits';
import { MAX_DOWNPIPE_COUNT } from '../schemas/roofSchema';
import { EXPOSED_FINISH_ID } from '../schemas/wallSchema';
import { migrateObjects } from './migrateObjects';

/** A JSON object that is not validated yet. A migration leaves a malformed value for the schema to report. */
export type RawDocument = Record<string, unknown>;
type ConvertValue = (value: unknown) => unknown;

interface DocumentMigration {
  /** The document's `schemaVersion` after this migration. */
  version: number;
  migrate: (document: RawDocument) => RawDocument;
}

export const FIRST_SCHEMA_VERSION = 1;

/** In meters. The mitered corner of an outline that follows the walls passes their endpoints by less. */
const OUTLINE_OVERSHOOT = 1;
const MAX_WALL_LENGTH = Math.ceil(2 * Math.SQRT2 * MAX_COORDINATE);
/** More than the gutters along MAX_WALL_COUNT walls of MAX_WALL_LENGTH need. */
const MAX_DERIVED_DOWNPIPE_COUNT = 1e8;

export function isRawDocument(value: unknown): value is RawDocument {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function convertFields(document: RawDocument, converters: Record<string, ConvertValue>): RawDocument {
  const converted = { ...document };
  for (const [field, convertValue] of Object.entries(converters)) {
    if (field in document) converted[field] = convertValue(document[field]);
  }
  return converted;
}

/** Returns the converter for an array of entities. */
function convertEntities(converters: Record<string, ConvertValue>): ConvertValue {
  return (entities) =>
    Array.isArray(entities)
      ? entities.map((entity) => (isRawDocument(entity) ? convertFields(entity, converters) : entity))
      : entities;
}

/** Clamps each number in `value` or its nested arrays to ±`limit`, unless its magnitude reaches `invalidFrom`. */
function clampNumbers(value: unknown, limit: number, invalidFrom: number): unknown {
  if (Array.isArray(value)) return value.map((item) => clampNumbers(item, limit, invalidFrom));
  return typeof value === 'number' && Math.abs(value) < invalidFrom
    ? clampValue(value, -limit, limit)
    : value;
}

/** Releases that wrote version 1 stored these values, which they derived from the walls, without a range check. */
function clampDerivedValues(document: RawDocument): RawDocument {
  const clampOutline: ConvertValue = (value) =>
    clampNumbers(value, MAX_COORDINATE, MAX_COORDINATE + OUTLINE_OVERSHOOT);
  const clampRooms = convertEntities({ polygon: clampOutline, holes: clampOutline });
  return convertFields(document, {
    rooms: clampRooms,
    detachedRooms: clampRooms,
    roofs: convertEntities({
      outline: clampOutline,
      holes: clampOutline,
      downpipeCount: (count) => clampNumbers(count, MAX_DOWNPIPE_COUNT, MAX_DERIVED_DOWNPIPE_COUNT),
    }),
    openings: convertEntities({ width: (width) => clampNumbers(width, MAX_COORDINATE, MAX_WALL_LENGTH) }),
  });
}

function getExistingEntities(entities: unknown): RawDocument[] {
  return Array.isArray(entities)
    ? entities.filter((entity) => isRawDocument(entity) && entity.isExisting === true)
    : [];
}

/** Version 1 priced the finishes of its existing walls, so the existing state has them bare and has no rooms. */
function addExistingState(document: RawDocument): RawDocument {
  const walls = getExistingEntities(document.walls);
  if (walls.length === 0) return document;
  const wallIds = new Set(walls.map(({ id }) => id));
  const existingState = {
    floors: document.floors,
    walls: walls.map((wall) => ({
      ...wall,
      leftFinishId: EXPOSED_FINISH_ID,
      rightFinishId: EXPOSED_FINISH_ID,
    })),
    openings: getExistingEntities(document.openings).filter(({ wallId }) => wallIds.has(wallId)),
    stairs: [],
    ramps: [],
    elevators: [],
    roofs: [],
    terrainFeatures: [],
    objects: [],
  };
  return { ...document, existingState };
}

function migrateToVersion2(document: RawDocument): RawDocument {
  return convertFields(addExistingState(clampDerivedValues(document)), {
    objects: (objects) => migrateObjects(objects, document.floors),
  });
}

/** Released migrations never change. The last `version` equals SCHEMA_VERSION. */
const MIGRATIONS: DocumentMigration[] = [{ version: 2, migrate: migrateToVersion2 }];

/** Returns `document`, whose format is `schemaVersion`, in the current format. */
export function migrateDocument(document: RawDocument, schemaVersion: number): RawDocument {
  return MIGRATIONS.filter(({ version }) => version > schemaVersion).reduce(
    (current, { version, migrate }) => ({ ...migrate(current), schemaVersion: version }),
    document,
  );
}
