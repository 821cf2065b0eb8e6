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
export const MIN_RELIABLE_SCORE = 0.8;

/** A chance match of several samples would misdate them all, so it must score more. */
export const MIN_MULTI_SAMPLE_SCORE = 4;

/** Shrinks the estimate of a site's correlation towards the typical one, counted in members. */
const TYPICAL_SITE_WEIGHT = 1;

export type MemberFit = { isReliable: boolean; ringError: ErrorHypothesis | null };

/** A member, the mean of everything else, and how much better than typical the two correlate. */
type LeaveOneOut = { own: SignalMean; others: SignalMean; zExcess: number };

function leaveEachOut(cluster: Cluster, masters: readonly PlacedSignal[]): LeaveOneOut[] {
  return cluster.map((member) => {
    const own = averageSignals([member], []);
    const others = averageSignals(removeMember(cluster, member), masters);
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

/** Removes the worst member until all fit the mean of the others and the masters, or one is left. */
export function removeMisfits(cluster: Cluster, masters: readonly PlacedSignal[]): Cluster {
  let members = cluster;
  while (members.length > 1) {
    const scores = scoreMembers(leaveEachOut(members, masters));
    const lowestScore = Math.min(...scores);
    if (lowestScore >= MIN_MEMBER_SCORE) break;
    members = selectLargestChain(removeMember(members, members[scores.indexOf(lowestScore)]!));
  }
  return members;
}

/** The candidates that fit the mean of the cluster and the masters, at their positions. */
function placeCandidates(
  cluster: Cluster,
  masters: readonly PlacedSignal[],
  candidates: readonly Cluster[],
): Cluster {
  const reference = averageSignals(cluster, masters);
  const zExcess = cluster.length > 1 ? estimateZExcess(leaveEachOut(cluster, masters)) : 0;
  return candidates.flatMap((candidate) => {
    const { shiftYears, score } = findAlignment(averageSignals(candidate, []), reference, zExcess);
    const minimumScore = candidate.length === 1 ? MIN_MEMBER_SCORE : MIN_MULTI_SAMPLE_SCORE;
    return score >= minimumScore ? shiftCluster(candidate, shiftYears) : [];
  });
}

/** Adds the candidates that fit, in rounds: each addition extends and improves the mean. */
export function addFittingClusters(
  cluster: Cluster,
  masters: readonly PlacedSignal[],
  candidates: readonly Cluster[],
): Cluster {
  const members = [...cluster];
  const isFree = (candidate: Cluster): boolean => !sharesSample(members, candidate);
  let additions;
  do {
    additions = placeCandidates(members, masters, candidates.filter(isFree));
    members.push(...additions);
  } while (additions.length > 0);
  return members;
}

/** The fit of each member, in order, to the mean of the other members and the masters. */
export function assessMembers(cluster: Cluster, masters: readonly PlacedSignal[]): MemberFit[] {
  const comparisons = leaveEachOut(cluster, masters);
  const scores = scoreMembers(comparisons);
  return comparisons.map(({ own, others }, index) => {
    const ringError = detectMemberRingError(own, others);
    return { isReliable: scores[index]! >= MIN_RELIABLE_SCORE && ringError === null, ringError };
  });
}
