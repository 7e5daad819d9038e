import { z } from 'zod';

import { coordinateSchema, idSchema, pointSchema, polygonSchema } from './fieldSchemas';
import { MAX_HEIGHT } from './limits';

export const MAX_TERRAIN_CORNER_COUNT = 200;

export const TERRAIN_KINDS = ['slope', 'paving', 'mound', 'excavation', 'basement', 'accessRamp'] as const;
export type TerrainKind = (typeof TERRAIN_KINDS)[number];

const slopeDatumSchema = z.object({ position: pointSchema, elevation: coordinateSchema });
export type SlopeDatum = z.infer<typeof slopeDatumSchema>;

export const terrainFeatureSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(TERRAIN_KINDS),
  polygon: polygonSchema.max(MAX_TERRAIN_CORNER_COUNT),
  /** The height of a slope or mound, or the depth of a cut. A negative value inverts the feature. Paving ignores it. */
  depthOrHeight: z.number().min(-MAX_HEIGHT).max(MAX_HEIGHT),
  /** Downhill direction of a slope or access ramp, in degrees from +x. Defaults to suit the site. */
  direction: z.number().optional(),
  /**
   * A point that a slope passes through. A position beyond its top or foot gives the elevation of that edge. Without
   * a datum, a slope rises from level 0, or falls from it if its height is negative.
   */
  datum: slopeDatumSchema.nullish(),
  /** Surface of paving, an excavation, basement or access ramp. Defaults to the usual one for its kind. */
  materialId: idSchema.optional(),
});
export type TerrainFeature = z.infer<typeof terrainFeatureSchema>;
