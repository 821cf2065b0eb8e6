'worklet';

import { type Cluster, getSpan, type PlacedSignal } from './cluster';
import { type LibraryMatch, overlapsMaster } from './library-match';
import { computeMean } from '../chronology/means';
import type { PreparedMaster } from '../crossdating/prepare-master';
import type { Reference } from '../crossdating/reference';
import { computeMagnitudes, extractSlowVariation } from '../crossdating/whitening';

/** The best masters of a dated group join the mean that tests its members, as this many trees. */
const MASTER_COUNT = 12;
const TOTAL_MASTER_WEIGHT = 1.5;

/** Each of those masters weighs this share of the one that ranks before it. */
const MASTER_WEIGHT_DECAY = 0.86;

/** A reference joins as this many trees, times its amplitude, which rises with its reliability. */
const REFERENCE_WEIGHT = 1.5;

/** Calendar years, endYear exclusive. Less yearOffset, they are on the scale of the cluster. */
type YearWindow = { firstYear: number; endYear: number; yearOffset: number };

/** The indices of a series in the window, end exclusive, and their first year in the cluster. */
function findRange(
  seriesFirstYear: number,
  { firstYear, endYear, yearOffset }: YearWindow,
): { start: number; end: number; startYear: number } {
  const start = Math.max(0, firstYear - seriesFirstYear);
  return { start, end: endYear - seriesFirstYear, startYear: seriesFirstYear + start - yearOffset };
}

function placeMasters(masters: PreparedMaster[], years: YearWindow): PlacedSignal[] {
  const weights = masters.map((_, rank) => MASTER_WEIGHT_DECAY ** rank);
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return masters.map((master, rank) => {
    const { start, end, startYear } = findRange(master.firstYear, years);
    const signal = master.signal.subarray(start, end);
    return {
      startYear,
      signal,
      magnitudes: computeMagnitudes(signal),
      slowVariation: extractSlowVariation(master.indices.slice(start, end)),
      weight: (TOTAL_MASTER_WEIGHT * weights[rank]!) / weightSum,
    };
  });
}

/** A reference is a mean of whitened masters, so it has no slow variation. */
function placeReferences(references: Reference[], years: YearWindow): PlacedSignal[] {
  return references.map((reference) => {
    const { start, end, startYear } = findRange(reference.firstYear, years);
    const values = reference.signal.subarray(start, end);
    const amplitude = Math.sqrt(computeMean(values.map((value) => value * value)));
    const signal = values.map((value) => value / amplitude);
    return {
      startYear,
      signal,
      magnitudes: computeMagnitudes(signal),
      slowVariation: new Float64Array(signal.length),
      weight: REFERENCE_WEIGHT * amplitude,
    };
  });
}

/**
 * The best masters and references at the estimated year, on the year scale of the cluster; none
 * without a year.
 */
export function placeLibrarySignals(cluster: Cluster, match: LibraryMatch): PlacedSignal[] {
  const { endYear } = match.estimate;
  if (endYear === null) return [];
  const span = getSpan(cluster);
  // Enough years on each side for a sample that is as long as the cluster.
  const margin = span.endYear - span.startYear;
  const years = {
    firstYear: endYear - 2 * margin,
    endYear: endYear + margin,
    yearOffset: endYear - span.endYear,
  };
  const masters = match.rankedMasters
    .slice(0, MASTER_COUNT)
    .filter((master) => overlapsMaster(match.chronology.indices, master, endYear));
  return [...placeMasters(masters, years), ...placeReferences(match.bestReferences, years)];
}
