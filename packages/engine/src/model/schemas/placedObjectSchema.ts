import { z } from 'zod';

import { coordinateSchema, idSchema, nameSchema } from './fieldSchemas';

export const MIN_OBJECT_SCALE = 0.01;
export const MAX_OBJECT_SCALE = 100;

const scaleSchema = z.number().min(MIN_OBJECT_SCALE).max(MAX_OBJECT_SCALE);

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
  /** Exchanges the left and right of the model. */
  isMirrored: z.boolean().optional(),
  /** Replaces the name of the catalog item. */
  name: nameSchema.optional(),
  /** Set when the user places or changes the object, so that refurnishing keeps it. */
  isCustomized: z.boolean().optional(),
  /** An object that the user already owns is not priced. */
  isOwned: z.boolean().optional(),
});
export type PlacedObject = z.infer<typeof placedObjectSchema>;
