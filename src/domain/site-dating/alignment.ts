'worklet';

import { capCorrelation, MIN_SQUARED_DEVIATION } from '../crossdating/correlation';
import { MIN_OVERLAP_YEARS } from '../crossdating/overlap';
import { type SignalMean, sumProducts } from './signal-mean';

/** The standard deviation of the true Fisher z of a match around its expected value. */
const MATCH_Z_DEVIATION = 0.16;

/** The prior weight of "does not overlap at all", where one fully overlapping position has 1. */
const UNRELATED_PRIOR_WEIGHT = 100;

/** Timbers of one phase mostly overlap fully: a position has the weight overlapShare ** this. */
const OVERLAP_PRIOR_EXPONENT = 3;

export type Alignment = {
  /** Added to the years of the moving series, it puts them on the scale of the reference. */
  shiftYears: number;
  /** Log odds of this position against all other positions and no overlap at all. */
  score: number;
};

/** The Fisher z of a correlation, its expected value at the true position, and the pair count. */
export type Comparison = { z: number; expectedZ: number; yearCount: number };

function sumRange(cumulative: Float64Array, start: number, count: number): number {
  return cumulative[start + count]! - cumulative[start]!;
}

/** Null when either mean is constant in the shared years. Whitened series have a mean of 0. */
export function compareAtShift(
  moving: SignalMean,
  reference: SignalMean,
  shiftYears: number,
): Comparison | null {
  const lag = moving.startYear + shiftYears - reference.startYear;
  const movingStart = Math.max(0, -lag);
  const referenceStart = Math.max(0, lag);
  const yearCount = Math.min(
    moving.values.length - movingStart,
    reference.values.length - referenceStart,
  );
  if (yearCount < MIN_OVERLAP_YEARS) return null;
  const squares =
    sumRange(moving.cumulativeSquares, movingStart, yearCount) *
    sumRange(reference.cumulativeSquares, referenceStart, yearCount);
  if (squares < MIN_SQUARED_DEVIATION) return null;

  const products = sumProducts(
    moving.values,
    movingStart,
    reference.values,
    referenceStart,
    yearCount,
  );
  const expectedR =
    (sumRange(moving.cumulativeReliability, movingStart, yearCount) / yearCount) *
    (sumRange(reference.cumulativeReliability, referenceStart, yearCount) / yearCount);
  return {
    z: Math.atanh(capCorrelation(products / Math.sqrt(squares))),
    expectedZ: Math.atanh(expectedR),
    yearCount,
  };
}

/** By how much shared autocorrelation widens the distribution of chance matches (Bartlett 1935). */
export function computeVarianceInflation(first: SignalMean, second: SignalMean): number {
  const sum = first.autocorrelations.reduce(
    (total, value, index) => total + value * second.autocorrelations[index]!,
    0,
  );
  return Math.max(1, 1.1 + 2 * sum);
}

/** Log likelihood ratio of a true position against a chance one. */
export function computeLogRatio(
  { z, expectedZ, yearCount }: Comparison,
  varianceInflation: number,
  zExcess: number,
): number {
  const chanceVariance = varianceInflation / (yearCount - 3);
  const matchVariance = chanceVariance + MATCH_Z_DEVIATION ** 2;
  return (
    0.5 * Math.log(chanceVariance / matchVariance) +
    (0.5 * z ** 2) / chanceVariance -
    (0.5 * (z - expectedZ - zExcess) ** 2) / matchVariance
  );
}

/**
 * The best position of moving on reference, among those at which their samples share 30 years.
 * zExcess is how much better than typical the trees of this site are known to correlate.
 */
export function findAlignment(
  moving: SignalMean,
  reference: SignalMean,
  zExcess: number,
): Alignment {
  const movingSpan = moving.sampleSpan;
  const referenceSpan = reference.sampleSpan;
  const fullOverlap =
    1 +
    Math.min(
      movingSpan.endYear - movingSpan.startYear,
      referenceSpan.endYear - referenceSpan.startYear,
    );
  const firstShift = referenceSpan.startYear - movingSpan.endYear + MIN_OVERLAP_YEARS - 1;
  const lastShift = referenceSpan.endYear - movingSpan.startYear - MIN_OVERLAP_YEARS + 1;
  const varianceInflation = computeVarianceInflation(moving, reference);

  let bestShift = 0;
  let bestLogWeight = -Infinity;
  let otherWeights = UNRELATED_PRIOR_WEIGHT;
  for (let shift = firstShift; shift <= lastShift; shift++) {
    const comparison = compareAtShift(moving, reference, shift);
    if (comparison === null || comparison.z <= 0) continue;
    const overlap = Math.min(
      fullOverlap,
      MIN_OVERLAP_YEARS + Math.min(shift - firstShift, lastShift - shift),
    );
    const logWeight =
      computeLogRatio(comparison, varianceInflation, zExcess) +
      OVERLAP_PRIOR_EXPONENT * Math.log(overlap / fullOverlap);
    otherWeights += Math.exp(Math.min(logWeight, bestLogWeight));
    if (logWeight > bestLogWeight) {
      bestShift = shift;
      bestLogWeight = logWeight;
    }
  }
  return { shiftYears: bestShift, score: bestLogWeight - Math.log(otherWeights) };
}
