import { z } from 'zod';

import { heightSchema, idSchema, polygonSchema } from './fieldSchemas';

const MAX_ROOF_PITCH = 60;
export const MAX_ROOF_CORNER_COUNT = 200;
export const MAX_DOWNPIPE_COUNT = 10_000;
/** A little west of south, so that it also decides between an east and a west edge. */
export const DEFAULT_FRONT_DIRECTION = 265;

export const ROOF_TYPES = ['flat', 'gable', 'hip', 'mansard', 'modern'] as const;
export type RoofType = (typeof ROOF_TYPES)[number];

const ringSchema = polygonSchema.max(MAX_ROOF_CORNER_COUNT);

export const roofSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  type: z.enum(ROOF_TYPES),
  outline: ringSchema,
  pitch: z.number().min(0).max(MAX_ROOF_PITCH),
  overhang: z.number().min(0).max(10),
  materialId: idSchema,
  gutters: z.boolean(),
  downpipeCount: z.int().min(0).max(MAX_DOWNPIPE_COUNT),
  /** Courtyards that the roof leaves open. */
  holes: z.array(ringSchema).optional(),
  /** Downhill direction in degrees from +x, for flat, modern and gable roofs. Defaults to suit the outline. */
  direction: z.number().optional(),
  /** Degrees from +x. It decides between default shapes that suit the outline equally, and turns with the roof. */
  frontDirection: z.number().optional(),
  /** Height of the underside at the outline, above the floor. Defaults to the height of the bearing walls. */
  baseHeight: heightSchema.optional(),
  /** True if wall edits update `outline` and `holes`. */
  followsWalls: z.boolean().optional(),
  /** The porch whose edits update `outline` and `baseHeight`. */
  porchId: idSchema.optional(),
  /** True if `downpipeCount` follows the gutter length. */
  hasAutomaticDownpipes: z.boolean().optional(),
});
export type Roof = z.infer<typeof roofSchema>;

/** The fields that determine the planes of a roof. */
export type RoofShape = Pick<
  Roof,
  'type' | 'outline' | 'holes' | 'pitch' | 'overhang' | 'direction' | 'frontDirection'
>;
