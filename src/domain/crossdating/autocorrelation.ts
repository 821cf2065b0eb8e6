'worklet';

import { computeProductSum } from './correlation';

/** Long enough to span the cycles of defoliating insects, which make unrelated series agree. */
export const NULL_VARIANCE_LAG_COUNT = 12;

/** The autocorrelations of a centred series at lags 1 to lagCount; zeros for an all-zero series. */
export function computeAutocorrelations(values: Float64Array, lagCount: number): number[] {
  const computeLagSum = (lag: number): number =>
    computeProductSum(values, values, {
      sampleStart: 0,
      masterStart: lag,
      yearCount: values.length - lag,
    });
  const squares = computeLagSum(0) || 1;
  return Array.from({ length: lagCount }, (_, index) => computeLagSum(index + 1) / squares);
}

/**
 * The factor by which autocorrelation widens the variance of r between two unrelated series
 * (Bartlett's formula). It is never taken below 1.
 */
export function computeVarianceInflation(first: number[], second: number[]): number {
  return Math.max(1, 1 + 2 * first.reduce((sum, value, index) => sum + value * second[index]!, 0));
}
