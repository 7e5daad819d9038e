import { z } from 'zod';

import { heightSchema, idSchema, pointSchema } from './fieldSchemas';

/** A finish from the floor up to `height`: skirting, or a wainscot such as tiles to 1.2 m. */
export const wallBandSchema = z.object({ materialId: idSchema, height: heightSchema });
export type WallBand = z.infer<typeof wallBandSchema>;

export const DEFAULT_WAINSCOT: WallBand = { materialId: 'subway-white', height: 1.2 };
export const DEFAULT_SKIRTING: WallBand = { materialId: 'paint-white', height: 0.1 };

/** How one wall face differs from the rest of its room. An undefined field is inherited. */
export const faceFinishSchema = z.object({
  /** The face in plan, with the room to its left. It names no wall, so it outlasts a wall that is drawn again. */
  start: pointSchema,
  end: pointSchema,
  /** A material id or `EXPOSED_FINISH_ID`. It takes precedence over the finish of the wall's side. */
  finishId: idSchema.optional(),
  isRotated: z.boolean().optional(),
  /** Null omits the wainscot of the room. */
  wainscot: wallBandSchema.nullish(),
});
export type FaceFinish = z.infer<typeof faceFinishSchema>;
export type FaceFinishChanges = Omit<FaceFinish, 'start' | 'end'>;
