import type { Candidate, MatchFlag } from './types';

const STRONG_MIN_T = 4;
const STRONG_MIN_GLK = 60;
export const WEAK_MIN_T = 3.5;
const UNAMBIGUOUS_MIN_T_MARGIN = 1;

/** A t of 4 or more with a sign agreement under 60% has no flag. */
export function getMatchFlag(candidate: Pick<Candidate, 't' | 'glk'>): MatchFlag | null {
  if (candidate.t >= STRONG_MIN_T) return candidate.glk >= STRONG_MIN_GLK ? 'strong' : null;
  return candidate.t >= WEAK_MIN_T ? 'weak' : null;
}

/** candidates is one master's table, in descending order of t. */
export function isAmbiguous(candidates: readonly Pick<Candidate, 't'>[]): boolean {
  const [best, secondBest] = candidates;
  if (best === undefined || secondBest === undefined) return false;
  return best.t - secondBest.t < UNAMBIGUOUS_MIN_T_MARGIN;
}
