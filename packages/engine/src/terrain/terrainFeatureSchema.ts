import { z } from 'zod';

import { idSchema, polygonSchema } from '../project/fieldSchemas';
import { MAX_HEIGHT } from '../project/limits';

export const TERRAIN_KINDS = ['slope', 'mound', 'excavation', 'basement', 'accessRamp'] as const;
export type TerrainKind = (typeof TERRAIN_KINDS)[number];

export const terrainFeatureSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(TERRAIN_KINDS),
  polygon: polygonSchema,
  depthOrHeight: z.number().min(-MAX_HEIGHT).max(MAX_HEIGHT),
});
export type TerrainFeature = z.infer<typeof terrainFeatureSchema>;
