const HALF_WINDOW_YEARS = 10;

/**
 * The 21-year running mean with triangular weights 1, 2, ... 11, ... 2, 1. Near the ends the weights
 * of the available years are renormalized, so the result has the length of `values`.
 */
export function computeTrend(values: ArrayLike<number>): Float64Array {
  const trend = new Float64Array(values.length);
  for (let center = 0; center < values.length; center++) {
    const lastIndex = Math.min(values.length - 1, center + HALF_WINDOW_YEARS);
    let weightedSum = 0;
    let weightSum = 0;
    for (let index = Math.max(0, center - HALF_WINDOW_YEARS); index <= lastIndex; index++) {
      const weight = HALF_WINDOW_YEARS + 1 - (index < center ? center - index : index - center);
      weightedSum += weight * values[index]!;
      weightSum += weight;
    }
    trend[center] = weightedSum / weightSum;
  }
  return trend;
}
