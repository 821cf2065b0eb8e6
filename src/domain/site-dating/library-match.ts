'worklet';

import { buildChronologies } from '../chronology/build-chronologies';
import type { Chronology } from '../chronology/types';
import { computeCandidateTable } from '../crossdating/candidate-table';
import { computeDistanceKm, getCoordinates } from '../crossdating/distance';
import { computeOverlap, MIN_OVERLAP_YEARS } from '../crossdating/overlap';
import type { PreparedMaster } from '../crossdating/prepare-master';
import type { DateEstimate, MasterMatch, ScoredEstimate } from '../crossdating/types';
import type { Coordinates } from '../region';
import { type Cluster, getSpan, type PlacedSignal } from './cluster';

/** The best masters of a dated group join the mean that tests its members, as this many trees. */
const REFERENCE_MASTER_COUNT = 5;
const REFERENCE_MASTER_WEIGHT = 3;

/** The library as one genus of one site sees it. */
export type LibrarySearch = {
  location: Coordinates | null;
  currentYear: number;
  /** The masters that contain none of the samples. */
  selectMasters: (cluster: Cluster) => PreparedMaster[];
  estimateDate: (values: number[], cluster: Cluster) => ScoredEstimate;
};

export type LibraryMatch = {
  /** On the year scale of the cluster. */
  chronology: Chronology;
  estimate: DateEstimate;
  /** Strongest support for the estimated year first. */
  rankedMasters: PreparedMaster[];
};

function buildClusterChronology(cluster: Cluster): Chronology {
  const seriesList = cluster.map(({ sample, startYear }) => ({
    treeId: sample.id,
    firstYear: startYear,
    values: sample.widthsUm,
  }));
  return buildChronologies(seriesList)[0]!;
}

export function getMastersById(
  masters: readonly PreparedMaster[],
  ids: string[],
): PreparedMaster[] {
  const mastersById = new Map(masters.map((master) => [master.id, master]));
  return ids.map((id) => {
    const master = mastersById.get(id);
    if (master === undefined) throw new RangeError(`masters has no master with id ${id}`);
    return master;
  });
}

/**
 * A ring error where one timber alone extends the chronology shifts its last year or raises a
 * suspicion, but says nothing against the other timbers. The replicated years then decide, if they
 * date reliably to within a year of the whole. Each member is tested for errors on its own.
 */
function estimateChronologyDate(
  { indices, sampleDepth }: Chronology,
  cluster: Cluster,
  search: LibrarySearch,
): ScoredEstimate {
  const whole = search.estimateDate(indices, cluster);
  const { reason, endYear } = whole.estimate;
  if (endYear === null || (reason !== 'ringError' && reason !== 'competingYears')) return whole;

  const innerCount = sampleDepth.findIndex((depth) => depth > 1);
  const outerCount = [...sampleDepth].reverse().findIndex((depth) => depth > 1);
  const core = search.estimateDate(indices.slice(innerCount, indices.length - outerCount), cluster);
  if (core.estimate.confidence !== 'high') return whole;
  const impliedEndYear = core.estimate.endYear! + outerCount;
  return Math.abs(impliedEndYear - endYear) <= 1
    ? { ...core, estimate: { ...core.estimate, endYear: impliedEndYear } }
    : whole;
}

export function matchCluster(cluster: Cluster, search: LibrarySearch): LibraryMatch {
  const chronology = buildClusterChronology(cluster);
  const { estimate, rankedMasterIds } = estimateChronologyDate(chronology, cluster, search);
  const rankedMasters = getMastersById(search.selectMasters(cluster), rankedMasterIds);
  return { chronology, estimate, rankedMasters };
}

export function overlapsMaster(values: number[], master: PreparedMaster, endYear: number): boolean {
  return computeOverlap(values.length, master, endYear).yearCount >= MIN_OVERLAP_YEARS;
}

/** The best masters of a reliable match, on the year scale of the cluster; else none. */
export function placeReferenceMasters(cluster: Cluster, match: LibraryMatch): PlacedSignal[] {
  const { confidence, endYear } = match.estimate;
  if (confidence !== 'high' || endYear === null) return [];
  const span = getSpan(cluster);
  const yearOffset = endYear - span.endYear;
  const masters = match.rankedMasters
    .slice(0, REFERENCE_MASTER_COUNT)
    .filter((master) => overlapsMaster(match.chronology.indices, master, endYear));
  // Enough years on each side for a sample that is as long as the cluster.
  const margin = span.endYear - span.startYear;
  return masters.map((master) => {
    const firstYear = master.firstYear - yearOffset;
    const startYear = Math.max(firstYear, span.startYear - margin);
    return {
      startYear,
      signal: master.signal.subarray(startYear - firstYear, span.endYear + margin - firstYear),
      weight: REFERENCE_MASTER_WEIGHT / masters.length,
    };
  });
}

export function createMasterMatches(
  values: number[],
  endYear: number | null,
  masters: PreparedMaster[],
  location: Coordinates | null,
): MasterMatch[] {
  return masters.map((master) => {
    const site = getCoordinates(master);
    return {
      masterId: master.id,
      candidates: computeCandidateTable(values, master, endYear),
      distanceKm: site && location ? computeDistanceKm(location, site) : null,
    };
  });
}
