/** Bounds the bound parameters of one statement, and the time that it holds the JS thread. */
const BATCH_SIZE = 100;

export function splitIntoBatches<T>(items: readonly T[], batchSize = BATCH_SIZE): T[][] {
  const batches: T[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}
