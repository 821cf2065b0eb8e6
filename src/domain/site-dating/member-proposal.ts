'worklet';

import { overlapsMaster } from './library-match';
import type { MemberFit } from './membership';
import type { SampleProposal } from './types';
import { computePositionStatistics } from '../crossdating/position-statistics';
import type { PreparedMaster } from '../crossdating/prepare-master';
import { correctWidths, type ErrorHypothesis } from '../crossdating/ring-errors';
import type { DateEstimate, RingError } from '../crossdating/types';
import type { Coordinates } from '../region';
import { getEndYear, type PlacedSample } from './cluster';
import { createMasterMatches } from '../crossdating/master-matches';

const MEMBER_MATCH_COUNT = 3;

type GroupContext = {
  estimate: DateEstimate;
  /** The year of the cluster's own scale that estimate dates. */
  clusterEndYear: number;
  rankedMasters: PreparedMaster[];
  location: Coordinates | null;
};

/** error is on the year scale of the cluster, which yearOffset converts to calendar years. */
function describeRingError(
  widthsUm: number[],
  error: ErrorHypothesis,
  yearOffset: number,
  master: PreparedMaster,
): RingError {
  const { kind, ringIndex } = error;
  const correctedEndYear = error.correctedEndYear + yearOffset;
  const statistics = computePositionStatistics(
    correctWidths(widthsUm, error),
    master,
    correctedEndYear,
  );
  return { kind, ringIndex, correctedEndYear, correctedT: statistics?.t ?? 0, masterId: master.id };
}

/** The group's estimate, moved to the last ring of the member and limited by its fit. */
export function proposeMemberDate(
  member: PlacedSample,
  fit: MemberFit,
  { estimate, clusterEndYear, rankedMasters, location }: GroupContext,
): Pick<SampleProposal, 'estimate' | 'matches'> {
  if (estimate.endYear === null) {
    return { estimate: { ...estimate, alternativeEndYears: [] }, matches: [] };
  }
  const { widthsUm } = member.sample;
  const yearOffset = estimate.endYear - clusterEndYear;
  const endYear = (fit.ringError?.correctedEndYear ?? getEndYear(member)) + yearOffset;
  const shiftYears = endYear - estimate.endYear;
  const masters = rankedMasters
    .filter((master) => overlapsMaster(widthsUm, master, endYear))
    .slice(0, MEMBER_MATCH_COUNT);
  const [bestMaster] = masters;
  const ringError =
    fit.ringError && bestMaster
      ? describeRingError(widthsUm, fit.ringError, yearOffset, bestMaster)
      : null;
  // A ring error in the chronology is not located in any one member.
  const isExplained = fit.isReliable && estimate.reason !== 'ringError';
  const reason = isExplained ? estimate.reason : 'weakEvidence';
  return {
    estimate: {
      endYear,
      confidence: fit.isReliable ? estimate.confidence : 'low',
      reason: ringError ? 'ringError' : reason,
      supportingMasterIds: masters
        .map((master) => master.id)
        .filter((id) => estimate.supportingMasterIds.includes(id)),
      alternativeEndYears: estimate.alternativeEndYears.map((year) => year + shiftYears),
      ringError,
    },
    matches: createMasterMatches(widthsUm, endYear, masters, location),
  };
}
