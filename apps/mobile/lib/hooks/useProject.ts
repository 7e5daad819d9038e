import type { Project } from '@atrio/engine';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ProjectState, ProjectStore } from '../stores/projectStore';
import { useRequiredContext } from './useRequiredContext';

export const ProjectStoreContext = createContext<ProjectStore | null>(null);

/** Returns the open project's store, for reading the latest state outside a render. */
export function useProjectStoreApi(): ProjectStore {
  return useRequiredContext(ProjectStoreContext, 'ProjectLayout');
}

export function useProjectStore<Selection>(selector: (state: ProjectState) => Selection): Selection {
  return useStore(useProjectStoreApi(), selector);
}

export function useProject(): Project {
  return useProjectStore((state) => state.project);
}

export function useApplyCommand(): ProjectState['applyCommand'] {
  return useProjectStore((state) => state.applyCommand);
}
