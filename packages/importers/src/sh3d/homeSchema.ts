import { createCustomMaterialId } from '@atrio/catalog';
import {
  coordinateSchema,
  heightSchema,
  MAX_HEIGHT,
  normalizeDegrees,
  roundCoordinate,
  roundToStep,
  toDegrees,
  type Point,
} from '@atrio/engine';
import { z } from 'zod';

// These schemas convert attributes from centimeters, radians and y down to meters, degrees and y up.

const CENTIMETERS_PER_METER = 100;
/** Removes the error of single-precision radians, so that 1.5707964 gives 90°. */
const ANGLE_STEP = 0.0001;

const decimal = z.string().min(1).transform(Number).pipe(z.number());
const meters = decimal.transform((value) => roundCoordinate(value / CENTIMETERS_PER_METER));
const degrees = decimal.transform((value) => roundToStep(toDegrees(value), ANGLE_STEP)).pipe(z.number());
const planX = meters.pipe(coordinateSchema);
const planY = planX.transform((value) => 0 - value);
const size = planX.pipe(z.number().nonnegative());
const elevation = meters.pipe(z.number().min(-MAX_HEIGHT).max(MAX_HEIGHT));
const wallHeight = meters.pipe(z.number().min(0).max(MAX_HEIGHT));
const flag = z.stringbool();
const name = z.string().default('');
/** Converts hexadecimal ARGB to the id of a project color. An invalid color does not cost its element. */
const colorId = z
  .string()
  .regex(/^[0-9a-f]{1,8}$/i)
  .transform((argb) => createCustomMaterialId({ color: `#${argb.padStart(6, '0').slice(-6)}` }, 'sh3d'))
  .optional()
  .catch(undefined);
const levelId = z.string().optional();

export const defaultWallHeightSchema = meters.pipe(heightSchema);

export const levelSchema = z.object({
  id: z.string(),
  name,
  elevation: planX,
  height: meters.pipe(heightSchema),
  floorThickness: size.default(0),
  viewable: flag.default(true),
});
export type HomeLevel = z.infer<typeof levelSchema>;

export const homeWallSchema = z.object({
  level: levelId,
  xStart: planX,
  yStart: planY,
  xEnd: planX,
  yEnd: planY,
  thickness: size,
  height: wallHeight.optional(),
  heightAtEnd: wallHeight.optional(),
  leftSideColor: colorId,
  rightSideColor: colorId,
  /** Clockwise from start to end. */
  arcExtent: degrees.pipe(z.number().gt(-360).lt(360)).default(0),
});
export type HomeWall = z.infer<typeof homeWallSchema>;

export const homeRoomSchema = z.object({
  level: levelId,
  name,
  floorVisible: flag.default(true),
  ceilingVisible: flag.default(true),
  floorColor: colorId,
  ceilingColor: colorId,
  points: z.array(z.object({ x: planX, y: planY }).transform(({ x, y }): Point => [x, y])).min(3),
});
export type HomeRoom = z.infer<typeof homeRoomSchema>;

export const pieceSchema = z.object({
  level: levelId,
  name,
  catalogId: z.string().default(''),
  x: planX,
  y: planY,
  elevation: elevation.default(0),
  angle: degrees.transform((value) => roundCoordinate(normalizeDegrees(0 - value))).default(0),
  width: size,
  depth: size,
  height: size,
  /** The bounding box of a piece that is tilted. */
  widthInPlan: size.optional(),
  depthInPlan: size.optional(),
  heightInPlan: size.optional(),
  pitch: degrees.default(0),
  roll: degrees.default(0),
  color: colorId,
  modelMirrored: flag.default(false),
  visible: flag.default(true),
  doorOrWindow: flag.default(false),
  staircaseCutOutShape: z.string().optional(),
  /** The part of a door or window that cuts the wall, in fractions of its size. It excludes open shutters. */
  wallLeft: decimal.default(0),
  wallWidth: decimal.default(1),
  wallTop: decimal.default(0),
  wallHeight: decimal.default(1),
  /** `xAxis` is the hinge as a fraction of the width. Angles are counter-clockwise from the piece's right. */
  sashes: z.array(z.object({ xAxis: decimal, startAngle: degrees, endAngle: degrees })),
});
export type HomePiece = z.infer<typeof pieceSchema>;

export const labelSchema = z.object({ level: levelId, x: planX, y: planY, text: z.string().trim().min(1) });
export type HomeLabel = z.infer<typeof labelSchema>;

export const homeDimensionSchema = z.object({
  level: levelId,
  xStart: planX,
  yStart: planY,
  xEnd: planX,
  yEnd: planY,
  /** Positive to the left, as y is flipped. */
  offset: planY.default(0),
});
export type HomeDimension = z.infer<typeof homeDimensionSchema>;

export const compassSchema = z.object({
  northDirection: degrees.transform((value) => roundCoordinate(normalizeDegrees(value))).default(0),
  latitude: degrees.pipe(z.number().min(-90).max(90)).optional(),
  longitude: degrees.pipe(z.number().min(-180).max(180)).optional(),
  timeZone: z.string().optional(),
});

export interface Home {
  name: string;
  wallHeight: number;
  compass: z.infer<typeof compassSchema> | undefined;
  levels: HomeLevel[];
  walls: HomeWall[];
  rooms: HomeRoom[];
  pieces: HomePiece[];
  labels: HomeLabel[];
  dimensions: HomeDimension[];
}
