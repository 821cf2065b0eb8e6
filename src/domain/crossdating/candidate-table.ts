'worklet';

import { computeBailliePilcherIndices, getPairCount } from './baillie-pilcher';
import { computeCorrelation, computeTValue } from './correlation';
import { computeOverlap, MIN_OVERLAP_YEARS } from './overlap';
import { computeSignAgreement } from './sign-agreement';
import type { Candidate, MasterSeries } from './types';

const TABLE_ROW_COUNT = 10;

/** The top 10 positions by descending t, followed by estimatedEndYear if it ranks lower. */
export function computeCandidateTable(
  widthsUm: ArrayLike<number>,
  master: MasterSeries,
  estimatedEndYear: number | null,
): Candidate[] {
  const sampleIndices = computeBailliePilcherIndices(widthsUm);
  const masterIndices = computeBailliePilcherIndices(master.indices);
  const candidates: Candidate[] = [];
  const lastEndYear = master.firstYear + master.indices.length + widthsUm.length;
  for (let endYear = master.firstYear; endYear <= lastEndYear; endYear++) {
    const overlap = computeOverlap(widthsUm.length, master, endYear);
    if (overlap.yearCount < MIN_OVERLAP_YEARS) continue;
    const yearCount = getPairCount(overlap.yearCount);
    const r = computeCorrelation(sampleIndices, masterIndices, { ...overlap, yearCount });
    if (r === null) continue;
    const glk = computeSignAgreement(widthsUm, master.indices, overlap);
    candidates.push({
      endYear,
      overlap: overlap.yearCount,
      r,
      t: computeTValue(r, yearCount),
      glk,
    });
  }
  return candidates
    .sort((a, b) => b.t - a.t)
    .filter((candidate, rank) => rank < TABLE_ROW_COUNT || candidate.endYear === estimatedEndYear);
}
