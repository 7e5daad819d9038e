import { z } from 'zod';

import { idSchema } from './fieldSchemas';

export const MAX_UNIT_PRICE = 1e12;

export const priceOverrideSchema = z.object({
  projectId: idSchema,
  materialOrItemId: idSchema,
  /** Price of one metric unit, in the project's currency. */
  unitPrice: z.number().min(0).max(MAX_UNIT_PRICE),
});
export type PriceOverride = z.infer<typeof priceOverrideSchema>;
