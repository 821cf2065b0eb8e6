'worklet';

import { computeSignalShare } from '../chronology/build-chronologies';
import type { YearSpan } from '../years';
import { type Cluster, getSpan, type PlacedSignal } from './cluster';

const AUTOCORRELATION_LAG_COUNT = 4;

/** The estimated common signal of several series, with the running sums that a scan needs. */
export type SignalMean = {
  startYear: number;
  values: Float64Array;
  /** The years that samples cover. Masters may extend the values on both sides. */
  sampleSpan: YearSpan;
  /** Entry i sums the first i years. */
  cumulativeSquares: Float64Array;
  /** The same for the expected correlation between the values and the common signal. */
  cumulativeReliability: Float64Array;
  /** At lags from 1. */
  autocorrelations: number[];
};

export function sumProducts(
  first: Float64Array,
  firstStart: number,
  second: Float64Array,
  secondStart: number,
  count: number,
): number {
  const offset = secondStart - firstStart;
  const end = firstStart + count;
  let sum = 0;
  for (let index = firstStart; index < end; index++) sum += first[index]! * second[index + offset]!;
  return sum;
}

/** The mean of each year is shrunk by its share of signal, so that thin years count for less. */
export function averageSignals(cluster: Cluster, masters: readonly PlacedSignal[]): SignalMean {
  const placements = [...cluster, ...masters];
  const { startYear, endYear } = getSpan(placements);
  const yearCount = endYear - startYear + 1;
  const values = new Float64Array(yearCount);
  const depths = new Float64Array(yearCount);
  for (const { signal, weight, startYear: signalStartYear } of placements) {
    const offset = signalStartYear - startYear;
    for (let index = 0; index < signal.length; index++) {
      values[offset + index]! += weight * signal[index]!;
      depths[offset + index]! += weight;
    }
  }

  const cumulativeSquares = new Float64Array(yearCount + 1);
  const cumulativeReliability = new Float64Array(yearCount + 1);
  for (let index = 0; index < yearCount; index++) {
    const signalShare = computeSignalShare(depths[index]!);
    if (signalShare > 0) values[index]! *= signalShare / depths[index]!;
    cumulativeSquares[index + 1] = cumulativeSquares[index]! + values[index]! ** 2;
    cumulativeReliability[index + 1] = cumulativeReliability[index]! + Math.sqrt(signalShare);
  }

  const autocorrelations = [];
  for (let lag = 1; lag <= AUTOCORRELATION_LAG_COUNT; lag++) {
    const covariance = sumProducts(values, 0, values, lag, yearCount - lag);
    autocorrelations.push(covariance / (cumulativeSquares[yearCount]! || 1));
  }
  return {
    startYear,
    values,
    sampleSpan: getSpan(cluster),
    cumulativeSquares,
    cumulativeReliability,
    autocorrelations,
  };
}
