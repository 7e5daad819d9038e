import { runInSlices, type TraceImage } from '@atrio/engine';
import { analyzePicture, type TracingGuides } from '@atrio/importers';
import { useCallback, useMemo } from 'react';

import { placeTracingGuides } from '@/lib/editor-tools/trace/placeTracingGuides';
import { useAsyncValue, useServices } from '@/lib/hooks';
import { getFullQuad } from '@/lib/picture-plan/perspective';
import type { ProjectRepository } from '@/lib/services/projectRepository';
import { getBitmapSize, loadBitmap, readQuadPixels } from '@/lib/picture-plan/pictureBitmaps';

/** The content of an image id never changes, and its guides take a few kilobytes. */
const guidesByImageId = new Map<string, TracingGuides>();

async function loadGuides(
  repository: ProjectRepository,
  imageId: string,
  signal: AbortSignal,
): Promise<TracingGuides | undefined> {
  const bitmap = guidesByImageId.has(imageId) ? null : await loadBitmap(repository, imageId);
  if (bitmap) {
    const pixels = readQuadPixels(bitmap, getFullQuad(getBitmapSize(bitmap)));
    bitmap.dispose();
    guidesByImageId.set(imageId, (await runInSlices(analyzePicture(pixels), { signal })).guides);
  }
  return guidesByImageId.get(imageId);
}

/** Analyzes a picture in the background. Until that succeeds, tracing works without guides. */
export function useTracingGuides(traceImage: TraceImage | undefined): TracingGuides | undefined {
  const { projectRepository } = useServices();
  const imageId = traceImage?.imageId;
  const result = useAsyncValue(
    useCallback(
      async (signal) => ({
        imageId,
        guides: imageId && (await loadGuides(projectRepository, imageId, signal)),
      }),
      [imageId, projectRepository],
    ),
  );
  const guides = result.status === 'loaded' && result.value.imageId === imageId && result.value.guides;
  return useMemo(
    () => (guides && traceImage ? placeTracingGuides(guides, traceImage) : undefined),
    [guides, traceImage],
  );
}
