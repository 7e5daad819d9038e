import type { ThumbnailCache } from '@/lib/services/thumbnailCache';

import { assertFreeStorage, type DeviceState } from './deviceState';

/** `copyPhoto` returns a URI that an Image can display after the file at `photoUri` is deleted. */
export function createMemoryThumbnailCache(
  deviceState: DeviceState,
  copyPhoto: (photoUri: string) => Promise<string>,
): ThumbnailCache {
  const coverUris = new Map<string, string>();
  const thumbnails = new Map<string, { version: string; uri: string }>();
  const captions = new Map<string, { version: string; text: string }>();
  return {
    findThumbnail(projectId, version) {
      const thumbnail = thumbnails.get(projectId);
      return thumbnail?.version === version ? thumbnail.uri : null;
    },
    async saveThumbnail(projectId, version, uri) {
      assertFreeStorage(deviceState);
      thumbnails.set(projectId, { version, uri });
      return uri;
    },
    findCover: (projectId) => coverUris.get(projectId) ?? null,
    async saveCover(projectId, photoUri) {
      assertFreeStorage(deviceState);
      coverUris.set(projectId, await copyPhoto(photoUri));
    },
    findCaption(projectId, version) {
      const caption = captions.get(projectId);
      return caption?.version === version ? caption.text : null;
    },
    saveCaption(projectId, version, text) {
      assertFreeStorage(deviceState);
      captions.set(projectId, { version, text });
    },
    deleteThumbnail(projectId) {
      captions.delete(projectId);
      coverUris.delete(projectId);
      thumbnails.delete(projectId);
    },
  };
}
