import type { Viewpoint } from '@atrio/scene';
import { fromByteArray } from 'base64-js';
import { useCallback } from 'react';

import { useAsyncValue, useServices } from '@/lib/hooks';
import type { AsyncValue } from '@/lib/hooks/useAsyncValue';
import { createTaskQueue } from '@/lib/taskQueue';
import { captureViewpoint } from '@/lib/viewer/viewpointCapture';

import { useViewer } from '../viewerContext';

/** In pixels. iOS takes snapshots in whole points, so both sides are divisible by 6. */
const PICTURE_SIZE = { width: 540, height: 432 };
export const VIEW_PICTURE_ASPECT = PICTURE_SIZE.width / PICTURE_SIZE.height;

const enqueueCapture = createTaskQueue();

function toDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

/**
 * Loads the URI of a picture of the view that the memoized `getViewpoint` returns, or null if the scene cannot draw.
 * Pictures are rendered one a frame, so that a list of them keeps scrolling.
 */
export function useViewPicture(getViewpoint: () => Viewpoint | null): AsyncValue<string | null> {
  const { fileStorage, sceneRecorder } = useServices();
  const { runtime } = useViewer();
  return useAsyncValue(
    useCallback(
      (signal) =>
        enqueueCapture(async () => {
          await new Promise(requestAnimationFrame);
          const viewpoint = signal.aborted ? null : getViewpoint();
          if (!viewpoint) return null;
          const uri = await captureViewpoint(runtime, viewpoint, PICTURE_SIZE, (frame) =>
            sceneRecorder.captureFrame(frame),
          );
          return (
            uri && toDataUri(await fileStorage.readBytes(uri).finally(() => fileStorage.deleteFile(uri)))
          );
        }),
      [fileStorage, getViewpoint, runtime, sceneRecorder],
    ),
  );
}
