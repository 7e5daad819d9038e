const SLICE_DURATION_MS = 24;

export class CancellationError extends Error {
  constructor() {
    super('The task was canceled through its AbortSignal');
    this.name = 'CancellationError';
  }
}

interface SliceOptions<Progress> {
  /** Receives the last value that the task yielded in each slice. */
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Runs `task` to its end, and lets the app render and handle touches between slices. When `signal` aborts, a
 * CancellationError is thrown at the task's current `yield`, so its `finally` blocks run and the promise rejects.
 */
export async function runInSlices<Progress, Result>(
  task: Generator<Progress, Result, undefined> | AsyncGenerator<Progress, Result, undefined>,
  { onProgress, signal }: SliceOptions<Progress> = {},
): Promise<Result> {
  await yieldToEventLoop();
  let sliceStartTime = performance.now();
  while (true) {
    const step = await (signal?.aborted ? task.throw(new CancellationError()) : task.next());
    if (step.done) return step.value;
    if (performance.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
  }
}
