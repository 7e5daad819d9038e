import { useEffect, useState } from 'react';

import { useLanguage, useServices } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import type { ListedProject } from '@/lib/services/projectRepository';
import { createTaskQueue } from '@/lib/taskQueue';
import { useTheme } from '@/lib/theme';

import { useThumbnailRenderer } from './useThumbnailRenderer';

type Thumbnail = { status: 'ready'; uri: string } | { status: 'loading' | 'empty' | 'failed' };

// Thumbnails render one at a time, so that a card that has left the screen costs nothing.
const enqueueTask = createTaskQueue();

/** Returns the cached thumbnail of a project, and renders it if the project has changed since. */
export function useThumbnail({ id, updatedAt }: ListedProject): Thumbnail {
  const { thumbnailCache } = useServices();
  const library = useProjectLibrary();
  const language = useLanguage();
  const theme = useTheme();
  const renderThumbnail = useThumbnailRenderer();
  const [rendered, setRendered] = useState<{ id: string; thumbnail: Thumbnail } | null>(null);

  const version = `${Date.parse(updatedAt)}-${language}-${theme.name}`;
  const cachedUri = thumbnailCache.findThumbnail(id, version);

  useEffect(() => {
    if (cachedUri || !renderThumbnail) return;
    let isCanceled = false;

    const createThumbnail = async (): Promise<Thumbnail> => {
      const dataUri = renderThumbnail(await library.loadProject(id));
      if (!dataUri) return { status: 'empty' };
      // On a full disk the image is displayed without being cached.
      return {
        status: 'ready',
        uri: await thumbnailCache.saveThumbnail(id, version, dataUri).catch(() => dataUri),
      };
    };

    void enqueueTask(async () => {
      if (isCanceled) return;
      const thumbnail = await createThumbnail().catch((): Thumbnail => ({ status: 'failed' }));
      if (!isCanceled) setRendered({ id, thumbnail });
    });
    return () => {
      isCanceled = true;
    };
  }, [cachedUri, id, library, renderThumbnail, thumbnailCache, version]);

  if (cachedUri) return { status: 'ready', uri: cachedUri };
  // FlashList reuses a card for another project without remounting it.
  return rendered?.id === id ? rendered.thumbnail : { status: 'loading' };
}
