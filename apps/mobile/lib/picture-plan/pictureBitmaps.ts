import { MAX_IMAGE_SIDE } from '@atrio/engine';
import type { PlanImage } from '@atrio/importers';
import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
  TileMode,
} from '@shopify/react-native-skia';

import { pictureColors } from '@/constants/theme';

import { getRectifiedSize, getRectifyingMatrix, limitPixelCount, type Quad } from './perspective';
import { encodeWithinLimits, type PickedImage, type PixelSize } from '../services/imagePicker';
import type { ProjectRepository } from '../services/projectRepository';

/** Slightly more than the recognizer works with. */
const ANALYSIS_PIXEL_COUNT = 1_000_000;
const JPEG_QUALITY = 85;

export function decodeBitmap(base64: string): SkImage | null {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  // Skia has read only the header so far. A small imported file can declare gigabytes of pixels.
  return image && Math.max(image.width(), image.height()) <= MAX_IMAGE_SIDE ? image : null;
}

/** Decodes a picked image for `getResult`, and frees the bitmap afterward. */
export async function processBitmap<Result>(
  { base64 }: PickedImage,
  getResult: (bitmap: SkImage) => Promise<Result>,
): Promise<Result> {
  const bitmap = decodeBitmap(base64);
  if (!bitmap) throw new Error(`Cannot decode an image of ${base64.length} base64 characters`);
  return getResult(bitmap).finally(() => bitmap.dispose());
}

export async function loadBitmap(repository: ProjectRepository, imageId: string): Promise<SkImage | null> {
  const storedImage = await repository.loadImage(imageId);
  return storedImage && decodeBitmap(storedImage.base64);
}

export function getBitmapSize(bitmap: SkImage): PixelSize {
  return { width: bitmap.width(), height: bitmap.height() };
}

/** Draws `quad` of `bitmap` on white as a rectangle of `size`. The result is valid only inside `readResult`. */
function renderQuad<Result>(
  bitmap: SkImage,
  quad: Quad,
  size: PixelSize,
  readResult: (result: SkImage) => Result,
): Result {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${size.width} × ${size.height} pixels`);
  // Clamping continues the paper's tone where a straightened quad exceeds the bitmap.
  const shader = bitmap.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(pictureColors.paper));
  canvas.concat(getRectifyingMatrix(quad, size));
  canvas.drawPaint(paint);
  surface.flush();
  const result = surface.makeImageSnapshot();
  try {
    return readResult(result);
  } finally {
    for (const resource of [result, paint, shader, surface]) resource.dispose();
  }
}

/** Returns what `renderQuad` draws as a JPEG, smaller than `maxSize` if a stored image's limits require it. */
export function encodeQuadAsJpeg(bitmap: SkImage, quad: Quad, maxSize: PixelSize): Promise<PickedImage> {
  return encodeWithinLimits(maxSize, async (size) =>
    renderQuad(bitmap, quad, size, (result) => result.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)),
  );
}

/** Returns the RGBA pixels that `renderQuad` draws. */
export function renderQuadPixels(bitmap: SkImage, quad: Quad, size: PixelSize): PlanImage {
  const data = renderQuad(bitmap, quad, size, (result) =>
    result.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }),
  );
  if (!data) throw new Error(`readPixels returned no data for ${size.width} × ${size.height} pixels`);
  return { ...size, data: new Uint8Array(data.buffer, data.byteOffset, data.byteLength) };
}

/** Returns the pixels of `quad` for analysis, with its perspective corrected. */
export function readQuadPixels(
  bitmap: SkImage,
  quad: Quad,
  maxPixelCount: number = ANALYSIS_PIXEL_COUNT,
): PlanImage {
  const size = limitPixelCount(getRectifiedSize(quad, getBitmapSize(bitmap)), maxPixelCount);
  return renderQuadPixels(bitmap, quad, size);
}
