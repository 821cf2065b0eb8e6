'worklet';

/** Values further than this many median absolute deviations from the median get no weight. */
const BIWEIGHT_TUNING_CONSTANT = 9;

/** Below this count the median absolute deviation is too unstable to identify an outlier. */
const MIN_BIWEIGHT_COUNT = 6;

export function computeMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum / values.length;
}

export function computeMedian(values: readonly number[]): number {
  const sorted = new Float64Array(values).sort();
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

/** Tukey's biweight mean (Mosteller & Tukey 1977); the arithmetic mean for a few values. */
export function computeRobustMean(values: readonly number[]): number {
  if (values.length < MIN_BIWEIGHT_COUNT) return computeMean(values);
  const median = computeMedian(values);
  const radius =
    BIWEIGHT_TUNING_CONSTANT * computeMedian(values.map((value) => Math.abs(value - median)));
  if (radius === 0) return median;

  let weightedSum = 0;
  let weightSum = 0;
  for (const value of values) {
    const weight = Math.max(0, 1 - ((value - median) / radius) ** 2) ** 2;
    weightedSum += weight * value;
    weightSum += weight;
  }
  return weightedSum / weightSum;
}
