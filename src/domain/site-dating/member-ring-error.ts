'worklet';

import { compareAtShift, computeLogRatio } from './alignment';
import type { SignalMean } from './signal-mean';
import { computeVarianceInflation } from '../crossdating/autocorrelation';
import { capCorrelation } from '../crossdating/correlation';
import { computePrefixSums } from '../crossdating/prefix-sums';
import type { ErrorHypothesis } from '../crossdating/ring-errors';

/** How much likelier the series must be with one ring error, anywhere, than without. */
const MIN_BAYES_FACTOR = 10;

/** The years by which the rings before and after an error belong later than they are placed. */
const HYPOTHESES = [
  { kind: 'missingRing', innerShift: -1, outerShift: 0 },
  { kind: 'missingRing', innerShift: 0, outerShift: 1 },
  { kind: 'falseRing', innerShift: 1, outerShift: 0 },
  { kind: 'falseRing', innerShift: 0, outerShift: -1 },
] as const;

/** Entry i sums the products of the first i rings with the reference, shiftYears later. */
function accumulateProducts(
  member: SignalMean,
  reference: SignalMean,
  shiftYears: number,
): Float64Array {
  const offset = member.startYear + shiftYears - reference.startYear;
  return computePrefixSums(
    member.values.map((value, index) => value * (reference.values[index + offset] ?? 0)),
  );
}

/**
 * Tests whether a placed member fits the reference better with a step of one year inside it. The
 * corrected end year is on the year scale of the member.
 */
export function detectMemberRingError(
  member: SignalMean,
  reference: SignalMean,
): ErrorHypothesis | null {
  const comparison = compareAtShift(member, reference, 0);
  if (comparison === null || comparison.z <= 0) return null;
  const ringCount = member.values.length;
  const varianceInflation = computeVarianceInflation(
    member.autocorrelations,
    reference.autocorrelations,
  );
  const logRatio = computeLogRatio(comparison, varianceInflation, 0);
  const rPerProduct =
    Math.tanh(comparison.z) / accumulateProducts(member, reference, 0)[ringCount]!;

  let bestError = null;
  let bestGain = -Infinity;
  let bayesFactor = 0;
  for (const { kind, innerShift, outerShift } of HYPOTHESES) {
    const inner = accumulateProducts(member, reference, innerShift);
    const outer = accumulateProducts(member, reference, outerShift);
    for (let ringIndex = 1; ringIndex < ringCount - 1; ringIndex++) {
      const products = inner[ringIndex]! + outer[ringCount]! - outer[ringIndex]!;
      const z = Math.atanh(capCorrelation(Math.max(0, products * rPerProduct)));
      const gain = computeLogRatio({ ...comparison, z }, varianceInflation, 0) - logRatio;
      bayesFactor += Math.exp(gain) / (HYPOTHESES.length * (ringCount - 2));
      if (gain > bestGain) {
        bestGain = gain;
        bestError = { kind, ringIndex, correctedEndYear: member.sampleSpan.endYear + outerShift };
      }
    }
  }
  return bestError && bayesFactor >= MIN_BAYES_FACTOR
    ? { ...bestError, evidence: bayesFactor }
    : null;
}
