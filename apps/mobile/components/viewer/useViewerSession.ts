import { getBuiltCollections, memoizeByReference, ModelTooLargeError } from '@atrio/engine';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useActiveFloor } from '@/components/plan-editor/useActiveFloor';
import { useSelection } from '@/components/plan-editor/useSelection';
import { useProject, useProjectStoreApi } from '@/lib/hooks';
import type { ProjectStore } from '@/lib/stores/projectStore';
import { useTheme } from '@/lib/theme';
import {
  createViewerRuntime,
  takeSnapshot,
  type ViewerSnapshot,
  type ViewRequest,
} from '@/lib/viewer/viewerSnapshot';

import { usePlanSync } from './usePlanSync';
import type { Viewer } from './viewerContext';

type ViewerStatus = 'ready' | 'empty' | 'tooLarge' | 'failed';

interface ViewerSession {
  status: ViewerStatus;
  viewer: Viewer;
  /** Keeps its identity. */
  handleError: (error: unknown) => void;
  restartViewer: () => void;
}

/** The 3D screen and the split view's pane each keep their own camera. */
type ViewerHost = 'screen' | 'pane';

/** The snapshots last for as long as their project is open. */
const getSnapshots = memoizeByReference(
  (_projectStore: ProjectStore) => new Map<ViewerHost, ViewerSnapshot>(),
);

/** Holds the store and runtime of one 3D view of the open project. */
export function useViewerSession(host: ViewerHost, request: ViewRequest = {}): ViewerSession {
  const project = useProject();
  const snapshots = getSnapshots(useProjectStoreApi());
  const plan = { project, floorId: useActiveFloor().id, selection: useSelection() };

  function createViewer(): Viewer {
    const runtime = createViewerRuntime(plan, {
      ...request,
      snapshot: snapshots.get(host),
      prefersFloorView: host === 'pane',
    });
    return { store: runtime.store, runtime, initialProject: project };
  }

  const [viewer, setViewer] = useState(createViewer);
  const saveSnapshot = useEffectEvent(
    () => void snapshots.set(host, takeSnapshot(viewer.runtime, plan.floorId)),
  );
  useEffect(() => () => saveSnapshot(), []);
  usePlanSync(viewer.store, plan.floorId, plan.selection);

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
    setViewer(createViewer());
    setStatus('ready');
  }

  const hasElements = getBuiltCollections(project).some((entities) => entities.length > 0);
  return { status: hasElements ? status : 'empty', viewer, handleError, restartViewer };
}
