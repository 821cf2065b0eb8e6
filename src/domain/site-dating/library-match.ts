'worklet';

import { buildChronologies } from '../chronology/build-chronologies';
import type { Chronology } from '../chronology/types';
import { computeOverlap, MIN_OVERLAP_YEARS } from '../crossdating/overlap';
import type { PreparedMaster } from '../crossdating/prepare-master';
import type { DateEstimate, ScoredEstimate } from '../crossdating/types';
import type { Coordinates } from '../region';
import { type Cluster, getSpan, type PlacedSignal } from './cluster';

/** The best masters of a dated group join the mean that tests its members, as this many trees. */
const REFERENCE_MASTER_COUNT = 12;
const REFERENCE_MASTER_WEIGHT = 3;

/** Each of those masters weighs this share of the one that ranks before it. */
const REFERENCE_WEIGHT_DECAY = 0.86;

/** Two or three timbers date hardly more safely than one, and a site offers many such sets. */
const MAX_SMALL_GROUP_SIZE = 3;
const MIN_SMALL_GROUP_SCORE = 3;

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

/** The estimate, which is at most possible when it scores below minimumScore. */
export function limitConfidence(
  { estimate, score }: ScoredEstimate,
  minimumScore: number,
): DateEstimate {
  return estimate.confidence === 'high' && score < minimumScore
    ? { ...estimate, confidence: 'low', reason: 'weakEvidence' }
    : estimate;
}

export function matchCluster(cluster: Cluster, search: LibrarySearch): LibraryMatch {
  const chronology = buildClusterChronology(cluster);
  const scoredEstimate = estimateChronologyDate(chronology, cluster, search);
  const estimate =
    cluster.length <= MAX_SMALL_GROUP_SIZE
      ? limitConfidence(scoredEstimate, MIN_SMALL_GROUP_SCORE)
      : scoredEstimate.estimate;
  const rankedMasters = getMastersById(
    search.selectMasters(cluster),
    scoredEstimate.rankedMasterIds,
  );
  return { chronology, estimate, rankedMasters };
}

export function overlapsMaster(values: number[], master: PreparedMaster, endYear: number): boolean {
  return computeOverlap(values.length, master, endYear).yearCount >= MIN_OVERLAP_YEARS;
}

/** The best masters at the estimated year, on the year scale of the cluster; none without a year. */
export function placeBestMasters(cluster: Cluster, match: LibraryMatch): PlacedSignal[] {
  const { endYear } = match.estimate;
  if (endYear === null) return [];
  const span = getSpan(cluster);
  const yearOffset = endYear - span.endYear;
  const masters = match.rankedMasters
    .slice(0, REFERENCE_MASTER_COUNT)
    .filter((master) => overlapsMaster(match.chronology.indices, master, endYear));
  // Enough years on each side for a sample that is as long as the cluster.
  const margin = span.endYear - span.startYear;
  const weights = masters.map((_, rank) => REFERENCE_WEIGHT_DECAY ** rank);
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return masters.map((master, rank) => {
    const firstYear = master.firstYear - yearOffset;
    const startYear = Math.max(firstYear, span.startYear - margin);
    return {
      startYear,
      signal: master.signal.subarray(startYear - firstYear, span.endYear + margin - firstYear),
      weight: (REFERENCE_MASTER_WEIGHT * weights[rank]!) / weightSum,
    };
  });
}

/** The masters that may vouch for a member: those of a reliable match only. */
export function placeReferenceMasters(cluster: Cluster, match: LibraryMatch): PlacedSignal[] {
  return match.estimate.confidence === 'high' ? placeBestMasters(cluster, match) : [];
}
