import { z } from 'zod';

import { idSchema, pointSchema } from '../project/fieldSchemas';

export const rampSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  /** Center line, starting at the floor's elevation. */
  path: z.array(pointSchema).min(2),
  width: z.number().min(0.5).max(30),
  /** Rise over run in percent; negative for a ramp that descends along `path`. */
  slope: z.number().min(-100).max(100),
});
export type Ramp = z.infer<typeof rampSchema>;
