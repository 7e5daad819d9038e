import type { Task } from '@atrio/engine';

/** Work that yields between short steps. Unlike a task, it does not know its completed fraction. */
export type Stage<Result> = Generator<unknown, Result, undefined>;

/** Runs `stage` within a task, whose completed fraction is `progress` meanwhile. */
export function* runStage<Result>(progress: number, stage: Stage<Result>): Task<Result> {
  let step = stage.next();
  while (!step.done) {
    yield progress;
    step = stage.next();
  }
  return step.value;
}
