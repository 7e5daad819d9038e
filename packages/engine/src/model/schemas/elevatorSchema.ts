import { z } from 'zod';

import { coordinateSchema, idSchema } from './fieldSchemas';

export const elevatorSchema = z.object({
  id: idSchema,
  /** Center of the shaft. */
  x: coordinateSchema,
  y: coordinateSchema,
  floorIds: z.array(idSchema).min(1),
  /** At 0 the doors face plan -y. */
  rotation: z.number().default(0),
  /** Finish of the shaft. */
  materialId: idSchema.default('paint-white'),
});
export type Elevator = z.infer<typeof elevatorSchema>;
