import {
  encodeWithinLimits,
  IMAGE_QUALITY,
  type ImagePicker,
  type PixelSize,
} from '@/lib/services/imagePicker';

import { showFileChooser } from './browserFiles';

async function encodeBitmap(bitmap: ImageBitmap, { width, height }: PixelSize): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const resizedBitmap = await createImageBitmap(bitmap, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'high',
  });
  canvas.getContext('2d')?.drawImage(resizedBitmap, 0, 0);
  const [, base64] = canvas.toDataURL('image/webp', IMAGE_QUALITY).split(',');
  return base64;
}

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await showFileChooser();
    if (!file) return null;
    const bitmap = await createImageBitmap(file);
    return encodeWithinLimits(bitmap, (size) => encodeBitmap(bitmap, size));
  },
};
