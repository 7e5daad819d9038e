import type { Project } from '@atrio/engine';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import type { ViewerRuntime } from '@/lib/viewer/viewerRuntime';
import type { ViewerState, ViewerStore } from '@/lib/viewer/viewerStore';

export interface Viewer {
  store: ViewerStore;
  runtime: ViewerRuntime;
  /** The project as it was when the viewer opened. */
  initialProject: Project;
}

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  return useRequiredContext(ViewerContext, 'ViewerScreen');
}

export function useViewerState<Selection>(selector: (state: ViewerState) => Selection): Selection {
  return useStore(useViewer().store, selector);
}
