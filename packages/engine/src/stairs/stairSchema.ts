import { z } from 'zod';

import { coordinateSchema, idSchema } from '../project/fieldSchemas';

export const STAIR_SHAPES = ['straight', 'L', 'U', 'spiral'] as const;
export type StairShape = (typeof STAIR_SHAPES)[number];

export const stairSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  toFloorId: idSchema,
  shape: z.enum(STAIR_SHAPES),
  x: coordinateSchema,
  y: coordinateSchema,
  rotation: z.number(),
  width: z.number().min(0.5).max(30),
  riser: z.number().min(0.05).max(0.5),
  tread: z.number().min(0.1).max(2),
  turn: z.enum(['left', 'right']).default('left'),
});
export type Stair = z.infer<typeof stairSchema>;
