import { computePositionStatistics } from '../crossdating/position-statistics';
import type { DateEstimate } from '../crossdating/types';
import type { Master } from '../masters/master';
import { RuleError } from '../rule-error';
import { computeDatedSpan } from '../years';
import type { Acceptance, Analysis, AnalysisRun } from './analysis';

/** Any year but an estimate of high confidence is the user's own judgement. */
export function isReliableEndYear(estimate: DateEstimate, endYear: number): boolean {
  return estimate.confidence === 'high' && estimate.endYear === endYear;
}

/** False once the master was edited, retired or deleted: its values are no longer the evidence. */
export function isMasterCurrent(analysis: Analysis, master: Master | null): master is Master {
  return master !== null && master.version === analysis.masterVersion;
}

export function createAcceptance(
  run: AnalysisRun,
  analysis: Analysis,
  master: Master | null,
  endYear: number,
  acceptedAt: string,
): Acceptance {
  if (run.outdated) throw new RuleError('analysisOutdated', `run id is ${run.id}`);
  if (!isMasterCurrent(analysis, master)) {
    throw new RuleError('masterChanged', `masterId is ${analysis.masterId}`);
  }
  const statistics = computePositionStatistics(run.widthsUm, master, endYear);
  if (!statistics) {
    throw new RangeError(`endYear ${endYear} has no statistics on master ${master.id}`);
  }

  const { overlap, r, t, glk } = statistics;
  const { startYear } = computeDatedSpan(endYear, run.widthsUm.length);
  const masterFirstYear = Math.max(startYear, master.firstYear);
  const startIndex = masterFirstYear - master.firstYear;
  return {
    candidate: { endYear, overlap, r, t, glk },
    acceptedAt,
    isUserJudgement: !isReliableEndYear(run.estimate, endYear),
    masterFirstYear,
    masterIndices: Array.from(master.indices.subarray(startIndex, startIndex + overlap)),
  };
}
