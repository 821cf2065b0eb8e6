'worklet';

import type { SignalMean } from './signal-mean';
import { computeVarianceInflation } from '../crossdating/autocorrelation';
import {
  capCorrelation,
  computeCorrelation,
  computeProductSum,
  MIN_SQUARED_DEVIATION,
} from '../crossdating/correlation';
import { computeOverlap, MIN_OVERLAP_YEARS, type Overlap } from '../crossdating/overlap';

/** The standard deviation of the true Fisher z of a match around its expected value. */
const MATCH_Z_DEVIATION = 0.14;

/**
 * Multiplies the excess variance that Bartlett's formula gives. The worst chance matches are
 * between cyclic series, and the formula alone understates them.
 */
const AUTOCORRELATION_PENALTY = 2;

/** The prior weight of "no overlap at all"; that of the most plausible position is about 1. */
const UNRELATED_PRIOR_WEIGHT = 100;

/** The timbers of one building phase mostly overlap fully and end within a few decades. */
const OVERLAP_PRIOR_EXPONENT = 3;
const END_YEAR_DEVIATION = 15;
const DISTANT_END_YEAR_WEIGHT = 0.1;

/** Log odds for each standard error of agreement, fitted on true positions against chance ones. */
const MAGNITUDE_COEFFICIENT = 0.5;
const SLOW_VARIATION_COEFFICIENT = 0.2;

/** The sum of both terms that favours neither a true nor a chance position. */
const NEUTRAL_CORROBORATION = 0.6;

export type Alignment = {
  /** Added to the years of the moving series, it puts them on the scale of the reference. */
  shiftYears: number;
  /** Log odds of this position against all other positions and no overlap at all. */
  score: number;
};

/** The Fisher z of a correlation, its expected value at the true position, and the pair count. */
type Comparison = { z: number; expectedZ: number; yearCount: number };

function sumRange(prefixSums: Float64Array, start: number, count: number): number {
  return prefixSums[start + count]! - prefixSums[start]!;
}

function getOverlap(moving: SignalMean, reference: SignalMean, shiftYears: number): Overlap {
  const yearCount = moving.values.length;
  const endYear = moving.startYear + shiftYears + yearCount - 1;
  const series = { firstYear: reference.startYear, indices: reference.values };
  return computeOverlap(yearCount, series, endYear);
}

/** Null when either mean is constant in the shared years. Whitened series have a mean of 0. */
export function compareAtShift(
  moving: SignalMean,
  reference: SignalMean,
  shiftYears: number,
): Comparison | null {
  const overlap = getOverlap(moving, reference, shiftYears);
  const { sampleStart: movingStart, masterStart: referenceStart, yearCount } = overlap;
  if (yearCount < MIN_OVERLAP_YEARS) return null;
  const squares =
    sumRange(moving.prefixSquares, movingStart, yearCount) *
    sumRange(reference.prefixSquares, referenceStart, yearCount);
  if (squares < MIN_SQUARED_DEVIATION) return null;

  const products = computeProductSum(moving.values, reference.values, overlap);
  const expectedR =
    (sumRange(moving.prefixReliability, movingStart, yearCount) / yearCount) *
    (sumRange(reference.prefixReliability, referenceStart, yearCount) / yearCount);
  return {
    z: Math.atanh(capCorrelation(products / Math.sqrt(squares))),
    expectedZ: Math.atanh(expectedR),
    yearCount,
  };
}

/** Log likelihood ratio of a true position against a chance one. */
function computeLogRatio(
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

function computeLogPrior(overlapShare: number, endYearDifference: number): number {
  const endYearWeight = Math.exp(-0.5 * (endYearDifference / END_YEAR_DEVIATION) ** 2);
  return (
    OVERLAP_PRIOR_EXPONENT * Math.log(overlapShare) +
    Math.log(DISTANT_END_YEAR_WEIGHT + endYearWeight)
  );
}

/**
 * Log odds from what the whitened correlation does not measure: at the true position, extreme years
 * meet extreme years, and the slow variation agrees.
 */
function corroborateShift(moving: SignalMean, reference: SignalMean, shiftYears: number): number {
  const overlap = getOverlap(moving, reference, shiftYears);
  const magnitudeR = computeCorrelation(moving.magnitudes, reference.magnitudes, overlap) ?? 0;
  const slowR = computeCorrelation(moving.slowVariation, reference.slowVariation, overlap) ?? 0;
  const weightedR = MAGNITUDE_COEFFICIENT * magnitudeR + SLOW_VARIATION_COEFFICIENT * slowR;
  return weightedR * Math.sqrt(overlap.yearCount) - NEUTRAL_CORROBORATION;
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
  const excessVariance =
    computeVarianceInflation(moving.autocorrelations, reference.autocorrelations) - 1;
  const varianceInflation = 1 + AUTOCORRELATION_PENALTY * excessVariance;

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
    const endYearDifference = moving.meanEndYear + shift - reference.meanEndYear;
    const logWeight =
      computeLogRatio(comparison, varianceInflation, zExcess) +
      computeLogPrior(overlap / fullOverlap, endYearDifference);
    otherWeights += Math.exp(Math.min(logWeight, bestLogWeight));
    if (logWeight > bestLogWeight) {
      bestShift = shift;
      bestLogWeight = logWeight;
    }
  }
  if (bestLogWeight === -Infinity) return { shiftYears: 0, score: -Infinity };
  const corroboration = corroborateShift(moving, reference, bestShift);
  return { shiftYears: bestShift, score: bestLogWeight - Math.log(otherWeights) + corroboration };
}
