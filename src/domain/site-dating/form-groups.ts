'worklet';

import { type Cluster, type PlacedSignal, sharesSample } from './cluster';
import {
  type LibraryMatch,
  type LibrarySearch,
  matchCluster,
  placeBestMasters,
} from './library-match';
import { addFittingClusters, removeMisfits } from './membership';
import { mergeClusters } from './merge-clusters';

export type MatchedCluster = { cluster: Cluster; match: LibraryMatch };

function hasSameMembers(first: Cluster, second: Cluster): boolean {
  return first.length === second.length && first.every((member) => second.includes(member));
}

/** Drops the members that do not fit, then adds the free clusters that do. Null if one is left. */
function reviseGroup(
  { cluster, match }: MatchedCluster,
  masters: readonly PlacedSignal[],
  freeClusters: readonly Cluster[],
  search: LibrarySearch,
): MatchedCluster | null {
  const core = removeMisfits(cluster, masters);
  const misfits = cluster.filter((member) => !core.includes(member)).map((member) => [member]);
  const revised = addFittingClusters(core, masters, [...misfits, ...freeClusters]);
  if (revised.length < 2) return null;
  return {
    cluster: revised,
    match: hasSameMembers(revised, cluster) ? match : matchCluster(revised, search),
  };
}

/**
 * The group as revised with the masters of its estimated year. A merely possible year may place
 * the members only if the revised group then dates reliably; otherwise null.
 */
function reviseWithLibrary(
  candidate: MatchedCluster,
  freeClusters: readonly Cluster[],
  search: LibrarySearch,
): MatchedCluster | null {
  const { cluster, match } = candidate;
  if (match.estimate.confidence === 'none') return null;
  const group = reviseGroup(candidate, placeBestMasters(cluster, match), freeClusters, search);
  const isConfirmed =
    match.estimate.confidence === 'high' || group?.match.estimate.confidence === 'high';
  return isConfirmed ? group : null;
}

/**
 * The groups of the samples, each with the library match of its chronology. A trial cluster
 * counts only if the library dates it reliably; otherwise its firm parts stand alone.
 */
export function formGroups(
  singletons: readonly Cluster[],
  search: LibrarySearch,
  onStep: (comparedCount: number) => void,
): MatchedCluster[] {
  if (singletons.length < 2) return [];
  const { firmClusters, trialClusters } = mergeClusters(singletons, onStep);
  const candidates = [...trialClusters, ...firmClusters]
    .filter((cluster) => cluster.length > 1)
    .sort((first, second) => second.length - first.length);

  const groups: MatchedCluster[] = [];
  const isFree = (cluster: Cluster): boolean =>
    groups.every((group) => !sharesSample(group.cluster, cluster));
  candidates.forEach((cluster) => {
    if (!isFree(cluster)) return;
    const candidate = { cluster, match: matchCluster(cluster, search) };
    const freeClusters = firmClusters.filter(
      (other) => isFree(other) && !sharesSample(other, cluster),
    );
    const group =
      reviseWithLibrary(candidate, freeClusters, search) ??
      (trialClusters.includes(cluster) ? null : reviseGroup(candidate, [], freeClusters, search));
    if (group !== null) groups.push(group);
  });
  return groups.sort((first, second) => second.cluster.length - first.cluster.length);
}
