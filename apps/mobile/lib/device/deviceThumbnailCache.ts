import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { ThumbnailCache } from '../services/thumbnailCache';
import { guardDiskSpace } from './diskSpace';
import { deleteIfExists } from './temporaryFiles';

const WEBP_QUALITY = 0.9;
const MAX_WEBP_BYTES = 1_000_000;
const COVER_WIDTH_PIXELS = 900;
const DIRECTORY_NAMES = ['thumbnails', 'covers', 'captions'] as const;

// Paths are derived on each call and never stored, because iOS moves the app's container on every update.
function getProjectDirectory(directoryName: (typeof DIRECTORY_NAMES)[number], projectId: string): Directory {
  return new Directory(Paths.cache, directoryName, projectId);
}

function getImageFile(directory: Directory, version: string): File {
  return new File(directory, `${version}.webp`);
}

function getCaptionFile(directory: Directory, version: string): File {
  return new File(directory, `${version}.txt`);
}

async function compressImage(context: ImageManipulatorContext): Promise<File> {
  const image = await context.renderAsync();
  try {
    // On a full disk, Android resolves to a truncated file.
    const { uri } = await guardDiskSpace(MAX_WEBP_BYTES, () =>
      image.saveAsync({ format: SaveFormat.WEBP, compress: WEBP_QUALITY }),
    );
    return new File(uri);
  } finally {
    image.release();
    context.release();
  }
}

/** Makes the image of `context` the only file in `directory`, and returns its URI. */
async function replaceImage(
  directory: Directory,
  version: string,
  context: ImageManipulatorContext,
): Promise<string> {
  const compressedFile = await compressImage(context);
  deleteIfExists(directory);
  directory.create({ intermediates: true });
  const imageFile = getImageFile(directory, version);
  await compressedFile.move(imageFile);
  return imageFile.uri;
}

export const deviceThumbnailCache: ThumbnailCache = {
  findThumbnail(projectId, version) {
    const file = getImageFile(getProjectDirectory('thumbnails', projectId), version);
    return file.exists ? file.uri : null;
  },
  async saveThumbnail(projectId, version, imageDataUri) {
    const context = ImageManipulator.manipulate(imageDataUri);
    return replaceImage(getProjectDirectory('thumbnails', projectId), version, context);
  },
  findCover(projectId) {
    const directory = getProjectDirectory('covers', projectId);
    return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
  },
  async saveCover(projectId, photoUri) {
    const context = ImageManipulator.manipulate(photoUri).resize({ width: COVER_WIDTH_PIXELS });
    // Image caches by URI, so each cover needs a new file name.
    await replaceImage(getProjectDirectory('covers', projectId), String(Date.now()), context);
  },
  findCaption(projectId, version) {
    const file = getCaptionFile(getProjectDirectory('captions', projectId), version);
    return file.exists ? file.textSync() : null;
  },
  saveCaption(projectId, version, text) {
    const directory = getProjectDirectory('captions', projectId);
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    getCaptionFile(directory, version).write(text);
  },
  deleteThumbnail(projectId) {
    for (const directoryName of DIRECTORY_NAMES)
      deleteIfExists(getProjectDirectory(directoryName, projectId));
  },
};
