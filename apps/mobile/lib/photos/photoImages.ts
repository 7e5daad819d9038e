import type { PlanImage } from '@atrio/importers';
import { colord } from 'colord';

import { getFullQuad, limitPixelCount, UNIT_SIZE } from '../picture-plan/perspective';
import {
  decodeBitmap,
  encodeQuadAsJpeg,
  getBitmapSize,
  processBitmap,
  renderQuadPixels,
} from '../picture-plan/pictureBitmaps';
import type { PickedImage } from '../services/imagePicker';

interface EncodedPhoto extends PickedImage {
  /** The mean color, as `#rrggbb`. */
  color: string;
}

/** A texture of this size takes 5 MB of GPU memory. */
const MAX_PHOTO_PIXEL_COUNT = 1_000_000;

/** Converts a picked image to a JPEG of a texture's size, which GLB, OBJ and AR files can hold. */
export function encodePhoto(image: PickedImage): Promise<EncodedPhoto> {
  return processBitmap(image, async (bitmap) => {
    const fullSize = getBitmapSize(bitmap);
    const quad = getFullQuad(fullSize);
    const [r, g, b] = renderQuadPixels(bitmap, quad, UNIT_SIZE).data;
    const photo = await encodeQuadAsJpeg(bitmap, quad, limitPixelCount(fullSize, MAX_PHOTO_PIXEL_COUNT));
    return { ...photo, color: colord({ r, g, b }).toHex() };
  });
}

/** Returns the RGBA rows of a stored photo from the top, or null if it cannot be decoded. */
export function decodePhoto(base64: string): PlanImage | null {
  const bitmap = decodeBitmap(base64);
  if (!bitmap) return null;
  const fullSize = getBitmapSize(bitmap);
  const image = renderQuadPixels(
    bitmap,
    getFullQuad(fullSize),
    limitPixelCount(fullSize, MAX_PHOTO_PIXEL_COUNT),
  );
  bitmap.dispose();
  return image;
}
