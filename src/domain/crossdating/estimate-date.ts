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
import { whitenSeries } from './whitening';
import { computeYearlyEvidence, getBestReferences, type YearlyEvidence } from './yearly-evidence';

/** The prior odds of one ring error of a given kind: in a timber, and in all timbers of a mean. */
const ERROR_ODDS = 0.1;
const SHARED_ERROR_ODDS = 0.03;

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
  { sample, ratios, firstEndYear }: YearlyEvidence,
  masters: readonly PreparedMaster[],
): RankedMaster[] {
  const [bestIndex] = selectHighest(ratios, 1);
  return bestIndex === undefined
    ? []
    : rankMasters(sample.signal, firstEndYear + bestIndex, masters);
}

function describeVerdict(
  verdict: Verdict,
  unbrokenRanking: RankedMaster[],
  widthsUm: number[],
  masters: readonly PreparedMaster[],
): Omit<ScoredEstimate, 'bestReferences'> {
  const { bestEndYear, confidence, reason, alternativeEndYears, error } = verdict;
  const datedWidthsUm = error ? correctWidths(widthsUm, error) : widthsUm;
  const ranking = error
    ? rankMasters(whitenSeries(datedWidthsUm), error.correctedEndYear, masters)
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
    const { widthsUm, meanSignal } = request;
    const ranking = rankAtBestYear(evidence, masters);
    const corroboration = computeCorroboration(widthsUm, evidence.sample.signal, ranking);
    const errors = findErrorHypotheses(evidence, meanSignal ? SHARED_ERROR_ODDS : ERROR_ODDS);
    const verdict = reachVerdict(evidence, errors, corroboration);
    const { bestEndYear } = verdict;
    return {
      ...describeVerdict(verdict, ranking, widthsUm, masters),
      bestReferences: bestEndYear === null ? [] : getBestReferences(evidence, bestEndYear),
    };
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
