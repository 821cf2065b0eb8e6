'worklet';

import { type Alignment, findAlignment } from './alignment';
import { type Cluster, shiftCluster } from './cluster';
import { MIN_MULTI_SAMPLE_SCORE, MIN_RELIABLE_SCORE } from './membership';
import { averageSignals, type SignalMean } from './signal-mean';

/** An alignment this strong is joined at once, which saves comparing every pair of a large site. */
const IMMEDIATE_MERGE_SCORE = 8;

/** The score at which a sample is averaged with others on trial, to be confirmed by the library. */
const MIN_TRIAL_SCORE = -5;

type Node = { cluster: Cluster; mean: SignalMean };

type Link = Alignment & { moving: Node; reference: Node };

type Clustering = {
  /** Every sample, joined only by alignments that need no confirmation. */
  firmClusters: Cluster[];
  /** Unions of firm clusters, joined by weaker alignments. */
  trialClusters: Cluster[];
};

/**
 * Agglomerative clustering: joins the two clusters that align best, and repeats. The minimum scores
 * rise with the count of partners, among which one may match by chance. onStep is called with the
 * count of samples that have been compared with the others.
 */
export function mergeClusters(
  singletons: readonly Cluster[],
  onStep: (comparedCount: number) => void,
): Clustering {
  const partnerPenalty = Math.log(singletons.length - 1);
  const firmScore = MIN_RELIABLE_SCORE + partnerPenalty;
  let nodes: Node[] = [];
  let links: Link[] = [];

  const addNode = (cluster: Cluster): void => {
    const moving = { cluster, mean: averageSignals(cluster, []) };
    for (const reference of nodes) {
      const alignment = findAlignment(moving.mean, reference.mean, 0);
      const isMultiSample = cluster.length > 1 && reference.cluster.length > 1;
      const trialScore = isMultiSample ? MIN_MULTI_SAMPLE_SCORE : MIN_TRIAL_SCORE + partnerPenalty;
      if (alignment.score >= Math.min(firmScore, trialScore)) {
        links.push({ ...alignment, moving, reference });
      }
    }
    nodes.push(moving);
  };

  const mergeBestLink = (): void => {
    const { moving, reference, shiftYears } = links.reduce((best, link) =>
      link.score > best.score ? link : best,
    );
    const isRemaining = (node: Node): boolean => node !== moving && node !== reference;
    nodes = nodes.filter(isRemaining);
    links = links.filter((link) => isRemaining(link.moving) && isRemaining(link.reference));
    addNode([...reference.cluster, ...shiftCluster(moving.cluster, shiftYears)]);
  };

  const mergeLinks = (minimumScore: number, comparedCount: number): Cluster[] => {
    onStep(comparedCount);
    while (links.some((link) => link.score >= minimumScore)) {
      mergeBestLink();
      onStep(comparedCount);
    }
    return nodes.map((node) => node.cluster);
  };

  singletons.forEach((singleton, index) => {
    addNode(singleton);
    mergeLinks(Math.max(IMMEDIATE_MERGE_SCORE, firmScore), index + 1);
  });
  const firmClusters = mergeLinks(firmScore, singletons.length);
  const trialClusters = mergeLinks(-Infinity, singletons.length).filter(
    (cluster) => !firmClusters.includes(cluster),
  );
  return { firmClusters, trialClusters };
}
