'worklet';

import {
  computeLikelihoodRatio,
  computeNullVarianceFactor,
  measurePosition,
  type WhitenedSample,
} from './likelihood';
import { computePrefixSums } from './prefix-sums';
import type { Reference } from './reference';
import { selectHighest } from './select-highest';
import type { RingError } from './types';
import { getBestReferences, type YearlyEvidence } from './yearly-evidence';

/** The pairs of adjacent end years that are examined. */
const YEAR_PAIR_COUNT = 8;

/** An even split keeps about half of the logarithmic evidence, so a weaker pair cannot win. */
const MIN_PAIR_SCORE_SHARE = 1 / 3;

/** An error nearer to an end than this leaves too few shifted rings to be seen. */
const END_MARGIN_RINGS = 4;

/** The prior weight of a ring rises by a factor of e^this for each standard deviation of narrowness. */
const NARROWNESS_PREFERENCE = 1;

/** The reported ring is the centre of the most probable range of this half-width. */
const LOCATION_TOLERANCE_RINGS = 3;

type ErrorKind = RingError['kind'];

export type ErrorHypothesis = Pick<RingError, 'kind' | 'ringIndex' | 'correctedEndYear'> & {
  /** In a library search, on the scale of YearlyEvidence.ratios and including the prior odds. */
  evidence: number;
};

/** Likelihood ratios on one reference: unbroken at both years, and with an error at each ring. */
type BreakScan = Record<ErrorKind, Float64Array> & { unbrokenRatio: number };

/** The reference's value under each ring, 0 outside its span. */
function alignReference(reference: Reference, ringCount: number, endYear: number): Float64Array {
  const lag = endYear - ringCount + 1 - reference.firstYear;
  return new Float64Array(ringCount).map((_, index) => reference.signal[index + lag] ?? 0);
}

/** Each ring's ratio times its prior probability, which favours a low growth value. */
function scanRings(
  ringCount: number,
  computeRatio: (ringIndex: number) => number,
  getGrowth: (ringIndex: number) => number,
): Float64Array {
  const terms = new Float64Array(ringCount);
  let weightSum = 0;
  for (let index = END_MARGIN_RINGS; index < ringCount - END_MARGIN_RINGS; index++) {
    const weight = Math.exp(-NARROWNESS_PREFERENCE * getGrowth(index));
    terms[index] = weight * computeRatio(index);
    weightSum += weight;
  }
  return terms.map((term) => term / weightSum);
}

/**
 * A missing ring leaves the inner rings at earlyYear and the outer ones a year later; a false ring
 * does the reverse. Prefix sums of the products give the correlation for every break at once.
 */
function scanBreaks(
  sample: WhitenedSample,
  reference: Reference,
  earlyYear: number,
): BreakScan | null {
  const position = measurePosition(sample, reference, earlyYear);
  if (position === null) return null;
  const nullVarianceFactor = computeNullVarianceFactor(sample, reference);
  const getRatio = (productSum: number): number =>
    computeLikelihoodRatio(productSum, position, reference, nullVarianceFactor);

  const { signal } = sample;
  const ringCount = signal.length;
  const earlyValues = alignReference(reference, ringCount, earlyYear);
  const lateValues = alignReference(reference, ringCount, earlyYear + 1);
  const early = computePrefixSums(signal.map((value, index) => value * earlyValues[index]!));
  const late = computePrefixSums(signal.map((value, index) => value * lateValues[index]!));
  const referenceDeviation = Math.sqrt(position.squaredNorm) / position.yearCount;
  return {
    unbrokenRatio: getRatio(early[ringCount]!) + getRatio(late[ringCount]!),
    // A ring goes missing in a year of poor growth.
    missingRing: scanRings(
      ringCount,
      (index) => getRatio(early[index]! + late[ringCount]! - late[index]!),
      (index) => earlyValues[index]! / referenceDeviation,
    ),
    // The two parts of a split ring look narrow, and say nothing about their year.
    falseRing: scanRings(
      ringCount,
      (index) => getRatio(late[index]! + early[ringCount]! - early[index + 2]!),
      (index) => signal[index]! + signal[index + 1]!,
    ),
  };
}

function locateError(terms: Float64Array): number {
  const sums = computePrefixSums(terms);
  const rangeSums = terms.map((term, index) => {
    const start = Math.max(0, index - LOCATION_TOLERANCE_RINGS);
    const end = Math.min(terms.length, index + LOCATION_TOLERANCE_RINGS + 1);
    // The ring's own term counts twice, so a sharp peak is reported exactly.
    return term + sums[end]! - sums[start]!;
  });
  return selectHighest(rangeSums, 1)[0]!;
}

/**
 * Both kinds of error between the end years earlyYear and earlyYear + 1. The evidence of each is
 * the factor by which it fits the references better than the unbroken sample does at either year.
 */
export function examineYearPair(
  sample: WhitenedSample,
  references: Reference[],
  earlyYear: number,
): ErrorHypothesis[] {
  const scans = references.flatMap((reference) => scanBreaks(sample, reference, earlyYear) ?? []);
  const unbrokenRatio = scans.reduce((sum, scan) => sum + scan.unbrokenRatio, 0);
  if (unbrokenRatio === 0) return [];

  return (['missingRing', 'falseRing'] as const).map((kind) => {
    const terms = sample.signal.map((_, index) =>
      scans.reduce((sum, scan) => sum + scan[kind][index]!, 0),
    );
    return {
      kind,
      ringIndex: locateError(terms),
      correctedEndYear: kind === 'missingRing' ? earlyYear + 1 : earlyYear,
      evidence: terms.reduce((sum, term) => sum + term, 0) / unbrokenRatio,
    };
  });
}

/** The gain of an error on the best references of two adjacent years scales their evidence. */
function weighYearPair(
  evidence: YearlyEvidence,
  yearIndex: number,
  priorOdds: number,
): ErrorHypothesis[] {
  const { sample, ratios } = evidence;
  const earlyYear = evidence.firstEndYear + yearIndex;
  const references = new Set([
    ...getBestReferences(evidence, earlyYear),
    ...getBestReferences(evidence, earlyYear + 1),
  ]);
  const scale = priorOdds * (ratios[yearIndex]! + ratios[yearIndex + 1]!);
  return examineYearPair(sample, Array.from(references), earlyYear).map((hypothesis) => ({
    ...hypothesis,
    evidence: scale * hypothesis.evidence,
  }));
}

/**
 * Hypotheses of one missing or false ring, most probable first. An error divides the match between
 * two adjacent end years, so pairs are ranked by their joint evidence: this finds a sample of which
 * neither part dates the whole.
 */
export function findErrorHypotheses(
  evidence: YearlyEvidence,
  priorOdds: number,
): ErrorHypothesis[] {
  const { ratios } = evidence;
  const pairScores = ratios.subarray(1).map((lateRatio, index) => {
    const earlyRatio = ratios[index]!;
    if (earlyRatio < 0 || lateRatio < 0) return -Infinity;
    return Math.log1p(earlyRatio) + Math.log1p(lateRatio);
  });
  const yearIndices = selectHighest(pairScores, YEAR_PAIR_COUNT);
  return yearIndices
    .filter(
      (yearIndex) => pairScores[yearIndex]! >= MIN_PAIR_SCORE_SHARE * pairScores[yearIndices[0]!]!,
    )
    .flatMap((yearIndex) => weighYearPair(evidence, yearIndex, priorOdds))
    .sort((first, second) => second.evidence - first.evidence);
}

/** A missing ring is given the smallest positive width of the series. */
export function correctWidths(widthsUm: number[], { kind, ringIndex }: ErrorHypothesis): number[] {
  const corrected = widthsUm.slice();
  if (kind === 'missingRing') {
    corrected.splice(ringIndex, 0, Math.min(...widthsUm.filter((width) => width > 0)));
  } else {
    corrected.splice(ringIndex, 2, widthsUm[ringIndex]! + widthsUm[ringIndex + 1]!);
  }
  return corrected;
}
