import { CancellationError } from '@atrio/engine';
import { useState } from 'react';

import { getFailureNotice, type Notice } from './getFailureNotice';

interface TaskProgress {
  title: string;
  /** From 0 to 1, if it is known. */
  progress?: number;
  onCancel?: () => void;
}

/** An operation on the library. It can report progress, and can resolve to a notice for the user. */
type LibraryTask = (reportProgress: (progress: TaskProgress) => void) => Promise<Notice | void>;

export type RunLibraryTask = (task: LibraryTask) => Promise<void>;

export interface LibraryTaskState {
  progress: TaskProgress | null;
  notice: Notice | null;
  runTask: RunLibraryTask;
  dismissNotice: () => void;
}

export function useLibraryTask(onTaskEnd: () => void): LibraryTaskState {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);

  async function runTask(task: LibraryTask): Promise<void> {
    try {
      setNotice((await task(setProgress)) ?? null);
    } catch (error) {
      if (!(error instanceof CancellationError)) setNotice(getFailureNotice(error));
    } finally {
      setProgress(null);
      onTaskEnd();
    }
  }

  return { progress, notice, runTask, dismissNotice: () => setNotice(null) };
}
