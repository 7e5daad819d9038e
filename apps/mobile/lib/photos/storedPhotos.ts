import type { MaterialPhoto } from '@atrio/catalog';
import { toByteArray } from 'base64-js';

import type { ProjectRepository } from '../services/projectRepository';

export type ImageSource = Pick<ProjectRepository, 'loadImage'>;

/** The start of every JPEG file, in base64. */
const JPEG_SIGNATURE = '/9j/';

/** `toByteArray` throws for text whose length is not a multiple of 4. */
function isJpegBase64(base64: string): boolean {
  return base64.startsWith(JPEG_SIGNATURE) && base64.length % 4 === 0;
}

/** Returns the JPEG file of `photo` in base64. Where that is null, a surface shows the photo's mean color. */
export async function loadPhotoBase64(
  images: ImageSource,
  { imageId }: Pick<MaterialPhoto, 'imageId'>,
): Promise<string | null> {
  const image = await images.loadImage(imageId);
  return image && isJpegBase64(image.base64) ? image.base64 : null;
}

export async function loadPhotoBytes(images: ImageSource, photo: MaterialPhoto): Promise<ArrayBuffer | null> {
  const base64 = await loadPhotoBase64(images, photo);
  return base64 === null ? null : new Uint8Array(toByteArray(base64)).buffer;
}
