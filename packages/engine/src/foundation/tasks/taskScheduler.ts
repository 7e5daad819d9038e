import type { Task } from './task';

/** Maximum time that a task runs before it yields to the event loop. */
const SLICE_DURATION_MS = 16;

export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export class CancellationError extends Error {
  constructor() {
    super('The task was canceled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

/** Ends a step of a task. Rejects with `CancellationError` once the task's signal is aborted. */
export type CompleteStep = (progress: number) => Promise<void>;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns the function that a long task awaits between steps, so that the UI stays responsive. */
export function createTaskScheduler({ onProgress, signal }: TaskOptions): CompleteStep {
  let sliceStartTime = Date.now();
  return async (progress) => {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(progress);
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw new CancellationError();
  };
}

/** Maps the progress of a subtask to the range from `start` to `end` of its parent task. */
export function createSubtask(completeStep: CompleteStep, start: number, end: number): CompleteStep {
  return (progress) => completeStep(start + (end - start) * progress);
}

/** Runs `task` to its end as a part of an asynchronous task, whose `completeStep` receives its progress. */
export async function completeTask<Result>(task: Task<Result>, completeStep: CompleteStep): Promise<Result> {
  let step: IteratorResult<number, Result> = { value: 0 };
  while (!step.done) {
    await completeStep(step.value);
    step = task.next();
  }
  return step.value;
}

/** Runs `task` to its end, after the caller has rendered. Rejects with `CancellationError` if `options.signal` aborts. */
export async function runInSlices<Result>(task: Task<Result>, options: TaskOptions = {}): Promise<Result> {
  await yieldToEventLoop();
  return completeTask(task, createTaskScheduler(options));
}
