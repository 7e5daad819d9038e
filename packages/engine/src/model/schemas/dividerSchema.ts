import { z } from 'zod';

import { coordinateSchema, idSchema } from './fieldSchemas';

/** A line of no thickness that bounds rooms and blocks nothing. */
export const dividerSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  x1: coordinateSchema,
  y1: coordinateSchema,
  x2: coordinateSchema,
  y2: coordinateSchema,
});
export type Divider = z.infer<typeof dividerSchema>;
