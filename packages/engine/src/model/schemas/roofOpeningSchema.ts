import { z } from 'zod';

import { idSchema, pointSchema } from './fieldSchemas';

export const MIN_ROOF_OPENING_SIZE = 0.5;
export const MAX_ROOF_OPENING_SIZE = 20;

const sizeSchema = z.number().min(MIN_ROOF_OPENING_SIZE).max(MAX_ROOF_OPENING_SIZE);

/** A roof window or a dormer. It belongs to the roof of its floor that is over `position`, and faces downhill. */
export const roofOpeningSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  styleId: idSchema,
  /** The middle of the lower edge, which is the front of a dormer. */
  position: pointSchema,
  width: sizeSchema,
  /** A window's length along the slope, or the height of a dormer's front up to its eaves. */
  height: sizeSchema,
  /** An existing opening is not priced. */
  isExisting: z.boolean().default(false),
  /** A renovation replaces the opening, although the existing home has an equal one. */
  isRedone: z.boolean().optional(),
});
export type RoofOpening = z.infer<typeof roofOpeningSchema>;

/** The fields that determine the geometry of a roof opening. */
export type RoofOpeningShape = Omit<RoofOpening, 'id' | 'isExisting'>;
