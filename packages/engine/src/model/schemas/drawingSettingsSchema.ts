import { z } from 'zod';

import { pointSchema } from './fieldSchemas';

export const MAX_CONTACT_LENGTHS = { contactName: 60, address: 120 };

export const drawingSettingsSchema = z
  .object({
    /** The kinds of sheet that the user switched on or off. Any other kind has its default. */
    sheetChoices: z.record(z.string(), z.boolean()),
    /** A plan position on each section line that the user moved. */
    sectionPoints: z.object({ A: pointSchema, B: pointSchema }).partial(),
    contactName: z.string().max(MAX_CONTACT_LENGTHS.contactName),
    address: z.string().max(MAX_CONTACT_LENGTHS.address),
  })
  .partial();

export type DrawingSettings = z.infer<typeof drawingSettingsSchema>;
