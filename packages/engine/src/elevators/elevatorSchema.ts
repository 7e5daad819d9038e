import { z } from 'zod';

import { coordinateSchema, idSchema } from '../project/fieldSchemas';

export const elevatorSchema = z.object({
  id: idSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  floorIds: z.array(idSchema).min(1),
  rotation: z.number().default(0),
});
export type Elevator = z.infer<typeof elevatorSchema>;
