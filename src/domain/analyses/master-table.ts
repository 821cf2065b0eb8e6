import { getMasterStatus, type MasterStatus } from './acceptance';
import type { Analysis, AnalysisRun } from './analysis';
import { computeCandidateTable } from '../crossdating/candidate-table';
import { computeDistanceKm, getCoordinates } from '../crossdating/distance';
import { computePositionStatistics } from '../crossdating/position-statistics';
import type { Candidate, MasterMatch, MasterSeries } from '../crossdating/types';
import type { Master, MasterSummary } from '../masters/master';
import type { Coordinates } from '../region';
import type { Sample } from '../samples/sample';

/** The candidate table of one searched master, stored with the run or computed on demand. */
export type MasterTable = MasterMatch &
  Pick<Analysis, 'masterName' | 'masterVersion' | 'masterSourceText' | 'acceptance'> & {
    /** Null for a table that is not stored. */
    analysisId: string | null;
    status: MasterStatus;
    /** The values that the table was computed from; null unless status is "current". */
    series: MasterSeries | null;
  };

export function computeMasterDistanceKm(
  master: Pick<MasterSummary, 'lat' | 'lon'>,
  location: Coordinates | null,
): number | null {
  const site = getCoordinates(master);
  return site && location ? computeDistanceKm(location, site) : null;
}

export function buildStoredTable(analysis: Analysis, master: Master | null): MasterTable {
  const status = getMasterStatus(analysis, master);
  return {
    ...analysis,
    analysisId: analysis.id,
    status,
    series: status === 'current' ? master : null,
  };
}

export function computeMasterTable(
  run: AnalysisRun,
  master: Master,
  location: Coordinates | null,
): MasterTable {
  return {
    masterId: master.id,
    masterName: master.name,
    masterVersion: master.version,
    masterSourceText: master.sourceText,
    distanceKm: computeMasterDistanceKm(master, location),
    candidates: computeCandidateTable(run.widthsUm, master, run.estimate.endYear),
    acceptance: null,
    analysisId: null,
    status: 'current',
    series: master,
  };
}

/** True when the sample's current date rests on `table`. */
export function isAcceptedTable(
  { analysisId }: MasterTable,
  { acceptedAnalysisId }: Pick<Sample, 'acceptedAnalysisId'>,
): boolean {
  return analysisId !== null && analysisId === acceptedAnalysisId;
}

/** The candidates, followed by an accepted position that is not among them. */
export function listTableRows({ candidates, acceptance }: MasterTable): Candidate[] {
  const isListed = candidates.some(({ endYear }) => endYear === acceptance?.candidate.endYear);
  return acceptance && !isListed ? [...candidates, acceptance.candidate] : candidates;
}

/** The values saved with an acceptance cover the overlap at the accepted year only. */
export function getOverlaySeries(table: MasterTable, endYear: number): MasterSeries | null {
  const { series, acceptance } = table;
  if (series) return series;
  return acceptance?.candidate.endYear === endYear
    ? { firstYear: acceptance.masterFirstYear, indices: acceptance.masterIndices }
    : null;
}

/** The stored row for endYear, or else its statistics on a current master. */
export function findPosition(
  table: MasterTable,
  widthsUm: readonly number[],
  endYear: number,
): Candidate | null {
  const row = listTableRows(table).find((candidate) => candidate.endYear === endYear);
  return row ?? (table.series && computePositionStatistics(widthsUm, table.series, endYear));
}
