import { getBuiltCollections, ModelTooLargeError, type Project } from '@atrio/engine';
import type { CameraMode } from '@atrio/scene';
import { useCallback, useEffect, useState } from 'react';

import { useProject } from '@/lib/hooks';
import { useTheme } from '@/lib/theme';
import { getInitialSettings } from '@/lib/viewer/environmentSettings';
import { ViewerRuntime } from '@/lib/viewer/viewerRuntime';
import { createViewerStore } from '@/lib/viewer/viewerStore';

import type { Viewer } from './viewerContext';

type ViewerStatus = 'ready' | 'empty' | 'tooLarge' | 'failed';

interface ViewerSession {
  status: ViewerStatus;
  viewer: Viewer;
  /** Keeps its identity. */
  handleError: (error: unknown) => void;
  restartViewer: () => void;
}

function createViewer(project: Project, mode: CameraMode): Viewer {
  const store = createViewerStore(getInitialSettings(project, new Date().getFullYear()), mode);
  return { store, runtime: new ViewerRuntime(store), initialProject: project };
}

/** Holds the store and runtime of one 3D view of the open project. */
export function useViewerSession(initialMode: CameraMode = 'orbit'): ViewerSession {
  const project = useProject();
  const [viewer, setViewer] = useState(() => createViewer(project, initialMode));
  const [status, setStatus] = useState<ViewerStatus>('ready');
  const handleError = useCallback((error: unknown) => {
    if (error instanceof ModelTooLargeError) return setStatus('tooLarge');
    console.warn('Failed to build or draw the scene', error);
    setStatus('failed');
  }, []);

  // Undo can change the project's site while the view is open.
  const { latitude, longitude, utcOffset, northAngle } = project;
  useEffect(() => {
    viewer.store.setState({ site: { latitude, longitude, utcOffset, northAngle } });
  }, [viewer, latitude, longitude, utcOffset, northAngle]);

  const themeName = useTheme().name;
  useEffect(() => {
    viewer.store.setState({ backdrop: themeName });
  }, [viewer, themeName]);

  function restartViewer(): void {
    setViewer(createViewer(project, initialMode));
    setStatus('ready');
  }

  const hasElements = getBuiltCollections(project).some((entities) => entities.length > 0);
  return { status: hasElements ? status : 'empty', viewer, handleError, restartViewer };
}
