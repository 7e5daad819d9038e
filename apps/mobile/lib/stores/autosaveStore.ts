import type { Project } from '@atrio/engine';
import { createStore, type StoreApi } from 'zustand';

import { NewerDataError } from '../services/newerDataError';
import type { ProjectRepository } from '../services/projectRepository';
import { StorageFullError } from '../services/storageFullError';
import { createTaskQueue } from '../taskQueue';

export const AUTOSAVE_DELAY_MS = 2000;
/** The interval between saves while edits follow each other within AUTOSAVE_DELAY_MS. */
const SAVE_INTERVAL_MS = 5000;
export const RETRY_DELAY_MS = 5000;

type SaveFailure = 'storageFull' | 'newerData' | 'unknown';

export interface AutosaveState {
  /** The latest version of each project with unsaved edits, by project id. */
  unsavedProjects: ReadonlyMap<string, Project>;
  /** The cause of the last failed save, until a save succeeds or no unsaved project remains. */
  failure: SaveFailure | null;
  scheduleSave: (project: Project) => void;
  /** Saves at once. It never rejects: a failure sets `failure` and schedules a retry. */
  flushSaves: () => Promise<void>;
  /** Runs `write`, which replaces or deletes projects, between saves. On success their earlier edits are dropped. */
  supersedeSaves: (projectIds: string[], write: () => Promise<void>) => Promise<void>;
}

export type AutosaveStore = StoreApi<AutosaveState>;

function getSaveFailure(error: unknown): SaveFailure {
  if (error instanceof StorageFullError) return 'storageFull';
  return error instanceof NewerDataError ? 'newerData' : 'unknown';
}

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
      let failure: SaveFailure | null = null;
      for (const project of getState().unsavedProjects.values()) {
        try {
          await repository.saveProjects([project]);
          removeUnsavedProject(project);
        } catch (error) {
          failure = getSaveFailure(error);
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
      supersedeSaves: (projectIds, write) =>
        enqueueTask(async () => {
          const supersededProjects = projectIds.flatMap((id) => getState().unsavedProjects.get(id) ?? []);
          await write();
          supersededProjects.forEach(removeUnsavedProject);
          if (getState().unsavedProjects.size === 0) setState({ failure: null });
        }),
    };
  });
}
