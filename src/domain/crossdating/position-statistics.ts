'worklet';

import { computeBailliePilcherIndices, getPairCount } from './baillie-pilcher';
import { computeCorrelation, computeTValue } from './correlation';
import { computeHollsteinT } from './hollstein';
import { computeOverlap, MIN_OVERLAP_YEARS } from './overlap';
import { computeSignAgreement, computeSignAgreementProbability } from './sign-agreement';
import type { MasterSeries, PositionStatistics } from './types';

/** Null when the overlap is under 30 years, or when either series is constant within it. */
export function computePositionStatistics(
  widthsUm: ArrayLike<number>,
  master: MasterSeries,
  endYear: number,
): PositionStatistics | null {
  const overlap = computeOverlap(widthsUm.length, master, endYear);
  if (overlap.yearCount < MIN_OVERLAP_YEARS) return null;

  const pairCount = getPairCount(overlap.yearCount);
  const r = computeCorrelation(
    computeBailliePilcherIndices(widthsUm),
    computeBailliePilcherIndices(master.indices),
    { ...overlap, yearCount: pairCount },
  );
  if (r === null) return null;

  const glk = computeSignAgreement(widthsUm, master.indices, overlap);
  return {
    endYear,
    overlap: overlap.yearCount,
    r,
    t: computeTValue(r, pairCount),
    glk,
    pairCount,
    tHollstein: computeHollsteinT(widthsUm, master.indices, overlap),
    glkP: computeSignAgreementProbability(glk, overlap.yearCount),
  };
}
