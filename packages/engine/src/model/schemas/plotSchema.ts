import { z } from 'zod';

import { idSchema, polygonSchema } from './fieldSchemas';

export const MAX_PLOT_COUNT = 50;
export const MAX_PLOT_CORNER_COUNT = 40;
export const MAX_SETBACK = 200;

const plotSideSchema = z.object({
  /** The distance that buildings must keep from the side. */
  setback: z.number().min(0).max(MAX_SETBACK),
  /** True if the length was typed, so that typing another side keeps it. */
  isMeasured: z.boolean().default(false),
});
export type PlotSide = z.infer<typeof plotSideSchema>;

export const plotSchema = z
  .object({
    id: idSchema,
    polygon: polygonSchema.max(MAX_PLOT_CORNER_COUNT),
    /** Side `index` runs from corner `index` to the next corner. */
    sides: z.array(plotSideSchema),
  })
  .refine(({ polygon, sides }) => sides.length === polygon.length, {
    path: ['sides'],
    message: 'sides must have one entry for each corner of polygon',
  });
export type Plot = z.infer<typeof plotSchema>;
