'worklet';

import { buildChronologies } from '../chronology/build-chronologies';
import type { Chronology } from '../chronology/types';
import { computeOverlap, MIN_OVERLAP_YEARS } from '../crossdating/overlap';
import type { PreparedMaster } from '../crossdating/prepare-master';
import type { CrossDatingRequest, DateEstimate, ScoredEstimate } from '../crossdating/types';
import { standardizeValues } from '../crossdating/whitening';
import type { Coordinates } from '../region';
import type { Cluster } from './cluster';
import { averageSignals } from './signal-mean';

/**
 * The library scores from which a group is reliable. They are stricter than for one timber, since
 * a chance match misdates every member, and a site offers many sets of two or three timbers.
 */
const MIN_GROUP_SCORE = 2.5;
const MIN_SMALL_GROUP_SCORE = 3.5;
const MAX_SMALL_GROUP_SIZE = 3;

type SearchedSeries = Pick<CrossDatingRequest, 'widthsUm' | 'meanSignal'>;

/** The library as one genus of one site sees it. */
export type LibrarySearch = {
  location: Coordinates | null;
  currentYear: number;
  /** The masters that contain none of the samples. */
  selectMasters: (cluster: Cluster) => PreparedMaster[];
  estimateDate: (series: SearchedSeries, cluster: Cluster) => ScoredEstimate;
};

export type LibraryMatch = Omit<ScoredEstimate, 'rankedMasterIds'> & {
  /** On the year scale of the cluster. */
  chronology: Chronology;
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
  const { values } = averageSignals(cluster, []);
  const estimateRange = (start: number, end: number): ScoredEstimate => {
    const meanSignal = standardizeValues(values.subarray(start, end));
    return search.estimateDate({ widthsUm: indices.slice(start, end), meanSignal }, cluster);
  };
  const whole = estimateRange(0, indices.length);
  const { reason, endYear } = whole.estimate;
  if (endYear === null || (reason !== 'ringError' && reason !== 'competingYears')) return whole;

  const innerCount = sampleDepth.findIndex((depth) => depth > 1);
  const outerCount = [...sampleDepth].reverse().findIndex((depth) => depth > 1);
  const core = estimateRange(innerCount, indices.length - outerCount);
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
  const { score, bestReferences, rankedMasterIds } = scoredEstimate;
  const isSmall = cluster.length <= MAX_SMALL_GROUP_SIZE;
  return {
    chronology,
    estimate: limitConfidence(scoredEstimate, isSmall ? MIN_SMALL_GROUP_SCORE : MIN_GROUP_SCORE),
    score,
    bestReferences,
    rankedMasters: getMastersById(search.selectMasters(cluster), rankedMasterIds),
  };
}

export function overlapsMaster(values: number[], master: PreparedMaster, endYear: number): boolean {
  return computeOverlap(values.length, master, endYear).yearCount >= MIN_OVERLAP_YEARS;
}
