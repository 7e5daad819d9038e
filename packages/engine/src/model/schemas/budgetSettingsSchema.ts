import { z } from 'zod';

import { idSchema, nameSchema } from './fieldSchemas';
import { MAX_UNIT_PRICE } from './priceOverrideSchema';

export const MAX_CUSTOM_LINE_COUNT = 200;
const MAX_SHOPPING_ENTRY_COUNT = 5_000;

const percentSchema = z.number().min(0).max(100);
const quantitySchema = z.number().min(0.01).max(1e6);

/** Percentages that are added to the measured lines. */
export const budgetRatesSchema = z.object({
  waste: percentSchema,
  contingency: percentSchema,
  tax: percentSchema,
});
export type BudgetRateId = keyof z.infer<typeof budgetRatesSchema>;

export const customLineSchema = z.object({
  id: idSchema,
  name: nameSchema.min(1),
  quantity: quantitySchema,
  /** In the project's currency. */
  unitPrice: z.number().min(0).max(MAX_UNIT_PRICE),
});
export type CustomLine = z.infer<typeof customLineSchema>;

/** `key` identifies an entry of the shopping list. `size` is in the item's metric unit. */
export const packSizeSchema = z.object({ key: idSchema, size: quantitySchema });

export const budgetSettingsSchema = z.object({
  rates: budgetRatesSchema.default({ waste: 10, contingency: 10, tax: 0 }),
  customLines: z.array(customLineSchema).max(MAX_CUSTOM_LINE_COUNT).default([]),
  packSizes: z.array(packSizeSchema).max(MAX_SHOPPING_ENTRY_COUNT).default([]),
  /** The checked entries of the shopping list, each with the metric quantity in its packs at that time. */
  purchases: z
    .array(z.object({ key: idSchema, quantity: z.number().nonnegative() }))
    .max(MAX_SHOPPING_ENTRY_COUNT)
    .default([]),
});
export type BudgetSettings = z.infer<typeof budgetSettingsSchema>;

const DEFAULT_BUDGET_SETTINGS = budgetSettingsSchema.parse({});

export function getBudgetSettings(project: { budgetSettings?: BudgetSettings }): BudgetSettings {
  return project.budgetSettings ?? DEFAULT_BUDGET_SETTINGS;
}
