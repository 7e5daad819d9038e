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
  /** Null until its first frame is drawn. */
  scene: ProjectScene | null;
  /** The number of states of the project that `scene` has displayed. */
  revision: number;
  /** From 0 to 1, or null while neither the first build nor an upload runs. */
  progress: number | null;
}

/** The fraction of the progress that the build takes; the upload of programs and textures takes the rest. */
const BUILD_PROGRESS = 0.6;

/** Returns the fields that the geometry depends on, so that changing the site or a price rebuilds nothing. */
function getGeometryFields(project: Project): unknown[] {
  return [project.isPartOfBuilding, project.floors, project.existingState, ...getBuiltCollections(project)];
}

/** Builds the scene of the open project, updates it after each edit, and frees it on unmount. */
export function useProjectScene(onError: (error: unknown) => void): SceneStatus {
  const { t } = useTranslation('viewer');
  const { runtime, store } = useViewer();
  const services = useServices();
  const { width, height } = useWindowDimensions();
  const project = useProject();
  const geometryFields = useProjectStore(useShallow((state) => getGeometryFields(state.project)));
  const [assets] = useState<AssetCache>(() => createSceneAssets(services));
  const [scene, setScene] = useState<ProjectScene | null>(null);
  const [revision, setRevision] = useState(0);
  const [buildProgress, setBuildProgress] = useState<number | null>(0);
  const uploadProgress = useViewerState((state) => state.uploadProgress);

  async function buildScene(signal: AbortSignal): Promise<void> {
    if (runtime.getScene()) await runtime.updateProject(project, signal);
    else {
      const options = { signal, onProgress: setBuildProgress };
      runtime.setScene(await buildProjectScene(project, assets, options), width / height);
    }
  }

  /** Keeps the progress on screen until the first frame is drawn. */
  async function revealScene(signal: AbortSignal): Promise<void> {
    do {
      await new Promise(requestAnimationFrame);
      if (signal.aborted) return;
    } while (store.getState().uploadProgress !== null);
    const builtScene = runtime.getScene();
    setScene(builtScene);
    setBuildProgress(null);
    if (builtScene?.contents.isSimplified) showToast({ tone: 'info', message: t('states.simplified') });
  }

  const displayProject = useEffectEvent(async (signal: AbortSignal) => {
    try {
      await buildScene(signal);
      if (!scene) await revealScene(signal);
      if (!signal.aborted) setRevision((previous) => previous + 1);
    } catch (error) {
      if (!signal.aborted) onError(error);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void displayProject(controller.signal);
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
    return { scene, revision, progress: interpolateValue(BUILD_PROGRESS, 1, uploadProgress) };
  return { scene, revision, progress: buildProgress === null ? null : BUILD_PROGRESS * buildProgress };
}
