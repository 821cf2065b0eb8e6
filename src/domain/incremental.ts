/** A long computation that yields wherever it may be paused. */
export type Incremental<T> = Generator<void, T, void>;

const TIME_SLICE_MILLISECONDS = 25;

export function runToCompletion<T>(task: Incremental<T>): T {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs task on the current thread and returns to the event loop after each time slice. */
export async function runInTimeSlices<T>(task: Incremental<T>): Promise<T> {
  let sliceStartTime = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    step = task.next();
  }
  return step.value;
}

/** Maps the items, and may pause after each. */
export function* mapIncrementally<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Incremental<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    results.push(mapItem(item, index));
    yield;
  }
  return results;
}
