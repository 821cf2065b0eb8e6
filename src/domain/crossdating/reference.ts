'worklet';

import { computePrefixSquares, computePrefixSums } from './prefix-sums';

/** The normal prior of Fisher's z between a timber and a fully reliable reference at its true date. */
export type MatchPrior = { mean: number; standardDeviation: number };

/** An estimate, from several masters, of the growth signal at one place. */
export type Reference = {
  firstYear: number;
  /** Shrunk towards 0 in years of low reliability. */
  signal: Float64Array;
  prefixSquares: Float64Array;
  prefixReliability: Float64Array;
  autocorrelations: number[];
  matchPrior: MatchPrior;
};

/** reliability is aligned with signal, from 0 where no master contributes to 1. */
export function createReference(
  fields: Omit<Reference, 'prefixSquares' | 'prefixReliability'>,
  reliability: Float64Array,
): Reference {
  return {
    ...fields,
    prefixSquares: computePrefixSquares(fields.signal),
    prefixReliability: computePrefixSums(reliability),
  };
}
