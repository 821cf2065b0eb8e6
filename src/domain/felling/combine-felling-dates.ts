import {
  computeFellingEvidence,
  type FellingDate,
  type FellingSample,
  summarizeDistribution,
} from './estimate-felling-date';
import type { SapwoodModel } from './sapwood-models';
import { normalizeWeights, type YearDistribution } from './year-distribution';

/** A lower agreement index argues against a single felling. */
export const MIN_AGREEMENT_INDEX = 60;

export type CombinedFellingDate = {
  /** Null when the timbers disagree, so that no common date is given. */
  fellingDate: FellingDate | null;
  /** In percent; it may exceed 100. Null when every timber gives only an earliest year. */
  agreementIndex: number | null;
  /** The index of each timber in the given order; null for one with only an earliest year. */
  sampleAgreementIndices: (number | null)[];
};

/** The normalized product from earliestYear on; null when no year is possible for all. */
function multiplyDistributions(
  distributions: YearDistribution[],
  earliestYear: number,
): YearDistribution | null {
  const firstYear = Math.max(earliestYear, ...distributions.map((factor) => factor.firstYear));
  const yearCount = Math.min(
    ...distributions.map((factor) => factor.firstYear + factor.probabilities.length - firstYear),
  );
  if (yearCount <= 0) return null;

  let product: YearDistribution = { firstYear, probabilities: new Float64Array(yearCount).fill(1) };
  for (const factor of distributions) {
    const offset = firstYear - factor.firstYear;
    const weights = factor.probabilities.slice(offset, offset + yearCount);
    for (let index = 0; index < yearCount; index++)
      weights[index]! *= product.probabilities[index]!;
    // Normalizing after each factor keeps the product of hundreds of timbers from underflowing.
    const normalized = normalizeWeights(firstYear, weights, 0);
    if (normalized === null) return null;
    product = normalized;
  }
  return product;
}

function computeAgreementIndex(own: YearDistribution, combined: YearDistribution | null): number {
  if (combined === null) return 0;
  const offset = own.firstYear - combined.firstYear;
  let crossSum = 0;
  let squareSum = 0;
  for (let index = 0; index < own.probabilities.length; index++) {
    const probability = own.probabilities[index]!;
    crossSum += probability * (combined.probabilities[offset + index] ?? 0);
    squareSum += probability * probability;
  }
  return (100 * crossSum) / squareSum;
}

/**
 * The felling date of timbers that were felled together, as in fellingdater's sw_combine, with two
 * departures: the date is withheld below MIN_AGREEMENT_INDEX, and a heartwood-only timber bounds it
 * by its earliest felling year, not by its last ring.
 */
export function combineFellingDates(
  samples: readonly FellingSample[],
  model: SapwoodModel | null,
): CombinedFellingDate {
  if (samples.length === 0) throw new RangeError('samples must not be empty');
  const evidenceList = samples.map((sample) => computeFellingEvidence(sample, model));
  const distributions = evidenceList.flatMap((evidence) =>
    'distribution' in evidence ? [evidence.distribution] : [],
  );
  const earliestYear = Math.max(
    ...evidenceList.flatMap((evidence) =>
      'earliestYear' in evidence ? evidence.earliestYear : [],
    ),
  );
  if (distributions.length === 0) {
    return {
      fellingDate: { kind: 'earliest', earliestYear },
      agreementIndex: null,
      sampleAgreementIndices: samples.map(() => null),
    };
  }

  const combined = multiplyDistributions(distributions, earliestYear);
  const sampleAgreementIndices = evidenceList.map((evidence) =>
    'distribution' in evidence ? computeAgreementIndex(evidence.distribution, combined) : null,
  );
  const logSum = sampleAgreementIndices.reduce<number>(
    (sum, index) => sum + (index === null ? 0 : Math.log(index / 100)),
    0,
  );
  const agreementIndex = 100 * Math.exp(logSum / Math.sqrt(samples.length));
  const isConsistent = combined !== null && agreementIndex >= MIN_AGREEMENT_INDEX;
  return {
    fellingDate: isConsistent ? summarizeDistribution(combined) : null,
    agreementIndex,
    sampleAgreementIndices,
  };
}
