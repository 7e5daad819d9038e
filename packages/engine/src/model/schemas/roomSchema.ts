import { z } from 'zod';

import { idSchema, nameSchema, polygonSchema } from './fieldSchemas';
import { faceFinishSchema, wallBandSchema } from './finishSchemas';

export const DEFAULT_FLOOR_MATERIAL_ID = 'oak-boards';
export const DEFAULT_WALL_PAINT_ID = 'paint-white';

export const ROOM_TYPES = [
  'bedroom',
  'kitchen',
  'bathroom',
  'garage',
  'livingRoom',
  'diningRoom',
  'office',
  'laundry',
  'hall',
  'storage',
  'balcony',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

/** The fields that both parts of a divided room keep. */
export const roomFinishesSchema = z.object({
  floorMaterialId: idSchema,
  /** Direction of the flooring's boards or tiles, in degrees from +x. */
  floorAngle: z.number().optional(),
  wallPaintId: idSchema,
  /** Turns the boards or tiles of the walls by 90°. */
  isWallFinishRotated: z.boolean().optional(),
  wainscot: wallBandSchema.optional(),
  skirting: wallBandSchema.optional(),
  faceFinishes: z.array(faceFinishSchema).optional(),
});
export type RoomFinishes = z.infer<typeof roomFinishesSchema>;

export const roomSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  /** Follows the inner wall faces. */
  polygon: polygonSchema,
  holes: z.array(polygonSchema).default([]),
  /** The edges of `polygon` whose lengths the user typed. Edge `i` starts at vertex `i`. */
  lockedEdgeIndices: z.array(z.int().nonnegative()).default([]),
  /** The overall sizes, between two parallel sides of `polygon`, that are locked and that no single edge has. */
  lockedSpanLengths: z.array(z.number().positive()).default([]),
  /** Empty for a room that displays a localized default name. */
  name: nameSchema,
  /** Distinguishes the default names of the unnamed rooms of one type. */
  number: z.int().positive().optional(),
  templateType: z.enum(ROOM_TYPES).nullish(),
  ...roomFinishesSchema.shape,
  isOutdoor: z.boolean().default(false),
  /** A space that walls enclose but nobody uses, such as a duct. It has no flooring and needs no access. */
  isVoid: z.boolean().optional(),
});
export type Room = z.infer<typeof roomSchema>;
