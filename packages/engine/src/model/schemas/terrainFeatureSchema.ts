import { z } from 'zod';

import { idSchema, polygonSchema } from './fieldSchemas';
import { MAX_HEIGHT } from './limits';

export const MAX_TERRAIN_CORNER_COUNT = 200;

export const TERRAIN_KINDS = ['slope', 'mound', 'excavation', 'basement', 'accessRamp'] as const;
export type TerrainKind = (typeof TERRAIN_KINDS)[number];

export const terrainFeatureSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(TERRAIN_KINDS),
  polygon: polygonSchema.max(MAX_TERRAIN_CORNER_COUNT),
  /** The height of a slope or mound, or the depth of the other kinds. A negative value inverts the feature. */
  depthOrHeight: z.number().min(-MAX_HEIGHT).max(MAX_HEIGHT),
  /** Downhill direction of a slope or access ramp, in degrees from +x. Defaults to suit the site. */
  direction: z.number().optional(),
  /** Surface of an excavation, basement or access ramp. Defaults to the usual one for its kind. */
  materialId: idSchema.optional(),
});
export type TerrainFeature = z.infer<typeof terrainFeatureSchema>;
