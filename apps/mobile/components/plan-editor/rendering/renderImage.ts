import type { Bounds } from '@atrio/engine';
import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { fitViewport, insetRect } from '@/lib/editor-tools/viewport';

export interface ImageFrame {
  bounds: Bounds;
  /** `width`, `height` and `padding` are in points. */
  width: number;
  height: number;
  padding: number;
  pixelRatio: number;
}

/**
 * Returns a PNG data URI with a transparent background. `paintImage` receives a canvas whose origin is that of
 * `bounds`' coordinates, and the points for one meter that fit `bounds` in the frame.
 */
export function renderImage(
  frame: ImageFrame,
  paintImage: (canvas: SkCanvas, scale: number) => void,
): string {
  const { bounds, width, height, padding, pixelRatio } = frame;
  const surface = Skia.Surface.Make(Math.ceil(width * pixelRatio), Math.ceil(height * pixelRatio));
  if (!surface) throw new Error(`Cannot allocate a surface with width ${width} and height ${height}`);

  const { originX, originY, scale } = fitViewport(bounds, insetRect({ x: 0, y: 0, width, height }, padding));
  const canvas = surface.getCanvas();
  canvas.scale(pixelRatio, pixelRatio);
  canvas.translate(originX, originY);
  paintImage(canvas, scale);
  surface.flush();

  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  for (const resource of [image, surface]) resource.dispose();
  return `data:image/png;base64,${base64}`;
}
