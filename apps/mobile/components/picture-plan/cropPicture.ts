import {
  createId,
  getBounds,
  getBoundsCorners,
  isDeepEqual,
  runInSlices,
  runSubtask,
  type StoredImage,
  type Task,
  type TaskOptions,
} from '@atrio/engine';
import { analyzePicture, findSheet, isPhoto, measureSkew, type PictureAnalysis } from '@atrio/importers';
import type { SkImage } from '@shopify/react-native-skia';

import {
  constrainQuad,
  getFullQuad,
  getQuadPoint,
  getRectifiedSize,
  limitPixelCount,
  type Quad,
} from '@/lib/picture-plan/perspective';
import {
  decodeBitmap,
  encodeQuadAsJpeg,
  processBitmap,
  readQuadPixels,
} from '@/lib/picture-plan/pictureBitmaps';
import type { PickedImage } from '@/lib/services/imagePicker';

export interface CroppedPicture extends PickedImage, StoredImage {}

export interface RecognizedPicture extends PictureAnalysis {
  picture: CroppedPicture;
}

/** Keeps printed sizes legible, and the drawing and encoding of the crop short. */
const STORED_PIXEL_COUNT = 2_500_000;
const THUMBNAIL_PIXEL_COUNT = 40_000;
const STRAIGHTENING_PROGRESS = 0.2;

/** Corrects the rotation and the tilt that remain in a crop whose corners were placed by eye. */
function* straightenQuad(bitmap: SkImage, quad: Quad): Task<Quad> {
  const pixels = readQuadPixels(bitmap, quad);
  // Without a camera or a dragged corner as their cause, converging walls are the building's true shape.
  if (!isPhoto(pixels) && isDeepEqual(quad, getBoundsCorners(getBounds(quad)))) return quad;
  const corners = yield* measureSkew(pixels);
  return corners?.map((corner) => getQuadPoint(quad, corner)) ?? quad;
}

async function encodeQuad(image: PickedImage, bitmap: SkImage, quad: Quad): Promise<CroppedPicture> {
  if (isDeepEqual(quad, getFullQuad(image))) return { ...image, id: createId() };
  const size = limitPixelCount(getRectifiedSize(quad, image), STORED_PIXEL_COUNT);
  return { ...(await encodeQuadAsJpeg(bitmap, quad, size)), id: createId() };
}

/** Returns the corners of the photographed sheet, or else those of `image`. */
export function findInitialQuad(image: PickedImage): Quad {
  const fullQuad = getFullQuad(image);
  const bitmap = decodeBitmap(image.base64);
  const corners = bitmap && findSheet(readQuadPixels(bitmap, fullQuad, THUMBNAIL_PIXEL_COUNT));
  bitmap?.dispose();
  const sheetQuad =
    corners &&
    constrainQuad(
      corners.map((corner) => getQuadPoint(fullQuad, corner)),
      image,
    );
  return sheetQuad ?? fullQuad;
}

/** Returns the part `quad` of `image`, as seen from straight above. */
export function cropPicture(image: PickedImage, quad: Quad, options: TaskOptions): Promise<CroppedPicture> {
  return processBitmap(image, async (bitmap) =>
    encodeQuad(image, bitmap, await runInSlices(straightenQuad(bitmap, quad), options)),
  );
}

/** Like `cropPicture`, with the plan that the crop shows. */
export function recognizePicture(
  image: PickedImage,
  quad: Quad,
  options: TaskOptions,
): Promise<RecognizedPicture> {
  return processBitmap(image, async (bitmap) => {
    const straightQuad = await runInSlices(
      runSubtask(straightenQuad(bitmap, quad), 0, STRAIGHTENING_PROGRESS),
      options,
    );
    const pixels = readQuadPixels(bitmap, straightQuad);
    const { plan, guides } = await runInSlices(
      runSubtask(analyzePicture(pixels), STRAIGHTENING_PROGRESS, 1),
      options,
    );
    const picture = await encodeQuad(image, bitmap, straightQuad);
    const metersPerPixel = (plan.metersPerPixel * pixels.width) / picture.width;
    return { picture, plan: { ...plan, metersPerPixel }, guides };
  });
}
