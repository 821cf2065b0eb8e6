'worklet';

import { type Cluster, type PlacedSignal, sharesSample } from './cluster';
import { type LibraryMatch, type LibrarySearch, matchCluster } from './library-match';
import { placeLibrarySignals } from './library-signals';
import { addFittingClusters, removeMisfits } from './membership';
import { mergeClusters } from './merge-clusters';

/**
 * Members that were placed with the library signals of a year favour that year even if it is wrong,
 * so a group that is reliable only with them must reach this library score.
 */
const MIN_CONFIRMING_SCORE = 5.5;

export type MatchedCluster = { cluster: Cluster; match: LibraryMatch };

function hasSameMembers(first: Cluster, second: Cluster): boolean {
  return first.length === second.length && first.every((member) => second.includes(member));
}

/** Drops the members that do not fit, then adds the free clusters that do. Null if one is left. */
function reviseGroup(
  { cluster, match }: MatchedCluster,
  librarySignals: readonly PlacedSignal[],
  freeClusters: readonly Cluster[],
  search: LibrarySearch,
): MatchedCluster | null {
  const core = removeMisfits(cluster, librarySignals);
  const misfits = cluster.filter((member) => !core.includes(member)).map((member) => [member]);
  const revised = addFittingClusters(core, librarySignals, [...misfits, ...freeClusters]);
  if (revised.length < 2) return null;
  return {
    cluster: revised,
    match: hasSameMembers(revised, cluster) ? match : matchCluster(revised, search),
  };
}

/**
 * The group as revised with the library signals of its estimated year. A merely possible year may
 * place the members only if the revised group then confirms it; otherwise null.
 */
function reviseWithLibrary(
  candidate: MatchedCluster,
  freeClusters: readonly Cluster[],
  search: LibrarySearch,
): MatchedCluster | null {
  const { cluster, match } = candidate;
  if (match.estimate.confidence === 'none') return null;
  const group = reviseGroup(candidate, placeLibrarySignals(cluster, match), freeClusters, search);
  if (match.estimate.confidence === 'high' || group === null) return group;
  const { estimate, score } = group.match;
  return estimate.confidence === 'high' && score >= MIN_CONFIRMING_SCORE ? group : null;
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
