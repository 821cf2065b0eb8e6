import type { Chronology } from '../chronology/types';
import type { Candidate, DateEstimate, MasterMatch } from '../crossdating/types';
import type { Coordinates } from '../region';

export type AcceptedDate = {
  endYear: number;
  /** "low" for a year that was accepted on the user's own judgement. */
  confidence: 'high' | 'low';
};

export type SiteSample = {
  /** Sample.id. Every sampleId in a result is this ID, not the user's label. */
  id: string;
  species: string;
  widthsUm: number[];
  acceptedDate: AcceptedDate | null;
};

/** The samples of one genus and the masters to search for them. */
export type GenusRequest = {
  /** The Latin genus, or the species as entered when it resolves to none. */
  genus: string;
  samples: SiteSample[];
  masterIds: string[];
};

export type SiteDatingRequest = {
  genera: GenusRequest[];
  /** Samples that the user removed from their group. Each is dated alone. */
  excludedSampleIds: string[];
  /** Master.memberSampleIds of each own master that has any. */
  memberSampleIdsByMasterId: Record<string, string[]>;
  location: Coordinates | null;
  /** No later end year is proposed. */
  currentYear: number;
};

/** What an analysis run of one sample stores. */
export type SampleProposal = {
  sampleId: string;
  /** estimate.endYear is the proposed year of the last ring. */
  estimate: DateEstimate;
  /**
   * The sample's own tables on masters that do not contain it, strongest first. For a group member
   * each table has a row for estimate.endYear; the list is empty without that year, or when no
   * master overlaps the member by 30 years.
   */
  matches: MasterMatch[];
  /** The year that the sample already has. A proposal never replaces it. */
  acceptedEndYear: number | null;
};

export type GroupMember = SampleProposal & {
  /** Position in the group, whose first ring is year 1. */
  relativeStartYear: number;
  relativeEndYear: number;
  /** Statistics against the mean of the other members; null when they overlap too little. */
  fit: Omit<Candidate, 'endYear'> | null;
  /** False for a weak fit or a suspected ring error. Such a member never gets "high". */
  isFitReliable: boolean;
};

/** A sample whose accepted year differs from the year that this dating gives it. */
export type DateConflict = { sampleId: string; acceptedEndYear: number; proposedEndYear: number };

export type SiteGroup = {
  /** At least two, in the order of their last rings. */
  members: GroupMember[];
  /** The mean of the members: in calendar years, or from year 1 when the group is floating. */
  chronology: Chronology;
  /** The date of the chronology's last year. A floating group may have a "low" one. */
  estimate: DateEstimate;
  /** What fixes the group in time. "floating": neither a reliable match nor a dated sample. */
  basis: 'library' | 'anchors' | 'floating';
  /** The tables of the chronology on its best supporting masters, strongest first. */
  matches: MasterMatch[];
  /** The members that are dated already. */
  anchorSampleIds: string[];
  conflicts: DateConflict[];
};

export type UngroupedSample = SampleProposal & {
  /** True when the user removed it; false when it fits no group. */
  isExcluded: boolean;
  /** Set when the sample alone dates reliably to another year than its accepted one. */
  conflict: DateConflict | null;
};

/** Baillie-Pilcher t between samples at their proposed or relative positions. */
export type TMatrix = {
  /** The members of each group in turn, then the ungrouped samples. */
  sampleIds: string[];
  /** Symmetric. Null on the diagonal, under 30 shared years and for an unknown position. */
  tValues: (number | null)[][];
};

export type GenusDating = {
  genus: string;
  /** The requested masters. One that contains a sample is skipped for it and for its group. */
  searchedMasterIds: string[];
  /** Largest first. */
  groups: SiteGroup[];
  ungroupedSamples: UngroupedSample[];
  tMatrix: TMatrix;
};

/** Plain JSON. */
export type SiteDatingResult = { genera: GenusDating[] };
