import type { PictureRenderer } from '@/lib/export/presentationInput';

/** Returns a renderer whose every image is `byteCount` zeros. */
export function createFakePictureRenderer(byteCount = 3): PictureRenderer {
  const renderImage = async () => new Uint8Array(byteCount);
  return { renderPlan: renderImage, renderView: renderImage };
}
