import { z } from 'zod';

import { coordinateSchema, idSchema } from './fieldSchemas';
import { RAILING_STYLES } from './railingStyle';

export const STAIR_SHAPES = ['straight', 'L', 'U', 'spiral'] as const;
export type StairShape = (typeof STAIR_SHAPES)[number];

export const DEFAULT_STAIR_SIZE = { width: 1, riser: 0.18, tread: 0.27 };

export const stairSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  toFloorId: idSchema,
  shape: z.enum(STAIR_SHAPES),
  /** Middle of the lowest riser. */
  x: coordinateSchema,
  y: coordinateSchema,
  /** At 0 the first flight climbs towards plan +y. */
  rotation: z.number(),
  width: z.number().min(0.5).max(30),
  /** Upper limit of the built riser. */
  riser: z.number().min(0.05).max(0.5),
  tread: z.number().min(0.1).max(2),
  turn: z.enum(['left', 'right']).default('left'),
  railing: z.enum(RAILING_STYLES).default('balusters'),
  /** Material of the treads. */
  materialId: idSchema.default('oak-boards'),
});
export type Stair = z.infer<typeof stairSchema>;
