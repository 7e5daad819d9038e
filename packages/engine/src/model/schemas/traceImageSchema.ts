import { z } from 'zod';

import { coordinateSchema, idSchema } from './fieldSchemas';
import { MAX_COORDINATE } from './limits';

/** With MAX_IMAGE_BASE64_LENGTH, this keeps every project within the size limit of a file. */
export const MAX_TRACE_IMAGE_COUNT = 20;
export const MAX_IMAGE_BASE64_LENGTH = 1_000_000;
/** Maximum width and height of a stored image, in pixels. */
export const MAX_IMAGE_SIDE = 2560;
export const MIN_TRACE_IMAGE_SIZE = 0.01;
export const MIN_TRACE_OPACITY = 0.1;

const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;

const sizeSchema = z.number().min(MIN_TRACE_IMAGE_SIZE).max(MAX_COORDINATE);

/** The placement of a picture under a floor's plan. Its pixels are a StoredImage, outside the project. */
export const traceImageSchema = z.object({
  imageId: idSchema,
  /** The center of the picture. */
  x: coordinateSchema,
  y: coordinateSchema,
  width: sizeSchema,
  height: sizeSchema,
  rotation: z.number().default(0),
  opacity: z.number().min(MIN_TRACE_OPACITY).max(1).default(0.6),
  isVisible: z.boolean().default(true),
  /** False until the user has set the scale from a known distance. */
  isCalibrated: z.boolean().default(false),
  /** True if the floor's walls were recognized in this picture, so that both share one scale. */
  isRecognized: z.boolean().optional(),
});
export type TraceImage = z.infer<typeof traceImageSchema>;

/** An encoded image file. The content of an `id` never changes, so projects can share it. */
export const storedImageSchema = z.object({
  id: idSchema,
  base64: z
    .string()
    .min(1)
    .max(MAX_IMAGE_BASE64_LENGTH)
    .refine((text) => !NON_BASE64_CHARACTER.test(text)),
});
export type StoredImage = z.infer<typeof storedImageSchema>;
