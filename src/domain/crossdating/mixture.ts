'worklet';

import type { CrossProducts } from './cross-products';
import {
  computeLikelihoodRatio,
  computeNullVarianceFactor,
  measurePosition,
  type WhitenedSample,
} from './likelihood';
import { MIN_OVERLAP_YEARS } from './overlap';
import type { Reference } from './reference';

/**
 * Added to the prior weight that covers a year before dividing by it. Without it, a year that one
 * remote master covers would claim that the timber must come from there.
 */
const UNCOVERED_WEIGHT = 0.2;

/** Likelihood ratios summed over alternative origins of the timber, one element an end year. */
export type Mixture = {
  firstEndYear: number;
  weightedRatios: Float64Array;
  coveringWeights: Float64Array;
  /** The largest term of weightedRatios, and the reference that gave it. */
  bestTerms: Float64Array;
  bestReferences: (Reference | null)[];
};

export function createMixture(firstEndYear: number, lastEndYear: number): Mixture {
  const yearCount = Math.max(0, lastEndYear - firstEndYear + 1);
  return {
    firstEndYear,
    weightedRatios: new Float64Array(yearCount),
    coveringWeights: new Float64Array(yearCount),
    bestTerms: new Float64Array(yearCount),
    bestReferences: new Array<Reference | null>(yearCount).fill(null),
  };
}

/** Slides the sample along the reference. The priorWeight values of one mixture sum to 1. */
export function addReference(
  mixture: Mixture,
  sample: WhitenedSample & { computeCrossProducts: CrossProducts },
  reference: Reference,
  priorWeight: number,
): void {
  const { firstEndYear, weightedRatios, coveringWeights, bestTerms } = mixture;
  const productSums = sample.computeCrossProducts(reference.signal);
  const nullVarianceFactor = computeNullVarianceFactor(sample, reference);
  const weightPerYear = priorWeight / sample.signal.length;
  const offset = reference.firstYear - firstEndYear;
  const margin = MIN_OVERLAP_YEARS - 1;
  const end = Math.min(offset + productSums.length - margin, weightedRatios.length);
  for (let index = offset + margin; index < end; index++) {
    const position = measurePosition(sample, reference, firstEndYear + index);
    if (position === null) continue;
    const weight = weightPerYear * position.yearCount * position.reliability;
    coveringWeights[index]! += weight;
    const productSum = productSums[index - offset]!;
    if (productSum <= 0) continue;
    const term =
      weight * computeLikelihoodRatio(productSum, position, reference, nullVarianceFactor);

    weightedRatios[index]! += term;
    if (term > bestTerms[index]!) {
      bestTerms[index] = term;
      mixture.bestReferences[index] = reference;
    }
  }
}

/** The mean likelihood ratio of each end year over the references that cover it. */
export function computeMixtureEvidence(mixture: Mixture): Float64Array {
  return mixture.weightedRatios.map(
    (sum, index) => sum / (mixture.coveringWeights[index]! + UNCOVERED_WEIGHT),
  );
}
