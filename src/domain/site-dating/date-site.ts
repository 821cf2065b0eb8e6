'worklet';

import { type Cluster, createSingleton, sharesSample } from './cluster';
import { describeGroup, findConflict } from './describe-group';
import { formGroups } from './form-groups';
import { getMastersById, type LibrarySearch, limitConfidence } from './library-match';
import { computeTMatrix } from './t-matrix';
import type {
  GenusDating,
  GenusRequest,
  SiteDatingRequest,
  SiteDatingResult,
  UngroupedSample,
} from './types';
import { standardizeSeries } from '../chronology/standardize';
import { createDateEstimator } from '../crossdating/estimate-date';
import { createMasterMatches } from '../crossdating/master-matches';
import type { PreparedMaster } from '../crossdating/prepare-master';
import type { ProgressMonitor } from '../crossdating/types';

const UNGROUPED_MATCH_COUNT = 5;

/**
 * Stricter than for a single analysis: the samples that fit no group are the ones most likely to
 * have no date in the library, and many of them are accepted in one step.
 */
const MIN_UNGROUPED_SCORE = 4;

/** Each sample is two steps: its comparison with the others, and its proposal. */
const STEPS_PER_SAMPLE = 2;

const CANCELLATION_MESSAGE = 'Site dating was cancelled';

/** Reports the count of completed steps of one genus; throws once the run is cancelled. */
type ReportStep = (stepCount: number) => void;

function createLibrarySearch(
  request: SiteDatingRequest,
  masters: PreparedMaster[],
  isCancelled: () => boolean,
): LibrarySearch {
  const { location, currentYear, memberSampleIdsByMasterId } = request;
  const selectMasters = (cluster: Cluster): PreparedMaster[] =>
    masters.filter((master) => {
      const memberIds = memberSampleIdsByMasterId[master.id];
      return !memberIds || !cluster.some(({ sample }) => memberIds.includes(sample.id));
    });
  const estimateWithAllMasters = createDateEstimator(masters);
  return {
    location,
    currentYear,
    selectMasters,
    estimateDate: (series, cluster) => {
      const selectedMasters = selectMasters(cluster);
      const estimateDate =
        selectedMasters.length === masters.length
          ? estimateWithAllMasters
          : createDateEstimator(selectedMasters);
      const scoredEstimate = estimateDate(
        { ...series, species: cluster[0]!.sample.species, location, currentYear },
        { isCancelled, reportProgress: () => {} },
      );
      if (scoredEstimate === null) throw new Error(CANCELLATION_MESSAGE);
      return scoredEstimate;
    },
  };
}

/** False for a sample that the chronology builder omits, whose years a group's mean would lack. */
function canBeAveraged(singleton: Cluster): boolean {
  return standardizeSeries({ firstYear: 0, values: singleton[0]!.sample.widthsUm }).length > 0;
}

function dateAlone(
  singleton: Cluster,
  isExcluded: boolean,
  search: LibrarySearch,
): UngroupedSample {
  const { id, widthsUm, acceptedDate } = singleton[0]!.sample;
  const scoredEstimate = search.estimateDate({ widthsUm }, singleton);
  const estimate = limitConfidence(scoredEstimate, MIN_UNGROUPED_SCORE);
  const masters = getMastersById(
    search.selectMasters(singleton),
    scoredEstimate.rankedMasterIds.slice(0, UNGROUPED_MATCH_COUNT),
  );
  const proposal = {
    sampleId: id,
    estimate,
    matches: createMasterMatches(widthsUm, estimate.endYear, masters, search.location),
    acceptedEndYear: acceptedDate?.endYear ?? null,
  };
  const conflict = estimate.confidence === 'high' ? findConflict(proposal) : null;
  return { ...proposal, isExcluded, conflict };
}

function dateGenus(
  { genus, samples, masterIds }: GenusRequest,
  excludedSampleIds: string[],
  search: LibrarySearch,
  reportStep: ReportStep,
): GenusDating {
  const isExcluded = (singleton: Cluster): boolean =>
    excludedSampleIds.includes(singleton[0]!.sample.id);
  const singletons = samples.map((sample) => createSingleton(sample));
  const matchedClusters = formGroups(
    singletons.filter((singleton) => !isExcluded(singleton) && canBeAveraged(singleton)),
    search,
    reportStep,
  );

  let stepCount = samples.length;
  const groups = matchedClusters.map((matchedCluster) => {
    const group = describeGroup(matchedCluster, search);
    stepCount += group.members.length;
    reportStep(stepCount);
    return group;
  });
  const ungroupedSamples = singletons
    .filter((singleton) => !matchedClusters.some(({ cluster }) => sharesSample(cluster, singleton)))
    .map((singleton) => {
      const ungroupedSample = dateAlone(singleton, isExcluded(singleton), search);
      stepCount += 1;
      reportStep(stepCount);
      return ungroupedSample;
    });
  const tMatrix = computeTMatrix(samples, groups, ungroupedSamples);
  return { genus, searchedMasterIds: masterIds, groups, ungroupedSamples, tMatrix };
}

function countSteps(genera: GenusRequest[]): number {
  return genera.reduce((sum, { samples }) => sum + STEPS_PER_SAMPLE * samples.length, 0);
}

/**
 * Groups the samples of each genus, dates each group's chronology and proposes a year for every
 * sample. masters must hold the masterIds of all genera. Null when the monitor cancels.
 */
export function dateSite(
  request: SiteDatingRequest,
  masters: readonly PreparedMaster[],
  monitor: ProgressMonitor,
): SiteDatingResult | null {
  const totalCount = countSteps(request.genera);
  try {
    const genera = request.genera.map((genusRequest, genusIndex) => {
      const earlierStepCount = countSteps(request.genera.slice(0, genusIndex));
      const reportStep = (stepCount: number): void => {
        if (monitor.isCancelled()) throw new Error(CANCELLATION_MESSAGE);
        const completedCount = earlierStepCount + stepCount;
        monitor.reportProgress({ completedCount, totalCount, masterId: null });
      };
      const genusMasters = getMastersById(masters, genusRequest.masterIds);
      const search = createLibrarySearch(request, genusMasters, monitor.isCancelled);
      return dateGenus(genusRequest, request.excludedSampleIds, search, reportStep);
    });
    return { genera };
  } catch (error) {
    if (error instanceof Error && error.message === CANCELLATION_MESSAGE) return null;
    throw error;
  }
}
