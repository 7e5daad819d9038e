import { z } from 'zod';

import { coordinateSchema, idSchema, pointSchema } from './fieldSchemas';
import { MAX_NOTE_LENGTH } from './limits';

export const noteSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  /** Center of the text. */
  position: pointSchema,
  /** Plain text, which may have line breaks. */
  text: z.string().trim().min(1).max(MAX_NOTE_LENGTH),
  arrowTip: pointSchema.nullable().default(null),
});
export type Note = z.infer<typeof noteSchema>;

/** A kept measurement. It stores no length and no references: an end is attached to the edge that it lies on. */
export const dimensionSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  start: pointSchema,
  end: pointSchema,
  /** Signed distance of the dimension line to the left of `start` → `end`. */
  offset: coordinateSchema.default(0),
});
export type Dimension = z.infer<typeof dimensionSchema>;
