import { z } from 'zod';

import { coordinateSchema, heightSchema, idSchema } from './fieldSchemas';

export const MIN_WALL_THICKNESS = 0.05;
export const MAX_WALL_THICKNESS = 1;
export const DEFAULT_WALL_THICKNESS = 0.2;
export const DEFAULT_WALL_MATERIAL_ID = 'brick';
/** Commands reject a shorter wall. */
export const MIN_WALL_LENGTH = 0.1;

export const BUILDING_SYSTEMS = [
  'conventional',
  'log',
  'timberFrame',
  'postBeam',
  'adobe',
  'rammedEarth',
  'quincha',
] as const;
export type BuildingSystem = (typeof BUILDING_SYSTEMS)[number];

/** The finish id of a wall side that shows the wall's material and takes no paint. */
export const EXPOSED_FINISH_ID = 'exposed';

export const wallSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  x1: coordinateSchema,
  y1: coordinateSchema,
  x2: coordinateSchema,
  y2: coordinateSchema,
  thickness: z.number().min(MIN_WALL_THICKNESS).max(MAX_WALL_THICKNESS).default(DEFAULT_WALL_THICKNESS),
  height: heightSchema,
  materialId: idSchema,
  buildingSystem: z.enum(BUILDING_SYSTEMS),
  /** Finish of the side to the left of (x1, y1) → (x2, y2). `null` inherits the finish of the adjacent rooms. */
  leftFinishId: idSchema.nullable().default(null),
  rightFinishId: idSchema.nullable().default(null),
  /** An existing wall is priced for its finishes only. */
  isExisting: z.boolean().default(false),
  /** A renovation rebuilds the wall, although the existing home has an equal one. */
  isRedone: z.boolean().optional(),
  /** True if a renovation finishes the outside again, even where it keeps its material. */
  isFacadeRedone: z.boolean().optional(),
  /** Shared by the chords of one curved wall. Each chord starts where the previous one ends. */
  arcId: idSchema.optional(),
});
export type Wall = z.infer<typeof wallSchema>;
