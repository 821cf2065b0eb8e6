'worklet';

import { type Cluster, getEndYear, getSpan } from './cluster';
import type { MatchedCluster } from './form-groups';
import { resolveGroupDate } from './group-date';
import type { LibrarySearch } from './library-match';
import { placeLibrarySignals } from './library-signals';
import { proposeMemberDate } from './member-proposal';
import { assessMembers } from './membership';
import type { DateConflict, GroupMember, SampleProposal, SiteGroup } from './types';
import { averageTrees, standardizeTree } from '../chronology/build-chronologies';
import { createMasterMatches } from '../crossdating/master-matches';
import { rankMasters } from '../crossdating/master-ranking';
import { computePositionStatistics } from '../crossdating/position-statistics';
import { whitenSeries } from '../crossdating/whitening';

const GROUP_MATCH_COUNT = 10;

export function findConflict({
  sampleId,
  acceptedEndYear,
  estimate,
}: SampleProposal): DateConflict | null {
  return acceptedEndYear === null ||
    estimate.endYear === null ||
    acceptedEndYear === estimate.endYear
    ? null
    : { sampleId, acceptedEndYear, proposedEndYear: estimate.endYear };
}

/** The statistics of each member on the chronology of the others. */
function computeFitStatistics(cluster: Cluster): GroupMember['fit'][] {
  const trees = cluster.map(({ sample, startYear }) =>
    standardizeTree([{ treeId: sample.id, firstYear: startYear, values: sample.widthsUm }])!,
  );
  return cluster.map((member, memberIndex) => {
    const [best] = averageTrees(trees.filter((_, index) => index !== memberIndex))
      .flatMap(
        (others) =>
          computePositionStatistics(member.sample.widthsUm, others, getEndYear(member)) ?? [],
      )
      .sort((first, second) => second.t - first.t);
    return best ? { overlap: best.overlap, r: best.r, t: best.t, glk: best.glk } : null;
  });
}

/** Dates a group by the library or its anchors, and derives the proposal of each member. */
export function describeGroup(
  { cluster, match }: MatchedCluster,
  search: LibrarySearch,
): SiteGroup {
  const span = getSpan(cluster);
  // Only the library signals of a reliable match may vouch for a member.
  const isReliable = match.estimate.confidence === 'high';
  const fits = assessMembers(cluster, isReliable ? placeLibrarySignals(cluster, match) : []);
  const anchors = cluster.flatMap((member, index) => {
    const { acceptedDate } = member.sample;
    if (acceptedDate === null) return [];
    const endYear = acceptedDate.endYear + span.endYear - getEndYear(member);
    // If the group would end in the future, the anchor's date or its fit is wrong.
    const confidence = endYear > search.currentYear ? 'low' : acceptedDate.confidence;
    return { endYear, confidence, isFitReliable: fits[index]!.isReliable };
  });
  const { estimate, basis } = resolveGroupDate(match.estimate, anchors);

  const { indices } = match.chronology;
  const rankedMasters =
    estimate.endYear === null || estimate.endYear === match.estimate.endYear
      ? match.rankedMasters
      : rankMasters(whitenSeries(indices), estimate.endYear, match.rankedMasters).map(
          ({ master }) => master,
        );
  const context = {
    estimate,
    clusterEndYear: span.endYear,
    rankedMasters,
    location: search.location,
  };
  const fitStatistics = computeFitStatistics(cluster);
  const members = cluster.map((member, index) => {
    const fit = fits[index]!;
    return {
      sampleId: member.sample.id,
      acceptedEndYear: member.sample.acceptedDate?.endYear ?? null,
      ...proposeMemberDate(member, fit, context),
      relativeStartYear: member.startYear - span.startYear + 1,
      relativeEndYear: getEndYear(member) - span.startYear + 1,
      fit: fitStatistics[index]!,
      isFitReliable: fit.isReliable,
    };
  });
  members.sort((first, second) => first.relativeEndYear - second.relativeEndYear);

  const lastYear = basis === 'floating' ? indices.length : estimate.endYear!;
  const bestMasters = rankedMasters.slice(0, GROUP_MATCH_COUNT);
  return {
    members,
    chronology: { ...match.chronology, firstYear: lastYear - indices.length + 1, lastYear },
    estimate,
    basis,
    matches: createMasterMatches(indices, estimate.endYear, bestMasters, search.location),
    anchorSampleIds: members.flatMap((member) =>
      member.acceptedEndYear === null ? [] : member.sampleId,
    ),
    conflicts: members.flatMap((member) => findConflict(member) ?? []),
  };
}
