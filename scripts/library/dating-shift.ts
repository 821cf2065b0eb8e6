import { computeDistanceKm } from '@/domain/crossdating/distance';

import { createShiftScorer } from './average-site-masters';
import type { SiteMaster } from './site-masters';

const MAX_NEIGHBOR_DISTANCE_KM = 500;
const MIN_NEIGHBOR_OVERLAP_YEARS = 50;
const MAX_NEIGHBOR_COUNT = 12;

/** With fewer neighbors, a disagreement does not show which side is misdated. */
const MIN_NEIGHBOR_COUNT = 3;

const SHIFTS_YEARS = [-3, -2, -1, 1, 2, 3];
const MIN_SHIFTED_T = 5;
const MIN_T_GAIN = 2;

type DatingShift = { yearCount: number; shiftedT: number; archivedT: number };

/** The nearest overlapping masters of the same genus. */
function findNeighbors({ site, record }: SiteMaster, masters: SiteMaster[]): SiteMaster[] {
  const location = { lat: site.latitude, lon: site.longitude };
  return masters
    .filter(
      (other) =>
        other.site !== site &&
        other.site.genus === site.genus &&
        Math.min(record.lastYear, other.record.lastYear) -
          Math.max(record.firstYear, other.record.firstYear) >=
          MIN_NEIGHBOR_OVERLAP_YEARS,
    )
    .map((other) => ({
      other,
      distanceKm: computeDistanceKm(location, {
        lat: other.site.latitude,
        lon: other.site.longitude,
      }),
    }))
    .filter(({ distanceKm }) => distanceKm <= MAX_NEIGHBOR_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_NEIGHBOR_COUNT)
    .map(({ other }) => other);
}

/**
 * The shift at which a master fits the mean of its neighbors clearly better than as archived, or
 * null. Such a master would give every timber that matches it a confident wrong year.
 */
export function detectDatingShift(master: SiteMaster, masters: SiteMaster[]): DatingShift | null {
  const neighbors = findNeighbors(master, masters);
  if (neighbors.length < MIN_NEIGHBOR_COUNT) return null;

  const computeT = createShiftScorer(master, neighbors);
  const archivedT = computeT(0) ?? 0;
  const tValues = SHIFTS_YEARS.map((yearCount) => computeT(yearCount) ?? 0);
  const shiftedT = Math.max(...tValues);
  if (shiftedT < MIN_SHIFTED_T || shiftedT < archivedT + MIN_T_GAIN) return null;
  return { yearCount: SHIFTS_YEARS[tValues.indexOf(shiftedT)]!, shiftedT, archivedT };
}
