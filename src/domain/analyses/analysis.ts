import type { Candidate, DateEstimate } from '../crossdating/types';

/** One search of a sample against a selection of masters. */
export type AnalysisRun = {
  id: string;
  /** Sample.id. */
  sampleId: string;
  /** ISO 8601 timestamp in UTC. */
  createdAt: string;
  /** Whether the estimate rests on the sample alone or on the mean of its group. */
  method: 'singleSample' | 'siteChronology';
  /** The widths that were analyzed. */
  widthsUm: number[];
  estimate: DateEstimate;
  searchedMasterIds: string[];
  libraryVersion: number;
  /** True once the sample's widths were edited. */
  outdated: boolean;
};

/** The evidence for an accepted date, kept so that no library change alters it. */
export type Acceptance = {
  candidate: Candidate;
  acceptedAt: string;
  /** True unless the year is the run's estimate of high confidence. */
  isUserJudgement: boolean;
  /** The master's values in the overlap. */
  masterFirstYear: number;
  masterIndices: number[];
};

/** The candidate table of one master in a run. */
export type Analysis = {
  id: string;
  runId: string;
  /** Sample.id. */
  sampleId: string;
  /** 0 for the master with the strongest support in the run. */
  rank: number;
  masterId: string;
  masterName: string;
  masterVersion: number;
  masterSourceText: string;
  distanceKm: number | null;
  createdAt: string;
  candidates: Candidate[];
  /** The end year with the highest t; null without candidates. */
  bestEndYear: number | null;
  acceptance: Acceptance | null;
};
