import { type PageSize, type Palette, PRINT_PALETTE, type Primitive, type SheetImage } from '@atrio/drawing';
import { type Bounds, createTaskScheduler, type TaskOptions } from '@atrio/engine';
import type { FrameSize } from '@atrio/scene';
import {
  ClipOp,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkPicture,
  type SkRect,
} from '@shopify/react-native-skia';

import type { PlanPainter } from '@/components/plan-editor/rendering/planPainter';
import { loadPlanTypefaces } from '@/components/plan-editor/rendering/planTypefaces';
import { recordPlanPicture } from '@/components/plan-editor/rendering/recordPlanPicture';
import { pictureColors } from '@/constants/theme';
import type { ImageEncoding } from '@/lib/export/presentationInput';
import { decodeBitmap, getBitmapSize } from '@/lib/picture-plan/pictureBitmaps';

/** At this size the painter's strokes, which are in points, are as wide as the printed ones. */
export const POINTS_PER_MILLIMETER = 3.5;
const IMAGE_FORMATS = { png: ImageFormat.PNG, jpeg: ImageFormat.JPEG };
const IMAGE_QUALITY = 88;
const PIXELS_PER_STEP = 1_000_000;
/** The encoding takes the rest. */
const DRAWING_PROGRESS = 0.8;

/** Records a page in millimeters, with y up. */
export async function recordPage(
  palette: Palette,
  paintPage: (painter: PlanPainter) => void,
): Promise<SkPicture> {
  const typefaces = await loadPlanTypefaces();
  if (!typefaces) throw new Error('Cannot record a page without the typefaces of its texts');
  return recordPlanPicture({ palette, typefaces, scale: POINTS_PER_MILLIMETER }, paintPage);
}

export function toCanvasRect(painter: PlanPainter, { minX, minY, maxX, maxY }: Bounds): SkRect {
  const [x, y] = painter.toCanvasPoint([minX, maxY]);
  const [right, bottom] = painter.toCanvasPoint([maxX, minY]);
  return { x, y, width: right - x, height: bottom - y };
}

export function recordSheet(primitives: Primitive[], images: SheetImage[]): Promise<SkPicture> {
  return recordPage(PRINT_PALETTE, (painter) => {
    for (const { bounds, jpegBase64 } of images) {
      const bitmap = decodeBitmap(jpegBase64);
      if (!bitmap) throw new Error(`Cannot decode an image of ${jpegBase64.length} base64 characters`);
      const sourceRect = { x: 0, y: 0, ...getBitmapSize(bitmap) };
      painter.canvas.drawImageRectOptions(
        bitmap,
        sourceRect,
        toCanvasRect(painter, bounds),
        FilterMode.Linear,
        MipmapMode.Linear,
      );
      bitmap.dispose();
    }
    painter.paintPrimitives(primitives);
  });
}

/** Draws `picture` on white paper, disposes it, and returns the bytes of an image file of `size` pixels. */
export async function encodePage(
  picture: SkPicture,
  page: PageSize,
  size: FrameSize,
  encoding: ImageEncoding,
  options: TaskOptions,
): Promise<Uint8Array> {
  const { width, height } = size;
  const completeStep = createTaskScheduler(options);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(pictureColors.paper));
    const bandHeight = Math.ceil(PIXELS_PER_STEP / width);
    for (let y = 0; y < height; y += bandHeight) {
      canvas.save();
      canvas.clipRect({ x: 0, y, width, height: bandHeight }, ClipOp.Intersect, false);
      canvas.translate(0, height);
      canvas.scale(width / page.width, -height / page.height);
      canvas.drawPicture(picture);
      canvas.restore();
      await completeStep((DRAWING_PROGRESS * y) / height);
    }
    surface.flush();
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(IMAGE_FORMATS[encoding], IMAGE_QUALITY);
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
    picture.dispose();
  }
}
