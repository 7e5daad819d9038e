import { z } from 'zod';

import { coordinateSchema, heightSchema, idSchema, nameSchema } from './fieldSchemas';
import { traceImageSchema } from './traceImageSchema';

export const DEFAULT_FLOOR_HEIGHT = 2.7;
/** A floor's slab spans from `elevation - SLAB_THICKNESS` to `elevation`. */
export const SLAB_THICKNESS = 0.2;
/** Commands reject a lower floor. */
export const MIN_FLOOR_HEIGHT = 0.5;

export const DEFAULT_KNEE_WALL_HEIGHT = 1;
export const MIN_KNEE_WALL_HEIGHT = 0.1;
export const MAX_KNEE_WALL_HEIGHT = 2;

export const floorSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  /** 0 is the ground floor; basements are negative. */
  index: z.int(),
  elevation: coordinateSchema,
  /** Floor-to-floor height. */
  height: heightSchema.default(DEFAULT_FLOOR_HEIGHT),
  /** Empty for a floor that displays the localized default name of its `index`. */
  name: nameSchema,
  /** Makes the floor an attic: its outer walls have this height, and the roof is the ceiling of its rooms. */
  kneeWallHeight: z.number().min(MIN_KNEE_WALL_HEIGHT).max(MAX_KNEE_WALL_HEIGHT).optional(),
  traceImage: traceImageSchema.optional(),
  /** For walls that were recognized in a picture, or copied from such walls: true until their scale is set. */
  hasEstimatedScale: z.boolean().optional(),
});
export type Floor = z.infer<typeof floorSchema>;
