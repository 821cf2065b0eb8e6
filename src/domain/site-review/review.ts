import type { Candidate } from '../crossdating/types';
import type { SapwoodModel } from '../felling/sapwood-models';
import type { Incremental } from '../incremental';
import { findOutdatedReason, type OutdatedReason, type SiteRecords } from './outdated-reason';
import { getProposalState, type ProposalState } from './proposals';
import { excludeContainingMasters, type SiteDating } from './site-dating';
import { createDatedTimber, createFloatingTimber, type Timber } from './timber';
import { getProjectSapwoodModel } from '../felling/select-sapwood-model';
import type { Sample } from '../samples/sample';
import type {
  DateConflict,
  GenusDating,
  GroupMember,
  SiteGroup,
  UngroupedSample,
} from '../site-dating/types';

export type ReviewedSample = {
  sample: Sample;
  proposal: GroupMember | UngroupedSample;
  state: ProposalState;
  conflict: DateConflict | null;
  isOutdated: boolean;
  /** The position in its group; null for an ungrouped sample. */
  timber: Timber | null;
};

type ReviewedMember = ReviewedSample & { proposal: GroupMember; timber: Timber };

/** The statistics of a group's chronology on one master, at the estimated year. */
type GroupMatch = { masterId: string; masterName: string; candidate: Candidate };

export type ReviewedGroup = {
  /** Counts from 1 through all genera. */
  number: number;
  genus: string;
  searchedMasterCount: number;
  isOutdated: boolean;
  group: SiteGroup;
  members: ReviewedMember[];
  matches: GroupMatch[];
};

export type ReviewedGenus = Pick<GenusDating, 'genus' | 'tMatrix'> & {
  groups: ReviewedGroup[];
  ungroupedSamples: ReviewedSample[];
};

/** A site dating joined with the current records. Samples deleted since are left out. */
export type SiteReview = {
  dating: SiteDating;
  outdatedReason: OutdatedReason | null;
  addedSampleCount: number;
  genera: ReviewedGenus[];
};

function createMemberTimber(
  sample: Sample,
  member: GroupMember,
  group: SiteGroup,
  model: SapwoodModel | null,
): Timber {
  // With a suspected ring error, the proposed year may differ by one from the relative position.
  const datedEndYear = member.estimate.endYear;
  return group.basis === 'floating' || datedEndYear === null
    ? createFloatingTimber(sample, member.relativeEndYear)
    : createDatedTimber({ ...sample, datedEndYear }, model);
}

/** A master that was changed or deleted since is no longer evidence. */
function listGroupMatches(
  { matches, estimate }: SiteGroup,
  dating: SiteDating,
  records: SiteRecords,
): GroupMatch[] {
  return matches.flatMap(({ masterId, candidates }) => {
    const master = records.masters.find(
      ({ id, version }) => id === masterId && version === dating.masterVersions[id],
    );
    const candidate = candidates.find(({ endYear }) => endYear === estimate.endYear);
    return master && candidate ? [{ masterId, masterName: master.name, candidate }] : [];
  });
}

export function* buildSiteReview(
  dating: SiteDating,
  records: SiteRecords,
): Incremental<SiteReview> {
  const model = getProjectSapwoodModel(records.project);
  const outdatedReason = findOutdatedReason(dating, records);
  const isOutdated = outdatedReason !== null;
  const samplesById = new Map(records.samples.map((sample) => [sample.id, sample]));

  function* reviewMembers(group: SiteGroup): Incremental<ReviewedMember[]> {
    const members: ReviewedMember[] = [];
    for (const proposal of group.members) {
      const sample = samplesById.get(proposal.sampleId);
      if (!sample) continue;
      members.push({
        sample,
        proposal,
        state: getProposalState(proposal, sample),
        conflict: group.conflicts.find(({ sampleId }) => sampleId === sample.id) ?? null,
        isOutdated,
        timber: createMemberTimber(sample, proposal, group, model),
      });
      yield;
    }
    return members;
  }

  function reviewUngroupedSample(proposal: UngroupedSample): ReviewedSample[] {
    const sample = samplesById.get(proposal.sampleId);
    if (!sample) return [];
    const state = getProposalState(proposal, sample);
    return [{ sample, proposal, state, conflict: proposal.conflict, isOutdated, timber: null }];
  }

  const genera: ReviewedGenus[] = [];
  let groupCount = 0;
  for (const { genus, searchedMasterIds, tMatrix, ...genusDating } of dating.result.genera) {
    const groups: ReviewedGroup[] = [];
    for (const group of genusDating.groups) {
      const members = yield* reviewMembers(group);
      if (members.length === 0) continue;
      const matches = listGroupMatches(group, dating, records);
      groups.push({
        number: ++groupCount,
        genus,
        searchedMasterCount: excludeContainingMasters(dating, searchedMasterIds, group.members)
          .length,
        isOutdated,
        group,
        members,
        matches,
      });
    }
    const ungroupedSamples = genusDating.ungroupedSamples.flatMap(reviewUngroupedSample);
    genera.push({ genus, tMatrix, groups, ungroupedSamples });
  }

  return {
    dating,
    outdatedReason,
    addedSampleCount: records.samples.length - genera.flatMap(listReviewedSamples).length,
    genera,
  };
}

export function listReviewedSamples({ groups, ungroupedSamples }: ReviewedGenus): ReviewedSample[] {
  return [...groups.flatMap((group) => group.members), ...ungroupedSamples];
}

/** A master passes its years on as certain, so a doubtful or disputed date must not become one. */
export function canSaveAsMaster({ basis, estimate, conflicts }: SiteGroup): boolean {
  return basis !== 'floating' && estimate.confidence === 'high' && conflicts.length === 0;
}
