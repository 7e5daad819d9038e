import { z } from 'zod';

import { MAX_COORDINATE, MAX_NAME_LENGTH } from '../../model/schemas/limits';
import { rejectCommand, type CommandResult } from './commandResult';

const POSITION_FIELDS = new Set(['x', 'y', 'x1', 'y1', 'x2', 'y2', 'polygon', 'holes', 'outline', 'path']);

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
export function rejectInvalidField(schema: z.ZodObject, error: z.ZodError): CommandResult {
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
