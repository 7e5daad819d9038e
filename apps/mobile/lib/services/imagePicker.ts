import { MAX_IMAGE_BASE64_LENGTH, MAX_IMAGE_SIDE } from '@atrio/engine';

export interface PixelSize {
  width: number;
  height: number;
}

/** An upright WebP image without metadata, within MAX_IMAGE_SIDE and MAX_IMAGE_BASE64_LENGTH. */
export interface PickedImage extends PixelSize {
  base64: string;
}

export interface ImagePicker {
  /** Opens the photo library. Returns null if the user cancels, and rejects with StorageFullError on a full disk. */
  pickImage(): Promise<PickedImage | null>;
}

export const IMAGE_QUALITY = 0.7;
const SIDE_REDUCTION_FACTOR = 0.75;

/** Calls `encodeImage`, which returns base64, with decreasing sizes until the result is within the limits. */
export async function encodeWithinLimits(
  originalSize: PixelSize,
  encodeImage: (size: PixelSize) => Promise<string>,
): Promise<PickedImage> {
  let scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(originalSize.width, originalSize.height));
  while (true) {
    const width = Math.max(1, Math.round(originalSize.width * scale));
    const height = Math.max(1, Math.round(originalSize.height * scale));
    const base64 = await encodeImage({ width, height });
    if (base64.length <= MAX_IMAGE_BASE64_LENGTH) return { width, height, base64 };
    scale *= SIDE_REDUCTION_FACTOR;
  }
}
