import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';

import { useAsyncValue, useServices } from '@/lib/hooks';
import { loadBitmap } from '@/lib/picture-plan/pictureBitmaps';

interface TraceBitmap {
  /**
   * Null while the image loads, after a failure, and without an `imageId`. Pass it only to Skia nodes: React's
   * development build enumerates the props of other components, which on CanvasKit includes its whole heap.
   */
  image: SkImage | null;
  hasFailed: boolean;
  reload: () => void;
}

export function useTraceBitmap(imageId: string | undefined): TraceBitmap {
  const { projectRepository } = useServices();
  const result = useAsyncValue(
    useCallback(
      async () => ({
        imageId,
        image: imageId ? await loadBitmap(projectRepository, imageId).catch(() => null) : null,
      }),
      [imageId, projectRepository],
    ),
  );
  // The result for the previous floor stays in place until the next one is loaded.
  const isCurrent = imageId !== undefined && result.status === 'loaded' && result.value.imageId === imageId;
  const image = isCurrent ? result.value.image : null;
  return { image, hasFailed: isCurrent && !image, reload: result.reload };
}
