import { z } from 'zod';

import { idSchema, polygonSchema } from '../project/fieldSchemas';

export const MAX_ROOF_PITCH = 60;

export const ROOF_TYPES = ['flat', 'gable', 'hip', 'mansard', 'modern'] as const;
export type RoofType = (typeof ROOF_TYPES)[number];

export const roofSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  type: z.enum(ROOF_TYPES),
  outline: polygonSchema,
  pitch: z.number().min(0).max(MAX_ROOF_PITCH),
  overhang: z.number().min(0).max(10),
  materialId: idSchema,
  gutters: z.boolean(),
  downpipeCount: z.int().min(0).max(10_000),
});
export type Roof = z.infer<typeof roofSchema>;
