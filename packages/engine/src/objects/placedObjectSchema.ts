import { z } from 'zod';

import { coordinateSchema, idSchema } from '../project/fieldSchemas';

const scaleSchema = z.number().min(0.01).max(100);

export const placedObjectSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  catalogId: idSchema,
  /** Center of the footprint. */
  x: coordinateSchema,
  y: coordinateSchema,
  /** Height of the model's origin above the floor's elevation. */
  z: coordinateSchema,
  /** At 0 the front faces plan -y. */
  rotation: z.number(),
  scale: scaleSchema,
  /** Factors for width, depth and height, applied in addition to `scale`. */
  axisScale: z.tuple([scaleSchema, scaleSchema, scaleSchema]).default([1, 1, 1]),
  materialId: idSchema.nullish(),
});
export type PlacedObject = z.infer<typeof placedObjectSchema>;
