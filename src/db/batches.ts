/** Bounds the bound parameters of one statement, and the time that it holds the JS thread. */
const BATCH_SIZE = 100;

export function splitIntoBatches<T>(items: readonly T[]): T[][] {
  const batches: T[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    batches.push(items.slice(start, start + BATCH_SIZE));
  }
  return batches;
}
