'worklet';

import { fitSmoothingSpline } from './smoothing-spline';
import type { DatedSeries, StandardizedSeries } from './types';
import { computeFlooredLogarithms } from '../crossdating/floored-logarithms';

const SPLINE_CUTOFF_YEARS = 50;

/** A shorter run of rings has no estimable trend or sensitivity. */
const MIN_RUN_RING_COUNT = 10;

/** A smaller sensitivity is rounding error: the run is constant. */
const MIN_SENSITIVITY = 1e-6;

/** The maximal runs of indices below length that satisfy isIncluded; each end is exclusive. */
export function findRuns(
  length: number,
  isIncluded: (index: number) => boolean,
): { start: number; end: number }[] {
  const runs = [];
  let start = 0;
  for (let index = 0; index <= length; index++) {
    if (index < length && isIncluded(index)) continue;
    if (index > start) runs.push({ start, end: index });
    start = index + 1;
  }
  return runs;
}

function standardizeRun(firstYear: number, widths: readonly number[]): StandardizedSeries {
  const logarithms = computeFlooredLogarithms(widths);
  const trend = fitSmoothingSpline(logarithms, SPLINE_CUTOFF_YEARS);
  const residuals = logarithms.map((logarithm, index) => logarithm - trend[index]!);
  let squaredChanges = 0;
  for (let index = 1; index < residuals.length; index++) {
    squaredChanges += (residuals[index]! - residuals[index - 1]!) ** 2;
  }
  const sensitivity = Math.sqrt(squaredChanges / (residuals.length - 1));
  return { firstYear, deviations: residuals.map((value) => value / sensitivity), sensitivity };
}

/**
 * Detrends each run of rings between gaps and scales it to unit sensitivity, so that every tree
 * has the same weight in a mean. Constant and very short runs carry no signal and are omitted.
 */
export function standardizeSeries({
  firstYear,
  values,
}: Pick<DatedSeries, 'firstYear' | 'values'>): StandardizedSeries[] {
  return findRuns(values.length, (index) => values[index] !== null)
    .filter(({ start, end }) => end - start >= MIN_RUN_RING_COUNT)
    .map(({ start, end }) =>
      standardizeRun(firstYear + start, values.slice(start, end) as number[]),
    )
    .filter(({ sensitivity }) => sensitivity >= MIN_SENSITIVITY);
}
