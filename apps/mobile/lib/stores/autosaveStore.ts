import type { Project } from '@atrio/engine';
import { createStore, type StoreApi } from 'zustand';

import type { ProjectRepository } from '../services/projectRepository';
import { StorageFullError } from '../services/storageFullError';
import { createTaskQueue } from '../taskQueue';

export const AUTOSAVE_DELAY_MS = 2000;
/** The interval between saves while edits follow each other within AUTOSAVE_DELAY_MS. */
const SAVE_INTERVAL_MS = 5000;
export const RETRY_DELAY_MS = 5000;

export interface AutosaveState {
  /** The latest version of each project with unsaved edits, by project id. */
  unsavedProjects: ReadonlyMap<string, Project>;
  /** The cause of the last failed save, until a save succeeds or no unsaved project remains. */
  failure: 'storageFull' | 'unknown' | null;
  scheduleSave: (project: Project) => void;
  /** Saves at once. It never rejects: a failure sets `failure` and schedules a retry. */
  flushSaves: () => Promise<void>;
  /** Runs `write`, which replaces or deletes the project, between saves. On success its earlier edits are dropped. */
  supersedeSave: (projectId: string, write: () => Promise<void>) => Promise<void>;
}

export type AutosaveStore = StoreApi<AutosaveState>;

/** Creates the app's single save queue. It outlives the editor, so edits that failed to save are kept. */
export function createAutosaveStore(repository: ProjectRepository): AutosaveStore {
  const enqueueTask = createTaskQueue();
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let intervalTimer: ReturnType<typeof setInterval> | undefined;

  return createStore<AutosaveState>((setState, getState) => {
    function restartDelayTimer(delayMs: number): void {
      clearTimeout(delayTimer);
      delayTimer = setTimeout(flushSaves, delayMs);
    }

    /** Keeps a later version of `project`, which is still unsaved. */
    function removeUnsavedProject(project: Project): void {
      const entries = [...getState().unsavedProjects].filter(
        ([, unsavedProject]) => unsavedProject !== project,
      );
      setState({ unsavedProjects: new Map(entries) });
    }

    /** Saves each project by itself, so that one that does not fit the disk does not block the others. */
    async function saveProjects(): Promise<void> {
      let failure: AutosaveState['failure'] = null;
      for (const project of getState().unsavedProjects.values()) {
        try {
          await repository.saveProjects([project]);
          removeUnsavedProject(project);
        } catch (error) {
          failure = error instanceof StorageFullError ? 'storageFull' : 'unknown';
        }
      }
      if (failure !== getState().failure) setState({ failure });
      if (failure) restartDelayTimer(RETRY_DELAY_MS);
    }

    function flushSaves(): Promise<void> {
      clearTimeout(delayTimer);
      clearInterval(intervalTimer);
      intervalTimer = undefined;
      return enqueueTask(saveProjects);
    }

    return {
      unsavedProjects: new Map(),
      failure: null,
      scheduleSave(project) {
        setState({ unsavedProjects: new Map(getState().unsavedProjects).set(project.id, project) });
        restartDelayTimer(AUTOSAVE_DELAY_MS);
        intervalTimer ??= setInterval(() => enqueueTask(saveProjects), SAVE_INTERVAL_MS);
      },
      flushSaves,
      supersedeSave: (projectId, write) =>
        enqueueTask(async () => {
          const supersededProject = getState().unsavedProjects.get(projectId);
          await write();
          if (supersededProject) removeUnsavedProject(supersededProject);
          if (getState().unsavedProjects.size === 0) setState({ failure: null });
        }),
    };
  });
}
