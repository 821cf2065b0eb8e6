import type { Acceptance, AnalysisRun } from '@/domain/analyses/analysis';
import type { Candidate } from '@/domain/crossdating/types';
import type { SapwoodModel } from '@/domain/felling/sapwood-models';
import type { Project } from '@/domain/projects/project';
import type { Sample } from '@/domain/samples/sample';
import type { DateConflict } from '@/domain/site-dating/types';
import type { DatedTimber, Timber, TimberCombination } from '@/domain/site-review/timber';
import type { YearSpan } from '@/domain/years';

export type CitedMatch = { masterName: string; sourceText: string; candidate: Candidate };

/** An accepted date and its evidence. */
export type ReportedDate = Pick<AnalysisRun, 'method' | 'libraryVersion'> & {
  timber: DatedTimber;
  acceptance: Acceptance;
  /** The accepted master first. */
  matches: CitedMatch[];
};

export type ReportedSample = { sample: Sample; date: ReportedDate | null };

export type ReportedTimber = Timber & { sample: Sample; isUserJudgement: boolean };

/** Timbers of one genus on one scale: the calendar, or the years of a floating group. */
export type TimberSet = {
  genus: string;
  floatingGroupNumber: number | null;
  timbers: ReportedTimber[];
};

export type ReportedChronology = YearSpan & {
  genus: string;
  memberLabels: string[];
  isReliable: boolean;
  /** The members whose accepted year differs from their position in the chronology. */
  conflicts: (DateConflict & { label: string })[];
  matches: CitedMatch[];
};

/** Everything that the report prints. It holds accepted dates only, never proposals. */
export type Report = {
  project: Project;
  samples: ReportedSample[];
  /** In the order of their last rings. */
  dates: ReportedDate[];
  timberSets: TimberSet[];
  chronologies: ReportedChronology[];
  model: SapwoodModel | null;
  combination: TimberCombination | null;
};

export type ReportStamp = {
  /** ISO 8601 timestamp. */
  createdAt: string;
  appVersion: string | undefined;
  /** Stated when the report has no date; a date states the version that it was found with. */
  libraryVersion: number;
};
