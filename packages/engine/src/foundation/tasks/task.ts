/** Work that a caller runs in slices. It yields its completed fraction, from 0 to 1, between steps. */
export type Task<Result> = Generator<number, Result, undefined>;

/** Runs `task` to its end in one call. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as the range from `start` to `end` of the calling task's progress. */
export function* runSubtask<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = task.next();
  }
  return step.value;
}

/** Like `items.flatMap`, with one step for each item. */
export function* flatMapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => readonly Result[],
): Task<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    for (const result of mapItem(items[index])) results.push(result);
    yield (index + 1) / items.length;
  }
  return results;
}
