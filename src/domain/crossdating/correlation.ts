'worklet';

import type { Overlap } from './overlap';

/** A smaller sum of squared deviations is rounding error: the series is constant. */
export const MIN_SQUARED_DEVIATION = 1e-9;

/** Keeps t finite for identical series, as dplPy does. */
export const MAX_CORRELATION = 0.999999;

export function capCorrelation(r: number): number {
  if (r > MAX_CORRELATION) return MAX_CORRELATION;
  return r < -MAX_CORRELATION ? -MAX_CORRELATION : r;
}

/** Pearson's r from the sums over pairCount pairs, or null when either series is constant. */
export function computeCorrelationFromSums(
  pairCount: number,
  sampleSum: number,
  masterSum: number,
  sampleSquares: number,
  masterSquares: number,
  products: number,
): number | null {
  const sampleDeviation = sampleSquares - (sampleSum * sampleSum) / pairCount;
  const masterDeviation = masterSquares - (masterSum * masterSum) / pairCount;
  if (sampleDeviation < MIN_SQUARED_DEVIATION || masterDeviation < MIN_SQUARED_DEVIATION) {
    return null;
  }
  const covariance = products - (sampleSum * masterSum) / pairCount;
  return capCorrelation(covariance / Math.sqrt(sampleDeviation * masterDeviation));
}

/** Pearson's r over the overlap, or null when either series is constant there. */
export function computeCorrelation(
  sample: Float64Array,
  master: Float64Array,
  overlap: Overlap,
): number | null {
  const { sampleStart, masterStart, yearCount } = overlap;
  // Subtracting the first pair keeps the one-pass sums accurate for nearly constant series.
  const sampleOrigin = sample[sampleStart]!;
  const masterOrigin = master[masterStart]!;
  let sampleSum = 0;
  let masterSum = 0;
  let sampleSquares = 0;
  let masterSquares = 0;
  let products = 0;
  for (let index = 0; index < yearCount; index++) {
    const x = sample[sampleStart + index]! - sampleOrigin;
    const y = master[masterStart + index]! - masterOrigin;
    sampleSum += x;
    masterSum += y;
    sampleSquares += x * x;
    masterSquares += y * y;
    products += x * y;
  }
  return computeCorrelationFromSums(
    yearCount,
    sampleSum,
    masterSum,
    sampleSquares,
    masterSquares,
    products,
  );
}

/** The sum of sample · master over the overlap. */
export function computeProductSum(
  sample: Float64Array,
  master: Float64Array,
  overlap: Overlap,
): number {
  const { sampleStart, masterStart, yearCount } = overlap;
  const lag = masterStart - sampleStart;
  const sampleEnd = sampleStart + yearCount;
  let sum = 0;
  for (let index = sampleStart; index < sampleEnd; index++)
    sum += sample[index]! * master[index + lag]!;
  return sum;
}

/** Student's t of a correlation, signed. */
export function computeTValue(r: number, pairCount: number): number {
  return r * Math.sqrt((pairCount - 2) / (1 - r * r));
}
