import type { ThumbnailCache } from '@/lib/services/thumbnailCache';

import { assertFreeStorage, type DeviceState } from './deviceState';

export function createMemoryThumbnailCache(deviceState: DeviceState): ThumbnailCache {
  const thumbnails = new Map<string, { version: string; uri: string }>();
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
    deleteThumbnail(projectId) {
      thumbnails.delete(projectId);
    },
  };
}
