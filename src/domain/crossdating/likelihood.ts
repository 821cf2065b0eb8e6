'worklet';

import { computeVarianceInflation } from './autocorrelation';
import { MAX_CORRELATION } from './correlation';
import { MIN_OVERLAP_YEARS } from './overlap';
import type { Reference } from './reference';

/** Unrelated series correlate slightly more widely than their autocorrelation explains. */
const NULL_VARIANCE_MARGIN = 1.03;

/** A stretch with less than this share of its expected variance, such as filler, is damped. */
const MIN_VARIANCE_SHARE = 0.2;

/** A reference with a lower mean reliability holds no information at a position. */
const MIN_RELIABILITY = 1e-6;

/** Larger logarithms of a ratio are compressed, which keeps their order and avoids overflow. */
const LOG_RATIO_KNEE = 60;

export type WhitenedSample = {
  signal: Float64Array;
  prefixSquares: Float64Array;
  autocorrelations: number[];
};

/** One end year of a sample on a reference. */
export type Position = {
  yearCount: number;
  /** The mean over the overlap. */
  reliability: number;
  /** The squared divisor that turns a sum of products into a correlation. */
  squaredNorm: number;
};

export function computeNullVarianceFactor(sample: WhitenedSample, reference: Reference): number {
  return (
    NULL_VARIANCE_MARGIN *
    computeVarianceInflation(sample.autocorrelations, reference.autocorrelations)
  );
}

/** Null when the overlap is under 30 years or the reference is empty within it. */
export function measurePosition(
  sample: WhitenedSample,
  reference: Reference,
  endYear: number,
): Position | null {
  const { prefixSquares, prefixReliability } = reference;
  const lag = endYear + 2 - sample.prefixSquares.length - reference.firstYear;
  const start = lag > 0 ? lag : 0;
  const end = Math.min(endYear + 1 - reference.firstYear, prefixSquares.length - 1);
  const yearCount = end - start;
  if (yearCount < MIN_OVERLAP_YEARS) return null;
  const reliability = (prefixReliability[end]! - prefixReliability[start]!) / yearCount;
  if (reliability < MIN_RELIABILITY) return null;

  const minSquares = MIN_VARIANCE_SHARE * yearCount;
  const minReferenceSquares = minSquares * reliability;
  const sampleSquares = sample.prefixSquares[end - lag]! - sample.prefixSquares[start - lag]!;
  const referenceSquares = prefixSquares[end]! - prefixSquares[start]!;
  const squaredNorm =
    (sampleSquares > minSquares ? sampleSquares : minSquares) *
    (referenceSquares > minReferenceSquares ? referenceSquares : minReferenceSquares);
  return { yearCount, reliability, squaredNorm };
}

/**
 * How much more probable the correlation is at the true date than at a wrong one. Fisher's z is
 * normal around 0 at a wrong date, and around the reference's prior, scaled by the square root of
 * its reliability, at the true one. A negative correlation gives no evidence.
 */
export function computeLikelihoodRatio(
  productSum: number,
  position: Position,
  reference: Reference,
  nullVarianceFactor: number,
): number {
  if (productSum <= 0) return 0;
  const { yearCount, reliability, squaredNorm } = position;
  const { mean, standardDeviation } = reference.matchPrior;
  const r = Math.min(productSum / Math.sqrt(squaredNorm), MAX_CORRELATION);
  const z = Math.log((1 + r) / (1 - r)) / 2;
  const nullVariance = nullVarianceFactor / (yearCount - 3);
  const matchVariance = nullVariance + standardDeviation * standardDeviation * reliability;
  const deviation = z - mean * Math.sqrt(reliability);
  const exponent = ((z * z) / nullVariance - (deviation * deviation) / matchVariance) / 2;
  const compressed =
    exponent < LOG_RATIO_KNEE
      ? exponent
      : LOG_RATIO_KNEE * (1 + Math.log(exponent / LOG_RATIO_KNEE));
  return Math.sqrt(nullVariance / matchVariance) * Math.exp(compressed);
}
