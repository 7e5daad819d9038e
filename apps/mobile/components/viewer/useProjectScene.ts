import { getBuiltCollections, interpolateValue, type Project } from '@atrio/engine';
import { buildProjectScene, type AssetCache, type ProjectScene } from '@atrio/scene';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { useProject, useProjectStore, useServices } from '@/lib/hooks';
import { showToast } from '@/lib/stores/toastStore';
import { createSceneAssets } from '@/lib/viewer/sceneAssets';

import { useViewer, useViewerState } from './viewerContext';

interface SceneStatus {
  /** The latest finished scene. It stays on screen while the next one builds. */
  scene: ProjectScene | null;
  /** From 0 to 1, or null while no build or upload runs. */
  progress: number | null;
}

/** The fraction of the progress that the build takes; the upload of programs and textures takes the rest. */
const BUILD_PROGRESS = 0.6;

/** Returns the fields that the geometry depends on, so that changing the site or a price rebuilds nothing. */
function getGeometryFields(project: Project): unknown[] {
  return [project.floors, ...getBuiltCollections(project)];
}

/** Builds the scene of the open project, again after each edit, and frees it on unmount. */
export function useProjectScene(onError: (error: unknown) => void): SceneStatus {
  const { t } = useTranslation('viewer');
  const { runtime, store } = useViewer();
  const { assetReader } = useServices();
  const { width, height } = useWindowDimensions();
  const project = useProject();
  const geometryFields = useProjectStore(useShallow((state) => getGeometryFields(state.project)));
  const [assets] = useState<AssetCache>(() => createSceneAssets(assetReader));
  const [scene, setScene] = useState<ProjectScene | null>(null);
  const [buildProgress, setBuildProgress] = useState<number | null>(0);
  const uploadProgress = useViewerState((state) => state.uploadProgress);

  const buildScene = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const builtScene = await buildProjectScene(project, assets, { signal, onProgress: setBuildProgress });
      runtime.setScene(builtScene, width / height);
      // The progress stays on screen until the first frame is drawn.
      do {
        await new Promise(requestAnimationFrame);
        if (signal.aborted) return;
      } while (store.getState().uploadProgress !== null);
      setScene(builtScene);
      setBuildProgress(null);
      if (builtScene.contents.isSimplified && !scene)
        showToast({ tone: 'info', message: t('states.simplified') });
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void buildScene(controller.signal);
    return () => controller.abort();
  }, [geometryFields]);

  useEffect(
    () => () => {
      runtime.dispose();
      assets.dispose();
    },
    [assets, runtime],
  );

  if (uploadProgress !== null)
    return { scene, progress: interpolateValue(BUILD_PROGRESS, 1, uploadProgress) };
  return { scene, progress: buildProgress === null ? null : BUILD_PROGRESS * buildProgress };
}
