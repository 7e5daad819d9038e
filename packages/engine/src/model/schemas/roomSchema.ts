import { z } from 'zod';

import { idSchema, nameSchema, polygonSchema } from './fieldSchemas';
import { faceFinishSchema, wallBandSchema } from './finishSchemas';
import { RAILING_STYLES, type RailingStyle } from './railingStyle';

export const DEFAULT_FLOOR_MATERIAL_ID = 'oak-boards';
export const DEFAULT_WALL_PAINT_ID = 'paint-white';

export const DEFAULT_ROOM_RAILING: RailingStyle = 'balusters';
/** The floor of a room can be raised or sunk by at most this many meters. */
export const MAX_ROOM_LEVEL = 1.5;
/** For one room. Each of its faces searches all of them. */
const MAX_FACE_FINISH_COUNT = 2_000;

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
  'porch',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

const ROOM_SURFACES = ['floor', 'walls', 'ceiling'] as const;
export type RoomSurface = (typeof ROOM_SURFACES)[number];

/** The fields that both parts of a divided room keep. */
export const roomFinishesSchema = z.object({
  floorMaterialId: idSchema,
  /** Direction of the flooring's boards or tiles, in degrees from +x. */
  floorAngle: z.number().min(-360).max(360).optional(),
  wallPaintId: idSchema,
  /** Turns the boards or tiles of the walls by 90°. */
  isWallFinishRotated: z.boolean().optional(),
  wainscot: wallBandSchema.optional(),
  skirting: wallBandSchema.optional(),
  /** Without it the ceiling takes white paint. */
  ceilingMaterialId: idSchema.optional(),
  faceFinishes: z.array(faceFinishSchema).max(MAX_FACE_FINISH_COUNT).optional(),
  /** The surfaces that a renovation finishes again, even where they keep their material. */
  redoneSurfaces: z.array(z.enum(ROOM_SURFACES)).max(ROOM_SURFACES.length).optional(),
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
  /** The upper part of a double-height room. It has no slab. */
  isOpenToBelow: z.boolean().optional(),
  /** The guard along the dividers of a room that is open to below, or along the free sides of an outdoor room. */
  railing: z.enum(RAILING_STYLES).optional(),
  /** Height of the room's floor above the elevation of its storey. */
  level: z.number().min(-MAX_ROOM_LEVEL).max(MAX_ROOM_LEVEL).optional(),
});
export type Room = z.infer<typeof roomSchema>;
