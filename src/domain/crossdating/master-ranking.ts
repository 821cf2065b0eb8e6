'worklet';

import { computeCorrelation, computeTValue } from './correlation';
import { computeOverlap, MIN_OVERLAP_YEARS, type Overlap } from './overlap';
import type { PreparedMaster } from './prepare-master';

const MIN_SUPPORTING_T = 3;

/** The most masters that an estimate lists and that a run keeps a table for. */
export const MAX_MATCH_COUNT = 25;

export type RankedMaster = { master: PreparedMaster; overlap: Overlap; r: number; t: number };

/** The masters that overlap the whitened signal at endYear by 30 years, by descending t. */
export function rankMasters(
  signal: Float64Array,
  endYear: number,
  masters: readonly PreparedMaster[],
): RankedMaster[] {
  return masters
    .flatMap((master) => {
      const overlap = computeOverlap(signal.length, master, endYear);
      if (overlap.yearCount < MIN_OVERLAP_YEARS) return [];
      const r = computeCorrelation(signal, master.signal, overlap);
      return r === null ? [] : { master, overlap, r, t: computeTValue(r, overlap.yearCount) };
    })
    .sort((first, second) => second.t - first.t);
}

/**
 * The best master, and the others that agree. One that shares a site with a stronger one, as a
 * regional master does with its own sites, is not independent support and is left out.
 */
export function selectSupportingMasterIds(ranking: RankedMaster[]): string[] {
  const countedSiteCodes = new Set<string>();
  return ranking
    .slice(0, MAX_MATCH_COUNT)
    .filter(({ master, t }, rank) => {
      if (rank > 0 && t < MIN_SUPPORTING_T) return false;
      if (master.siteCodes.some((code) => countedSiteCodes.has(code))) return false;
      master.siteCodes.forEach((code) => countedSiteCodes.add(code));
      return true;
    })
    .map(({ master }) => master.id);
}
