'worklet';

import { compareAtShift, findAlignment } from './alignment';
import {
  type Cluster,
  getEndYear,
  type PlacedSample,
  type PlacedSignal,
  removeMember,
  sharesSample,
  shiftCluster,
} from './cluster';
import { detectMemberRingError } from './member-ring-error';
import { averageSignals, type SignalMean } from './signal-mean';
import { MIN_OVERLAP_YEARS } from '../crossdating/overlap';
import type { ErrorHypothesis } from '../crossdating/ring-errors';

/** Alignment scores. Below the first a sample stays out; from the second it shares a "high". */
const MIN_MEMBER_SCORE = -0.5;
export const MIN_RELIABLE_SCORE = 1;

/** A chance match of several samples would misdate them all, so it must score more. */
export const MIN_MULTI_SAMPLE_SCORE = 4;

/** Shrinks the estimate of a site's correlation towards the typical one, counted in members. */
const TYPICAL_SITE_WEIGHT = 1;

export type MemberFit = { isReliable: boolean; ringError: ErrorHypothesis | null };

/** A member, the mean of everything else, and how much better than typical the two correlate. */
type LeaveOneOut = { own: SignalMean; others: SignalMean; zExcess: number };

function leaveEachOut(cluster: Cluster, librarySignals: readonly PlacedSignal[]): LeaveOneOut[] {
  return cluster.map((member) => {
    const own = averageSignals([member], []);
    const others = averageSignals(removeMember(cluster, member), librarySignals);
    const comparison = compareAtShift(own, others, 0);
    return { own, others, zExcess: comparison ? comparison.z - comparison.expectedZ : 0 };
  });
}

function estimateZExcess(comparisons: LeaveOneOut[]): number {
  const sum = comparisons.reduce((total, { zExcess }) => total + zExcess, 0);
  return sum / (comparisons.length + TYPICAL_SITE_WEIGHT);
}

/** The score of each member's position; -Infinity when another position fits better. */
function scoreMembers(comparisons: LeaveOneOut[]): number[] {
  return comparisons.map((comparison) => {
    const zExcess = estimateZExcess(comparisons.filter((other) => other !== comparison));
    const { shiftYears, score } = findAlignment(comparison.own, comparison.others, zExcess);
    return shiftYears === 0 ? score : -Infinity;
  });
}

/** The largest set of members that is linked by overlaps of 30 years. */
function selectLargestChain(cluster: Cluster): Cluster {
  const chains: PlacedSample[][] = [];
  let chainEndYear = -Infinity;
  for (const member of [...cluster].sort((first, second) => first.startYear - second.startYear)) {
    if (chainEndYear - member.startYear + 1 < MIN_OVERLAP_YEARS) chains.push([]);
    chains[chains.length - 1]!.push(member);
    chainEndYear = Math.max(chainEndYear, getEndYear(member));
  }
  return chains.reduce((largest, chain) => (chain.length > largest.length ? chain : largest));
}

/** Removes the worst member until all fit the others and the library, or one is left. */
export function removeMisfits(cluster: Cluster, librarySignals: readonly PlacedSignal[]): Cluster {
  let members = cluster;
  while (members.length > 1) {
    const scores = scoreMembers(leaveEachOut(members, librarySignals));
    const lowestScore = Math.min(...scores);
    if (lowestScore >= MIN_MEMBER_SCORE) break;
    members = selectLargestChain(removeMember(members, members[scores.indexOf(lowestScore)]!));
  }
  return members;
}

/** The candidates that fit the mean of the cluster and the library, at their positions. */
function placeCandidates(
  cluster: Cluster,
  librarySignals: readonly PlacedSignal[],
  candidates: readonly Cluster[],
): Cluster {
  const reference = averageSignals(cluster, librarySignals);
  const zExcess = cluster.length > 1 ? estimateZExcess(leaveEachOut(cluster, librarySignals)) : 0;
  return candidates.flatMap((candidate) => {
    const { shiftYears, score } = findAlignment(averageSignals(candidate, []), reference, zExcess);
    const minimumScore = candidate.length === 1 ? MIN_MEMBER_SCORE : MIN_MULTI_SAMPLE_SCORE;
    return score >= minimumScore ? shiftCluster(candidate, shiftYears) : [];
  });
}

/** Adds the candidates that fit, in rounds: each addition extends and improves the mean. */
export function addFittingClusters(
  cluster: Cluster,
  librarySignals: readonly PlacedSignal[],
  candidates: readonly Cluster[],
): Cluster {
  const members = [...cluster];
  const isFree = (candidate: Cluster): boolean => !sharesSample(members, candidate);
  let additions;
  do {
    additions = placeCandidates(members, librarySignals, candidates.filter(isFree));
    members.push(...additions);
  } while (additions.length > 0);
  return members;
}

/** The fit of each member, in order, to the mean of the other members and the library. */
export function assessMembers(
  cluster: Cluster,
  librarySignals: readonly PlacedSignal[],
): MemberFit[] {
  const comparisons = leaveEachOut(cluster, librarySignals);
  const scores = scoreMembers(comparisons);
  return comparisons.map(({ own, others }, index) => {
    const ringError = detectMemberRingError(own, others);
    return { isReliable: scores[index]! >= MIN_RELIABLE_SCORE && ringError === null, ringError };
  });
}
