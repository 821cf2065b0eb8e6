'worklet';

import { computeAutocorrelations, NULL_VARIANCE_LAG_COUNT } from './autocorrelation';
import { createCrossProducts } from './cross-products';
import { computePointDistanceKm, type Point, toPoint } from './distance';
import type { WhitenedSample } from './likelihood';
import { buildLocalReference } from './local-reference';
import { addReference, computeMixtureEvidence, createMixture, type Mixture } from './mixture';
import { computePrefixSquares } from './prefix-sums';
import { getSpeciesKey, type PreparedMaster } from './prepare-master';
import type { Reference } from './reference';
import type { CrossDatingRequest, ProgressMonitor } from './types';
import { whitenSeries } from './whitening';

/** With a location, the prior weight of a master falls by a factor of e over this distance. */
const PRIOR_RANGE_KM = 80;

/** The prior weight that a master keeps at any distance, which lets imported timber date. */
const IMPORT_WEIGHT = 0.002;

const OTHER_SPECIES_WEIGHT = 0.05;

/** With a location, the prior probability that the interpolated signal describes the timber best. */
const LOCAL_REFERENCE_SHARE = 0.6;

/** Gives the neighbourhood reference of a master of the selection. */
type NeighborhoodSource = (master: PreparedMaster) => Reference;

export type YearlyEvidence = {
  sample: WhitenedSample;
  firstEndYear: number;
  /** The likelihood ratio of each end year; -Infinity where no master overlaps by 30 years. */
  ratios: Float64Array;
  mixtures: Mixture[];
};

/** Sums to 1. A master without coordinates, such as the user's own, counts as local. */
function computePriorWeights(
  masters: readonly PreparedMaster[],
  point: Point | null,
  speciesKey: string,
): number[] {
  const weights = masters.map((master) => {
    const distanceKm = point && master.point ? computePointDistanceKm(point, master.point) : 0;
    const isOtherSpecies = master.speciesKey !== null && master.speciesKey !== speciesKey;
    const distanceWeight = Math.exp(-distanceKm / PRIOR_RANGE_KM) + IMPORT_WEIGHT;
    return isOtherSpecies ? OTHER_SPECIES_WEIGHT * distanceWeight : distanceWeight;
  });
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / weightSum);
}

function combineMixtures(neighborhoods: Mixture, local: Mixture | null): Float64Array {
  const localRatios = local && computeMixtureEvidence(local);
  return computeMixtureEvidence(neighborhoods).map((ratio, index) => {
    if (neighborhoods.coveringWeights[index] === 0) return -Infinity;
    if (localRatios === null) return ratio;
    return LOCAL_REFERENCE_SHARE * localRatios[index]! + (1 - LOCAL_REFERENCE_SHARE) * ratio;
  });
}

/** The reference that supports endYear most in each mixture that has any. */
export function getBestReferences({ mixtures }: YearlyEvidence, endYear: number): Reference[] {
  return mixtures.flatMap(
    ({ bestReferences, firstEndYear }) => bestReferences[endYear - firstEndYear] ?? [],
  );
}

/**
 * The evidence for each end year up to request.currentYear. It is a mean over the possible origins
 * of the timber and never a product, so masters that share trees or climate do not count twice.
 * Null when the monitor cancels.
 */
export function computeYearlyEvidence(
  request: CrossDatingRequest,
  masters: readonly PreparedMaster[],
  getNeighborhood: NeighborhoodSource,
  monitor: ProgressMonitor,
): YearlyEvidence | null {
  const signal = request.meanSignal ?? whitenSeries(request.widthsUm);
  const sample = {
    signal,
    prefixSquares: computePrefixSquares(signal),
    autocorrelations: computeAutocorrelations(signal, NULL_VARIANCE_LAG_COUNT),
    computeCrossProducts: createCrossProducts(signal),
  };
  const point = request.location && toPoint(request.location);
  const speciesKey = getSpeciesKey(request.species);
  const firstEndYear = Math.min(request.currentYear, ...masters.map((master) => master.firstYear));

  const neighborhoods = createMixture(firstEndYear, request.currentYear);
  const priorWeights = computePriorWeights(masters, point, speciesKey);
  for (let index = 0; index < masters.length; index++) {
    if (monitor.isCancelled()) return null;
    const master = masters[index]!;
    addReference(neighborhoods, sample, getNeighborhood(master), priorWeights[index]!);
    monitor.reportProgress({
      completedCount: index + 1,
      totalCount: masters.length,
      masterId: master.id,
    });
  }

  const localReference = point && buildLocalReference({ point, speciesKey }, masters);
  if (localReference === null) {
    return {
      sample,
      firstEndYear,
      ratios: combineMixtures(neighborhoods, null),
      mixtures: [neighborhoods],
    };
  }
  const local = createMixture(firstEndYear, request.currentYear);
  addReference(local, sample, localReference, 1);
  return {
    sample,
    firstEndYear,
    ratios: combineMixtures(neighborhoods, local),
    mixtures: [neighborhoods, local],
  };
}
