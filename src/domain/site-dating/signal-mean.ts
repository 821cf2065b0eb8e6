'worklet';

import { computeSignalShare } from '../chronology/build-chronologies';
import { computeMean } from '../chronology/means';
import { computeProductSum } from '../crossdating/correlation';
import { computePrefixSquares, computePrefixSums } from '../crossdating/prefix-sums';
import type { YearSpan } from '../years';
import { type Cluster, getEndYear, getSpan, type PlacedSignal } from './cluster';

/**
 * Far more lags than a library search uses: where the trees of a site share a nearly periodic
 * pattern, they also match each other well at wrong positions.
 */
const LAG_COUNT = 24;

/** The estimated common signal of several series, with the running sums that a scan needs. */
export type SignalMean = {
  startYear: number;
  values: Float64Array;
  /** The years that samples cover. Masters may extend the values on both sides. */
  sampleSpan: YearSpan;
  /** The mean year of the samples' last rings. */
  meanEndYear: number;
  prefixSquares: Float64Array;
  /** Sums the expected correlation between the values and the common signal. */
  prefixReliability: Float64Array;
  /** At lags from 1. */
  autocorrelations: number[];
};

function computeLongAutocorrelations(values: Float64Array): number[] {
  const sumLagProducts = (lag: number): number =>
    computeProductSum(values, values, {
      sampleStart: 0,
      masterStart: lag,
      yearCount: values.length - lag,
    });
  const squares = sumLagProducts(0) || 1;
  return Array.from({ length: LAG_COUNT }, (_, index) => sumLagProducts(index + 1) / squares);
}

/** The mean of each year is shrunk by its share of signal, so that thin years count for less. */
export function averageSignals(cluster: Cluster, masters: readonly PlacedSignal[]): SignalMean {
  const placements = [...cluster, ...masters];
  const { startYear, endYear } = getSpan(placements);
  const yearCount = endYear - startYear + 1;
  const sums = new Float64Array(yearCount);
  const depths = new Float64Array(yearCount);
  for (const { signal, weight, startYear: signalStartYear } of placements) {
    const offset = signalStartYear - startYear;
    for (let index = 0; index < signal.length; index++) {
      sums[offset + index]! += weight * signal[index]!;
      depths[offset + index]! += weight;
    }
  }

  const signalShares = depths.map((depth) => computeSignalShare(depth));
  const values = sums.map((sum, index) => (sum * signalShares[index]!) / (depths[index]! || 1));
  return {
    startYear,
    values,
    sampleSpan: getSpan(cluster),
    meanEndYear: computeMean(cluster.map((member) => getEndYear(member))),
    prefixSquares: computePrefixSquares(values),
    prefixReliability: computePrefixSums(signalShares.map((share) => Math.sqrt(share))),
    autocorrelations: computeLongAutocorrelations(values),
  };
}
