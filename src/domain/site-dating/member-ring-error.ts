'worklet';

import { capCorrelation } from '../crossdating/correlation';
import type { RingError } from '../crossdating/types';
import { compareAtShift, computeLogRatio, computeVarianceInflation } from './alignment';
import type { SignalMean } from './signal-mean';

/** How much likelier the series must be with one ring error, anywhere, than without. */
const MIN_BAYES_FACTOR = 3;

/** The years by which the rings before and after an error belong later than they are placed. */
const HYPOTHESES = [
  { kind: 'missingRing', innerShift: -1, outerShift: 0 },
  { kind: 'missingRing', innerShift: 0, outerShift: 1 },
  { kind: 'falseRing', innerShift: 1, outerShift: 0 },
  { kind: 'falseRing', innerShift: 0, outerShift: -1 },
] as const;

export type SuspectedRingError = Pick<RingError, 'kind' | 'ringIndex'> & {
  /** The years by which the last ring belongs later than it is placed. */
  endShiftYears: number;
};

/** Entry i sums the products of the first i rings with the reference, shiftYears later. */
function accumulateProducts(
  member: SignalMean,
  reference: SignalMean,
  shiftYears: number,
): Float64Array {
  const offset = member.startYear + shiftYears - reference.startYear;
  const sums = new Float64Array(member.values.length + 1);
  for (let index = 0; index < member.values.length; index++) {
    sums[index + 1] =
      sums[index]! + member.values[index]! * (reference.values[index + offset] ?? 0);
  }
  return sums;
}

/** Tests whether a placed member fits the reference better with a step of one year inside it. */
export function detectMemberRingError(
  member: SignalMean,
  reference: SignalMean,
): SuspectedRingError | null {
  const comparison = compareAtShift(member, reference, 0);
  if (comparison === null || comparison.z <= 0) return null;
  const ringCount = member.values.length;
  const varianceInflation = computeVarianceInflation(member, reference);
  const logRatio = computeLogRatio(comparison, varianceInflation, 0);
  const rPerProduct =
    Math.tanh(comparison.z) / accumulateProducts(member, reference, 0)[ringCount]!;

  let bestError: SuspectedRingError | null = null;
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
        bestError = { kind, ringIndex, endShiftYears: outerShift };
      }
    }
  }
  return bayesFactor >= MIN_BAYES_FACTOR ? bestError : null;
}
