import { z } from 'zod';

import { heightSchema, idSchema } from './fieldSchemas';
import { MAX_COORDINATE, MAX_HEIGHT } from './limits';

export const openingSchema = z.object({
  id: idSchema,
  wallId: idSchema,
  kind: z.enum(['door', 'window']),
  /** Distance from the wall's (x1, y1) to the near edge of the opening. */
  offset: z.number().nonnegative(),
  width: z.number().positive().max(MAX_COORDINATE),
  height: heightSchema,
  sill: z.number().nonnegative().max(MAX_HEIGHT),
  styleId: idSchema,
  /** These replace the materials of the style. */
  frameMaterialId: idSchema.optional(),
  leafMaterialId: idSchema.optional(),
  /** `start` is the jamb nearer to the wall's (x1, y1). */
  hingeSide: z.enum(['start', 'end']).default('start'),
  /** The wall side that the leaf opens towards. */
  swingSide: z.enum(['left', 'right']).default('left'),
  /** An existing opening is not priced. */
  isExisting: z.boolean().default(false),
  /** A renovation replaces the door or window, although the existing home has an equal one. */
  isRedone: z.boolean().optional(),
});
export type Opening = z.infer<typeof openingSchema>;
