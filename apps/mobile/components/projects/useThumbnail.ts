import { useEffect, useState } from 'react';

import { useLanguage, useServices } from '@/lib/hooks';
import { useProjectLibrary } from '@/lib/hooks/useProjectLibrary';
import { NewerDataError } from '@/lib/services/newerDataError';
import type { ListedProject } from '@/lib/services/projectRepository';
import { useTheme } from '@/lib/theme';

import { enqueueCardTask } from './cardTaskQueue';
import type { Thumbnail } from './renderThumbnail';
import { useThumbnailRenderer } from './useThumbnailRenderer';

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
      const project = await library.loadPreview(id);
      if (!project) return { status: 'tooLarge' };
      const thumbnail = renderThumbnail(project);
      if (thumbnail.status !== 'ready') return thumbnail;
      // On a full disk the image is displayed without being cached.
      return {
        status: 'ready',
        uri: await thumbnailCache.saveThumbnail(id, version, thumbnail.uri).catch(() => thumbnail.uri),
      };
    };

    void enqueueCardTask(async () => {
      if (isCanceled) return;
      const thumbnail = await createThumbnail().catch((error: unknown): Thumbnail => ({
        status: error instanceof NewerDataError ? 'newerData' : 'failed',
      }));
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
