import { z } from 'zod';

import { idSchema, pointSchema } from './fieldSchemas';
import { RAILING_STYLES } from './railingStyle';

export const MAX_RAMP_SLOPE = 100;
export const DEFAULT_RAMP_SIZE = { width: 1.2, slope: 8 };

export const rampSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  /** Center line, starting at the floor's elevation. */
  path: z.array(pointSchema).min(2),
  width: z.number().min(0.5).max(30),
  /** Rise over run in percent; negative for a ramp that descends along `path`. */
  slope: z.number().min(-MAX_RAMP_SLOPE).max(MAX_RAMP_SLOPE),
  railing: z.enum(RAILING_STYLES).default('balusters'),
  /** Material of the walking surface. */
  materialId: idSchema.default('concrete-polished'),
});
export type Ramp = z.infer<typeof rampSchema>;
