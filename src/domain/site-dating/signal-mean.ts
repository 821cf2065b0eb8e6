'worklet';

import { computeSignalShare } from '../chronology/build-chronologies';
import { computeMean } from '../chronology/means';
import { computeAutocorrelations } from '../crossdating/autocorrelation';
import { computePrefixSquares, computePrefixSums } from '../crossdating/prefix-sums';
import type { YearSpan } from '../years';
import { type Cluster, getEndYear, getSpan, type PlacedSignal } from './cluster';

/**
 * Far more lags than a library search uses: where the trees of a site share a nearly periodic
 * pattern, they also match each other well at wrong positions.
 */
const LAG_COUNT = 24;

/** Added to the tree count that divides a year's sum, so that thin years count for less. */
const SHRINKAGE_TREE_COUNT = 3.5;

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

  const values = sums.map((sum, index) => sum / (depths[index]! + SHRINKAGE_TREE_COUNT));
  return {
    startYear,
    values,
    sampleSpan: getSpan(cluster),
    meanEndYear: computeMean(cluster.map((member) => getEndYear(member))),
    prefixSquares: computePrefixSquares(values),
    prefixReliability: computePrefixSums(
      depths.map((depth) => Math.sqrt(computeSignalShare(depth))),
    ),
    autocorrelations: computeAutocorrelations(values, LAG_COUNT),
  };
}
