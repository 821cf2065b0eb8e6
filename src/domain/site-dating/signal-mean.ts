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
  /** This and the next two arrays are aligned with values. */
  magnitudes: Float64Array;
  slowVariation: Float64Array;
  /** The share of common signal in the variance of each value. */
  signalShares: Float64Array;
  /** The years that samples cover. Library signals may extend the values on both sides. */
  sampleSpan: YearSpan;
  /** The mean year of the samples' last rings. */
  meanEndYear: number;
  prefixSquares: Float64Array;
  /** Sums the expected correlation between the values and the common signal. */
  prefixReliability: Float64Array;
  /** At lags from 1. */
  autocorrelations: number[];
};

export function averageSignals(
  cluster: Cluster,
  librarySignals: readonly PlacedSignal[],
): SignalMean {
  const placements = [...cluster, ...librarySignals];
  const { startYear, endYear } = getSpan(placements);
  const yearCount = endYear - startYear + 1;
  const signalSums = new Float64Array(yearCount);
  const magnitudeSums = new Float64Array(yearCount);
  const slowVariationSums = new Float64Array(yearCount);
  const depths = new Float64Array(yearCount);
  for (const placement of placements) {
    const { signal, magnitudes, slowVariation, weight } = placement;
    const offset = placement.startYear - startYear;
    for (let index = 0; index < signal.length; index++) {
      const yearIndex = offset + index;
      signalSums[yearIndex]! += weight * signal[index]!;
      magnitudeSums[yearIndex]! += weight * magnitudes[index]!;
      slowVariationSums[yearIndex]! += weight * slowVariation[index]!;
      depths[yearIndex]! += weight;
    }
  }

  const shrinkSums = (sums: Float64Array): Float64Array =>
    sums.map((sum, index) => sum / (depths[index]! + SHRINKAGE_TREE_COUNT));
  const values = shrinkSums(signalSums);
  const signalShares = depths.map((depth) => computeSignalShare(depth));
  return {
    startYear,
    values,
    magnitudes: shrinkSums(magnitudeSums),
    slowVariation: shrinkSums(slowVariationSums),
    signalShares,
    sampleSpan: getSpan(cluster),
    meanEndYear: computeMean(cluster.map((member) => getEndYear(member))),
    prefixSquares: computePrefixSquares(values),
    prefixReliability: computePrefixSums(signalShares.map((share) => Math.sqrt(share))),
    autocorrelations: computeAutocorrelations(values, LAG_COUNT),
  };
}
