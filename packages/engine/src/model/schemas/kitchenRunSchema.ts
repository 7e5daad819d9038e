import { z } from 'zod';

import type { Point } from '../../foundation/math/point';
import { sumBy, TOLERANCE } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { idSchema, pointSchema } from './fieldSchemas';

export const KITCHEN_UNIT_KINDS = [
  'cupboard',
  'drawers',
  'sink',
  'hob',
  'oven',
  'hobAndOven',
  'dishwasher',
] as const;
export type KitchenUnitKind = (typeof KITCHEN_UNIT_KINDS)[number];

export const KITCHEN_FRONT_STYLES = ['shaker', 'flat'] as const;
export const KITCHEN_UNIT_WIDTHS = { min: 0.3, standard: 0.6, max: 1.2 };
export const DEFAULT_WORKTOP_MATERIAL_ID = 'marble-carrara';
export const MAX_KITCHEN_RUN_COUNT = 200;
export const MAX_KITCHEN_LEG_COUNT = 8;
/** In meters. It bounds the number of units that a run generates. */
export const MAX_KITCHEN_RUN_LENGTH = 40;
const MIN_STORED_LEG_LENGTH = 0.1;
const MAX_CHOSEN_UNIT_COUNT = 100;

/** A unit that the user chose. Cupboards of equal width fill the lengths between such units. */
const chosenUnitSchema = z.object({
  kind: z.enum(KITCHEN_UNIT_KINDS),
  legIndex: z.int().min(0),
  /** From the start of the leg to the center of the unit. */
  distance: z.number(),
  width: z.number().min(KITCHEN_UNIT_WIDTHS.min).max(KITCHEN_UNIT_WIDTHS.max),
});
export type ChosenUnit = z.infer<typeof chosenUnitSchema>;

function hasValidLengths(path: Point[]): boolean {
  const lengths = path.slice(1).map((end, index) => getDistance(path[index], end));
  return (
    lengths.every((length) => length >= MIN_STORED_LEG_LENGTH) &&
    sumBy(lengths, Number) <= MAX_KITCHEN_RUN_LENGTH + TOLERANCE
  );
}

export const kitchenRunSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  /** The back edge, along the faces of the walls. The units are to its left, and each of its segments is a leg. */
  path: z
    .array(pointSchema)
    .min(2)
    .max(MAX_KITCHEN_LEG_COUNT + 1)
    .refine(hasValidLengths),
  chosenUnits: z.array(chosenUnitSchema).max(MAX_CHOSEN_UNIT_COUNT).default([]),
  hasWallUnits: z.boolean().default(true),
  frontStyle: z.enum(KITCHEN_FRONT_STYLES).default('shaker'),
  frontMaterialId: idSchema.default('paint-sage'),
  worktopMaterialId: idSchema.default(DEFAULT_WORKTOP_MATERIAL_ID),
  splashbackMaterialId: idSchema.nullable().default('subway-white'),
});
export type KitchenRun = z.infer<typeof kitchenRunSchema>;
