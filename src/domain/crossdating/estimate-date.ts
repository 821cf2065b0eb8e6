'worklet';

import { computeCorroboration } from './corroboration';
import { type RankedMaster, rankMasters, selectSupportingMasterIds } from './master-ranking';
import { buildNeighborhoodReference } from './neighborhood-reference';
import { computePositionStatistics } from './position-statistics';
import type { PreparedMaster } from './prepare-master';
import type { Reference } from './reference';
import { correctWidths, type ErrorHypothesis, findErrorHypotheses } from './ring-errors';
import { selectHighest } from './select-highest';
import type { CrossDatingRequest, ProgressMonitor, RingError, ScoredEstimate } from './types';
import { reachVerdict, type Verdict } from './verdict';
import { computeYearlyEvidence, type YearlyEvidence } from './yearly-evidence';

/** Gives null when the monitor cancels. */
export type DateEstimator = (
  request: CrossDatingRequest,
  monitor: ProgressMonitor,
) => ScoredEstimate | null;

function describeRingError(
  { kind, ringIndex, correctedEndYear }: ErrorHypothesis,
  correctedWidthsUm: number[],
  master: PreparedMaster,
): RingError {
  const correctedT = computePositionStatistics(correctedWidthsUm, master, correctedEndYear)?.t ?? 0;
  return { kind, ringIndex, correctedEndYear, correctedT, masterId: master.id };
}

/** Empty when no master overlaps the sample at any year. */
function rankAtBestYear(
  { ratios, firstEndYear }: YearlyEvidence,
  widthsUm: number[],
  masters: readonly PreparedMaster[],
): RankedMaster[] {
  const [bestIndex] = selectHighest(ratios, 1);
  return bestIndex === undefined ? [] : rankMasters(widthsUm, firstEndYear + bestIndex, masters);
}

function describeVerdict(
  verdict: Verdict,
  unbrokenRanking: RankedMaster[],
  widthsUm: number[],
  masters: readonly PreparedMaster[],
): ScoredEstimate {
  const { bestEndYear, confidence, reason, alternativeEndYears, error } = verdict;
  const datedWidthsUm = error ? correctWidths(widthsUm, error) : widthsUm;
  const ranking = error
    ? rankMasters(datedWidthsUm, error.correctedEndYear, masters)
    : unbrokenRanking;
  const [best] = ranking;
  const rankedMasters = new Set([...ranking.map(({ master }) => master), ...masters]);
  return {
    estimate: {
      endYear: confidence === 'none' ? null : bestEndYear,
      confidence,
      reason,
      supportingMasterIds: confidence === 'none' ? [] : selectSupportingMasterIds(ranking),
      alternativeEndYears,
      ringError: error && best ? describeRingError(error, datedWidthsUm, best.master) : null,
    },
    score: verdict.score,
    rankedMasterIds: Array.from(rankedMasters, (master) => master.id),
  };
}

/**
 * An estimator for one selection of masters. It keeps their neighbourhood references, so every
 * sample after the first takes about half the time.
 */
export function createDateEstimator(masters: readonly PreparedMaster[]): DateEstimator {
  const neighborhoods = new Map<PreparedMaster, Reference>();
  const getNeighborhood = (master: PreparedMaster): Reference => {
    const reference = neighborhoods.get(master) ?? buildNeighborhoodReference(master, masters);
    neighborhoods.set(master, reference);
    return reference;
  };
  return (request, monitor) => {
    const evidence = computeYearlyEvidence(request, masters, getNeighborhood, monitor);
    if (evidence === null) return null;
    const ranking = rankAtBestYear(evidence, request.widthsUm, masters);
    const corroboration = request.isMean ? 0 : computeCorroboration(request.widthsUm, ranking);
    const verdict = reachVerdict(evidence, findErrorHypotheses(evidence), corroboration);
    return describeVerdict(verdict, ranking, request.widthsUm, masters);
  };
}

/** The date estimate of one sample over all masters; null when the monitor cancels. */
export function estimateDate(
  request: CrossDatingRequest,
  masters: readonly PreparedMaster[],
  monitor: ProgressMonitor,
): ScoredEstimate | null {
  return createDateEstimator(masters)(request, monitor);
}
