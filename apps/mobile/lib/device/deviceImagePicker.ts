import { MAX_IMAGE_BASE64_LENGTH } from '@atrio/engine';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  encodeWithinLimits,
  IMAGE_QUALITY,
  type ImagePicker,
  type PickedImage,
  type PixelSize,
} from '../services/imagePicker';
import { guardDiskSpace } from './diskSpace';
import { deleteIfExists } from './temporaryFiles';

/** The manipulator applies the EXIF orientation as it decodes, so this is the size of the upright image. */
async function readSize(context: ImageManipulatorContext): Promise<PixelSize> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

/** Encodes pixels only, which drops the metadata. WebP keeps a transparent background, which JPEG turns black. */
async function encodeImage(context: ImageManipulatorContext, size: PixelSize): Promise<string> {
  const image = await context.resize(size).renderAsync();
  const { uri, base64 } = await image
    .saveAsync({ format: SaveFormat.WEBP, compress: IMAGE_QUALITY, base64: true })
    .finally(() => image.release());
  deleteIfExists(new File(uri));
  if (!base64) throw new Error(`saveAsync returned no base64 for ${uri}`);
  return base64;
}

async function pickImage(): Promise<PickedImage | null> {
  // The system's picker needs no permission. At quality 1 it copies the file without decoding it.
  const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  if (result.canceled) return null;
  const [{ uri }] = result.assets;
  const context = ImageManipulator.manipulate(uri);
  try {
    return await encodeWithinLimits(await readSize(context), (size) => encodeImage(context, size));
  } finally {
    context.release();
    deleteIfExists(new File(uri));
  }
}

export const deviceImagePicker: ImagePicker = {
  pickImage: () => guardDiskSpace(MAX_IMAGE_BASE64_LENGTH, pickImage),
};
