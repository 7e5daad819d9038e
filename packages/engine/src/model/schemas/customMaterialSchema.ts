import { parseCustomMaterialId } from '@atrio/catalog';
import { z } from 'zod';

import { idSchema, nameSchema } from './fieldSchemas';

export const MAX_CUSTOM_MATERIAL_COUNT = 300;

/** A color or a photo of the user's. Its `id` states its appearance: see `createCustomMaterialId`. */
export const customMaterialSchema = z.object({
  id: idSchema.refine((id) => parseCustomMaterialId(id) !== undefined),
  name: nameSchema.min(1),
});
export type CustomMaterial = z.infer<typeof customMaterialSchema>;
