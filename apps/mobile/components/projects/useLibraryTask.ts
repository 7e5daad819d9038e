import { CancellationError, roundToStep, type TaskOptions } from '@atrio/engine';
import { useState } from 'react';

import { getFailureNotice, isRetryable, type Notice } from './getFailureNotice';

/** Each change of the progress renders the home screen, so smaller changes are ignored. */
const PROGRESS_STEP = 0.02;

interface TaskLabels {
  title: string;
  message?: string;
}

/** Opens the progress dialog, and returns the options that connect a task to its bar and its Cancel button. */
type ShowProgress = (labels: TaskLabels) => TaskOptions;

/** An operation on the library. It can resolve to a notice for the user. */
type LibraryTask = (showProgress: ShowProgress) => Promise<Notice | void>;

export type RunLibraryTask = (task: LibraryTask) => Promise<void>;

export interface LibraryTaskState {
  progressDialog: (TaskLabels & { onCancel: () => void }) | null;
  /** From 0 to 1. */
  progress: number;
  notice: (Notice & { onRetry?: () => void }) | null;
  runTask: RunLibraryTask;
  dismissNotice: () => void;
}

export function useLibraryTask(onTaskEnd?: () => void): LibraryTaskState {
  const [progressDialog, setProgressDialog] = useState<LibraryTaskState['progressDialog']>(null);
  const [progress, setProgress] = useState(0);
  const [notice, setNotice] = useState<LibraryTaskState['notice']>(null);

  function showProgress(labels: TaskLabels): TaskOptions {
    const controller = new AbortController();
    setProgress(0);
    setProgressDialog({ ...labels, onCancel: () => controller.abort() });
    return {
      signal: controller.signal,
      onProgress: (exactProgress) => setProgress(roundToStep(exactProgress, PROGRESS_STEP)),
    };
  }

  async function runTask(task: LibraryTask): Promise<void> {
    setNotice(null);
    try {
      setNotice((await task(showProgress)) ?? null);
    } catch (error) {
      if (error instanceof CancellationError) return;
      setNotice({
        ...getFailureNotice(error),
        onRetry: isRetryable(error) ? () => runTask(task) : undefined,
      });
    } finally {
      setProgressDialog(null);
      onTaskEnd?.();
    }
  }

  return { progressDialog, progress, notice, runTask, dismissNotice: () => setNotice(null) };
}
