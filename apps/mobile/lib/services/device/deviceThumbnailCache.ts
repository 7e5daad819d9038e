import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ThumbnailCache } from '../thumbnailCache';
import { deleteIfExists } from './temporaryFiles';

const WEBP_QUALITY = 0.9;

// Paths are derived on each call and never stored, because iOS moves the app's container on every update.
function getProjectDirectory(projectId: string): Directory {
  return new Directory(Paths.cache, 'thumbnails', projectId);
}

function getThumbnailFile(projectId: string, version: string): File {
  return new File(getProjectDirectory(projectId), `${version}.webp`);
}

async function compressImage(imageDataUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(imageDataUri);
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.WEBP, compress: WEBP_QUALITY });
    return new File(uri);
  } finally {
    image.release();
    context.release();
  }
}

export const deviceThumbnailCache: ThumbnailCache = {
  findThumbnail(projectId, version) {
    const file = getThumbnailFile(projectId, version);
    return file.exists ? file.uri : null;
  },
  async saveThumbnail(projectId, version, imageDataUri) {
    const compressedFile = await compressImage(imageDataUri);
    const directory = getProjectDirectory(projectId);
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    const thumbnailFile = getThumbnailFile(projectId, version);
    await compressedFile.move(thumbnailFile);
    return thumbnailFile.uri;
  },
  deleteThumbnail: (projectId) => deleteIfExists(getProjectDirectory(projectId)),
};
