import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import { useProject, useProjectStore, useServices } from '@/lib/hooks';

import { useViewer } from './viewerContext';

/** Long enough for the first frame to reach the screen, and too short for the user to move far. */
const CAPTURE_DELAY_MS = 300;

/** Saves the opening view of the scene in `sceneViewRef` as the cover of the project's card. */
export function useCoverCapture(sceneViewRef: RefObject<View | null>, isSceneReady: boolean): void {
  const { fileStorage, thumbnailCache, viewCapture } = useServices();
  const { runtime } = useViewer();
  const projectId = useProject().id;
  const isTemplate = useProjectStore((state) => state.isTemplate);

  const captureCover = useEffectEvent(async () => {
    if (isTemplate || !sceneViewRef.current || !runtime.isShowingExterior()) return;
    const photoUri = await viewCapture.captureView(sceneViewRef.current);
    await thumbnailCache.saveCover(projectId, photoUri).finally(() => fileStorage.deleteFile(photoUri));
  });

  useEffect(() => {
    if (!isSceneReady) return;
    // After a failure, such as a full disk, the card keeps its previous picture.
    const timer = setTimeout(() => void captureCover().catch(() => undefined), CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSceneReady]);
}
