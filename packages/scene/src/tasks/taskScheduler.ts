/** Maximum time in milliseconds that a task runs before it yields to the event loop. */
const SLICE_DURATION = 30;

export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export class TaskAbortedError extends Error {
  constructor() {
    super('The task was aborted through its signal');
  }
}

/** Ends a step of a task. Rejects with `TaskAbortedError` once the task's signal is aborted. */
export type CompleteStep = (progress: number) => Promise<void>;

/** Returns the function that a long task awaits between steps, so that the UI stays responsive. */
export function createTaskScheduler({ onProgress, signal }: TaskOptions): CompleteStep {
  let sliceStartTime = Date.now();
  return async (progress) => {
    if (Date.now() - sliceStartTime >= SLICE_DURATION) {
      onProgress?.(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw new TaskAbortedError();
  };
}

/** Maps the progress of a subtask to the range from `start` to `end` of its parent task. */
export function createSubtask(completeStep: CompleteStep, start: number, end: number): CompleteStep {
  return (progress) => completeStep(start + (end - start) * progress);
}
