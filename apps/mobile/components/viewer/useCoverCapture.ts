import { useEffect, useEffectEvent } from 'react';

import { useProject, useProjectStore, useServices } from '@/lib/hooks';
import { captureCover } from '@/lib/viewer/coverCapture';

import { useViewer } from './viewerContext';

/** The first frame of a scene reaches the screen before its cover is rendered. */
const FIRST_CAPTURE_DELAY_MS = 300;
/** A quick series of edits renders one cover. */
const EDIT_CAPTURE_DELAY_MS = 1000;
/** The 16:9 of a project's card, in pixels. iOS takes snapshots in whole points, so both sides are divisible by 6. */
const COVER_SIZE = { width: 1080, height: 606 };

/** Saves a picture of each `revision` of the scene as the cover of the project's card. */
export function useCoverCapture(revision: number): void {
  const { fileStorage, sceneRecorder, thumbnailCache } = useServices();
  const { runtime } = useViewer();
  const projectId = useProject().id;
  const isTemplate = useProjectStore((state) => state.isTemplate);

  const saveCover = useEffectEvent(async () => {
    if (isTemplate) return;
    const uri = await captureCover(runtime, COVER_SIZE, (frame) => sceneRecorder.captureFrame(frame));
    if (uri) await thumbnailCache.saveCover(projectId, uri).finally(() => fileStorage.deleteFile(uri));
  });

  useEffect(() => {
    if (revision === 0) return;
    const delay = revision === 1 ? FIRST_CAPTURE_DELAY_MS : EDIT_CAPTURE_DELAY_MS;
    // After a failure, such as a full disk, the card keeps its previous picture.
    const timer = setTimeout(() => void saveCover().catch(() => undefined), delay);
    return () => clearTimeout(timer);
  }, [revision]);
}
