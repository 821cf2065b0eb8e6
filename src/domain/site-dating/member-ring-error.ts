'worklet';

import type { SignalMean } from './signal-mean';
import { computePrefixSquares } from '../crossdating/prefix-sums';
import { createReference, type MatchPrior } from '../crossdating/reference';
import { type ErrorHypothesis, examineYearPair } from '../crossdating/ring-errors';
import { standardizeValues } from '../crossdating/whitening';

/** A timber on the mean of the other trees of its site. */
const MATCH_PRIOR: MatchPrior = { mean: 0.75, standardDeviation: 0.16 };

/**
 * How much likelier an error must make the fit to be suspected. Far less is asked of one that
 * moves the last ring, since overlooking it gives a wrong year.
 */
const MIN_SHIFTING_BAYES_FACTOR = 12;
const MIN_OTHER_BAYES_FACTOR = 200;

/**
 * Tests whether a placed member fits the mean of the others better with a step of one year inside
 * it. The corrected end year is on the year scale of the member.
 */
export function detectMemberRingError(
  member: SignalMean,
  others: SignalMean,
): ErrorHypothesis | null {
  const signal = standardizeValues(member.values);
  const sample = {
    signal,
    prefixSquares: computePrefixSquares(signal),
    autocorrelations: member.autocorrelations,
  };
  const reference = createReference(
    {
      firstYear: others.startYear,
      signal: standardizeValues(others.values),
      autocorrelations: others.autocorrelations,
      matchPrior: MATCH_PRIOR,
    },
    others.signalShares,
  );
  const { endYear } = member.sampleSpan;
  const hypotheses = [endYear - 1, endYear]
    .flatMap((earlyYear) => examineYearPair(sample, [reference], earlyYear))
    .sort((first, second) => second.evidence - first.evidence);

  const suspicion = hypotheses.reduce((sum, { correctedEndYear, evidence }) => {
    const isShifting = correctedEndYear !== endYear;
    return sum + evidence / (isShifting ? MIN_SHIFTING_BAYES_FACTOR : MIN_OTHER_BAYES_FACTOR);
  }, 0);
  return suspicion >= 1 ? hypotheses[0]! : null;
}
